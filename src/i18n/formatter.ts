import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';

import { countDaysBetween, shiftDate, type LocalDate, type LocalTime } from '@/lib/domain/dates';
import type { Language } from '@/lib/domain/settings-schema';

import { i18n } from '.';
import type { format } from './messages/format';

dayjs.extend(utc);

type DateStyle = keyof typeof format.en.date;

const REFERENCE_SUNDAY = '2023-01-01';
const RELATIVE_DAY_KEYS = new Map([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
] as const);

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(language: Language, uses24HourClock: boolean) {
  const t = i18n.getFixedT(language);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  // Every row and day cell formats the same few values on each render.
  const textByKey = new Map<string, string>();

  function formatDateTime(
    dateTime: string,
    style: `date.${DateStyle}` | 'time12' | 'time24',
  ): string {
    const key = `${style} ${dateTime}`;
    const text =
      textByKey.get(key) ??
      dayjs
        .utc(dateTime)
        .locale(language)
        .format(t(`format.${style}`));
    textByKey.set(key, text);
    return text;
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return formatDateTime(date, `date.${style}`);
  }

  /** Adds the year when it differs from the year of `today`. */
  function formatNearDate(date: LocalDate, style: 'full' | 'medium' | 'short', today: LocalDate) {
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isSameYear ? style : `${style}WithYear`);
  }

  /** Returns "Yesterday", "Today", "Tomorrow" or the date. */
  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date) as -1 | 0 | 1);
    return key ? t(key) : formatNearDate(date, 'medium', today);
  }

  function formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string {
    const name = formatDate(
      shiftDate(REFERENCE_SUNDAY, weekday),
      width === 'long' ? 'weekday' : 'weekdayShort',
    );
    return width === 'narrow' ? name.charAt(0) : name;
  }

  function formatTime(time: LocalTime): string {
    return formatDateTime(`${REFERENCE_SUNDAY} ${time}`, uses24HourClock ? 'time24' : 'time12');
  }

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  /** Returns "45 min", "2 h" or "1 h 30 min", rounded down to a minute. */
  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = Math.floor(totalMinutes % 60);
    if (hours === 0) return t('format.minutes', { minutes });
    if (minutes === 0) return t('format.hours', { hours: formatNumber(hours) });
    return t('format.hoursMinutes', { hours: formatNumber(hours), minutes });
  }

  /** Returns "8 glasses", or the bare `amount` when there is no `unit`. */
  function formatQuantity(amount: string, unit: string | undefined): string {
    return unit ? t('format.quantity', { amount, unit }) : amount;
  }

  return {
    language,
    uses24HourClock,
    formatDate,
    formatNearDate,
    formatRelativeDate,
    formatWeekday,
    formatTime,
    formatNumber,
    formatDuration,
    formatQuantity,
  };
}
