import { DAY_MS, type LocalDate, type LocalTime } from './dates';

// Hermes can keep the previous time zone in `Date` after travel, so every conversion between an
// instant (epoch milliseconds) and a local date happens here, with `timeZone` given explicitly.
//
// dayjs's timezone plugin cannot do this job. It reads `formatToParts` with a zone name, and Hermes
// on iOS reports the 9 of "GMT+9" as the minute.

// Creating a format is slow, and a reminder plan asks for hundreds of instants.
const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();
const instantByKey = new Map<string, number>();

/** Returns what a clock in `timeZone` shows at `instant`, as `YYYY-MM-DDTHH:mm`. */
function getWallClock(instant: number, timeZone: string): string {
  const format =
    formatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatByTimeZone.set(timeZone, format);
  const [month, day, year, hour, minute] = format.format(instant).match(/\d+/g) ?? [];
  return `${year?.padStart(4, '0')}-${month}-${day}T${hour}:${minute}`;
}

export function getLocalDate(instant: number, timeZone: string): LocalDate {
  return getWallClock(instant, timeZone).slice(0, 10);
}

export function getLocalTime(instant: number, timeZone: string): LocalTime {
  return getWallClock(instant, timeZone).slice(11);
}

/** A `time` that daylight saving skips maps to an hour later, and a repeated one to its first. */
export function getInstant(date: LocalDate, time: LocalTime, timeZone: string): number {
  const key = `${timeZone} ${date} ${time}`;
  const instant = instantByKey.get(key) ?? findInstant(`${date}T${time}`, timeZone);
  instantByKey.set(key, instant);
  return instant;
}

/** Tries the UTC offset of the day before and then that of the day after. */
function findInstant(wallClock: string, timeZone: string): number {
  const wallClockMs = Date.parse(`${wallClock}Z`);
  const getOffsetMs = (instant: number) =>
    Date.parse(`${getWallClock(instant, timeZone)}Z`) - instant;

  const withEarlierOffset = wallClockMs - getOffsetMs(wallClockMs - DAY_MS);
  if (getWallClock(withEarlierOffset, timeZone) === wallClock) return withEarlierOffset;
  const withLaterOffset = wallClockMs - getOffsetMs(wallClockMs + DAY_MS);
  return getWallClock(withLaterOffset, timeZone) === wallClock
    ? withLaterOffset
    : withEarlierOffset;
}

export function toIsoString(instant: number): string {
  return new Date(instant).toISOString();
}
