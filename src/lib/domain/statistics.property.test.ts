import fc from 'fast-check';

import { applyEvent, editArbitrary, historyArbitrary } from '@test/arbitraries';

import type { AppData } from './app-data';
import {
  getFirstDateOfWeek,
  getWeekday,
  listDates,
  shiftDate,
  type LocalDate,
  type DateRange,
} from './dates';
import { getDayMark } from './day-marks';
import { findFirstDueDate } from './history';
import { getDayTotals, getOccurrence, type Occurrence, type Totals } from './occurrences';
import { getPeriod, PERIOD_UNITS } from './periods';
import { getProgress, getTarget } from './records';
import type { Routine } from './routine-schema';
import { countConsecutiveWeeksMet, getRoutineStatistics } from './routine-statistics';
import { getPeriodStatistics } from './statistics';
import { getBestStreak, getCurrentStreak } from './streaks';

// The reference functions here read every day from `FIRST_DATE` on, and cache nothing.

const OPTIONS = { seed: 20_280_229, numRuns: 60 };
/** Earlier than every date that `historyArbitrary` reaches. */
const FIRST_DATE = '2027-11-01';

type Snapshot = { data: AppData; today: LocalDate };

const createHistory = ({ data, today }: Snapshot) => ({ ...data, today });
const isResolved = ({ state }: Occurrence) => state === 'done' || state === 'skipped';

function listAllOccurrences({ data, today }: Snapshot, routine: Routine): Occurrence[] {
  return listDates(FIRST_DATE, today).map((date) => getOccurrence(routine, date, data.records));
}

function sumDayTotals({ data, today }: Snapshot, routines: Routine[], dates: LocalDate[]): Totals {
  const sum = { dueCount: 0, doneCount: 0, skippedCount: 0 };
  for (const date of dates.filter((candidate) => candidate <= today)) {
    const totals = getDayTotals(routines, date, data.records);
    sum.dueCount += totals.dueCount;
    sum.doneCount += totals.doneCount;
    sum.skippedCount += totals.skippedCount;
  }
  return sum;
}

function getExpectedStreaks({ data, today }: Snapshot, routines: Routine[]) {
  let current = 0;
  let best = 0;
  for (const date of listDates(FIRST_DATE, today)) {
    const { dueCount, doneCount, skippedCount } = getDayTotals(routines, date, data.records);
    if (dueCount === 0) continue;
    if (doneCount + skippedCount === dueCount) current += 1;
    else if (date < today) current = 0;
    best = Math.max(best, current);
  }
  return { current, best };
}

function expectStreaksToMatch(snapshot: Snapshot) {
  const history = createHistory(snapshot);
  for (const routine of [undefined, ...history.routines]) {
    expect({
      current: getCurrentStreak(history, routine),
      best: getBestStreak(history, routine),
    }).toEqual(getExpectedStreaks(snapshot, routine ? [routine] : history.routines));
  }
}

function getExpectedStrength(occurrences: Occurrence[], today: LocalDate): number {
  const decayFactor = 0.5 ** (1 / 13);
  let strength = 0;
  for (const { isDue, state, date, record, schedule } of occurrences) {
    if (!isDue || state === 'skipped' || (date === today && state !== 'done')) continue;
    const ratio = state === 'done' ? 1 : getProgress(record, schedule) / getTarget(schedule);
    strength = strength * decayFactor + ratio * (1 - decayFactor);
  }
  return strength;
}

/** Holds for a routine whose quota and week start never changed. */
function getExpectedWeeksMet(snapshot: Snapshot, routine: Routine): number {
  const { timesPerWeek = 0, weekStart = 0 } = routine;
  const occurrences = listAllOccurrences(snapshot, routine);
  const getWeek = ({ date }: Occurrence) => getFirstDateOfWeek(date, weekStart);
  let weekCount = 0;
  for (const week of new Set(occurrences.map(getWeek))) {
    const days = occurrences.filter((occurrence) => getWeek(occurrence) === week);
    const isMissed = days.some((day) => day.isDue && !isResolved(day) && day.date < snapshot.today);
    if (days.filter(isResolved).length >= timesPerWeek) weekCount += 1;
    else if (isMissed) weekCount = 0;
  }
  return weekCount;
}

