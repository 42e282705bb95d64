import { buildData, buildGoal, buildRecord, buildRoutine, buildTodo } from '@dev/builders';
import { createDomainDriver } from '@test/domain-driver';

import type { AppData } from './app-data';
import { listDates } from './dates';
import { getDayMark } from './day-marks';
import { listHeatmapMonths } from './heatmap';
import type { History } from './history';
import { getPeriod, listSubPeriods } from './periods';
import { deleteRoutine } from './routine-changes';
import {
  countCompletedTodos,
  findFirstActivityDate,
  getCompletionPercent,
  getPeriodStatistics,
  getRangeTotals,
} from './statistics';
import { getBestStreak, getCurrentStreak } from './streaks';

const MONDAY = 1;

const createHistory = (data: AppData, today: string): History => ({ ...data, today });

function buildRecords(startDate: string, endDate: string, state: 'done' | 'skipped' = 'done') {
  return listDates(startDate, endDate).map((date) => buildRecord({ date, state }));
}

function getWeekTotals(history: History, date: string) {
  return getRangeTotals(history, getPeriod('week', date, MONDAY));
}

describe('the rate', () => {
  test.each([
    { doneCount: 1, dueCount: 8, expected: 13 },
    { doneCount: 57, dueCount: 200, expected: 29 },
    { doneCount: 999, dueCount: 1000, expected: 99 },
    { doneCount: 3, dueCount: 3, expected: 100 },
  ])('$doneCount of $dueCount is shown as $expected percent', ({ expected, ...counts }) => {
    expect(getCompletionPercent({ ...counts, skippedCount: 0 })).toBe(expected);
  });

  test('there is no rate when every due occurrence was skipped', () => {
    expect(getCompletionPercent({ dueCount: 2, doneCount: 0, skippedCount: 2 })).toBeUndefined();
  });

  test('skipped days leave a full rate and extend the streak', () => {
    const data = buildData({
      routines: [buildRoutine({ startDate: '2026-03-01' })],
      records: [
        ...buildRecords('2026-03-01', '2026-03-10'),
        ...buildRecords('2026-03-11', '2026-03-14', 'skipped'),
        buildRecord({ date: '2026-03-15' }),
      ],
    });
    const history = createHistory(data, '2026-03-15');

    const totals = getRangeTotals(history, getPeriod('month', '2026-03-15', MONDAY));

    expect(totals.skippedCount).toBe(4);
    expect(getCompletionPercent(totals)).toBe(100);
    expect(getCurrentStreak(history)).toBe(15);
  });

  test('five days on which the app was not opened are five missed days', () => {
    const data = buildData({ routines: [buildRoutine({ startDate: '2026-03-02' })] });

    const totals = getWeekTotals(createHistory(data, '2026-03-06'), '2026-03-02');

    expect(totals).toEqual({ dueCount: 5, doneCount: 0, skippedCount: 0 });
  });

  test('a skip on a future day is not counted yet', () => {
    const data = buildData({
      routines: [buildRoutine()],
      records: [buildRecord({ date: '2026-03-11', state: 'skipped' })],
    });

    expect(getWeekTotals(createHistory(data, '2026-03-10'), '2026-03-10').skippedCount).toBe(0);
  });

  test('perfect Monday and Wednesday weeks stay at 100 percent after a change to daily', () => {
    const driver = createDomainDriver({
      routines: [
        buildRoutine({ startDate: '2026-03-02', repeatType: 'weekdays', weekdays: [1, 3] }),
      ],
      records: ['02', '04', '09', '11'].map((day) => buildRecord({ date: `2026-03-${day}` })),
    });

    driver.edit('2026-03-16T10:00', { repeatType: 'daily' });

    const history = createHistory(driver.getData(), '2026-03-16');
    expect(getCompletionPercent(getWeekTotals(history, '2026-03-02'))).toBe(100);
    expect(getCompletionPercent(getWeekTotals(history, '2026-03-09'))).toBe(100);
  });

  test('a routine that was deleted with its records kept still counts before its deletion', () => {
    const driver = createDomainDriver({
      routines: [buildRoutine({ startDate: '2026-03-02' })],
      records: [buildRecord({ date: '2026-03-02' })],
    });

    driver.apply('2026-03-04T10:00', (data, context) =>
      deleteRoutine(data, 'routine', { keepRecords: true }, context),
    );

    const totals = getWeekTotals(createHistory(driver.getData(), '2026-03-08'), '2026-03-02');
    expect(totals).toEqual({ dueCount: 2, doneCount: 1, skippedCount: 0 });
  });
});

