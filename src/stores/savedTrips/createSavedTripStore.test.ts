import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import storedTrips from '../../../test/fixtures/storage/savedTrips.v1.json';
import { createSavedTripStore } from './createSavedTripStore';

const [WORK_TRIP] = storedTrips.data;

function createStore(storage) {
  return createSavedTripStore({ storage, clock: createFakeClock(Date.UTC(2027, 0, 14)) });
}

function createStorage(trips) {
  return createFakeStorage({ 'manzil.savedTrips': JSON.stringify({ version: 1, data: trips }) });
}

function createTrips(labels) {
  return labels.map(label => ({ ...WORK_TRIP, id: `id-${label}`, label }));
}

async function loadStore(storage) {
  const store = createStore(storage);
  await store.synchronize();
  return store;
}

async function readStoredLabels(storage) {
  return (await loadStore(storage)).getState().value.map(trip => trip.label);
}

it('opens format version 1 whole', async () => {
  const store = await loadStore(
    createFakeStorage({ 'manzil.savedTrips': JSON.stringify(storedTrips) }),
  );

  expect(store.getState().value).toEqual(storedTrips.data);
});

it('saves the same pair under another label', async () => {
  const storage = createStorage([WORK_TRIP]);

  await (await loadStore(storage)).saveTrip({ ...WORK_TRIP, label: 'Gym' });

  expect(await readStoredLabels(storage)).toEqual(['Gym', 'Work']);
});

it('refuses an exact repeat', async () => {
  const store = await loadStore(createStorage([WORK_TRIP]));

  expect(await store.saveTrip(WORK_TRIP)).toBe('duplicate');
});

it('refuses a rename that would make an exact repeat', async () => {
  const trips = createTrips(['Work', 'Gym']);
  const store = await loadStore(createStorage(trips));

  expect(await store.renameTrip(trips[1], 'Work')).toBe('duplicate');
});

it('restores the positions after several deletions', async () => {
  const trips = createTrips(['A', 'B', 'C', 'D']);
  const storage = createStorage(trips);
  const store = await loadStore(storage);

  await store.restoreTrips([trips[1], trips[3], trips[0]].map(store.deleteTrip));

  expect(await readStoredLabels(storage)).toEqual(['A', 'B', 'C', 'D']);
});

describe('loses nothing', () => {
  it('beside a corrupt record', async () => {
    const storage = createStorage([{ id: 7 }, WORK_TRIP]);

    await (await loadStore(storage)).saveTrip({ ...WORK_TRIP, label: 'Gym' });

    expect(await readStoredLabels(storage)).toEqual(['Gym', 'Work']);
    expect(storage.items.get('manzil.savedTrips.invalid')).toBe('{"id":7}\n');
  });

  it('when a trip is saved before loading has finished', async () => {
    const storage = createStorage([WORK_TRIP]);

    await createStore(storage).saveTrip({ ...WORK_TRIP, label: 'Gym' });

    expect(await readStoredLabels(storage)).toEqual(['Gym', 'Work']);
  });

  it.each(['read', 'write'])('when the %s fails and later succeeds', async operation => {
    const storage = createStorage([WORK_TRIP]);
    storage.failures[operation] = true;
    const store = await loadStore(storage);
    await store.saveTrip({ ...WORK_TRIP, label: 'Gym' });

    storage.failures[operation] = false;
    await store.synchronize();

    expect(await readStoredLabels(storage)).toEqual(['Gym', 'Work']);
  });

  it('with 1,000 trips saved at once', async () => {
    const labels = Array.from({ length: 1000 }, (_, index) => `Trip ${index}`);
    const storage = createStorage([]);
    const store = await loadStore(storage);

    await Promise.all(createTrips(labels).map(store.saveTrip));

    expect(await readStoredLabels(storage)).toEqual(labels.reverse());
  });
});
