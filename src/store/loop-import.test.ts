import { listRoutineRecords, type AppData } from '@/lib/domain/app-data';
import { listDates } from '@/lib/domain/dates';
import { countOpenOccurrences, getDayTotals } from '@/lib/domain/occurrences';
import { readLoopExport } from '@/lib/import-export/loop/read-loop-export';
import { buildData, buildGoal, buildRecord, buildRoutine } from '@dev/builders';
import { launchStore, TODAY } from '@test/launch-store';
import {
  buildLoopContents,
  createReadableFile,
  readLoopFixture,
  zipContents,
  type ArchiveContents,
  type HabitFields,
} from '@test/loop-archives';
import { readStoredData } from '@test/stored-data';

import { importLoopHabits, previewLoopImport } from './loop-import';

const NUMERICAL = { Type: 'NUMERICAL', 'Target Type': 'AT_LEAST' };

async function readHabits(contents: ArchiveContents) {
  return (await readLoopExport(createReadableFile(zipContents(contents)))).habits;
}

/** Returns what the next launch would load. */
async function importContents(contents: ArchiveContents, data?: AppData): Promise<AppData> {
  const { store, services } = await launchStore({ data });
  expect(await store.dispatch(importLoopHabits(await readHabits(contents)))).toBe(true);
  return (await readStoredData(services.storage))!;
}

function importHabits(habits: HabitFields[], data?: AppData) {
  return importContents(buildLoopContents(habits), data);
}

/** Returns lines such as `03-08 done 9 A note`, by routine title. */
function describeHistory(data: AppData) {
  const entries = data.routines.map(({ id, title }) => [
    title,
    listRoutineRecords(data.records, id)
      .map(({ date, state, progressCount, note }) =>
        [date.slice(5), state, progressCount, note].filter(Boolean).join(' '),
      )
      .sort(),
  ]);
  return Object.fromEntries(entries);
}

function countMissedOccurrences({ routines, records }: AppData): number {
  return listDates('2026-01-01', '2026-03-09')
    .map((date) => countOpenOccurrences(getDayTotals(routines, date, records)))
    .reduce((sum, count) => sum + count);
}

describe('every completion, skip, value and note is imported', () => {
  test('from Loop 1.8', async () => {
    expect(describeHistory(await importContents(readLoopFixture('1.8')))).toEqual({
      'Wake up early': ['03-05 done', '03-06 done', '03-08 done'],
      Swim: ['03-02 done', '03-05 done'],
      阅读: ['03-07 done'],
    });
  });

  test('from Loop 2.2', async () => {
    expect(describeHistory(await importContents(readLoopFixture('2.2')))).toEqual({
      Meditate: ['03-05 done', '03-07 skipped', '03-08 done'],
      Run: ['03-05 done 3', '03-07 skipped', '03-08 done 5.25'],
      'Call home': ['03-01 done'],
      Floss: [],
    });
  });

  test('from Loop 2.3.1', async () => {
    expect(describeHistory(await importContents(readLoopFixture('2.3.1')))).toEqual({
      Journal: [
        '03-04 done',
        '03-05 waiting Lost the notebook',
        '03-06 waiting Too tired',
        '03-07 skipped Travelling',
        '03-08 done Two pages, about "home"\nand the garden',
      ],
      '물 마시기': ['03-06 skipped', '03-07 in_progress 5', '03-08 done 9 더운 날'],
      Coffee: ['03-06 done 0 cups', '03-07 done 2 cups', '03-08 waiting 3 cups\nDeadline'],
      'Cold shower': ['11-01 done', '11-03 done'],
    });
  });

  test('from a Loop with categories', async () => {
    expect(describeHistory(await importContents(readLoopFixture('categories')))).toEqual({
      Gym: ['03-04 done', '03-05 waiting Rest day', '03-06 done'],
      Walk: ['03-06 waiting 1.5 km', '03-07 done 3.125 km'],
      Read: ['03-07 done 40 pages'],
      'Clean the fridge': ['02-14 done'],
    });
  });
});

