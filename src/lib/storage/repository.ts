import type { AppData } from '@/lib/domain/app-data';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';

import {
  joinPartitions,
  parsePartition,
  serializePartition,
  splitIntoChunks,
  splitIntoPartitions,
  type Partitions,
} from './partitions';
import {
  getChunkKey,
  getManifestKey,
  KEY_PREFIX,
  parsePointer,
  POINTER_KEY,
  serializePointer,
  type Manifest,
} from './stored-format';

type Repository = {
  /**
   * Resolves to undefined while nothing has been committed. Rejects, and writes nothing, when
   * anything is missing or unreadable. `hasSnapshots` tells lost data from a fresh install.
   */
  load(hasSnapshots: () => Promise<boolean>): Promise<AppData | undefined>;
  /** Stores `data` atomically. Calls must not overlap; `createCommitQueue` ensures that. */
  commit(data: AppData): Promise<void>;
};

/** What the pointer leads to. */
type Generation = { manifestKey: string; manifest: Manifest; partitions: Partitions };

export function createRepository(storage: KeyValueStorage, createId: () => string): Repository {
  let current: Generation | undefined;

  async function load(hasSnapshots: () => Promise<boolean>) {
    const storedKeys = await listStoredKeys();
    const pointer = await storage.getItem(POINTER_KEY);
    if (pointer === null) {
      if (storedKeys.length > 0 || (await hasSnapshots())) {
        throw new Error(`The key "${POINTER_KEY}" is missing, but this is not a fresh install.`);
      }
      await storage.setItem(POINTER_KEY, serializePointer(null));
      return undefined;
    }

    const manifestKey = parsePointer(pointer);
    const generation = manifestKey === null ? undefined : await readGeneration(manifestKey);
    const data = generation && joinPartitions(generation.partitions);
    current = generation;
    await removeUnusedKeys(storedKeys);
    return data;
  }

  async function commit(data: AppData) {
    const commitId = createId();
    const partitions = splitIntoPartitions(data);
    const manifest: Manifest = {};
    const supersededKeys = current ? [current.manifestKey] : [];

    for (const [name, value] of partitions) {
      const isUnchanged = current?.partitions.get(name) === value;
      const existingKeys = isUnchanged ? current?.manifest[name] : undefined;
      manifest[name] = existingKeys ?? (await writePartition(commitId, name, value));
    }
    for (const [name, keys] of Object.entries(current?.manifest ?? {})) {
      if (manifest[name] !== keys) supersededKeys.push(...keys);
    }

    const manifestKey = getManifestKey(commitId);
    await storage.setItem(manifestKey, JSON.stringify(manifest));
    // The commit takes effect here. A rejection removes nothing, because the write may have applied.
    await storage.setItem(POINTER_KEY, serializePointer(manifestKey));
    current = { manifestKey, manifest, partitions };
    await removeKeys(supersededKeys);
  }

  async function listStoredKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readGeneration(manifestKey: string): Promise<Generation> {
    const manifestText = requireValue(manifestKey, await storage.getItem(manifestKey));
    const manifest: Manifest = JSON.parse(manifestText);
    const chunkByKey = new Map(await storage.multiGet(Object.values(manifest).flat()));
    const partitions: Partitions = new Map();
    for (const [name, keys] of Object.entries(manifest)) {
      const text = keys.map((key) => requireValue(key, chunkByKey.get(key))).join('');
      partitions.set(name, parsePartition(name, text));
    }
    return { manifestKey, manifest, partitions };
  }

  async function writePartition(commitId: string, name: string, value: unknown) {
    const entries = splitIntoChunks(serializePartition(name, value)).map(
      (chunk, index): [string, string] => [getChunkKey(commitId, name, index), chunk],
    );
    await storage.multiSet(entries);
    return entries.map(([key]) => key);
  }

  async function removeUnusedKeys(storedKeys: string[]) {
    const chunkKeys = Object.values(current?.manifest ?? {}).flat();
    const usedKeys = new Set([POINTER_KEY, current?.manifestKey, ...chunkKeys]);
    await removeKeys(storedKeys.filter((key) => !usedKeys.has(key)));
  }

  async function removeKeys(keys: string[]) {
    if (keys.length === 0) return;
    // A key that stays behind is harmless, and the next load removes it.
    await storage.multiRemove(keys).catch(() => undefined);
  }

  return { load, commit };
}

function requireValue(key: string, value: string | null | undefined): string {
  if (typeof value !== 'string') throw new Error(`The key "${key}" is missing.`);
  return value;
}
