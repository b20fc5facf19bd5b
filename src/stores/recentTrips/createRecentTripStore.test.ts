import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import storedTrips from '../../../test/fixtures/storage/recentTrips.v1.json';
import { createRecentTripStore } from './createRecentTripStore';

async function loadStore() {
  const store = createRecentTripStore(
    createFakeStorage({ 'manzil.recentTrips': JSON.stringify(storedTrips) }),
  );
  await store.synchronize();
  return store;
}

const getOriginIds = store => store.getState().value.map(trip => trip.originId);

it('opens format version 1', async () => {
  expect((await loadStore()).getState().value).toEqual([
    { originId: 'KUK', destinationId: 'HTC' },
    { originId: 'MYP', destinationId: 'LBN' },
  ]);
});

it('moves a repeated trip to the front', async () => {
  const store = await loadStore();

  await store.addTrip({ originId: 'MYP', destinationId: 'LBN' });

  expect(getOriginIds(store)).toEqual(['MYP', 'KUK']);
});

it('keeps the five newest trips', async () => {
  const store = await loadStore();

  for (const originId of ['AME', 'BEG', 'NAG', 'UPL']) {
    await store.addTrip({ originId, destinationId: 'RDG' });
  }

  expect(getOriginIds(store)).toEqual(['UPL', 'NAG', 'BEG', 'AME', 'KUK']);
});
