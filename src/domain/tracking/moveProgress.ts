import type { Network } from '../network';
import { replaceRide } from './retiming';
import { getPathLengthKm } from './ridePath';
import { getJourneyKm } from './schedule';
import type { Progress, Ride, RoutePosition } from './types';

/**
 * Records that the rider was at `position` on `ride` at `observedAt`. A position behind the furthest
 * one changes only the times. The end of a ride is the start of the next.
 */
export function moveProgress(
  network: Network,
  progress: Progress,
  ride: Ride,
  position: RoutePosition,
  observedAt: number,
): Progress {
  const rides = replaceRide(network, progress.rides, position.rideIndex, ride);
  const hasReachedTransfer =
    position.distanceKm === getPathLengthKm(ride.path) && position.rideIndex < rides.length - 1;
  const newPosition = hasReachedTransfer
    ? { rideIndex: position.rideIndex + 1, distanceKm: 0 }
    : position;
  const isBehind = getJourneyKm(rides, newPosition) < getJourneyKm(rides, progress.position);
  return {
    ...progress,
    rides,
    position: isBehind ? progress.position : newPosition,
    positionAt: observedAt,
  };
}

export function hasArrived(rides: Ride[], { rideIndex, distanceKm }: RoutePosition): boolean {
  return rideIndex === rides.length - 1 && distanceKm === getPathLengthKm(rides[rideIndex].path);
}
