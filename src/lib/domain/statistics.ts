import type { MonthTodos, TodosByMonth } from './app-data';
import {
  getEarlierDate,
  getMonthKey,
  type LocalDate,
  type WeekStart,
  type DateRange,
} from './dates';
import type { Goal } from './goal-schema';
import {
  findFirstDueDate,
  getGoalHistory,
  getHistoryMonth,
  listOutcomes,
  type History,
  type Outcome,
} from './history';
import { memoizeByReference } from './memoize';
import { getCompletionRate, type Totals } from './occurrences';
import { getPreviousPeriod, listMonths, listSubPeriods, type Period } from './periods';
import { isDateInRange } from './schedule';

// 57 ÷ 200 × 100 is 28.499999999999996 in floating point, and must round up to 29.
const ROUNDING_TOLERANCE = 1e-9;

/** Returns the rate in whole percent, or undefined when its divisor is 0. Only a full rate is 100. */
export function getCompletionPercent(totals: Totals): number | undefined {
  const rate = getCompletionRate(totals);
  if (rate === undefined) return undefined;
  return rate === 1 ? 100 : Math.min(99, Math.round(rate * 100 + ROUNDING_TOLERANCE));
}

export function countOutcomes(outcomes: Outcome[]): Totals {
  const totals = { dueCount: 0, doneCount: 0, skippedCount: 0 };
  for (const outcome of outcomes) {
    if (outcome !== 'notDue') totals.dueCount += 1;
    if (outcome === 'done') totals.doneCount += 1;
    if (outcome === 'skipped') totals.skippedCount += 1;
  }
  return totals;
}

/** Equals the sum of `getDayTotals` over the dates of `range` up to today. */
export function getRangeTotals(history: History, range: DateRange): Totals {
  const lastMonth = getMonthKey(getEarlierDate(range.endDate, history.today));
  const outcomes: Outcome[] = [];
  for (const monthKey of listMonths(getMonthKey(range.startDate), lastMonth)) {
    const month = getHistoryMonth(history, monthKey);
    const startIndex = month.dates.filter((date) => date < range.startDate).length;
    const endIndex = month.dates.filter((date) => date <= range.endDate).length;
    for (const routine of history.routines) {
      outcomes.push(...listOutcomes(routine, month).slice(startIndex, endIndex));
    }
  }
  return countOutcomes(outcomes);
}

export type GoalTotals = { goal: Goal; totals: Totals };

export type PeriodStatistics = {
  totals: Totals;
  /** In percentage points from the previous period. Undefined when either has no rate. */
  percentChange: number | undefined;
  subPeriods: { period: Period; totals: Totals }[];
  /** Only the goals that had something due. */
  goalTotals: GoalTotals[];
};

export function getPeriodStatistics(
  history: History,
  goals: Goal[],
  period: Period,
  weekStart: WeekStart,
): PeriodStatistics {
  const totals = getRangeTotals(history, period);
  const percent = getCompletionPercent(totals);
  const previousTotals = getRangeTotals(history, getPreviousPeriod(period, weekStart));
  const previousPercent = getCompletionPercent(previousTotals);
  const isComparable = percent !== undefined && previousPercent !== undefined;

  return {
    totals,
    percentChange: isComparable ? percent - previousPercent : undefined,
    subPeriods: listSubPeriods(period).map((subPeriod) => ({
      period: subPeriod,
      totals: getRangeTotals(history, subPeriod),
    })),
    goalTotals: goals
      .map((goal) => ({ goal, totals: getRangeTotals(getGoalHistory(history, goal.id), period) }))
      .filter((goalTotals) => goalTotals.totals.dueCount > 0),
  };
}

const listMonthCompletionDates = memoizeByReference((monthTodos: MonthTodos) =>
  Object.values(monthTodos)
    .map((todo) => todo.completedOn)
    .filter((date) => date !== undefined),
);

/** A todo is stored under the month of its own date, so any partition can hold a match. */
export function countCompletedTodos(todos: TodosByMonth, range: DateRange): number {
  return Object.values(todos)
    .flatMap(listMonthCompletionDates)
    .filter((date) => isDateInRange(range, date)).length;
}

/** Returns the first date on which a routine was due or a todo was completed. */
export function findFirstActivityDate(history: History, todos: TodosByMonth) {
  const firstDueDate = findFirstDueDate(history);
  const dates: LocalDate[] = Object.values(todos).flatMap(listMonthCompletionDates);
  if (firstDueDate) dates.push(firstDueDate);
  return dates.length > 0 ? dates.reduce(getEarlierDate) : undefined;
}