describe('a quota of three times in the week of Monday, March 2', () => {
  function createQuotaHistory(startDay: string, doneDays: string[]): History {
    const quota = { repeatType: 'weekly_quota', timesPerWeek: 3, weekStart: MONDAY } as const;
    const data = buildData({
      routines: [buildRoutine({ ...quota, startDate: `2026-03-${startDay}` })],
      records: doneDays.map((day) => buildRecord({ date: `2026-03-${day}` })),
    });
    return createHistory(data, '2026-03-09');
  }

  test.each([
    { name: 'Monday, Thursday and Sunday', days: ['02', '05', '08'], percent: 100, streak: 3 },
    { name: 'Monday only', days: ['02'], percent: 33, streak: 0 },
    { name: 'Saturday and Sunday', days: ['07', '08'], percent: 67, streak: 2 },
  ])('done on $name gives $percent percent and a streak of $streak', (expected) => {
    const history = createQuotaHistory('02', expected.days);

    expect(getCompletionPercent(getWeekTotals(history, '2026-03-02'))).toBe(expected.percent);
    expect(getCurrentStreak(history, history.routines[0])).toBe(expected.streak);
  });

  test('has nothing due when it starts on Saturday', () => {
    expect(getWeekTotals(createQuotaHistory('07', []), '2026-03-02').dueCount).toBe(0);
  });
});

describe('streaks', () => {
  test('an unfinished today does not break the streak', () => {
    const data = buildData({
      routines: [buildRoutine()],
      records: buildRecords('2026-02-27', '2026-03-01'),
    });

    expect(getCurrentStreak(createHistory(data, '2026-03-02'))).toBe(3);
  });

  test('a past day in progress breaks the current streak and leaves the best one', () => {
    const data = buildData({
      routines: [buildRoutine({ trackingType: 'count', targetCount: 8 })],
      records: [
        ...buildRecords('2026-02-26', '2026-03-02'),
        buildRecord({ date: '2026-03-03', state: 'in_progress', progressCount: 7 }),
        buildRecord({ date: '2026-03-04' }),
      ],
    });
    const history = createHistory(data, '2026-03-04');

    expect([getCurrentStreak(history), getBestStreak(history)]).toEqual([1, 5]);
  });

  test('the overall streak needs every due routine', () => {
    const data = buildData({
      routines: [buildRoutine(), buildRoutine({ id: 'other' })],
      records: [
        ...buildRecords('2026-03-08', '2026-03-10'),
        buildRecord({ routineId: 'other', date: '2026-03-10' }),
      ],
    });

    expect(getCurrentStreak(createHistory(data, '2026-03-10'))).toBe(1);
  });

  test('a streak continues across a week in which the goal was archived', () => {
    const driver = createDomainDriver({
      routines: [buildRoutine({ startDate: '2026-02-27' })],
      records: buildRecords('2026-02-27', '2026-03-01'),
    });

    driver.setArchived('2026-03-02T10:00', true);
    driver.setArchived('2026-03-09T10:00', false);
    driver.run('2026-03-09T11:00', { type: 'complete' });

    const history = createHistory(driver.getData(), '2026-03-09');
    expect(getWeekTotals(history, '2026-03-02').dueCount).toBe(0);
    expect(getCurrentStreak(history, driver.getRoutine())).toBe(4);
  });

  test('a streak continues across a pause', () => {
    const pause = { reason: 'paused', startDate: '2026-03-03', endDate: '2026-03-09' } as const;
    const data = buildData({
      routines: [buildRoutine({ inactiveRanges: [pause] })],
      records: [buildRecord({ date: '2026-03-02' }), buildRecord({ date: '2026-03-10' })],
    });

    expect(getCurrentStreak(createHistory(data, '2026-03-10'))).toBe(2);
  });
});

