import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

/** With `isFull`, every write fails. */
export function createBrowserStorage(isFull = false): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(key),
    async setItem(key, value) {
      if (isFull) {
        throw new Error(`setItem refused key "${key}" in the storage=full scenario`);
      }
      localStorage.setItem(key, value);
    },
  };
}
