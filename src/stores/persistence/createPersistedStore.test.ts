import * as z from 'zod/mini';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createPersistedStore } from './createPersistedStore';
import { parseRecords } from './storedFormat';

const FORMAT = { key: 'names', version: 1, parse: data => parseRecords(z.string(), data) };

function createNameStore(storedText) {
  const storage = createFakeStorage({ names: storedText });
  const store = createPersistedStore(storage, FORMAT, []);
  const addName = name => store.update(names => [...names, name]);
  return { storage, store, addName };
}

it('merges a change made before loading with the stored value', async () => {
  const { storage, addName } = createNameStore('{"version":1,"data":["a"]}');

  await addName('b');

  expect(storage.items.get('names')).toBe('{"version":1,"data":["a","b"]}');
});

it('loads the valid records beside an invalid one', async () => {
  const { store } = createNameStore('{"version":1,"data":["a",7,"c"]}');

  await store.synchronize();

  expect(store.getState().value).toEqual(['a', 'c']);
});

it('moves an invalid record to its own key once', async () => {
  const { storage, addName } = createNameStore('{"version":1,"data":["a",7]}');

  await addName('b');
  await addName('c');

  expect(storage.items.get('names.invalid')).toBe('7\n');
});

it.each([
  ['truncated JSON', '{"version":1,"da'],
  ['an unknown version', '{"version":2,"data":["a"]}'],
])('preserves %s before it writes', async (_case, storedText) => {
  const { storage, addName } = createNameStore(storedText);

  await addName('b');

  expect(JSON.parse(storage.items.get('names.invalid'))).toBe(storedText);
});

it('writes nothing while the read fails', async () => {
  const { storage, addName } = createNameStore('{"version":1,"data":["a"]}');
  storage.failures.read = true;

  await addName('b');

  expect(storage.items.get('names')).toBe('{"version":1,"data":["a"]}');
});

it('reports a failed write', async () => {
  const { storage, store, addName } = createNameStore('{"version":1,"data":[]}');
  storage.failures.write = true;

  await addName('a');

  expect(store.getState().failedOperation).toBe('write');
});

it.each(['read', 'write'])('stores a pending change once the %s succeeds', async operation => {
  const { storage, store, addName } = createNameStore('{"version":1,"data":["a"]}');
  storage.failures[operation] = true;
  await addName('b');

  storage.failures[operation] = false;
  await store.synchronize();

  expect(storage.items.get('names')).toBe('{"version":1,"data":["a","b"]}');
});
