import type { LocationFix } from '../geo';
import { getStation, type Network } from '../network';
import type { Journey, RideLeg } from '../routing';
import { applyLocationFix } from './applyLocationFix';
import { applyNextStation } from './applyNextStation';
import { applyVehiclePosition } from './applyVehiclePosition';
import { hasArrived } from './moveProgress';
import { buildRidePath } from './ridePath';
import type { Progress, StationNames, VehiclePosition } from './types';

/** `now` defaults to the position's own timestamp. */
export type ProgressEvent =
  | { type: 'locationFix'; fix: LocationFix; now?: number }
  | { type: 'vehiclePosition'; position: VehiclePosition; now?: number }
  | { type: 'nextStationNamed'; stationId: string; now: number };

export function getRideLegs(journey: Journey): RideLeg[] {
  return journey.legs.filter(leg => leg.kind === 'ride');
}

/** Returns whether both journeys take the same trains between the same stations. */
export function isSameJourney(first: Journey, second: Journey): boolean {
  const getKey = ({ legs }: Journey) =>
    legs.map(leg => [leg.originId, leg.destinationId, leg.departAt]).join();
  return getKey(first) === getKey(second);
}

/** Throws when `journey` has no ride, or names a station or a line that `network` lacks. */
export function createProgress(network: Network, journey: Journey, now: number): Progress {
  const legs = getRideLegs(journey);
  if (legs.length === 0) {
    throw new Error('journey.legs has no leg of kind "ride"');
  }
  const stationIds = new Set([
    ...journey.legs.flatMap(leg => [leg.originId, leg.destinationId]),
    ...legs.flatMap(leg => leg.stops.map(stop => stop.stationId)),
  ]);
  return {
    journey,
    rides: legs.map(leg => ({
      leg,
      delayMs: 0,
      path: buildRidePath(network, leg.lineId, leg.stops),
    })),
    stations: [...stationIds].map(stationId => {
      const { id, nameEn, nameTe, nameHi, nameUr } = getStation(network, stationId);
      return { id, nameEn, nameTe, nameHi, nameUr };
    }),
    position: { rideIndex: 0, distanceKm: 0 },
    positionAt: Math.min(now, legs[0].departAt),
    lastFixAt: null,
    lastVehiclePosition: null,
    unconfirmedFixes: null,
  };
}

/** Returns the names of a station of the journey, also after a data update has removed it. */
export function getJourneyStation({ stations }: Progress, stationId: string): StationNames {
  const station = stations.find(({ id }) => id === stationId);
  if (!station) {
    throw new Error(`stationId "${stationId}" is not a station of the journey`);
  }
  return station;
}

export function getEventTime(event: ProgressEvent): number {
  switch (event.type) {
    case 'locationFix':
      return event.now ?? event.fix.timestamp;
    case 'vehiclePosition':
      return event.now ?? event.position.timestamp;
    case 'nextStationNamed':
      return event.now;
  }
}

/** Applies one observation. Returns `progress` itself when the observation is unusable. */
export function reduceProgress(
  network: Network,
  progress: Progress,
  event: ProgressEvent,
): Progress {
  if (hasArrived(progress.rides, progress.position)) {
    return progress;
  }
  const now = getEventTime(event);
  switch (event.type) {
    case 'locationFix':
      return applyLocationFix(network, progress, event.fix, now);
    case 'vehiclePosition':
      return applyVehiclePosition(network, progress, event.position, now);
    case 'nextStationNamed':
      return applyNextStation(network, progress, event.stationId, now);
  }
}
