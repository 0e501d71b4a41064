import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

// In a browser, AsyncStorage is localStorage, which holds only 5 MB.
const objectStore = createStore('callboard-sync', 'values');

export const storage = {
  getAllKeys: () => keys(objectStore),
  getMany: async (requestedKeys) =>
    (await getMany(requestedKeys, objectStore)).map((value) => value ?? null),
  setMany: (entries) => setMany(entries, objectStore),
  removeMany: (removedKeys) => delMany(removedKeys, objectStore),
  isFullError: (error) => error?.name === 'QuotaExceededError',
};
