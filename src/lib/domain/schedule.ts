import {
  countDaysBetween,
  getDayOfMonth,
  getLaterDate,
  getWeekday,
  isLastDateOfMonth,
  MAX_DATE,
  shiftDate,
  type LocalDate,
} from './dates';
import type { InactiveRange, Routine, Schedule } from './routine-schema';

/** The part of a routine that decides its dates. */
type ScheduleHistory = Schedule & Pick<Routine, 'revisions' | 'inactiveRanges' | 'deletedOn'>;

/** Returns the schedule that applies on `date`: an earlier revision, or the current one. */
export function getScheduleOn(routine: ScheduleHistory, date: LocalDate): Schedule {
  for (const revision of routine.revisions) {
    if (date < revision.replacedOn) return revision;
  }
  return routine;
}

export function isDateInRange(range: { startDate: string; endDate?: string }, date: LocalDate) {
  return date >= range.startDate && (range.endDate === undefined || date <= range.endDate);
}

function findInactiveRange(routine: ScheduleHistory, date: LocalDate): InactiveRange | undefined {
  return routine.inactiveRanges.find((range) => isDateInRange(range, date));
}

/** A weekly quota is scheduled on every day; `isOccurrenceDue` decides which days are required. */
export function isRoutineScheduled(routine: ScheduleHistory, date: LocalDate): boolean {
  if (routine.deletedOn !== undefined && date >= routine.deletedOn) return false;
  return matchesSchedule(getScheduleOn(routine, date), date) && !findInactiveRange(routine, date);
}

function matchesSchedule(schedule: Schedule, date: LocalDate): boolean {
  if (!isDateInRange(schedule, date)) return false;
  switch (schedule.repeatType) {
    case 'daily':
    case 'weekly_quota':
      return true;
    case 'weekdays':
      return schedule.weekdays.includes(getWeekday(date));
    case 'interval':
      return countDaysBetween(schedule.startDate, date) % (schedule.intervalDays ?? 1) === 0;
    case 'monthly':
      return matchesMonthDay(schedule.monthDay ?? 1, date);
  }
}

function matchesMonthDay(monthDay: number, date: LocalDate): boolean {
  const dayOfMonth = getDayOfMonth(date);
  return dayOfMonth === monthDay || (dayOfMonth < monthDay && isLastDateOfMonth(date));
}

/** Yields the scheduled dates from `startDate` on, in order, until the routine ends. */
export function* iterateScheduledDates(routine: ScheduleHistory, startDate: LocalDate) {
  const lastDate = getLastPossibleDate(routine);
  for (let date = startDate; date <= lastDate; date = shiftDate(date, 1)) {
    if (isRoutineScheduled(routine, date)) yield date;
  }
}

/** An upper bound on the scheduled dates, so that a search stops where the routine does. */
function getLastPossibleDate(routine: ScheduleHistory): LocalDate {
  const openRange = routine.inactiveRanges.find((range) => range.endDate === undefined);
  const lastRevisionDate = routine.revisions.at(-1)?.replacedOn ?? '';
  return (
    routine.deletedOn ??
    openRange?.startDate ??
    getLaterDate(routine.endDate ?? MAX_DATE, lastRevisionDate)
  );
}

export function listNextScheduledDates(
  routine: ScheduleHistory,
  startDate: LocalDate,
  maxCount: number,
) {
  const dates: LocalDate[] = [];
  for (const date of iterateScheduledDates(routine, startDate)) {
    if (dates.push(date) === maxCount) break;
  }
  return dates;
}

/** Returns only the schedule fields of `source` that its tracking and repeat types use. */
export function extractSchedule(source: Schedule): Schedule {
  const { trackingType, repeatType } = source;
  return {
    trackingType,
    targetMinutes: trackingType === 'duration' ? source.targetMinutes : undefined,
    targetCount: trackingType === 'count' ? source.targetCount : undefined,
    unit: trackingType === 'count' ? source.unit : undefined,
    repeatType,
    weekdays: repeatType === 'weekdays' ? [...new Set(source.weekdays)].sort() : [],
    intervalDays: repeatType === 'interval' ? source.intervalDays : undefined,
    monthDay: repeatType === 'monthly' ? source.monthDay : undefined,
    timesPerWeek: repeatType === 'weekly_quota' ? source.timesPerWeek : undefined,
    weekStart: repeatType === 'weekly_quota' ? source.weekStart : undefined,
    startDate: source.startDate,
    endDate: source.endDate,
  };
}

export function areSchedulesEqual(first: Schedule, second: Schedule): boolean {
  return JSON.stringify(extractSchedule(first)) === JSON.stringify(extractSchedule(second));
}
