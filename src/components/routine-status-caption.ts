import { describePause } from '@/i18n/describe-pause';
import type { TextTools } from '@/i18n/describe-schedule';
import type { LocalDate } from '@/lib/domain/dates';
import { findPause } from '@/lib/domain/inactive-ranges';
import type { Routine } from '@/lib/domain/routine-schema';

import type { CaptionPart } from './Caption';

const STATUS_ICONS = {
  deletedOn: 'trash-outline',
  endedOn: 'flag-outline',
  startsOn: 'calendar-outline',
} as const;

/** Returns "Ended Jan 31", "Paused until Mar 14" and the like, or undefined for an active routine. */
export function getRoutineStatusCaption(
  routine: Routine,
  today: LocalDate,
  tools: TextTools,
): CaptionPart | undefined {
  function createCaption(status: keyof typeof STATUS_ICONS, date: LocalDate): CaptionPart {
    const dateText = tools.formatter.formatNearDate(date, 'short', today);
    return {
      icon: STATUS_ICONS[status],
      text: tools.t(`goals.status.${status}`, { date: dateText }),
    };
  }

  const { deletedOn, startDate, endDate } = routine;
  if (deletedOn !== undefined) return createCaption('deletedOn', deletedOn);
  if (endDate !== undefined && endDate < today) return createCaption('endedOn', endDate);
  if (startDate > today) return createCaption('startsOn', startDate);

  const pause = findPause(routine, today);
  if (!pause) return undefined;
  return {
    icon: 'pause-circle-outline',
    color: pause.startDate <= today ? 'warning' : 'onSurfaceVariant',
    text: describePause(pause, today, tools),
  };
}
