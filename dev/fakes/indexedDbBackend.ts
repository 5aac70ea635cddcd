import { del, get, keys, set } from 'idb-keyval';

import type { StorageBackend } from './StorageBackend';

/** For a browser, where AsyncStorage uses localStorage and holds only 5 MB. */
export const indexedDbBackend: StorageBackend = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
