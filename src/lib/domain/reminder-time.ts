import { MINUTE_MS, shiftDate, type LocalDate, type LocalTime } from './dates';
import { getInstant, getLocalTime } from './time-zone';

const HOUR_MS = 60 * MINUTE_MS;

// A time zone conversion goes through `Intl` several times, and a plan needs hundreds of them.
const instantByKey = new Map<string, number>();

/** For a `time` that daylight saving repeats, `getInstant` depends on when it is called. */
function getFirstInstant(date: LocalDate, time: LocalTime, timeZone: string): number {
  const key = `${timeZone} ${date} ${time}`;
  let instant = instantByKey.get(key);
  if (instant === undefined) {
    instant = getInstant(date, time, timeZone);
    if (getLocalTime(instant - HOUR_MS, timeZone) === time) instant -= HOUR_MS;
    instantByKey.set(key, instant);
  }
  return instant;
}

export function getDayStartInstant(date: LocalDate, timeZone: string): number {
  return getFirstInstant(date, '00:00', timeZone);
}

/** Returns the instant `offsetMin` minutes before `time` first occurs on `date`. */
export function getReminderInstant(
  date: LocalDate,
  time: LocalTime,
  offsetMin: number,
  timeZone: string,
): number {
  const dayStart = getDayStartInstant(date, timeZone);
  const hasClockChange =
    getDayStartInstant(shiftDate(date, 1), timeZone) - dayStart !== 24 * HOUR_MS;
  const instant = hasClockChange
    ? getFirstInstant(date, time, timeZone)
    : dayStart + Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
  return instant - offsetMin * MINUTE_MS;
}
