import {
  DAYS_PER_WEEK,
  getEarlierDate,
  getFirstDateOfWeek,
  getMonthKey,
  shiftDate,
  type LocalDate,
  type MonthKey,
  type WeekStart,
} from './dates';

/** `weekStartDates` holds the first date of each of the month's columns, oldest first. */
export type HeatmapMonth = { month: MonthKey; weekStartDates: LocalDate[] };

const MIDWEEK_OFFSET = 3;
/** A month is pressed as a whole, and three columns are wide enough for a thumb. */
const MIN_WEEK_COUNT = 3;

/**
 * Groups the weeks from `firstDate` to `lastDate` by month, newest month first. A week belongs to
 * the month that has most of its days, and never to a month after that of `lastDate`.
 * The oldest and the newest month are extended outwards to `MIN_WEEK_COUNT` weeks.
 */
export function listHeatmapMonths(firstDate: LocalDate, lastDate: LocalDate, weekStart: WeekStart) {
  const months: HeatmapMonth[] = [];
  let date = getFirstDateOfWeek(firstDate, weekStart);
  while (date <= lastDate) {
    const month = getMonthKey(getEarlierDate(shiftDate(date, MIDWEEK_OFFSET), lastDate));
    if (months.at(-1)?.month !== month) months.push({ month, weekStartDates: [] });
    months.at(-1)?.weekStartDates.push(date);
    date = shiftDate(date, DAYS_PER_WEEK);
  }

  const oldestDates = months[0]?.weekStartDates ?? [];
  while (oldestDates[0] !== undefined && oldestDates.length < MIN_WEEK_COUNT) {
    oldestDates.unshift(shiftDate(oldestDates[0], -DAYS_PER_WEEK));
  }
  const newestDates = months.at(-1)?.weekStartDates;
  while (newestDates && newestDates.length < MIN_WEEK_COUNT) {
    newestDates.push(date);
    date = shiftDate(date, DAYS_PER_WEEK);
  }
  return months.reverse();
}
