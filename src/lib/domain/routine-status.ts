import type { LocalDate } from './dates';
import { findPause } from './inactive-ranges';
import type { Routine } from './routine-schema';

export type RoutineStatus =
  | { type: 'paused'; date?: undefined }
  | { type: 'deletedOn' | 'endedOn' | 'pausedUntil' | 'pausesOn' | 'startsOn'; date: LocalDate };

/** Returns undefined for a routine that runs today and has no pause ahead. */
export function getRoutineStatus(routine: Routine, today: LocalDate): RoutineStatus | undefined {
  const { deletedOn, startDate, endDate } = routine;
  if (deletedOn !== undefined) return { type: 'deletedOn', date: deletedOn };
  if (endDate !== undefined && endDate < today) return { type: 'endedOn', date: endDate };
  if (startDate > today) return { type: 'startsOn', date: startDate };

  const pause = findPause(routine, today);
  if (!pause) return undefined;
  if (pause.startDate > today) return { type: 'pausesOn', date: pause.startDate };
  return pause.endDate ? { type: 'pausedUntil', date: pause.endDate } : { type: 'paused' };
}
