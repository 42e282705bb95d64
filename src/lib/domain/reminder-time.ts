import { DAY_MS, HOUR_MS, MINUTE_MS, shiftDate, type LocalDate, type LocalTime } from './dates';
import { getInstant } from './time-zone';

export function getDayStartInstant(date: LocalDate, timeZone: string): number {
  return getInstant(date, '00:00', timeZone);
}

/** Returns the instant `offsetMin` minutes before `time` first occurs on `date`. */
export function getReminderInstant(
  date: LocalDate,
  time: LocalTime,
  offsetMin: number,
  timeZone: string,
): number {
  const dayStart = getDayStartInstant(date, timeZone);
  const hasClockChange = getDayStartInstant(shiftDate(date, 1), timeZone) - dayStart !== DAY_MS;
  const instant = hasClockChange
    ? getInstant(date, time, timeZone)
    : dayStart + Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
  return instant - offsetMin * MINUTE_MS;
}
