import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { createPersistedStore, type PersistedStore } from '../persistence/createPersistedStore';
import { parseRecords, type StoredFormat } from '../persistence/storedFormat';

const MAX_RECENT_TRIP_COUNT = 5;

const recentTripSchema = z.object({ originId: z.string(), destinationId: z.string() });

export type RecentTrip = z.infer<typeof recentTripSchema>;

const FORMAT: StoredFormat<RecentTrip[]> = {
  key: 'manzil.recentTrips',
  version: 1,
  parse: data => parseRecords(recentTripSchema, data),
};

/** The trips that the rider planned last, newest first. */
export interface RecentTripStore extends PersistedStore<RecentTrip[]> {
  addTrip(trip: RecentTrip): Promise<boolean>;
  clearTrips(): Promise<boolean>;
}

export function createRecentTripStore(storage: KeyValueStorage): RecentTripStore {
  const store = createPersistedStore(storage, FORMAT, []);

  function addTrip({ originId, destinationId }: RecentTrip) {
    return store.update(trips => {
      const otherTrips = trips.filter(
        trip => trip.originId !== originId || trip.destinationId !== destinationId,
      );
      return [{ originId, destinationId }, ...otherTrips].slice(0, MAX_RECENT_TRIP_COUNT);
    });
  }

  return { ...store, addTrip, clearTrips: () => store.update(() => []) };
}
