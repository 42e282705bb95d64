import fc from 'fast-check';

import type { AppData } from '@/lib/domain/app-data';
import { applyChangeSet } from '@/lib/domain/change-set';
import { listDates } from '@/lib/domain/dates';
import { buildData, buildGoal, buildRecord, buildRoutine, buildTodo } from '@dev/builders';
import { createFakeStorage, type FaultKind } from '@dev/fakes/storage';
import { historyArbitrary } from '@test/arbitraries';
import { readStoredData } from '@test/stored-data';

import { createRepository } from './repository';
import { NewerSchemaError, POINTER_KEY } from './stored-format';

const hasNoSnapshots = async () => false;

const OLD_DATA = buildData({
  routines: [buildRoutine()],
  records: ['2026-01-05', '2026-02-05'].map((date) => buildRecord({ date })),
  todos: [buildTodo({ date: '2026-01-05' })],
});

/** 150 notes of 30 kB make a partition of several chunks. */
const LARGE_TODOS = Array.from({ length: 150 }, (_, index) =>
  buildTodo({ title: `Todo ${index}`, date: '2026-03-01', note: '가💧'.repeat(4500) }),
);

const NEW_DATA = applyChangeSet(OLD_DATA, {
  goals: [buildGoal({ title: 'Renamed' })],
  records: [buildRecord({ date: '2026-02-06' })],
  removedRecords: [{ routineId: 'routine', date: '2026-01-05' }],
  todos: LARGE_TODOS.slice(0, 30),
});

async function createStoredRepository(data: AppData) {
  const storage = createFakeStorage();
  const repository = createRepository(storage, () => crypto.randomUUID());
  await repository.load(hasNoSnapshots);
  await repository.commit(data);
  storage.setFault(undefined);
  return { storage, repository };
}

async function listCommitCallIndexes(): Promise<number[]> {
  const { storage, repository } = await createStoredRepository(OLD_DATA);
  await repository.commit(NEW_DATA);
  return Array.from({ length: storage.getCallCount() }, (_, index) => index);
}

describe.each<FaultKind>(['reject', 'partial', 'applied'])(
  'a "%s" fault at any call of a commit',
  (kind) => {
    test.each([false, true])(
      'leaves the old data or the new (the process dies: %s)',
      async (isPermanent) => {
        for (const callIndex of await listCommitCallIndexes()) {
          const { storage, repository } = await createStoredRepository(OLD_DATA);
          storage.setFault({ callIndex, kind, isPermanent });

          const isCommitted = await repository.commit(NEW_DATA).then(
            () => true,
            () => false,
          );

          expect(isCommitted ? [NEW_DATA] : [OLD_DATA, NEW_DATA]).toContainEqual(
            await readStoredData(storage),
          );
        }
      },
    );

    test('does not corrupt the next commit', async () => {
      const nextData = applyChangeSet(OLD_DATA, { records: [buildRecord({ date: '2026-04-01' })] });
      for (const callIndex of await listCommitCallIndexes()) {
        const { storage, repository } = await createStoredRepository(OLD_DATA);
        storage.setFault({ callIndex, kind });
        await repository.commit(NEW_DATA).catch(() => undefined);

        await repository.commit(nextData);

        expect(await readStoredData(storage)).toEqual(nextData);
      }
    });
  },
);

test('ten years of 20 daily routines save and load', async () => {
  const routines = Array.from({ length: 20 }, (_, index) =>
    buildRoutine({ id: `routine-${index}` }),
  );
  const records = listDates('2016-01-01', '2025-12-31').flatMap((date) =>
    routines.map((routine) => buildRecord({ routineId: routine.id, date })),
  );
  const data = buildData({ routines, records });

  const { storage } = await createStoredRepository(data);

  expect(await readStoredData(storage)).toEqual(data);
});

test('any state that the app can reach loads as it was stored', async () => {
  const property = fc.asyncProperty(historyArbitrary, async ({ data }) => {
    const { storage } = await createStoredRepository(data);

    expect(await readStoredData(storage)).toEqual(data);
  });
  await fc.assert(property, { seed: 20_260_310, numRuns: 50 });
});

test('a month of more than 2 MB is stored in chunks that survive UTF-8', async () => {
  const data = buildData({ todos: LARGE_TODOS });
  const { storage } = await createStoredRepository(data);

  storage.values.forEach((value, key) => storage.values.set(key, Buffer.from(value).toString()));

  expect(await readStoredData(storage)).toEqual(data);
});

test('a changed record writes only its month, the manifest and the pointer', async () => {
  const { storage, repository } = await createStoredRepository(OLD_DATA);
  storage.writtenKeys.length = 0;

  await repository.commit(
    applyChangeSet(OLD_DATA, { records: [buildRecord({ date: '2026-02-06' })] }),
  );

  expect(storage.writtenKeys).toEqual([
    expect.stringMatching(/:records\/2026-02:0$/),
    expect.stringMatching(/:manifest$/),
    POINTER_KEY,
  ]);
});

test('a commit removes the keys that it supersedes', async () => {
  const { storage, repository } = await createStoredRepository(OLD_DATA);
  const expectedKeyCount = (await createStoredRepository(NEW_DATA)).storage.values.size;

  await repository.commit(NEW_DATA);

  expect(storage.values.size).toBe(expectedKeyCount);
});

test('a load removes what a failed commit left behind', async () => {
  const { storage, repository } = await createStoredRepository(OLD_DATA);
  const expectedKeys = [...storage.values.keys()];
  storage.setFault({ callIndex: 2, kind: 'reject' });
  await repository.commit(NEW_DATA).catch(() => undefined);

  await repository.load(hasNoSnapshots);

  expect([...storage.values.keys()]).toEqual(expectedKeys);
});

test('a crash during the first commit leaves an empty app, not a broken one', async () => {
  const storage = createFakeStorage();
  const repository = createRepository(storage, () => crypto.randomUUID());
  await repository.load(hasNoSnapshots);
  storage.setFault({ callIndex: 1, kind: 'reject', isPermanent: true });

  await repository.commit(OLD_DATA).catch(() => undefined);

  expect(await readStoredData(storage)).toBeUndefined();
});

test('a load fails, and changes nothing, whichever key is missing', async () => {
  const { storage: completeStorage } = await createStoredRepository(OLD_DATA);
  for (const missingKey of completeStorage.values.keys()) {
    const entries = [...completeStorage.values].filter(([key]) => key !== missingKey);
    const storage = createFakeStorage(entries);

    await expect(createRepository(storage, () => 'id').load(hasNoSnapshots)).rejects.toThrow(
      missingKey,
    );

    expect([...storage.values]).toEqual(entries);
  }
});

test('empty storage beside a snapshot is lost data, not a fresh install', async () => {
  const repository = createRepository(createFakeStorage(), () => 'id');

  await expect(repository.load(async () => true)).rejects.toThrow('not a fresh install');
});

test('data of a newer schemaVersion is refused', async () => {
  const storage = createFakeStorage([[POINTER_KEY, '{"schemaVersion":2}']]);

  await expect(readStoredData(storage)).rejects.toThrow(NewerSchemaError);
});
