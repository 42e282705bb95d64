import fc from 'fast-check';

import { findRecord, type AppData } from '@/lib/domain/app-data';
import { applyChangeSet, type ChangeSet } from '@/lib/domain/change-set';
import { countEntities } from '@/lib/domain/data-counts';
import { listDates, shiftDate } from '@/lib/domain/dates';
import { editRoutine } from '@/lib/domain/routine-changes';
import { findRunningRecord, findRunningTimer, pauseTimer } from '@/lib/domain/timer';
import { todoSchema } from '@/lib/domain/todo-schema';
import { buildData, buildRecord, buildRoutine, buildTodo } from '@dev/builders';
import { historyArbitrary } from '@test/arbitraries';
import { createBackupText, parseBackupData } from '@test/backup-files';
import { mutationArbitrary, parseMutatedFixture } from '@test/backup-mutations';

const textArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 20 })
  .filter((text) => text.trim() !== '');

const todosArbitrary = fc
  .array(
    fc.record({
      title: textArbitrary,
      date: fc.nat(90).map((dayCount) => shiftDate('2027-12-01', dayCount)),
      time: fc.constantFrom(undefined, '00:00', '23:59'),
      done: fc.boolean(),
      note: fc.option(textArbitrary, { nil: undefined }),
      sortIndex: fc.integer(),
      checklist: fc.uniqueArray(
        fc.record({ id: fc.uuid(), text: textArbitrary, done: fc.boolean() }),
        {
          maxLength: 3,
          selector: (item) => item.id,
        },
      ),
    }),
  )
  .map((list) =>
    list.map((fields, index) => todoSchema.parse(buildTodo({ ...fields, id: `todo-${index}` }))),
  );

function exportAndRestore(data: AppData, now?: string, timeZone?: string): AppData {
  return parseBackupData(createBackupText(data, now), timeZone);
}

function createPauseChanges(data: AppData, now: string): ChangeSet {
  const timer = findRunningTimer(data);
  return timer ? { records: [pauseTimer(timer.record, timer.schedule, Date.parse(now))] } : {};
}

test('any state that the app can reach restores the same in another time zone, timer paused', () => {
  fc.assert(
    fc.property(historyArbitrary, todosArbitrary, (history, todos) => {
      const data = applyChangeSet(history.data, { todos });
      const now = `${history.today}T20:00:00Z`;

      const restoredData = exportAndRestore(data, now, 'Pacific/Kiritimati');

      expect(restoredData).toEqual(applyChangeSet(data, createPauseChanges(data, now)));
    }),
    { seed: 5, numRuns: 150 },
  );
});

test('a running timer comes back paused, with its elapsed time as progress', () => {
  const key = { routineId: 'routine', date: '2026-03-10' };
  const timerStartedAt = '2026-03-10T09:48:00.000Z';
  const data = buildData({
    routines: [buildRoutine({ trackingType: 'duration', targetMinutes: 30 })],
    records: [buildRecord({ ...key, state: 'in_progress', timerStartedAt })],
  });

  const { records } = exportAndRestore(data, '2026-03-10T10:00:00Z');

  expect(findRecord(records, key)?.progressMinutes).toBe(12);
  expect(findRunningRecord(records)).toBeUndefined();
});

test('a routine edited in Seoul on March 10 and then in Los Angeles on March 9 restores', () => {
  const original = buildRoutine({ trackingType: 'count', targetCount: 3 });
  const inSeoul = editRoutine(original, { ...original, targetCount: 5 }, '2026-03-10');
  const inLosAngeles = editRoutine(inSeoul, { ...inSeoul, targetCount: 8 }, '2026-03-09');
  const data = buildData({ routines: [inLosAngeles] });

  expect(exportAndRestore(data, '2026-03-10T05:00:00Z', 'America/Los_Angeles')).toEqual(data);
});

test('ten years of 20 daily routines restore', () => {
  const dates = listDates('2016-03-13', '2026-03-10');
  const routines = Array.from({ length: 20 }, (_, index) =>
    buildRoutine({ id: `routine-${index}` }),
  );
  const records = routines.flatMap(({ id }) =>
    dates.map((date) => buildRecord({ routineId: id, date })),
  );
  const data = buildData({ routines, records });

  const restoredData = exportAndRestore(data);

  expect(countEntities(restoredData).records).toBe(73_000);
  expect(restoredData).toEqual(data);
});

test('a mutated file is refused, or restores to a state that exports and restores again', () => {
  fc.assert(
    fc.property(mutationArbitrary, (mutation) => {
      const data = parseMutatedFixture(mutation);

      if (data) expect(exportAndRestore(data)).toEqual(data);
    }),
    { seed: 5, numRuns: 1000 },
  );
});
