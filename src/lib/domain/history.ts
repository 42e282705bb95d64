import type { MonthRecords, RecordsByMonth } from './app-data';
import {
  getEarlierDate,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonthKey,
  listDates,
  MAX_DATE,
  shiftMonth,
  type LocalDate,
  type MonthKey,
} from './dates';
import { memoizeByReference } from './memoize';
import { isOccurrenceRequired } from './occurrences';
import type { Routine } from './routine-schema';

/** The input of every statistic. `routines` may be a subset; dates after `today` never count. */
export type History = { routines: Routine[]; records: RecordsByMonth; today: LocalDate };

/** `open` is due, and neither done nor skipped. */
export type Outcome = 'done' | 'skipped' | 'open' | 'notDue';

/** A month's dates up to today, and the only record partitions that their outcomes depend on. */
export type HistoryMonth = {
  dates: LocalDate[];
  monthRecords: MonthRecords | undefined;
  /** A weekly quota reads the earlier days of its week, which can be in the previous month. */
  previousMonthRecords: MonthRecords | undefined;
  /** `monthRecords` and `previousMonthRecords` under their month keys. */
  records: RecordsByMonth;
  /** The last of `dates` when it is today. */
  today: LocalDate | undefined;
};

type CalendarMonth = { previousMonth: MonthKey; dates: LocalDate[] };

const calendarMonths = new Map<MonthKey, CalendarMonth>();
const historyMonths = new Map<MonthKey, HistoryMonth>();

function getCalendarMonth(month: MonthKey): CalendarMonth {
  let calendarMonth = calendarMonths.get(month);
  if (!calendarMonth) {
    const dates = listDates(getFirstDateOfMonth(month), getLastDateOfMonth(month));
    calendarMonth = { previousMonth: shiftMonth(month, -1), dates };
    calendarMonths.set(month, calendarMonth);
  }
  return calendarMonth;
}

/**
 * Returns the same object for as long as the month's inputs keep their references, so anything
 * memoized by it survives a change to another month. `month` must not be after today's.
 */
export function getHistoryMonth(history: History, month: MonthKey): HistoryMonth {
  const { previousMonth, dates } = getCalendarMonth(month);
  const monthRecords = history.records[month];
  const previousMonthRecords = history.records[previousMonth];
  const today = history.today.startsWith(month) ? history.today : undefined;

  const cached = historyMonths.get(month);
  const isUnchanged =
    cached !== undefined &&
    cached.monthRecords === monthRecords &&
    cached.previousMonthRecords === previousMonthRecords &&
    cached.today === today;
  if (isUnchanged) return cached;

  const historyMonth = {
    dates: today ? dates.filter((date) => date <= today) : dates,
    monthRecords,
    previousMonthRecords,
    records: { [month]: monthRecords ?? {}, [previousMonth]: previousMonthRecords ?? {} },
    today,
  };
  historyMonths.set(month, historyMonth);
  return historyMonth;
}

/** Earlier schedules count too. Without routines it returns `MAX_DATE`. */
export function getEarliestStartDate(routines: Routine[]): LocalDate {
  return routines
    .flatMap((routine) => [routine, ...routine.revisions])
    .reduce((date, schedule) => getEarlierDate(date, schedule.startDate), MAX_DATE);
}

/** Returns a month before which nothing is due. A record can precede every start date. */
function getFirstMonth({ routines, records }: History): MonthKey {
  const startDate = getEarliestStartDate(routines);
  return Object.keys(records).reduce(getEarlierDate, getMonthKey(startDate));
}

/** Lists the months in which something can be due, oldest first, up to today's. */
export const listHistoryMonths = memoizeByReference((history: History): HistoryMonth[] => {
  const firstMonth = getFirstMonth(history);
  const months: HistoryMonth[] = [];
  let month = getMonthKey(history.today);
  while (month >= firstMonth) {
    months.push(getHistoryMonth(history, month));
    month = getCalendarMonth(month).previousMonth;
  }
  return months.reverse();
});

/** Given a routine, returns a function that lists its outcome for each of a month's dates. */
const getOutcomeLister = memoizeByReference((routine: Routine) =>
  memoizeByReference(({ dates, monthRecords, records }: HistoryMonth) =>
    dates.map((date): Outcome => {
      const state = monthRecords?.[date]?.[routine.id]?.state;
      if (state === 'done' || state === 'skipped') return state;
      return isOccurrenceRequired(routine, date, records) ? 'open' : 'notDue';
    }),
  ),
);

/** Lists the outcome of `routine` for each of `month.dates`. */
export function listOutcomes(routine: Routine, month: HistoryMonth): Outcome[] {
  return getOutcomeLister(routine)(month);
}

export function findFirstDueDate(history: History): LocalDate | undefined {
  for (const month of listHistoryMonths(history)) {
    const dueDate = month.dates.find((_, index) =>
      history.routines.some((routine) => listOutcomes(routine, month)[index] !== 'notDue'),
    );
    if (dueDate) return dueDate;
  }
  return undefined;
}

export function getGoalHistory(history: History, goalId: string): History {
  return { ...history, routines: history.routines.filter((routine) => routine.goalId === goalId) };
}
