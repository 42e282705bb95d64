import { findById, type AppData } from './app-data';
import { mergeChangeSets, type ChangeContext, type ChangeSet } from './change-set';
import type { LocalDate } from './dates';
import { RANGES } from './limits';
import { getOccurrence, listOccurrences, type Occurrence } from './occurrences';
import type { RecordKey, RoutineRecord } from './record-schema';
import {
  createBlankRecord,
  createRecordChanges,
  getProgress,
  getTarget,
  isRecordResolved,
  resetRecord,
  setProgress,
} from './records';
import type { Schedule } from './routine-schema';
import { trimOptionalText } from './text';
import { findRunningTimer, pauseTimer, startTimer } from './timer';

export type OccurrenceCommand =
  | { type: 'complete' | 'increment' | 'skip' | 'reset' | 'startTimer' | 'pauseTimer' }
  | { type: 'setProgress'; progress: number }
  | { type: 'toggleChecklistItem'; itemId: string }
  | { type: 'setNote'; note: string };

export function isCommandAllowed(
  occurrence: Occurrence,
  type: OccurrenceCommand['type'],
  today: LocalDate,
): boolean {
  const { routine, date, schedule, record, state, isScheduled, isDue } = occurrence;
  if (routine.deletedAt !== undefined) return false;
  const isFuture = date > today;
  const isRunning = record?.timerStartedAt !== undefined;

  switch (type) {
    case 'complete':
      return !isFuture && state !== 'done';
    case 'increment':
      return !isFuture && schedule.trackingType === 'count';
    case 'setProgress':
      return !isFuture && schedule.trackingType !== 'fixed_time';
    case 'skip':
      return isDue && state !== 'skipped';
    case 'reset':
      return state !== 'waiting';
    case 'startTimer':
      return date === today && schedule.trackingType === 'duration' && isScheduled && !isRunning;
    case 'pauseTimer':
      return isRunning;
    case 'toggleChecklistItem':
    case 'setNote':
      return !isFuture;
  }
}

/** Returns the command that a tap on the row runs, or undefined when the tap opens the sheet. */
export function getTapCommand(occurrence: Occurrence, today: LocalDate) {
  if (occurrence.state === 'skipped') return undefined;
  const candidates = {
    fixed_time: ['complete'],
    duration: ['pauseTimer', 'startTimer'],
    count: ['increment'],
  } as const;
  return candidates[occurrence.schedule.trackingType].find((type) =>
    isCommandAllowed(occurrence, type, today),
  );
}

/** Returns no changes for an unknown routine or a command that is not allowed. */
export function runOccurrenceCommand(
  data: AppData,
  key: RecordKey,
  command: OccurrenceCommand,
  context: ChangeContext,
): ChangeSet {
  const routine = findById(data.routines, key.routineId);
  const occurrence = routine && getOccurrence(routine, key.date, data.records);
  if (!occurrence || !isCommandAllowed(occurrence, command.type, context.today)) return {};

  const record = occurrence.record ?? createBlankRecord(key, context);
  const changedRecords = [applyCommand(record, occurrence.schedule, command, context.now)];
  const otherTimer = command.type === 'startTimer' && findRunningTimer(data);
  if (otherTimer) {
    changedRecords.push(pauseTimer(otherTimer.record, otherTimer.schedule, context.now));
  }
  return createRecordChanges(changedRecords, context.now);
}

function applyCommand(
  record: RoutineRecord,
  schedule: Schedule,
  command: OccurrenceCommand,
  now: number,
): RoutineRecord {
  const pausedRecord = pauseTimer(record, schedule, now);
  const progress = getProgress(pausedRecord, schedule);

  switch (command.type) {
    case 'complete':
      return setProgress(pausedRecord, schedule, Math.max(progress, getTarget(schedule)), now);
    case 'increment':
      return setProgress(record, schedule, Math.min(progress + 1, RANGES.progress.max), now);
    case 'setProgress':
      return setProgress(pausedRecord, schedule, command.progress, now);
    case 'skip':
      return { ...pausedRecord, state: 'skipped', completedAt: undefined };
    case 'reset':
      return resetRecord(record);
    case 'startTimer':
      return startTimer(record, schedule, now);
    case 'pauseTimer':
      return pausedRecord;
    case 'toggleChecklistItem':
      return { ...record, checkedItemIds: toggleId(record.checkedItemIds ?? [], command.itemId) };
    case 'setNote':
      return { ...record, note: trimOptionalText(command.note) };
  }
}

function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export function skipRemainingOccurrences(data: AppData, date: LocalDate, context: ChangeContext) {
  return mergeChangeSets(
    listOccurrences(data.routines, date, data.records)
      .filter(({ record }) => !isRecordResolved(record))
      .map(({ routine }) =>
        runOccurrenceCommand(data, { routineId: routine.id, date }, { type: 'skip' }, context),
      ),
  );
}
