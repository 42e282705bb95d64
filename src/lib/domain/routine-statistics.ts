import {
  getEarlierDate,
  getFirstDateOfWeek,
  getWeekday,
  listWeekdays,
  shiftDate,
  type LocalDate,
  type WeekStart,
} from './dates';
import {
  findFirstDueDate,
  listHistoryMonths,
  listOutcomes,
  type History,
  type Outcome,
} from './history';
import { countOpenOccurrences, type Totals } from './occurrences';
import type { RoutineRecord } from './record-schema';
import { getCompletionRatio, getProgress } from './records';
import type { Routine } from './routine-schema';
import { getScheduleOn } from './schedule';
import { countOutcomes, getRangeTotals } from './statistics';

/** The number of due days after which a perfect run reaches a strength of 0.5. */
const STRENGTH_HALF_LIFE = 13;
const STRENGTH_DECAY_FACTOR = 0.5 ** (1 / STRENGTH_HALF_LIFE);

type RoutineDay = { date: LocalDate; outcome: Outcome; record: RoutineRecord | undefined };

type WeekdayTotals = { weekday: number; totals: Totals };
export type DayNote = { date: LocalDate; note: string };

type RoutineStatistics = {
  totals: Totals;
  /** From 0 to 1. */
  strength: number;
  /** Minutes, units or times done, over the days tracked in the current type and unit. */
  totalProgress: number;
  weekdayTotals: WeekdayTotals[];
  /** Newest first. */
  notes: DayNote[];
};

function listRoutineDays(history: History, routine: Routine): RoutineDay[] {
  return listHistoryMonths(history).flatMap((month) => {
    const outcomes = listOutcomes(routine, month);
    return month.dates.map((date, index) => ({
      date,
      outcome: outcomes[index] ?? 'notDue',
      record: month.monthRecords?.[date]?.[routine.id],
    }));
  });
}

function getStrength(routine: Routine, days: RoutineDay[], today: LocalDate): number {
  return days
    .filter(({ date, outcome }) => outcome === 'done' || (outcome === 'open' && date < today))
    .map(({ date, record }) => getCompletionRatio(record, getScheduleOn(routine, date)))
    .reduce(
      (strength, ratio) => strength * STRENGTH_DECAY_FACTOR + ratio * (1 - STRENGTH_DECAY_FACTOR),
      0,
    );
}

function sumProgress(routine: Routine, days: RoutineDay[]): number {
  return days.reduce((sum, { date, record }) => {
    const schedule = getScheduleOn(routine, date);
    const isSameUnit =
      schedule.trackingType === routine.trackingType && schedule.unit === routine.unit;
    return isSameUnit ? sum + getProgress(record, schedule) : sum;
  }, 0);
}

function countByWeekday(days: RoutineDay[], weekStart: WeekStart): WeekdayTotals[] {
  const outcomesByWeekday = new Map(
    listWeekdays(weekStart).map((weekday): [number, Outcome[]] => [weekday, []]),
  );
  for (const { date, outcome } of days) outcomesByWeekday.get(getWeekday(date))?.push(outcome);
  return [...outcomesByWeekday].map(([weekday, outcomes]) => ({
    weekday,
    totals: countOutcomes(outcomes),
  }));
}

export function getRoutineStatistics(
  history: History,
  routine: Routine,
  weekStart: WeekStart,
): RoutineStatistics {
  const days = listRoutineDays(history, routine);
  return {
    totals: countOutcomes(days.map((day) => day.outcome)),
    strength: getStrength(routine, days, history.today),
    totalProgress: sumProgress(routine, days),
    weekdayTotals: countByWeekday(days, weekStart),
    notes: days
      .flatMap(({ date, record }) => (record?.note ? [{ date, note: record.note }] : []))
      .reverse(),
  };
}

/**
 * Counts the latest weeks in a row whose quota was met. A week with a missed required day ends
 * the count. Any other unmet week, such as the current one or a paused one, is passed over.
 */
export function countConsecutiveWeeksMet(history: History, routine: Routine): number {
  const routineHistory = { ...history, routines: [routine] };
  const firstDueDate = findFirstDueDate(routineHistory);
  const yesterday = shiftDate(history.today, -1);
  let weekCount = 0;
  let endDate = history.today;

  while (firstDueDate !== undefined && endDate >= firstDueDate) {
    const { repeatType, timesPerWeek = 0, weekStart = 0 } = getScheduleOn(routine, endDate);
    if (repeatType !== 'weekly_quota') break;

    const startDate = getFirstDateOfWeek(endDate, weekStart);
    const { doneCount, skippedCount } = getRangeTotals(routineHistory, { startDate, endDate });
    if (doneCount + skippedCount >= timesPerWeek) {
      weekCount += 1;
    } else {
      const pastRange = { startDate, endDate: getEarlierDate(endDate, yesterday) };
      if (countOpenOccurrences(getRangeTotals(routineHistory, pastRange)) > 0) break;
    }
    endDate = shiftDate(startDate, -1);
  }
  return weekCount;
}
