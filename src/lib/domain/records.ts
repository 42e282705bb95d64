import type { ChangeContext, ChangeSet } from './change-set';
import type { RecordKey, RoutineRecord } from './record-schema';
import type { Schedule } from './routine-schema';
import { toIsoString } from './time-zone';

export function createBlankRecord(key: RecordKey, context: ChangeContext): RoutineRecord {
  return {
    id: context.createId(),
    routineId: key.routineId,
    date: key.date,
    state: 'waiting',
    progressMinutes: 0,
    progressCount: 0,
    updatedAt: toIsoString(context.now),
  };
}

/** A blank record means the same as a missing record, and is never stored. */
export function isRecordBlank(record: RoutineRecord): boolean {
  return (
    record.state === 'waiting' &&
    record.progressMinutes === 0 &&
    record.progressCount === 0 &&
    !record.note &&
    !record.checkedItemIds?.length
  );
}

/** Resolved means done or skipped. */
export function isRecordResolved(record: RoutineRecord | undefined): boolean {
  return record !== undefined && (record.state === 'done' || record.state === 'skipped');
}

/** Returns the target in minutes or units. A fixed-time routine has the target 1. */
export function getTarget(schedule: Schedule): number {
  switch (schedule.trackingType) {
    case 'duration':
      return schedule.targetMinutes ?? 1;
    case 'count':
      return schedule.targetCount ?? 1;
    case 'fixed_time':
      return 1;
  }
}

/** Returns the stored progress, in the unit of `getTarget`. It excludes a running timer. */
export function getProgress(record: RoutineRecord | undefined, schedule: Schedule): number {
  if (!record) return 0;
  switch (schedule.trackingType) {
    case 'duration':
      return record.progressMinutes;
    case 'count':
      return record.progressCount;
    case 'fixed_time':
      return record.state === 'done' ? 1 : 0;
  }
}

/** Returns 1 for a done record, and progress ÷ target for any other. */
export function getCompletionRatio(record: RoutineRecord | undefined, schedule: Schedule): number {
  if (record?.state === 'done') return 1;
  return Math.min(1, getProgress(record, schedule) / getTarget(schedule));
}

/** Stores `progress` and derives the state from it. A skipped record stops being skipped. */
export function setProgress(
  record: RoutineRecord,
  schedule: Schedule,
  progress: number,
  now: number,
): RoutineRecord {
  const isDone = progress >= getTarget(schedule);
  const isStarted = progress > 0 || record.timerStartedAt !== undefined;
  const openState = isStarted ? 'in_progress' : 'waiting';
  return {
    ...record,
    progressMinutes: schedule.trackingType === 'duration' ? progress : 0,
    progressCount: schedule.trackingType === 'count' ? progress : 0,
    state: isDone ? 'done' : openState,
    completedAt: isDone ? (record.completedAt ?? toIsoString(now)) : undefined,
  };
}

/** Clears everything except the day's note. */
export function resetRecord(record: RoutineRecord): RoutineRecord {
  const { id, routineId, date, note, updatedAt } = record;
  const state = 'waiting';
  return { id, routineId, date, state, progressMinutes: 0, progressCount: 0, note, updatedAt };
}

/** Stamps `records` with `now`, and removes those that are blank. */
export function createRecordChanges(records: RoutineRecord[], now: number): ChangeSet {
  const updatedAt = toIsoString(now);
  return {
    records: records
      .filter((record) => !isRecordBlank(record))
      .map((record) => ({ ...record, updatedAt })),
    removedRecords: records.filter(isRecordBlank),
  };
}
