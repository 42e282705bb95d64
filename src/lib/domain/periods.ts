import {
  DAYS_PER_WEEK,
  getFirstDateOfMonth,
  getFirstDateOfWeek,
  getLastDateOfMonth,
  getMonthKey,
  listDates,
  shiftDate,
  shiftMonth,
  type LocalDate,
  type MonthKey,
  type WeekStart,
  type DateRange,
} from './dates';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];
export type Period = DateRange & { unit: PeriodUnit };

/** Returns the day, week, month or year that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: LocalDate, weekStart: WeekStart): Period {
  switch (unit) {
    case 'day':
      return { unit, startDate: date, endDate: date };
    case 'week': {
      const startDate = getFirstDateOfWeek(date, weekStart);
      return { unit, startDate, endDate: shiftDate(startDate, DAYS_PER_WEEK - 1) };
    }
    case 'month':
      return getMonthPeriod(getMonthKey(date));
    case 'year': {
      const year = date.slice(0, 4);
      return { unit, startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    }
  }
}

export function getMonthPeriod(month: MonthKey): Period {
  const startDate = getFirstDateOfMonth(month);
  return { unit: 'month', startDate, endDate: getLastDateOfMonth(month) };
}

export function getPreviousPeriod(period: Period, weekStart: WeekStart): Period {
  return getPeriod(period.unit, shiftDate(period.startDate, -1), weekStart);
}

/** Lists the months from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth: MonthKey, lastMonth: MonthKey): MonthKey[] {
  const months: MonthKey[] = [];
  for (let month = firstMonth; month <= lastMonth; month = shiftMonth(month, 1)) months.push(month);
  return months;
}

/** Lists the months of a year, or the days of any shorter period. */
export function listSubPeriods({ unit, startDate, endDate }: Period): Period[] {
  return unit === 'year'
    ? listMonths(getMonthKey(startDate), getMonthKey(endDate)).map(getMonthPeriod)
    : listDates(startDate, endDate).map((date) => ({
        unit: 'day',
        startDate: date,
        endDate: date,
      }));
}
