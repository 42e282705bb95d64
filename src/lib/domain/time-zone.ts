import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import type { LocalDate, LocalTime } from './dates';

// Hermes can keep the previous time zone in `Date` after travel, so every conversion between an
// instant (epoch milliseconds) and a local date happens here, with `timeZone` given explicitly.
dayjs.extend(utc);
dayjs.extend(timezone);

export function getLocalDate(instant: number, timeZone: string): LocalDate {
  return dayjs(instant).tz(timeZone).format('YYYY-MM-DD');
}

export function getLocalTime(instant: number, timeZone: string): LocalTime {
  return dayjs(instant).tz(timeZone).format('HH:mm');
}

/** A `time` that daylight saving skips or repeats maps to exactly one instant. */
export function getInstant(date: LocalDate, time: LocalTime, timeZone: string): number {
  return dayjs.tz(`${date} ${time}`, timeZone).valueOf();
}

export function toIsoString(instant: number): string {
  return new Date(instant).toISOString();
}
