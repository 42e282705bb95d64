import type { LocalDate } from './dates';
import type { History } from './history';
import { getOccurrence } from './occurrences';
import { getCompletionRatio } from './records';

/** How a heatmap or a calendar draws one day. `pending` is today before any progress. */
export type DayMark =
  | { type: 'done' | 'missed' | 'pending' | 'skipped' | 'notDue' }
  /** `ratio` is the mean completion ratio of the due occurrences that were not skipped. */
  | { type: 'partial'; ratio: number };

export function getDayMark({ routines, records, today }: History, date: LocalDate): DayMark {
  const dueOccurrences = routines
    .map((routine) => getOccurrence(routine, date, records))
    .filter((occurrence) => occurrence.isDue);
  if (date > today || dueOccurrences.length === 0) return { type: 'notDue' };

  const occurrences = dueOccurrences.filter(({ state }) => state !== 'skipped');
  if (occurrences.length === 0) return { type: 'skipped' };
  if (occurrences.every(({ state }) => state === 'done')) return { type: 'done' };

  const ratioSum = occurrences.reduce(
    (sum, { record, schedule }) => sum + getCompletionRatio(record, schedule),
    0,
  );
  if (ratioSum > 0) return { type: 'partial', ratio: ratioSum / occurrences.length };
  return { type: date === today ? 'pending' : 'missed' };
}
