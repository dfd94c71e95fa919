import { delMany, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/types';

/** IndexedDB, because localStorage holds only about two years of history. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  async multiGet(requestedKeys) {
    const values = await getMany<string>(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
  },
  setItem: (key, value) => set(key, value),
  multiRemove: (removedKeys) => delMany(removedKeys),
};
