import type { AppData } from '@/lib/domain/app-data';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import { createRepository } from '@/lib/storage/repository';
import { createFakeStorage, type FakeStorage } from '@dev/fakes/storage';

const createId = () => crypto.randomUUID();

export function writeStoredData(storage: KeyValueStorage, data: AppData): Promise<void> {
  return createRepository(storage, createId).commit(data);
}

/** Returns what the next launch would load. It reads a copy, so `storage` stays as it is. */
export function readStoredData(storage: FakeStorage): Promise<AppData | undefined> {
  return createRepository(createFakeStorage(storage.values), createId).load(async () => false);
}
