import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { HOUR_MS, type LocalDate, type LocalTime } from './dates';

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

// A conversion goes through `Intl` several times, and a reminder plan needs hundreds of them.
const instantByKey = new Map<string, number>();

/** A `time` that daylight saving skips maps to an hour later, and a repeated one to its first. */
export function getInstant(date: LocalDate, time: LocalTime, timeZone: string): number {
  const key = `${timeZone} ${date} ${time}`;
  let instant = instantByKey.get(key);
  if (instant === undefined) {
    instant = dayjs.tz(`${date} ${time}`, timeZone).valueOf();
    // For a repeated time, dayjs chooses by the offset at the time of the call.
    if (getLocalTime(instant - HOUR_MS, timeZone) === time) instant -= HOUR_MS;
    instantByKey.set(key, instant);
  }
  return instant;
}

export function toIsoString(instant: number): string {
  return new Date(instant).toISOString();
}
