import { buildData, buildRecord, buildRoutine } from '@dev/builders';

import { listDates, shiftDate } from './dates';
import type { RoutineRecord } from './record-schema';
import type { Routine } from './routine-schema';
import { countConsecutiveWeeksMet, getRoutineStatistics } from './routine-statistics';
import { extractSchedule } from './schedule';

const MONDAY = 1;

function getStatistics(routine: Routine, records: RoutineRecord[], today: string) {
  const history = { ...buildData({ routines: [routine], records }), today };
  return getRoutineStatistics(history, routine, MONDAY);
}

function buildDoneRecords(dates: string[]) {
  return dates.map((date) => buildRecord({ date }));
}

describe('strength', () => {
  const routine = buildRoutine({ startDate: '2026-01-01', trackingType: 'count', targetCount: 8 });
  const thirteenDays = buildDoneRecords(listDates('2026-01-01', '2026-01-13'));

  test.each([
    { dayCount: 13, expected: 0.5 },
    { dayCount: 30, expected: 0.798 },
  ])('is $expected after $dayCount perfect days', ({ dayCount, expected }) => {
    const today = shiftDate('2026-01-01', dayCount - 1);
    const records = buildDoneRecords(listDates('2026-01-01', today));

    expect(getStatistics(routine, records, today).strength).toBeCloseTo(expected, 3);
  });

  test('halves after 13 missed days', () => {
    expect(getStatistics(routine, thirteenDays, '2026-01-27').strength).toBeCloseTo(0.25);
  });

  test('is unchanged by a skipped day', () => {
    const records = [...thirteenDays, buildRecord({ date: '2026-01-14', state: 'skipped' })];

    expect(getStatistics(routine, records, '2026-01-15').strength).toBeCloseTo(0.5, 6);
  });

  test('is unchanged by an unfinished today', () => {
    const record = buildRecord({ date: '2026-01-14', state: 'in_progress', progressCount: 1 });

    const { strength } = getStatistics(routine, [...thirteenDays, record], '2026-01-14');

    expect(strength).toBeCloseTo(0.5, 6);
  });

  test('is 0.25 after 13 days at half of the target', () => {
    const records = listDates('2026-01-01', '2026-01-13').map((date) =>
      buildRecord({ date, state: 'in_progress', progressCount: 4 }),
    );

    expect(getStatistics(routine, records, '2026-01-14').strength).toBeCloseTo(0.25, 6);
  });
});

describe('total progress', () => {
  test('includes unfinished days and minutes beyond the target', () => {
    const routine = buildRoutine({ trackingType: 'duration', targetMinutes: 30 });
    const records = [
      buildRecord({ date: '2026-03-09', progressMinutes: 50 }),
      buildRecord({ date: '2026-03-10', state: 'in_progress', progressMinutes: 5 }),
    ];

    expect(getStatistics(routine, records, '2026-03-10').totalProgress).toBe(55);
  });

  test('leaves out the days that were counted in another unit', () => {
    const glasses = buildRoutine({ trackingType: 'count', targetCount: 8, unit: 'glasses' });
    const revisions = [{ ...extractSchedule(glasses), replacedOn: '2026-03-10' }];
    const routine = { ...glasses, targetCount: 2000, unit: 'ml', revisions };
    const records = [
      buildRecord({ date: '2026-03-09', progressCount: 8 }),
      buildRecord({ date: '2026-03-10', progressCount: 2000 }),
    ];

    expect(getStatistics(routine, records, '2026-03-10').totalProgress).toBe(2000);
  });
});

test('notes are listed newest first', () => {
  const records = [
    buildRecord({ date: '2026-02-01', note: 'Snow' }),
    buildRecord({ date: '2026-03-01', note: 'Sun' }),
  ];

  const { notes } = getStatistics(buildRoutine(), records, '2026-03-10');

  expect(notes.map(({ note }) => note)).toEqual(['Sun', 'Snow']);
});

describe('consecutive weeks met, at once a week from Monday March 2, on March 24', () => {
  const quota = { repeatType: 'weekly_quota', timesPerWeek: 1, weekStart: MONDAY } as const;

  function countWeeks(doneDates: string[], fields: Partial<Routine> = {}) {
    const routine = buildRoutine({ ...quota, startDate: '2026-03-02', ...fields });
    const data = buildData({ routines: [routine], records: buildDoneRecords(doneDates) });
    return countConsecutiveWeeksMet({ ...data, today: '2026-03-24' }, routine);
  }

  test('an unfinished current week does not end the count', () => {
    expect(countWeeks(['2026-03-03', '2026-03-12', '2026-03-22'])).toBe(3);
  });

  test('the current week counts once it is met', () => {
    expect(countWeeks(['2026-03-22', '2026-03-23'])).toBe(2);
  });

  test('a week that fell short ends the count', () => {
    expect(countWeeks(['2026-03-03', '2026-03-22'])).toBe(1);
  });

  test('a paused week is passed over', () => {
    const pause = { reason: 'paused', startDate: '2026-03-09', endDate: '2026-03-15' } as const;

    expect(countWeeks(['2026-03-03', '2026-03-22'], { inactiveRanges: [pause] })).toBe(2);
  });
});
