import { findRecord } from '@/lib/domain/app-data';
import { buildData, buildGoal, buildRoutine } from '@dev/builders';
import { createFakeServices } from '@dev/fakes';
import { launchStore, TODAY } from '@test/launch-store';
import { readStoredData } from '@test/stored-data';

import type { AppStore } from '.';
import { saveGoal } from './goals';
import { runCommand } from './occurrences';
import { saveRoutine } from './routines';
import { saveDeviceState, undoLastChange } from './save';
import { saveSettings } from './settings';
import { loadData } from './startup';

const KEY = { routineId: 'routine', date: TODAY };
const COUNT_DATA = buildData({
  routines: [buildRoutine({ trackingType: 'count', targetCount: 8 })],
});

const getRecord = (store: AppStore) => findRecord(store.getState().data.records, KEY);
const increment = (store: AppStore) => store.dispatch(runCommand(KEY, { type: 'increment' }));

test('a change is in the store before it is committed', async () => {
  const { store } = await launchStore({ data: COUNT_DATA });

  void increment(store);

  expect(getRecord(store)?.progressCount).toBe(1);
});

test('changes made during a commit share the next one', async () => {
  const { store, services } = await launchStore({ data: COUNT_DATA });
  services.storage.writtenKeys.length = 0;

  await Promise.all([increment(store), increment(store), increment(store)]);

  expect(services.storage.writtenKeys.filter((key) => key.endsWith('pointer'))).toHaveLength(2);
  expect(await readStoredData(services.storage)).toEqual(store.getState().data);
});

test('a failed commit also fails the changes waiting behind it', async () => {
  const { store, services } = await launchStore({ data: COUNT_DATA });
  services.storage.setFault({ callIndex: 0, kind: 'reject' });

  expect(await Promise.all([increment(store), increment(store)])).toEqual([false, false]);
});

test('a failed commit returns to the last committed state and says so', async () => {
  const { store, services } = await launchStore({ data: COUNT_DATA });
  await increment(store);
  services.storage.setFault({ callIndex: 0, kind: 'reject' });

  await increment(store);

  expect(getRecord(store)?.progressCount).toBe(1);
  expect(store.getState().toast).toMatchObject({ isError: true });
});

test('a failed commit of device bookkeeping shows no error', async () => {
  const { store, services } = await launchStore({ data: COUNT_DATA });
  services.storage.setFault({ callIndex: 0, kind: 'reject' });

  await store.dispatch(saveDeviceState({}));

  expect(store.getState().toast).toBeNull();
});

test('an entity that a backup could not restore is never stored', async () => {
  const { store } = await launchStore();

  await store.dispatch(saveGoal(undefined, buildGoal({ title: 'a'.repeat(61) })));

  expect(store.getState().data.goals).toEqual([]);
});

test('a routine whose goal no longer exists is never stored', async () => {
  const { store } = await launchStore();

  await store.dispatch(saveRoutine(undefined, buildRoutine({ goalId: 'removed-by-a-restore' })));

  expect(store.getState().data.routines).toEqual([]);
});

test('a second load keeps a change that is still being committed', async () => {
  const { store } = await launchStore({ data: COUNT_DATA });

  await Promise.all([increment(store), store.dispatch(loadData())]);

  expect(getRecord(store)?.progressCount).toBe(1);
});

test('nothing is written over data that could not be read', async () => {
  const services = createFakeServices();
  services.storage.values.set('dayleaf:pointer', 'not JSON');
  const { store } = await launchStore({ services });

  await store.dispatch(saveGoal(undefined, buildGoal()));

  expect(services.storage.writtenKeys).toEqual([]);
});

test('the week start of a fresh install follows the device', async () => {
  const { store } = await launchStore({ locale: { weekStart: 0 } });

  expect(store.getState().data.settings.weekStart).toBe(0);
});

describe('Undo', () => {
  test('reverts only the last change', async () => {
    const { store } = await launchStore({ data: COUNT_DATA });
    await increment(store);
    await increment(store);

    await store.dispatch(undoLastChange());

    expect(getRecord(store)?.progressCount).toBe(1);
  });

  test('is no longer offered after any later change', async () => {
    const { store } = await launchStore({ data: COUNT_DATA });
    await increment(store);

    await store.dispatch(saveSettings({ appearance: 'dark' }));

    expect(store.getState().toast).toBeNull();
  });

  test('brings a skipped timer back paused, with its time', async () => {
    const routines = [buildRoutine({ trackingType: 'duration', targetMinutes: 30 })];
    const { store } = await launchStore({ data: buildData({ routines }) });
    await store.dispatch(runCommand(KEY, { type: 'startTimer' }));
    jest.advanceTimersByTime(5 * 60_000);
    await store.dispatch(runCommand(KEY, { type: 'skip' }));

    await store.dispatch(undoLastChange());

    expect(getRecord(store)).toMatchObject({
      state: 'in_progress',
      progressMinutes: 5,
      timerStartedAt: undefined,
    });
  });
});
