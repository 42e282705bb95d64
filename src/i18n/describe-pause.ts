import type { LocalDate } from '@/lib/domain/dates';
import type { PausePeriod } from '@/lib/domain/inactive-ranges';

import type { TextTools } from './describe-schedule';

/** Returns "Paused until Jan 20", "Pauses from Feb 1" and the like. */
export function describePause(pause: PausePeriod, today: LocalDate, { t, formatter }: TextTools) {
  const startDate = formatter.formatNearDate(pause.startDate, 'short', today);
  const endDate = pause.endDate && formatter.formatNearDate(pause.endDate, 'short', today);
  if (pause.startDate <= today) {
    return endDate ? t('pause.pausedUntil', { date: endDate }) : t('pause.pausedOpen');
  }
  return endDate
    ? t('pause.plannedRange', { startDate, endDate })
    : t('pause.plannedOpen', { startDate });
}
