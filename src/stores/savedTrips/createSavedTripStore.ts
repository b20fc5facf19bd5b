import type { Services } from '../../services/Services';
import { createUuid } from '../createUuid';
import { createPersistedStore, type PersistedStore } from '../persistence/createPersistedStore';
import { parseRecords, type StoredFormat } from '../persistence/storedFormat';
import { savedTripSchema, type SavedTrip } from './savedTrip';

const FORMAT: StoredFormat<SavedTrip[]> = {
  key: 'manzil.savedTrips',
  version: 1,
  parse: data => parseRecords(savedTripSchema, data),
};

export type SaveOutcome = 'saved' | 'duplicate' | 'notStored';

export interface DeletedTrip {
  trip: SavedTrip;
  index: number;
}

type TripIdentity = Pick<SavedTrip, 'originId' | 'destinationId' | 'label'>;

/** The rider's saved trips, newest first. */
export interface SavedTripStore extends PersistedStore<SavedTrip[]> {
  saveTrip(trip: Omit<SavedTrip, 'id' | 'createdAt'>): Promise<SaveOutcome>;
  renameTrip(trip: SavedTrip, label: string | undefined): Promise<SaveOutcome>;
  /** Returns what `restoreTrips` needs to undo the deletion. */
  deleteTrip(trip: SavedTrip): DeletedTrip;
  /** Puts each trip back at its index. `deletedTrips` is in the order of deletion. */
  restoreTrips(deletedTrips: readonly DeletedTrip[]): Promise<boolean>;
}

function findRepeat(trips: readonly SavedTrip[], { originId, destinationId, label }: TripIdentity) {
  return trips.find(
    trip =>
      trip.originId === originId && trip.destinationId === destinationId && trip.label === label,
  );
}

function insertTrip(trips: SavedTrip[], { trip, index }: DeletedTrip): SavedTrip[] {
  return findRepeat(trips, trip) ? trips : [...trips.slice(0, index), trip, ...trips.slice(index)];
}

export function createSavedTripStore({
  clock,
  storage,
}: Pick<Services, 'clock' | 'storage'>): SavedTripStore {
  const store = createPersistedStore(storage, FORMAT, []);
  const getTrips = () => store.getState().value;

  async function storeChange(updater: (trips: SavedTrip[]) => SavedTrip[]): Promise<SaveOutcome> {
    return (await store.update(updater)) ? 'saved' : 'notStored';
  }

  return {
    ...store,
    async saveTrip(fields) {
      if (findRepeat(getTrips(), fields)) {
        return 'duplicate';
      }
      const trip = { ...fields, id: createUuid(), createdAt: new Date(clock.now()).toISOString() };
      return storeChange(trips => insertTrip(trips, { trip, index: 0 }));
    },
    async renameTrip(renamedTrip, label) {
      const repeat = findRepeat(getTrips(), { ...renamedTrip, label });
      if (repeat && repeat.id !== renamedTrip.id) {
        return 'duplicate';
      }
      return storeChange(trips =>
        trips.map(trip => (trip.id === renamedTrip.id ? { ...trip, label } : trip)),
      );
    },
    deleteTrip(trip) {
      const index = getTrips().findIndex(({ id }) => id === trip.id);
      void store.update(trips => trips.filter(({ id }) => id !== trip.id));
      return { trip, index };
    },
    restoreTrips: deletedTrips =>
      store.update(trips => deletedTrips.reduceRight(insertTrip, trips)),
  };
}
