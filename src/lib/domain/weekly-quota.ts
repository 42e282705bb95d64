import { findRecord, type RecordsByMonth } from './app-data';
import { DAYS_PER_WEEK, getIndexInWeek, listWeekDates, shiftDate, type LocalDate } from './dates';
import { isRecordResolved } from './records';
import type { Routine } from './routine-schema';
import { getScheduleOn, isRoutineScheduled } from './schedule';

type QuotaProgress = { resolvedCount: number; timesPerWeek: number };

function countResolvedDates(routine: Routine, dates: LocalDate[], records: RecordsByMonth) {
  return dates.filter((date) =>
    isRecordResolved(findRecord(records, { routineId: routine.id, date })),
  ).length;
}

/** Counts the done and skipped days in the week of `date`. Undefined for other repeat types. */
export function getQuotaProgress(
  routine: Routine,
  date: LocalDate,
  records: RecordsByMonth,
): QuotaProgress | undefined {
  const { repeatType, timesPerWeek = 0, weekStart = 0 } = getScheduleOn(routine, date);
  if (repeatType !== 'weekly_quota') return undefined;
  const resolvedCount = countResolvedDates(routine, listWeekDates(date, weekStart), records);
  return { resolvedCount, timesPerWeek };
}

/**
 * A day is required when the quota cannot be met without it. Only earlier days are read, so
 * nothing that happens later can change the answer.
 */
export function isQuotaDayRequired(
  routine: Routine,
  date: LocalDate,
  records: RecordsByMonth,
): boolean {
  const { timesPerWeek = 0, weekStart = 0 } = getScheduleOn(routine, date);
  const earlierDayCount = getIndexInWeek(date, weekStart);
  const remainingDayCount = DAYS_PER_WEEK - earlierDayCount;
  if (timesPerWeek < remainingDayCount) return false;

  const earlierDates: LocalDate[] = [];
  for (let offset = -earlierDayCount; offset < 0; offset++) {
    earlierDates.push(shiftDate(date, offset));
  }
  const remainingQuota = timesPerWeek - countResolvedDates(routine, earlierDates, records);
  if (remainingQuota < remainingDayCount) return false;

  return earlierDates.every((earlierDate) => {
    const schedule = getScheduleOn(routine, earlierDate);
    return (
      schedule.repeatType === 'weekly_quota' &&
      schedule.timesPerWeek === timesPerWeek &&
      schedule.weekStart === weekStart &&
      isRoutineScheduled(routine, earlierDate)
    );
  });
}
