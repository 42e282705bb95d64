import { listDates } from '@/lib/domain/dates';
import * as occurrences from '@/lib/domain/occurrences';
import { buildData, buildRecord, buildRoutine } from '@dev/builders';
import { launchStore, TODAY } from '@test/launch-store';

import { runCommand } from './occurrences';
import { selectCurrentRoutineStreak, selectCurrentStreak } from './streak-selectors';

/** Every second day is not due, so evaluating a month always calls `isOccurrenceRequired`. */
async function launchWithPerfectDecade() {
  const dueDates = listDates('2016-03-10', TODAY).filter((_, index) => index % 2 === 0);
  const data = buildData({
    routines: [buildRoutine({ startDate: '2016-03-10', repeatType: 'interval', intervalDays: 2 })],
    records: dueDates.slice(0, -1).map((date) => buildRecord({ date })),
  });
  const { store } = await launchStore({ data });
  const getStreaks = () => [
    selectCurrentStreak(store.getState()),
    selectCurrentRoutineStreak(store.getState(), 'routine'),
  ];
  return { store, getStreaks };
}

afterEach(() => jest.restoreAllMocks());

test('after a tap, a ten-year streak evaluates only the current month again', async () => {
  const { store, getStreaks } = await launchWithPerfectDecade();
  expect(getStreaks()).toEqual([1826, 1826]);

  await store.dispatch(runCommand({ routineId: 'routine', date: TODAY }, { type: 'complete' }));
  const requiredSpy = jest.spyOn(occurrences, 'isOccurrenceRequired');

  expect(getStreaks()).toEqual([1827, 1827]);
  const evaluatedMonths = new Set(requiredSpy.mock.calls.map(([, date]) => date.slice(0, 7)));
  expect([...evaluatedMonths]).toEqual(['2026-03']);
});

test('resetting a day of an earlier month shortens the streaks', async () => {
  const { store, getStreaks } = await launchWithPerfectDecade();
  getStreaks();

  await store.dispatch(runCommand({ routineId: 'routine', date: '2026-02-28' }, { type: 'reset' }));

  expect(getStreaks()).toEqual([4, 4]);
});

test('a record at the end of a month changes which quota days the next month requires', async () => {
  const quota = { repeatType: 'weekly_quota', timesPerWeek: 1, weekStart: 1 } as const;
  const data = buildData({
    routines: [buildRoutine({ ...quota, startDate: '2026-02-23' })],
    records: [buildRecord({ date: '2026-03-03' })],
  });
  const { store } = await launchStore({ data });
  expect(selectCurrentStreak(store.getState())).toBe(1);

  await store.dispatch(
    runCommand({ routineId: 'routine', date: '2026-02-24' }, { type: 'complete' }),
  );

  expect(selectCurrentStreak(store.getState())).toBe(2);
});
