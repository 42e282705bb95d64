import type { AppData } from '@/lib/domain/app-data';
import { listSnapshots } from '@/lib/import-export/routy/snapshot-directory';
import { POINTER_KEY } from '@/lib/storage/stored-format';
import { buildData, buildGoal, buildRecord, buildRoutine, buildTodo } from '@dev/builders';
import { parseBackupData } from '@test/backup-files';
import { launchStore } from '@test/launch-store';
import { readStoredData } from '@test/stored-data';

import { shareBackup } from './backup-export';
import { clearEntities, readBackup, resetAllData, restoreBackup } from './backup-restore';
import { saveDailySnapshot, saveSafetySnapshot } from './snapshots';

const oldData = buildData({
  routines: [buildRoutine({ title: 'Old' })],
  records: [buildRecord({ date: '2026-02-01' }), buildRecord({ date: '2026-03-01' })],
});
const newData = buildData({
  goals: [buildGoal({ title: 'New' })],
  routines: [buildRoutine({ title: 'New' })],
  records: [buildRecord({ date: '2026-01-05' }), buildRecord({ date: '2026-03-05' })],
  todos: [buildTodo({ date: '2026-03-10' })],
});

function restoreData(data: AppData) {
  return restoreBackup({ exportedAt: 0, data });
}

describe('reading a file over 100 MB', () => {
  const problem = { kind: 'tooLarge' };

  test('is refused before its content is read', async () => {
    const { store } = await launchStore();
    const file = { name: 'video.mp4', size: 100_000_001, readBytes: jest.fn() };

    await expect(store.dispatch(readBackup(file))).rejects.toMatchObject({ problem });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('is refused when the picker reported no size', async () => {
    const { store } = await launchStore();
    const readBytes = async () => new Uint8Array(100_000_001);

    const result = store.dispatch(readBackup({ name: 'video.mp4', size: undefined, readBytes }));

    await expect(result).rejects.toMatchObject({ problem });
  });
});

describe('a restore', () => {
  test('first saves the data that it replaces', async () => {
    const { store, services } = await launchStore({ data: oldData });

    await store.dispatch(restoreData(newData));

    const texts = [...services.files.snapshotTexts.values()];
    expect(texts.map((text) => parseBackupData(text))).toEqual([oldData]);
  });

  test('is cancelled when that snapshot fails', async () => {
    const { store, services } = await launchStore({ data: oldData });
    services.files.failingCalls.add('writeSnapshot');

    expect(await store.dispatch(restoreData(newData))).toBe('snapshotFailed');
    expect(store.getState().data).toEqual(oldData);
  });

  test('keeps the state of this device', async () => {
    const { store } = await launchStore({ data: oldData });
    await store.dispatch(shareBackup());

    await store.dispatch(restoreData(newData));

    expect(store.getState().data.device.backups.lastExportedOn).toBe('2026-03-10');
  });

  test('that fails keeps the oldest snapshot, which may be its source', async () => {
    const { store, services } = await launchStore({ data: oldData });
    for (let index = 0; index < 3; index += 1) await store.dispatch(saveSafetySnapshot());
    const oldest = (await listSnapshots(services.files.snapshots)).at(-1);
    services.storage.setFault({ callIndex: 0, kind: 'reject' });

    await store.dispatch(restoreData(newData));

    expect(await listSnapshots(services.files.snapshots)).toContainEqual(oldest);
  });

  test.each([
    ['reject', false],
    ['reject', true],
    ['partial', false],
    ['partial', true],
    ['applied', false],
    ['applied', true],
  ] as const)(
    'with a "%s" fault at any write (process dies: %s) leaves all old or all new data',
    async (kind, isPermanent) => {
      const reference = await launchStore({ data: oldData });
      reference.services.storage.setFault(undefined);
      await reference.store.dispatch(restoreData(newData));

      const callCount = reference.services.storage.getCallCount();
      for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
        const { store, services } = await launchStore({ data: oldData });
        services.storage.setFault({ callIndex, kind, isPermanent });

        await store.dispatch(restoreData(newData));

        expect([oldData, newData]).toContainEqual(await readStoredData(services.storage));
      }
    },
  );
});

describe('a reset', () => {
  test('stores empty data and keeps the settings', async () => {
    const settings = { language: 'ja', appearance: 'dark', weekStart: 0 } as const;
    const { store, services } = await launchStore({ data: { ...oldData, settings } });

    await store.dispatch(resetAllData());

    expect(await readStoredData(services.storage)).toEqual(buildData({ settings }));
  });

  test('deletes the snapshots', async () => {
    const { store, services } = await launchStore({ data: oldData });
    await store.dispatch(saveDailySnapshot());
    await store.dispatch(saveSafetySnapshot());

    await store.dispatch(resetAllData());

    expect(services.files.snapshotTexts.size).toBe(0);
  });

  test('that cannot be stored keeps the snapshots', async () => {
    const { store, services } = await launchStore({ data: oldData });
    await store.dispatch(saveDailySnapshot());
    services.storage.setFault({ callIndex: 0, kind: 'reject' });

    await store.dispatch(resetAllData());

    expect(services.files.snapshotTexts.size).toBe(1);
  });
});

describe('in recovery', () => {
  async function launchWithDamagedData() {
    const { store, services } = await launchStore({ data: oldData });
    await store.dispatch(saveDailySnapshot());
    services.storage.values.set(POINTER_KEY, '{');
    return launchStore({ services });
  }

  test('a restore needs no new snapshot', async () => {
    const { store, services } = await launchWithDamagedData();
    services.files.failingCalls.add('writeSnapshot');

    await store.dispatch(restoreData(newData));

    expect(await readStoredData(services.storage)).toEqual(newData);
  });

  test('a restore that fails stays in recovery', async () => {
    const { store, services } = await launchWithDamagedData();
    services.storage.setFault({ callIndex: 0, kind: 'reject' });

    await store.dispatch(restoreData(newData));

    expect(store.getState().session.loadStatus).toBe('unreadable');
  });

  test('starting empty keeps the snapshots', async () => {
    const { store, services } = await launchWithDamagedData();

    await store.dispatch(clearEntities());

    expect(store.getState().session.loadStatus).toBe('ready');
    expect(services.files.snapshotTexts.size).toBe(1);
  });
});
