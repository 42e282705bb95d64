import { findById, listRoutineRecords, type AppData } from './app-data';
import { mergeChangeSets, type ChangeContext, type ChangeSet } from './change-set';
import type { LocalDate } from './dates';
import { addPause, endPause, setRoutineArchived, type PausePeriod } from './inactive-ranges';
import type { RoutineRecord } from './record-schema';
import { createRecordChanges, getProgress, getTarget, resetRecord, setProgress } from './records';
import { getEffectiveDate, reviseSchedule } from './revisions';
import type { Routine, RoutineDraft, TrackingType } from './routine-schema';
import { extractSchedule, getScheduleOn, isRoutineScheduled } from './schedule';
import { toIsoString } from './time-zone';
import { findRunningRecord, pauseTimer, startTimer } from './timer';

export function createRoutine(draft: RoutineDraft, context: ChangeContext): Routine {
  const createdAt = toIsoString(context.now);
  return {
    ...draft,
    ...extractSchedule(draft),
    id: context.createId(),
    revisions: [],
    inactiveRanges: [],
    createdAt,
    updatedAt: createdAt,
  };
}

/** Applies `draft` from today on. The earlier days keep their schedule. */
export function editRoutine(routine: Routine, draft: RoutineDraft, today: LocalDate): Routine {
  const revisedRoutine = reviseSchedule(routine, draft, today);
  return {
    ...revisedRoutine,
    goalId: draft.goalId,
    title: draft.title,
    startTime: draft.startTime,
    reminderEnabled: draft.reminderEnabled,
    reminderOffsetMin: draft.reminderOffsetMin,
    extraReminderTimes: draft.extraReminderTimes,
    note: draft.note,
    checklist: draft.checklist,
  };
}

/** Updates the routine with the id `routineId`, or adds one when that id is undefined. */
export function saveRoutine(
  data: AppData,
  routineId: string | undefined,
  draft: RoutineDraft,
  context: ChangeContext,
): ChangeSet {
  const isArchived = findById(data.goals, draft.goalId)?.archived ?? false;
  const previous = findById(data.routines, routineId);
  const routine = previous
    ? editRoutine(previous, draft, context.today)
    : createRoutine(draft, context);
  return replaceRoutine(data, setRoutineArchived(routine, isArchived, context.today), context);
}

/** Whether a change to `trackingType` would discard what is recorded for today. */
export function discardsProgress(
  data: AppData,
  routine: Routine,
  trackingType: TrackingType,
  today: LocalDate,
): boolean {
  // After travel to an earlier date, a later day can have progress too.
  const records = listRoutineRecords(data.records, routine.id, getEffectiveDate(routine, today));
  const isAffected = ({ date, state }: RoutineRecord) =>
    state !== 'waiting' && (state !== 'skipped' || date === today);
  return trackingType !== routine.trackingType && records.some(isAffected);
}

export function deleteRoutine(
  data: AppData,
  routineId: string,
  options: { keepRecords: boolean },
  context: ChangeContext,
): ChangeSet {
  if (!options.keepRecords) return removeRoutine(data, routineId);
  const deletion = { deletedAt: toIsoString(context.now), deletedOn: context.today };
  return updateRoutines(data, [routineId], (routine) => ({ ...routine, ...deletion }), context);
}

export function removeRoutine(data: AppData, routineId: string): ChangeSet {
  return {
    removedRoutineIds: [routineId],
    removedRecords: listRoutineRecords(data.records, routineId),
  };
}

export function pauseRoutines(
  data: AppData,
  routineIds: string[],
  period: PausePeriod,
  context: ChangeContext,
): ChangeSet {
  const pause = (routine: Routine) => addPause(routine, period, context.today);
  return updateRoutines(data, routineIds, pause, context);
}

export function resumeRoutines(data: AppData, routineIds: string[], context: ChangeContext) {
  return updateRoutines(data, routineIds, (routine) => endPause(routine, context.today), context);
}

/** Applies `update` to the routines in `routineIds` that are not deleted. */
export function updateRoutines(
  data: AppData,
  routineIds: string[],
  update: (routine: Routine) => Routine,
  context: ChangeContext,
): ChangeSet {
  return mergeChangeSets(
    data.routines
      .filter((routine) => routineIds.includes(routine.id) && routine.deletedAt === undefined)
      .map((routine) => replaceRoutine(data, update(routine), context)),
  );
}

/** Stores `routine`, and brings its records from today on into line with it. */
function replaceRoutine(data: AppData, routine: Routine, context: ChangeContext): ChangeSet {
  const previous = findById(data.routines, routine.id) ?? routine;
  const records = listRoutineRecords(data.records, routine.id, context.today);
  const runningRecord = findRunningRecord(data.records);
  if (runningRecord?.routineId === routine.id && runningRecord.date < context.today) {
    records.push(runningRecord);
  }
  const changedRecords = records
    .map((record) => reconcileRecord(record, previous, routine, context))
    .filter((record, index) => record !== records[index]);

  return {
    routines: [{ ...routine, updatedAt: toIsoString(context.now) }],
    ...createRecordChanges(changedRecords, context.now),
  };
}

/** Returns the same reference when the change from `previous` to `next` leaves `record` valid. */
function reconcileRecord(
  record: RoutineRecord,
  previous: Routine,
  next: Routine,
  { now, today }: ChangeContext,
): RoutineRecord {
  const previousSchedule = getScheduleOn(previous, record.date);
  const schedule = getScheduleOn(next, record.date);

  if (record.state === 'skipped' && record.date > today) {
    return isRoutineScheduled(next, record.date) ? record : resetRecord(record);
  }
  if (schedule.trackingType !== previousSchedule.trackingType) return resetRecord(record);

  const stopsTimer =
    next.deletedAt !== undefined ||
    (isRoutineScheduled(previous, today) && !isRoutineScheduled(next, today)) ||
    next.inactiveRanges.some((range) => range.startDate === today);
  const pausedRecord = pauseTimer(record, previousSchedule, now);
  if (getTarget(schedule) === getTarget(previousSchedule) || record.state === 'skipped') {
    return stopsTimer ? pausedRecord : record;
  }

  const retargeted = setProgress(pausedRecord, schedule, getProgress(pausedRecord, schedule), now);
  const keepsRunning = record.timerStartedAt !== undefined && !stopsTimer;
  return keepsRunning ? startTimer(retargeted, schedule, now) : retargeted;
}
