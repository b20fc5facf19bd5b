import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { createSerialQueue } from './createSerialQueue';
import { decodeValue, encodeValue, type StoredFormat } from './storedFormat';

export interface PersistedState<Value> {
  value: Value;
  /** True once the stored value has been read. */
  isLoaded: boolean;
  /** The storage operation that failed last. `value` then holds what is only in memory. */
  failedOperation: 'read' | 'write' | null;
}

export interface PersistedStore<Value> extends StoreApi<PersistedState<Value>> {
  /** Reads the stored value if it is unread, then writes pending changes. Resolves to success. */
  synchronize(): Promise<boolean>;
  /**
   * Applies `updater` at once and stores the result. Resolves to whether it was stored. `updater`
   * must be pure: before the first read it is applied again to the stored value.
   */
  update(updater: (value: Value) => Value): Promise<boolean>;
}

/** Creates a store whose value survives restarts. It never writes before it has read. */
export function createPersistedStore<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
  defaultValue: Value,
): PersistedStore<Value> {
  const store = createStore<PersistedState<Value>>(() => ({
    value: defaultValue,
    isLoaded: false,
    failedOperation: null,
  }));
  const enqueue = createSerialQueue();
  const updatersBeforeRead: ((value: Value) => Value)[] = [];
  let invalidRecords: unknown[] = [];
  let storedValue = defaultValue;

  async function readValue() {
    const result = decodeValue(format, await storage.getItem(format.key), defaultValue);
    storedValue = result.value;
    invalidRecords = result.invalidRecords;
    const value = updatersBeforeRead.reduce((current, updater) => updater(current), storedValue);
    store.setState({ value, isLoaded: true });
  }

  /** Appends the invalid records, one JSON line each, to a key of their own. */
  async function writeInvalidRecords() {
    const key = `${format.key}.invalid`;
    const lines = invalidRecords.map(record => `${JSON.stringify(record)}\n`).join('');
    await storage.setItem(key, ((await storage.getItem(key)) ?? '') + lines);
    invalidRecords = [];
  }

  async function writeValue() {
    if (invalidRecords.length > 0) {
      await writeInvalidRecords();
    }
    const { value } = store.getState();
    await storage.setItem(format.key, encodeValue(format, value));
    storedValue = value;
  }

  function synchronize() {
    return enqueue(async () => {
      try {
        if (!store.getState().isLoaded) {
          await readValue();
        }
        if (store.getState().value !== storedValue) {
          await writeValue();
        }
        store.setState({ failedOperation: null });
        return true;
      } catch {
        store.setState(({ isLoaded }) => ({ failedOperation: isLoaded ? 'write' : 'read' }));
        return false;
      }
    });
  }

  function update(updater: (value: Value) => Value) {
    if (!store.getState().isLoaded) {
      updatersBeforeRead.push(updater);
    }
    store.setState(({ value }) => ({ value: updater(value) }));
    return synchronize();
  }

  return { ...store, synchronize, update };
}
