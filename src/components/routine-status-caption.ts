import type { TextTools } from '@/i18n/describe-schedule';
import type { LocalDate } from '@/lib/domain/dates';
import type { Routine } from '@/lib/domain/routine-schema';
import { getRoutineStatus, type RoutineStatus } from '@/lib/domain/routine-status';

import type { CaptionPart } from './Caption';

const STATUS_STYLES: Record<RoutineStatus['type'], Omit<CaptionPart, 'text'>> = {
  paused: { icon: 'pause-circle-outline', color: 'warning' },
  pausedUntil: { icon: 'pause-circle-outline', color: 'warning' },
  pausesOn: { icon: 'pause-circle-outline' },
  startsOn: { icon: 'calendar-outline' },
  endedOn: { icon: 'flag-outline' },
  deletedOn: { icon: 'trash-outline' },
};

/** Returns "Paused until Mar 14", "Ended Jan 31" and the like, with an icon. */
export function getRoutineStatusCaption(
  routine: Routine,
  today: LocalDate,
  { t, formatter }: TextTools,
): CaptionPart | undefined {
  const status = getRoutineStatus(routine, today);
  if (!status) return undefined;
  const date = status.date ? formatter.formatNearDate(status.date, 'short', today) : '';
  return { ...STATUS_STYLES[status.type], text: t(`goals.status.${status.type}`, { date }) };
}
