import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** While a flag is true, that operation rejects. */
  failures: { read: boolean; write: boolean };
}

export function createFakeStorage(initialItems: Record<string, string> = {}): FakeStorage {
  const items = new Map(Object.entries(initialItems));
  const failures = { read: false, write: false };
  return {
    items,
    failures,
    async getItem(key) {
      if (failures.read) {
        throw new Error(`getItem failed for key "${key}"`);
      }
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (failures.write) {
        throw new Error(`setItem failed for key "${key}"`);
      }
      items.set(key, value);
    },
  };
}
