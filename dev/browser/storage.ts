import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  async multiGet(requestedKeys) {
    const values = await getMany<string>(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value),
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany(removedKeys),
};
