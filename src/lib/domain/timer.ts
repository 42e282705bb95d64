import { findById, type AppData, type MonthRecords, type RecordsByMonth } from './app-data';
import { MINUTE_MS } from './dates';
import { RANGES } from './limits';
import { memoizeByReference } from './memoize';
import type { RoutineRecord } from './record-schema';
import { getTarget, setProgress } from './records';
import type { Routine, Schedule } from './routine-schema';
import { getScheduleOn } from './schedule';
import { toIsoString } from './time-zone';

const FORGOTTEN_AFTER_MINUTES = 60;

type RunningTimer = { routine: Routine; schedule: Schedule; record: RoutineRecord };

// A launch searches every month, so this builds no list of their records.
const findRunningRecordInMonth = memoizeByReference((monthRecords: MonthRecords) => {
  for (const dayRecords of Object.values(monthRecords)) {
    for (const routineId in dayRecords) {
      if (dayRecords[routineId]?.timerStartedAt !== undefined) return dayRecords[routineId];
    }
  }
  return undefined;
});

/** At most one record has a running timer. */
export const findRunningRecord = memoizeByReference((records: RecordsByMonth) =>
  Object.values(records).map(findRunningRecordInMonth).find(Boolean),
);

export function findRunningTimer(
  data: Pick<AppData, 'routines' | 'records'>,
): RunningTimer | undefined {
  const record = findRunningRecord(data.records);
  const routine = findById(data.routines, record?.routineId);
  return record && routine && { routine, schedule: getScheduleOn(routine, record.date), record };
}

/** Returns the stored time plus the running time, which a clock moved back cannot make negative. */
export function getElapsedMs(record: RoutineRecord, now: number): number {
  const runningMs = record.timerStartedAt ? now - Date.parse(record.timerStartedAt) : 0;
  // Whole milliseconds are added, so that three runs of 40 seconds give exactly 2 minutes.
  return Math.round(record.progressMinutes * MINUTE_MS) + Math.max(0, runningMs);
}

/** Returns the instant at which a running timer reaches its target, unless it is already done. */
export function getTargetInstant(record: RoutineRecord, schedule: Schedule): number | undefined {
  if (record.timerStartedAt === undefined || record.state === 'done') return undefined;
  const remainingMs = Math.round((getTarget(schedule) - record.progressMinutes) * MINUTE_MS);
  return Date.parse(record.timerStartedAt) + Math.max(0, remainingMs);
}

export function startTimer(record: RoutineRecord, schedule: Schedule, now: number): RoutineRecord {
  const runningRecord = { ...record, timerStartedAt: toIsoString(now) };
  return setProgress(runningRecord, schedule, record.progressMinutes, now);
}

/** Marks a running timer done if it has reached its target. The timer runs on. */
export function settleTimer(record: RoutineRecord, schedule: Schedule, now: number): RoutineRecord {
  const targetInstant = getTargetInstant(record, schedule);
  if (targetInstant === undefined || targetInstant > now) return record;
  return { ...record, state: 'done', completedAt: toIsoString(targetInstant) };
}

/** Adds the running time to the stored progress. Returns a record without a timer unchanged. */
export function pauseTimer(record: RoutineRecord, schedule: Schedule, now: number): RoutineRecord {
  if (record.timerStartedAt === undefined) return record;
  const minutes = Math.min(getElapsedMs(record, now) / MINUTE_MS, RANGES.progress.max);
  const pausedRecord = { ...settleTimer(record, schedule, now), timerStartedAt: undefined };
  return setProgress(pausedRecord, schedule, minutes, now);
}

/** The target, or the stored progress if the timer was started again beyond the target. */
export function getExpectedMinutes({ record, schedule }: RunningTimer): number {
  return Math.max(getTarget(schedule), Math.floor(record.progressMinutes));
}

export function isTimerForgotten(timer: RunningTimer, now: number): boolean {
  const elapsedMinutes = getElapsedMs(timer.record, now) / MINUTE_MS;
  return elapsedMinutes > getExpectedMinutes(timer) + FORGOTTEN_AFTER_MINUTES;
}
