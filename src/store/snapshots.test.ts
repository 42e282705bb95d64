import { listDates } from '@/lib/domain/dates';
import { toIsoString } from '@/lib/domain/time-zone';
import { listSnapshots } from '@/lib/import-export/routy/snapshot-directory';
import { buildData, buildRecord, buildRoutine, buildTodo } from '@dev/builders';
import type { FakeServices } from '@dev/fakes';
import { parseBackupData } from '@test/backup-files';
import { launchStore } from '@test/launch-store';

import { chooseCopyDirectory, selectCopyDirectory } from './backup-export';
import { clearEntities, resetAllData } from './backup-restore';
import { deleteGoal } from './goals';
import { saveDailySnapshot, saveSafetySnapshot } from './snapshots';

const data = buildData({
  routines: [buildRoutine()],
  records: [buildRecord({ date: '2026-03-01' }), buildRecord({ date: '2026-03-02' })],
  todos: [buildTodo({ date: '2026-03-10' })],
});

async function openAppOnDates(services: FakeServices, dates: string[]) {
  for (const date of dates) {
    const { store } = await launchStore({ services, now: `${date}T10:00:00Z` });
    await store.dispatch(saveDailySnapshot());
  }
}

async function listSnapshotDates({ files }: FakeServices) {
  const snapshots = await listSnapshots(files.snapshots);
  return snapshots.map((snapshot) => toIsoString(snapshot.createdAt).slice(0, 10)).reverse();
}

describe('the daily snapshot', () => {
  test('is a backup file of the data', async () => {
    const { store, services } = await launchStore({ data });

    await store.dispatch(saveDailySnapshot());

    const texts = [...services.files.snapshotTexts.values()];
    expect(texts.map((text) => parseBackupData(text))).toEqual([data]);
  });

  test('is listed with its counts', async () => {
    const { store, services } = await launchStore({ data });

    await store.dispatch(saveDailySnapshot());

    const [snapshot] = await listSnapshots(services.files.snapshots);
    expect(snapshot?.counts).toEqual({ goals: 1, routines: 1, records: 2, todos: 1 });
  });

  test('is written once a day', async () => {
    const { services } = await launchStore({ data });

    await openAppOnDates(services, ['2026-03-10', '2026-03-10', '2026-03-11']);

    expect(await listSnapshotDates(services)).toEqual(['2026-03-10', '2026-03-11']);
  });

  test('is kept for the last 7 days of use', async () => {
    const { services } = await launchStore({ data });

    await openAppOnDates(services, listDates('2026-03-10', '2026-03-21'));

    expect(await listSnapshotDates(services)).toEqual(listDates('2026-03-15', '2026-03-21'));
  });

  test('is kept when the clock was moved back before all the others', async () => {
    const { services } = await launchStore({ data });

    await openAppOnDates(services, [...listDates('2030-01-01', '2030-01-07'), '2026-03-10']);

    expect((await listSnapshotDates(services)).at(-1)).toBe('2026-03-10');
  });

  test('removes no older one when it fails', async () => {
    const { services } = await launchStore({ data });
    await openAppOnDates(services, listDates('2026-03-10', '2026-03-16'));
    services.files.failingCalls.add('writeSnapshot');

    await openAppOnDates(services, ['2026-03-17']);

    expect(await listSnapshotDates(services)).toEqual(listDates('2026-03-10', '2026-03-16'));
  });

  test('is skipped for empty data, so the last good one stays', async () => {
    const { store, services } = await launchStore({ data });
    await store.dispatch(saveDailySnapshot());
    await store.dispatch(clearEntities());

    await openAppOnDates(services, listDates('2026-03-11', '2026-03-20'));

    expect(await listSnapshotDates(services)).toEqual(['2026-03-10']);
  });

  test('is abandoned when the data is reset while it is being made', async () => {
    const { store, services } = await launchStore({ data });
    const { getInstant } = services.clock;
    let elapsedMs = 0;
    services.clock.getInstant = () => getInstant() + (elapsedMs += 100);
    const snapshot = store.dispatch(saveDailySnapshot());

    await store.dispatch(resetAllData());
    await jest.runAllTimersAsync();
    await snapshot;

    expect(await listSnapshotDates(services)).toEqual([]);
  });
});

describe('safety snapshots', () => {
  test('are limited to 3, apart from the daily ones', async () => {
    const { store, services } = await launchStore({ data });
    await store.dispatch(saveDailySnapshot());

    for (let index = 0; index < 5; index += 1) await store.dispatch(saveSafetySnapshot());

    const snapshots = await listSnapshots(services.files.snapshots);
    expect(snapshots.map(({ kind }) => kind)).toEqual(['safety', 'safety', 'safety', 'daily']);
  });

  test('cancel the deletion that they precede when they fail', async () => {
    const { store, services } = await launchStore({ data });
    services.files.failingCalls.add('writeSnapshot');

    await store.dispatch(deleteGoal('goal'));

    expect(store.getState().data).toEqual(data);
    expect(store.getState().toast?.message).toContain('nothing was changed');
  });
});

describe('the daily copy to a directory', () => {
  async function launchWithCopyDirectory() {
    const { store, services } = await launchStore({ data });
    services.files.setPickedDirectory({ uri: 'content://backups', name: 'Backups' });
    await store.dispatch(chooseCopyDirectory());
    return services;
  }

  test('is written as soon as the directory is chosen', async () => {
    const { files } = await launchWithCopyDirectory();

    const text = files.externalTexts.get('content://backups/dayleaf-daily-2026-03-10.routy');

    expect(parseBackupData(text ?? '')).toEqual(data);
  });

  test('keeps 7 copies and leaves the user’s other files alone', async () => {
    const services = await launchWithCopyDirectory();
    services.files.externalTexts.set('content://backups/dayleaf-2026-01-01.routy', '');

    await openAppOnDates(services, listDates('2026-03-11', '2026-03-20'));

    expect([...services.files.externalTexts.keys()]).toEqual([
      'content://backups/dayleaf-2026-01-01.routy',
      ...listDates('2026-03-14', '2026-03-20').map(
        (date) => `content://backups/dayleaf-daily-${date}.routy`,
      ),
    ]);
  });

  test('is marked as failed when the directory is gone', async () => {
    const services = await launchWithCopyDirectory();
    services.files.failingCalls.add('writeExternal');
    const { store } = await launchStore({ services, now: '2026-03-11T10:00:00Z' });

    await store.dispatch(saveDailySnapshot());

    expect(selectCopyDirectory(store.getState())?.hasFailed).toBe(true);
  });
});

test('missing keys beside a snapshot open recovery instead of a fresh install', async () => {
  const { store, services } = await launchStore({ data });
  await store.dispatch(saveDailySnapshot());
  services.storage.values.clear();

  const relaunch = await launchStore({ services });

  expect(relaunch.store.getState().session.loadStatus).toBe('unreadable');
});
