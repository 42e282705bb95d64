import { getLaterDate, type LocalDate } from './dates';
import type { Routine, Schedule } from './routine-schema';
import { areSchedulesEqual, extractSchedule } from './schedule';

/** After travel to an earlier date, an edit still takes effect on the last edit's date. */
export function getEffectiveDate(routine: Routine, today: LocalDate): LocalDate {
  return getLaterDate(today, routine.revisions.at(-1)?.replacedOn ?? today);
}

/** Makes `schedule` the current one, and keeps the previous one for the earlier days. */
export function reviseSchedule(routine: Routine, schedule: Schedule, today: LocalDate): Routine {
  if (areSchedulesEqual(routine, schedule)) return routine;

  const replacedOn = getEffectiveDate(routine, today);
  const isAlreadyRevised = routine.revisions.at(-1)?.replacedOn === replacedOn;
  const revisions = isAlreadyRevised
    ? routine.revisions
    : [...routine.revisions, { ...extractSchedule(routine), replacedOn }];
  return { ...routine, ...extractSchedule(schedule), revisions };
}
