import { findRecord } from './app-data';
import type { LocalDate } from './dates';
import type { History } from './history';
import { getCompletionRate, getDayTotals } from './occurrences';

/** How a heatmap or a calendar draws one day. `pending` is today before any progress. */
export type DayMark = 'done' | 'partial' | 'missed' | 'pending' | 'skipped' | 'notDue';

export function getDayMark({ routines, records, today }: History, date: LocalDate): DayMark {
  if (date > today) return 'notDue';
  const totals = getDayTotals(routines, date, records);
  if (totals.dueCount === 0) return 'notDue';

  const rate = getCompletionRate(totals);
  if (rate === undefined) return 'skipped';
  if (rate === 1) return 'done';

  const isStarted = routines.some(
    ({ id }) => findRecord(records, { routineId: id, date })?.state === 'in_progress',
  );
  if (rate > 0 || isStarted) return 'partial';
  return date === today ? 'pending' : 'missed';
}