test('the totals of a period, its sub-periods and its goals are the sums of their days', () => {
  const unitArbitrary = fc.constantFrom(...PERIOD_UNITS);
  fc.assert(
    fc.property(historyArbitrary, unitArbitrary, fc.nat(20), (snapshot, unit, dayOffset) => {
      const { goals, routines, settings } = snapshot.data;
      const period = getPeriod(unit, shiftDate(snapshot.today, -dayOffset), settings.weekStart);
      const sumRange = (range: DateRange, rangeRoutines = routines) =>
        sumDayTotals(snapshot, rangeRoutines, listDates(range.startDate, range.endDate));
      const expectedGoalTotals = goals
        .map((goal) => {
          const goalRoutines = routines.filter(({ goalId }) => goalId === goal.id);
          return { goal, totals: sumRange(period, goalRoutines) };
        })
        .filter(({ totals }) => totals.dueCount > 0);

      const history = createHistory(snapshot);
      const statistics = getPeriodStatistics(history, goals, period, settings.weekStart);

      expect(statistics.totals).toEqual(sumRange(period));
      expect(statistics.goalTotals).toEqual(expectedGoalTotals);
      for (const subPeriod of statistics.subPeriods) {
        expect(subPeriod.totals).toEqual(sumRange(subPeriod.period));
      }
    }),
    OPTIONS,
  );
});

test('streaks match the reference before an edit, after it, and on a later day', () => {
  fc.assert(
    fc.property(historyArbitrary, editArbitrary, fc.nat(40), (snapshot, edit, dayCount) => {
      const editedSnapshot = applyEvent(snapshot, edit, 100);

      expectStreaksToMatch(snapshot);
      expectStreaksToMatch(editedSnapshot);
      expectStreaksToMatch({ ...editedSnapshot, today: shiftDate(snapshot.today, dayCount) });
    }),
    OPTIONS,
  );
});

test('the figures of each routine match the reference', () => {
  fc.assert(
    fc.property(historyArbitrary, (snapshot) => {
      const dates = listDates(FIRST_DATE, snapshot.today);
      for (const routine of snapshot.data.routines) {
        const occurrences = listAllOccurrences(snapshot, routine);
        const expectedProgress = occurrences
          .filter(({ schedule }) => schedule.trackingType === routine.trackingType)
          .reduce((sum, { record, schedule }) => sum + getProgress(record, schedule), 0);

        const statistics = getRoutineStatistics(createHistory(snapshot), routine, 1);

        expect(statistics.totals).toEqual(sumDayTotals(snapshot, [routine], dates));
        expect(statistics.strength).toBeCloseTo(
          getExpectedStrength(occurrences, snapshot.today),
          9,
        );
        expect(statistics.totalProgress).toBeCloseTo(expectedProgress, 9);
        for (const { weekday, totals } of statistics.weekdayTotals) {
          const weekdayDates = dates.filter((date) => getWeekday(date) === weekday);
          expect(totals).toEqual(sumDayTotals(snapshot, [routine], weekdayDates));
        }
      }
    }),
    OPTIONS,
  );
});

test('the consecutive weeks met of an unrevised quota match the reference', () => {
  fc.assert(
    fc.property(historyArbitrary, (snapshot) => {
      for (const routine of snapshot.data.routines) {
        if (routine.repeatType !== 'weekly_quota' || routine.revisions.length > 0) continue;
        expect(countConsecutiveWeeksMet(createHistory(snapshot), routine)).toBe(
          getExpectedWeeksMet(snapshot, routine),
        );
      }
    }),
    { ...OPTIONS, numRuns: 150 },
  );
});

test('the first due date is the first day that has a mark', () => {
  fc.assert(
    fc.property(historyArbitrary, (snapshot) => {
      const history = createHistory(snapshot);
      const expectedDate = listDates(FIRST_DATE, snapshot.today).find(
        (date) => getDayMark(history, date).type !== 'notDue',
      );

      expect(findFirstDueDate(history)).toBe(expectedDate);
    }),
    OPTIONS,
  );
});
