import { findRecord, type RecordsByMonth } from './app-data';
import type { LocalDate } from './dates';
import type { RecordState, RoutineRecord } from './record-schema';
import { isRecordResolved } from './records';
import type { Routine, Schedule } from './routine-schema';
import { getScheduleOn, isRoutineScheduled } from './schedule';
import { isQuotaDayRequired } from './weekly-quota';

/** One routine on one date. */
export type Occurrence = {
  routine: Routine;
  date: LocalDate;
  /** The schedule that applies on `date`, which may be an earlier revision. */
  schedule: Schedule;
  record: RoutineRecord | undefined;
  state: RecordState;
  isScheduled: boolean;
  /** Only due occurrences count in totals, rates and streaks. */
  isDue: boolean;
};

export type Totals = { dueCount: number; doneCount: number; skippedCount: number };

/** Whether the schedule demands `date`, whatever its record says. */
export function isOccurrenceRequired(routine: Routine, date: LocalDate, records: RecordsByMonth) {
  if (!isRoutineScheduled(routine, date)) return false;
  const isQuota = getScheduleOn(routine, date).repeatType === 'weekly_quota';
  return !isQuota || isQuotaDayRequired(routine, date, records);
}

export function isOccurrenceDue(routine: Routine, date: LocalDate, records: RecordsByMonth) {
  const record = findRecord(records, { routineId: routine.id, date });
  return isRecordResolved(record) || isOccurrenceRequired(routine, date, records);
}

export function getOccurrence(
  routine: Routine,
  date: LocalDate,
  records: RecordsByMonth,
): Occurrence {
  const record = findRecord(records, { routineId: routine.id, date });
  return {
    routine,
    date,
    schedule: getScheduleOn(routine, date),
    record,
    state: record?.state ?? 'waiting',
    isScheduled: isRoutineScheduled(routine, date),
    isDue: isOccurrenceDue(routine, date, records),
  };
}

/** Lists what a day shows: the due occurrences, and the optional days of weekly quotas. */
export function listOccurrences(routines: Routine[], date: LocalDate, records: RecordsByMonth) {
  return routines
    .map((routine) => getOccurrence(routine, date, records))
    .filter((occurrence) => occurrence.isDue || occurrence.isScheduled);
}

export function getDayTotals(
  routines: Routine[],
  date: LocalDate,
  records: RecordsByMonth,
): Totals {
  const totals = { dueCount: 0, doneCount: 0, skippedCount: 0 };
  for (const routine of routines) {
    const state = findRecord(records, { routineId: routine.id, date })?.state;
    if (state === 'done') totals.doneCount += 1;
    if (state === 'skipped') totals.skippedCount += 1;
    if (isOccurrenceDue(routine, date, records)) totals.dueCount += 1;
  }
  return totals;
}

/** Returns due − skipped, the divisor of every rate and "3 of 4". */
export function countExpectedOccurrences({ dueCount, skippedCount }: Totals): number {
  return dueCount - skippedCount;
}

/** Returns undefined when the divisor is 0. */
export function getCompletionRate(totals: Totals): number | undefined {
  const expectedCount = countExpectedOccurrences(totals);
  return expectedCount > 0 ? totals.doneCount / expectedCount : undefined;
}

export function countOpenOccurrences({ dueCount, doneCount, skippedCount }: Totals): number {
  return dueCount - doneCount - skippedCount;
}
