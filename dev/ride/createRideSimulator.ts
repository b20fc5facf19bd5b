import { createStore, type StoreApi } from 'zustand/vanilla';
import { clamp, getRideLegs, SECOND_MS, type RideLeg } from '../../src/domain';
import { getJourneyParams } from '../../src/navigation/getJourneyParams';
import { getTrackingUrl } from '../../src/navigation/links';
import type { JourneyParams } from '../../src/navigation/types';
import type { Stores } from '../../src/stores/createStores';
import type { FakeClock } from '../fakes/createFakeClock';
import type { FakeLocationService } from '../fakes/createFakeLocationService';
import { getScheduledPosition } from '../operatorServer/getScheduledPosition';
import { findRideJourney } from './findRideJourney';

export const RIDE_SPEEDS = [1, 30] as const;
export type RideSpeed = (typeof RIDE_SPEEDS)[number];

/** Short enough that fixes are 6 s apart at 30×. */
const STEP_INTERVALS_MS: Record<RideSpeed, number> = { 1: 1000, 30: 200 };

/** The rider waits this long on the first platform, and stays this long at the last. */
const PLATFORM_TIME_MS = 15 * SECOND_MS;

interface RideSimulatorOptions {
  clock: Pick<FakeClock, 'now' | 'setTime'>;
  location: FakeLocationService;
  stores: Stores;
  /** Opens a `manzil://` link in the app. */
  openUrl: (url: string) => void;
}

export interface RideSimulator extends StoreApi<{ speed: RideSpeed | null }> {
  /**
   * Opens Live tracking and rides its journey. `visibleParams` are those of another trip screen
   * that is open. Returns false, and does nothing, when there is no ride or it has ended.
   */
  startRide(speed: RideSpeed, visibleParams?: JourneyParams): boolean;
  stopRide(): void;
}

/** Creates a rider who takes the scheduled trains: it moves `clock` and emits location fixes. */
export function createRideSimulator(options: RideSimulatorOptions): RideSimulator {
  const { clock, location, stores, openUrl } = options;
  const store = createStore<{ speed: RideSpeed | null }>(() => ({ speed: null }));
  let timer: ReturnType<typeof setInterval> | undefined;

  function stopRide() {
    clearInterval(timer);
    store.setState({ speed: null });
  }

  function emitFix(legs: RideLeg[], timestamp: number) {
    const leg = legs.find(({ arriveAt }) => timestamp <= arriveAt) ?? legs[legs.length - 1];
    const instant = clamp(timestamp, leg.departAt, leg.arriveAt);
    const position = getScheduledPosition(stores.network.getState().network, leg.tripId, instant);
    if (position) {
      location.emitFix({ lat: position.lat, lon: position.lon, accuracyMeters: 10, timestamp });
    }
  }

  function rideLegs(legs: RideLeg[], speed: RideSpeed) {
    const intervalMs = STEP_INTERVALS_MS[speed];
    const endAt = legs[legs.length - 1].arriveAt + PLATFORM_TIME_MS;
    stopRide();
    store.setState({ speed });
    clock.setTime(Math.max(clock.now(), legs[0].departAt - PLATFORM_TIME_MS));
    emitFix(legs, clock.now());
    timer = setInterval(() => {
      // The clock has covered `intervalMs` by itself.
      clock.setTime(clock.now() + intervalMs * (speed - 1));
      emitFix(legs, clock.now());
      if (clock.now() >= endAt) {
        stopRide();
      }
    }, intervalMs);
  }

  function startRide(speed: RideSpeed, visibleParams?: JourneyParams) {
    // Live tracking may have found the rider on other trains than those of its journey.
    const trackedRides = stores.liveTracking.getState().session?.getState().progress.rides;
    const journey = trackedRides ? null : findRideJourney(stores, visibleParams, clock.now());
    const legs = journey ? getRideLegs(journey) : (trackedRides ?? []).map(({ leg }) => leg);
    if (!legs.some(({ arriveAt }) => arriveAt > clock.now())) {
      return false;
    }
    if (journey) {
      openUrl(getTrackingUrl(getJourneyParams(journey)));
    }
    rideLegs(legs, speed);
    return true;
  }

  return { ...store, startRide, stopRide };
}