describe('periods', () => {
  test('with a Monday start, Sunday March 8 is in the week of March 2 to 8', () => {
    expect(getPeriod('week', '2026-03-08', MONDAY)).toMatchObject({
      startDate: '2026-03-02',
      endDate: '2026-03-08',
    });
  });

  test('with a Monday start, the heatmap column of Sunday March 8 starts on March 2', () => {
    const [march] = listHeatmapMonths('2026-02-01', '2026-03-08', MONDAY);

    expect(march?.weekStartDates[0]).toBe('2026-03-02');
  });

  test('the first and the last month of a heatmap have at least three columns', () => {
    expect(listHeatmapMonths('2026-02-25', '2026-03-08', MONDAY)).toEqual([
      { month: '2026-03', weekStartDates: ['2026-03-02', '2026-03-09', '2026-03-16'] },
      { month: '2026-02', weekStartDates: ['2026-02-09', '2026-02-16', '2026-02-23'] },
    ]);
  });

  test('the heatmap puts the current week in a month that has begun', () => {
    expect(listHeatmapMonths('2026-03-30', '2026-03-31', MONDAY)[0]?.month).toBe('2026-03');
  });

  test.each([
    { unit: 'week', expected: 7 },
    { unit: 'month', expected: 29 },
    { unit: 'year', expected: 12 },
  ] as const)('the $unit of 2028-02-10 has $expected sub-periods', ({ unit, expected }) => {
    expect(listSubPeriods(getPeriod(unit, '2028-02-10', MONDAY))).toHaveLength(expected);
  });

  test('the change from the previous period is in percentage points', () => {
    const data = buildData({
      routines: [buildRoutine()],
      records: buildRecords('2026-03-05', '2026-03-10'),
    });
    const period = getPeriod('week', '2026-03-10', MONDAY);

    const statistics = getPeriodStatistics(createHistory(data, '2026-03-10'), [], period, MONDAY);

    expect(statistics.percentChange).toBe(100 - 57);
  });

  test('the breakdown leaves out a goal with nothing due', () => {
    const goals = [buildGoal(), buildGoal({ id: 'empty' })];
    const history = createHistory(buildData({ goals, routines: [buildRoutine()] }), '2026-03-10');
    const period = getPeriod('day', '2026-03-10', MONDAY);

    const { goalTotals } = getPeriodStatistics(history, goals, period, MONDAY);

    expect(goalTotals.map(({ goal }) => goal.id)).toEqual(['goal']);
  });
});

describe('todos', () => {
  const { todos } = buildData({
    todos: [buildTodo({ date: '2026-01-20', done: true, completedOn: '2026-03-10' })],
  });

  test('a todo counts in the month of its completion, not of its date', () => {
    expect(countCompletedTodos(todos, getPeriod('month', '2026-03-01', MONDAY))).toBe(1);
    expect(countCompletedTodos(todos, getPeriod('month', '2026-01-01', MONDAY))).toBe(0);
  });

  test('a completed todo is the first activity when no routine was ever due', () => {
    const history = createHistory(buildData(), '2026-03-12');

    expect(findFirstActivityDate(history, todos)).toBe('2026-03-10');
  });
});

describe('day marks on March 10', () => {
  const data = buildData({
    routines: [buildRoutine({ startDate: '2026-03-06', trackingType: 'count', targetCount: 8 })],
    records: [
      buildRecord({ date: '2026-03-06' }),
      buildRecord({ date: '2026-03-07', state: 'skipped' }),
      buildRecord({ date: '2026-03-08', state: 'in_progress', progressCount: 2 }),
    ],
  });

  test.each([
    { date: '2026-03-05', expected: { type: 'notDue' } },
    { date: '2026-03-06', expected: { type: 'done' } },
    { date: '2026-03-07', expected: { type: 'skipped' } },
    { date: '2026-03-08', expected: { type: 'partial', ratio: 0.25 } },
    { date: '2026-03-09', expected: { type: 'missed' } },
    { date: '2026-03-10', expected: { type: 'pending' } },
    { date: '2026-03-11', expected: { type: 'notDue' } },
  ])('$date is $expected.type', ({ date, expected }) => {
    expect(getDayMark(createHistory(data, '2026-03-10'), date)).toEqual(expected);
  });
});
