import type { TFunction } from 'i18next';

import { listWeekdays, type WeekStart } from '@/lib/domain/dates';
import type { RoutineRecord } from '@/lib/domain/record-schema';
import { getProgress, getTarget } from '@/lib/domain/records';
import type { Routine, Schedule } from '@/lib/domain/routine-schema';

import type { Formatter } from './formatter';

export type TextTools = { t: TFunction; formatter: Formatter };

/** Returns "Every day", "Mon, Wed" and the like. */
function describeRepeat(schedule: Schedule, weekStart: WeekStart, tools: TextTools): string {
  const { t, formatter } = tools;
  switch (schedule.repeatType) {
    case 'daily':
      return t('schedule.daily');
    case 'weekdays':
      // Alone, the short Korean and Japanese names read as "day" or "month".
      return listWeekdays(weekStart)
        .filter((weekday) => schedule.weekdays.includes(weekday))
        .map((weekday) =>
          formatter.formatWeekday(weekday, schedule.weekdays.length > 1 ? 'short' : 'long'),
        )
        .join(t('format.weekdaySeparator'));
    case 'weekly_quota':
      return t('schedule.weeklyQuota', { count: schedule.timesPerWeek ?? 1 });
    case 'interval':
      return t('schedule.interval', { count: schedule.intervalDays ?? 1 });
    case 'monthly':
      return t('schedule.monthly', { day: schedule.monthDay ?? 1 });
  }
}

function describeAmount(amount: string, schedule: Schedule, { t, formatter }: TextTools) {
  if (schedule.trackingType === 'fixed_time') return undefined;
  return schedule.trackingType === 'duration'
    ? t('format.minutes', { minutes: amount })
    : formatter.formatQuantity(amount, schedule.unit);
}

/** Returns "30 min" or "8 glasses", and undefined for a fixed-time routine. */
export function describeTarget(schedule: Schedule, tools: TextTools): string | undefined {
  return describeAmount(String(getTarget(schedule)), schedule, tools);
}

/** Returns "20/30 min" or "3/8 glasses", and undefined for a fixed-time routine. */
export function describeProgress(
  record: RoutineRecord | undefined,
  schedule: Schedule,
  tools: TextTools,
): string | undefined {
  const fraction = `${Math.floor(getProgress(record, schedule))}/${getTarget(schedule)}`;
  return describeAmount(fraction, schedule, tools);
}

/** Returns "Every day · 30 min · 6:00 PM". */
export function describeRoutine(routine: Routine, weekStart: WeekStart, tools: TextTools): string {
  return [
    describeRepeat(routine, weekStart, tools),
    describeTarget(routine, tools),
    routine.startTime && tools.formatter.formatTime(routine.startTime),
  ]
    .filter(Boolean)
    .join(' · ');
}
