/** A calendar date without a time zone, as `YYYY-MM-DD`. Dates compare correctly as strings. */
export type LocalDate = string;
/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;
/** A calendar month, as `YYYY-MM`. */
export type MonthKey = string;
/** Both ends are included. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };
/** 0 is Sunday and 1 is Monday. */
export type WeekStart = 0 | 1;

export const MIN_DATE: LocalDate = '2000-01-01';
export const MAX_DATE: LocalDate = '2100-12-31';
export const DAYS_PER_WEEK = 7;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WEEKDAY_OF_EPOCH = 4;

// History loops convert the same dates once for each routine, so both directions are cached.
const epochDayByDate = new Map<LocalDate, number>();
const dateByEpochDay = new Map<number, LocalDate>();

function toEpochDay(date: LocalDate): number {
  let epochDay = epochDayByDate.get(date);
  if (epochDay === undefined) {
    epochDay = Date.parse(date) / DAY_MS;
    epochDayByDate.set(date, epochDay);
  }
  return epochDay;
}

function fromEpochDay(epochDay: number): LocalDate {
  let date = dateByEpochDay.get(epochDay);
  if (date === undefined) {
    date = new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
    dateByEpochDay.set(epochDay, date);
  }
  return date;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => shiftDate(startDate, index));
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function clampDate(date: LocalDate, minDate = MIN_DATE, maxDate = MAX_DATE): LocalDate {
  return getEarlierDate(getLaterDate(date, minDate), maxDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return (toEpochDay(date) + WEEKDAY_OF_EPOCH) % DAYS_PER_WEEK;
}

export function listWeekdays(weekStart: WeekStart): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK);
}

/** Returns 0 for the first day of the week to 6 for the last. */
export function getIndexInWeek(date: LocalDate, weekStart: WeekStart): number {
  return (getWeekday(date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getFirstDateOfWeek(date: LocalDate, weekStart: WeekStart): LocalDate {
  return shiftDate(date, -getIndexInWeek(date, weekStart));
}

export function listWeekDates(date: LocalDate, weekStart: WeekStart): LocalDate[] {
  const firstDate = getFirstDateOfWeek(date, weekStart);
  return listDates(firstDate, shiftDate(firstDate, DAYS_PER_WEEK - 1));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  const firstDay = new Date(getFirstDateOfMonth(month));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonthKey(firstDay.toISOString());
}

export function getFirstDateOfMonth(month: MonthKey): LocalDate {
  return `${month}-01`;
}

export function getLastDateOfMonth(month: MonthKey): LocalDate {
  return shiftDate(getFirstDateOfMonth(shiftMonth(month, 1)), -1);
}

export function isLastDateOfMonth(date: LocalDate): boolean {
  return getDayOfMonth(shiftDate(date, 1)) === 1;
}

/** Orders times ascending, with a missing time last. */
export function compareTimes(first: LocalTime | undefined, second: LocalTime | undefined): number {
  if (first === second) return 0;
  if (first === undefined) return 1;
  if (second === undefined) return -1;
  return first < second ? -1 : 1;
}