describe('goals', () => {
  test('each category becomes a goal, and the other habits share one', async () => {
    const { goals } = await importContents(readLoopFixture('categories'));

    expect(goals.map(({ title }) => title)).toEqual(['Fitness', 'Learning', 'From Loop']);
  });

  test('a category joins the existing goal of that name', async () => {
    const data = buildData({ goals: [buildGoal({ id: 'health', title: 'Health' })] });

    const { routines } = await importHabits([{ Category: 'Health' }], data);

    expect(routines).toMatchObject([{ goalId: 'health' }]);
  });

  test('an archived habit goes to an archived goal and ends on its last entry', async () => {
    const checkmarks = ['2025-11-03,YES_MANUAL,', '2025-11-01,YES_MANUAL,'];

    expect(await importHabits([{ 'Archived?': true, checkmarks }])).toMatchObject({
      goals: [{ title: 'From Loop (archived)', archived: true }],
      routines: [{ startDate: '2025-11-01', endDate: '2025-11-03' }],
    });
  });
});

describe('routines', () => {
  test('a daily habit starts on its first entry', async () => {
    const checkmarks = ['2026-03-08,YES_MANUAL,', '2026-02-01,NO,', '2026-01-01,UNKNOWN,'];

    const { routines } = await importHabits([{ checkmarks }]);

    expect(routines).toMatchObject([{ repeatType: 'daily', startDate: '2026-02-01' }]);
  });

  test('a daily at-least habit becomes a count with its unit and target', async () => {
    const { routines } = await importHabits([{ ...NUMERICAL, Unit: '잔', 'Target Value': '8.0' }]);

    expect(routines).toMatchObject([{ trackingType: 'count', targetCount: 8, unit: '잔' }]);
  });

  test.each([
    [3, 7, { repeatType: 'weekly_quota', timesPerWeek: 3, weekStart: 1 }],
    [1, 7, { repeatType: 'weekly_quota', timesPerWeek: 1 }],
    [4, 14, { repeatType: 'weekly_quota', timesPerWeek: 2 }],
    [1, 3, { repeatType: 'interval', intervalDays: 3 }],
    [2, 30, { repeatType: 'interval', intervalDays: 15 }],
    [1, 900, { repeatType: 'interval', intervalDays: 365 }],
    [1, 30, { repeatType: 'monthly', monthDay: 10 }],
  ])('%i in %i days gets the nearest schedule, from today', async (times, days, expected) => {
    const habit = { FrequencyNumerator: times, FrequencyDenominator: days };

    expect((await importHabits([habit])).routines).toMatchObject([
      { ...expected, startDate: TODAY },
    ]);
  });

  test('habits that are not daily get no missed days, archived or not', async () => {
    const checkmarks = ['2026-02-20,NO,Ill', '2026-02-02,YES_MANUAL,', '2026-01-05,YES_MANUAL,'];
    const data = await importHabits([
      { FrequencyNumerator: 6, FrequencyDenominator: 7, checkmarks },
      { FrequencyDenominator: 2, checkmarks },
      { FrequencyDenominator: 2, checkmarks, 'Archived?': true },
    ]);

    expect(countMissedOccurrences(data)).toBe(0);
  });

  test('a weekly limit is compared with the sum of the last seven days', async () => {
    const limit = { 'Target Type': 'AT_MOST', 'Target Value': '3', FrequencyDenominator: 7 };
    const checkmarks = ['2026-03-08,1000,', '2026-03-07,2000,', '2026-03-01,2000,'];

    expect(describeHistory(await importHabits([{ ...NUMERICAL, ...limit, checkmarks }]))).toEqual({
      Stretch: ['03-01 done 2', '03-07 waiting 2', '03-08 done 1'],
    });
  });

  test('a name over 60 characters is cut, and kept whole in the note', async () => {
    const { routines } = await importHabits([{ Name: '💧'.repeat(61), Question: 'Thirsty?' }]);

    expect(routines).toMatchObject([
      { title: '💧'.repeat(60), note: `${'💧'.repeat(61)}\nThirsty?` },
    ]);
  });

  test.each<[HabitFields, string[]]>([
    [{}, []],
    [{ ...NUMERICAL, 'Target Value': '8' }, []],
    [{ ...NUMERICAL, 'Target Value': '0.0' }, ['noTarget']],
    [{ ...NUMERICAL, 'Target Value': '2', 'Target Type': 'AT_MOST' }, ['atMost']],
    [{ ...NUMERICAL, 'Target Value': '8', FrequencyDenominator: 7 }, ['perPeriod', 'startsToday']],
    [{ ...NUMERICAL, 'Target Value': '8', checkmarks: ['2026-03-08,1500,'] }, ['fractions']],
    [{ ...NUMERICAL, 'Target Value': '10000.0' }, ['largeAmounts']],
    [{ FrequencyDenominator: 3 }, ['frequency', 'startsToday']],
    [{ checkmarks: [`2026-03-08,NO,${'a'.repeat(10_001)}`] }, ['shortenedText']],
  ])('the preview names what is approximated (%#)', async (habit, approximations) => {
    const { store } = await launchStore();

    const habitPlans = store.dispatch(
      previewLoopImport(await readHabits(buildLoopContents([habit]))),
    );

    expect(habitPlans).toMatchObject([{ approximations }]);
  });
});

