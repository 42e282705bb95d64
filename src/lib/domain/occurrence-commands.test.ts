import { buildRecord, buildRoutine } from '@dev/builders';
import { createDomainDriver } from '@test/domain-driver';

import { skipRemainingOccurrences, type OccurrenceCommand } from './occurrence-commands';
import type { RoutineRecord } from './record-schema';

const NOW = '2026-03-10T10:00';
const TODAY = '2026-03-10';

function createCountDriver(record?: Partial<RoutineRecord>) {
  return createDomainDriver({
    routines: [buildRoutine({ trackingType: 'count', targetCount: 8 })],
    records: record ? [buildRecord({ date: TODAY, ...record })] : [],
  });
}

test('a count beyond its target stays done', () => {
  const app = createCountDriver({ progressCount: 8 });

  app.run(NOW, { type: 'increment' });

  expect(app.getOccurrenceOn(TODAY).record).toMatchObject({ state: 'done', progressCount: 9 });
});

test('Done raises the progress to the target', () => {
  const app = createCountDriver({ state: 'in_progress', progressCount: 3 });

  app.run(NOW, { type: 'complete' });

  expect(app.getOccurrenceOn(TODAY).record).toMatchObject({ state: 'done', progressCount: 8 });
});

test.each([
  [7, 'in_progress'],
  [0, 'waiting'],
])('a done count lowered to %i is %s', (progress, expectedState) => {
  const app = createCountDriver({ progressCount: 8 });

  app.run(NOW, { type: 'setProgress', progress });

  expect(app.getOccurrenceOn(TODAY).state).toBe(expectedState);
});

test('Reset keeps the note of the day', () => {
  const app = createCountDriver({ progressCount: 8, note: 'Hot day' });

  app.run(NOW, { type: 'reset' });

  expect(app.getOccurrenceOn(TODAY).record).toMatchObject({
    state: 'waiting',
    progressCount: 0,
    note: 'Hot day',
  });
});

test('Reset deletes a record that has nothing left', () => {
  const app = createCountDriver({ progressCount: 8 });

  app.run(NOW, { type: 'reset' });

  expect(app.getData().records).toEqual({});
});

test('a ticked checklist item does not change the state', () => {
  const app = createCountDriver();

  app.run(NOW, { type: 'toggleChecklistItem', itemId: 'item' });

  expect(app.getOccurrenceOn(TODAY).record).toMatchObject({
    state: 'waiting',
    checkedItemIds: ['item'],
  });
});

test.each<OccurrenceCommand>([
  { type: 'complete' },
  { type: 'increment' },
  { type: 'setProgress', progress: 8 },
])('a future day refuses $type', (command) => {
  const app = createCountDriver();

  app.run(NOW, command, { date: '2026-03-11' });

  expect(app.getData().records).toEqual({});
});

test('a future day can be skipped', () => {
  const app = createCountDriver();

  app.run(NOW, { type: 'skip' }, { date: '2026-03-11' });

  expect(app.getOccurrenceOn('2026-03-11').state).toBe('skipped');
});

test('the days of a deleted routine are read-only', () => {
  const routine = buildRoutine({ deletedAt: '2026-03-10T09:00:00Z', deletedOn: TODAY });
  const app = createDomainDriver({ routines: [routine] });

  app.run(NOW, { type: 'complete' }, { date: '2026-03-09' });

  expect(app.getData().records).toEqual({});
});

test('skipping all remaining routines leaves the done ones done', () => {
  const app = createDomainDriver({
    routines: [buildRoutine(), buildRoutine({ id: 'open' })],
    records: [buildRecord({ date: TODAY })],
  });

  app.apply(NOW, (data, context) => skipRemainingOccurrences(data, TODAY, context));

  expect([app.getOccurrenceOn(TODAY).state, app.getOccurrenceOn(TODAY, 'open').state]).toEqual([
    'done',
    'skipped',
  ]);
});