describe('a repeated import', () => {
  test('of the same file changes nothing', async () => {
    const data = await importContents(readLoopFixture('2.3.1'));

    expect(await importContents(readLoopFixture('2.3.1'), data)).toEqual(data);
  });

  test('adds only the missing dates, also to a renamed routine', async () => {
    const data = buildData({
      routines: [buildRoutine({ title: 'Yoga', loopName: 'Stretch' })],
      records: [buildRecord({ date: '2026-03-07', state: 'skipped' })],
    });
    const checkmarks = ['2026-03-08,YES_MANUAL,', '2026-03-07,YES_MANUAL,From Loop'];

    expect(describeHistory(await importHabits([{ checkmarks }], data))).toEqual({
      Yoga: ['03-07 skipped', '03-08 done'],
    });
  });

  test('keeps two habits with one name apart', async () => {
    const habits = [{ checkmarks: ['2026-03-07,SKIP,'] }, { checkmarks: ['2026-03-08,SKIP,'] }];
    const data = await importHabits(habits);

    expect(await importHabits(habits, data)).toEqual(data);
    expect(data.routines).toHaveLength(2);
  });

  test('keeps a fraction in the note of a routine that was imported as a count', async () => {
    const habit = { ...NUMERICAL, Unit: 'km', 'Target Value': '3' };
    const data = await importHabits([habit]);

    const checkmarks = ['2026-03-08,3500,', '2026-03-07,2500,'];

    expect(describeHistory(await importHabits([{ ...habit, checkmarks }], data))).toEqual({
      Stretch: ['03-07 in_progress 2 2.5 km', '03-08 done 3 3.5 km'],
    });
  });

  test('leaves out a routine that was deleted with its records kept', async () => {
    const deletion = { deletedAt: '2026-03-01T00:00:00.000Z', deletedOn: '2026-03-01' };
    const data = buildData({ routines: [buildRoutine({ loopName: 'Stretch', ...deletion })] });

    expect(await importHabits([{ checkmarks: ['2026-03-08,YES_MANUAL,'] }], data)).toEqual(data);
  });
});

test('a failed write adds nothing', async () => {
  const data = buildData({ routines: [buildRoutine()] });
  const { store, services } = await launchStore({ data });
  services.storage.setFault({ callIndex: 2, kind: 'partial' });

  await store.dispatch(importLoopHabits(await readHabits(readLoopFixture('2.3.1'))));

  expect(store.getState().data).toEqual(data);
  expect(await readStoredData(services.storage)).toEqual(data);
});
