import type { Network } from '../network';
import { getTrainTrip, MINUTE_MS } from '../timetable';
import { isFresh } from './isFresh';
import { moveProgress } from './moveProgress';
import { buildRidePath, getPathLengthKm, snapToPath } from './ridePath';
import { fitDelay, getJourneyKm, getScheduledRange, type TimeRange } from './schedule';
import type { Progress, Ride, RoutePosition, VehiclePosition } from './types';

/** A train whose delay differs from the rider's by more than this is another train. */
const MAX_DELAY_DIFFERENCE_MS = 2 * MINUTE_MS;

interface TrainLocation {
  /** Along the ride: 0 before its first stop, and its length after the last. */
  distanceKm: number;
  scheduledRange: TimeRange;
}

export function applyVehiclePosition(
  network: Network,
  progress: Progress,
  vehicle: VehiclePosition,
  now: number,
): Progress {
  const rideIndex = progress.rides.findIndex(({ leg }) => leg.tripId === vehicle.tripId);
  if (rideIndex < progress.position.rideIndex || !isUsablePosition(progress, vehicle, now)) {
    return progress;
  }
  const ride = progress.rides[rideIndex];
  const location = locateOnRide(ride, vehicle) ?? locateOutsideRide(network, ride, vehicle);
  if (!location) {
    return progress;
  }
  const position = { rideIndex, distanceKm: location.distanceKm };
  const fittedDelayMs = fitDelay(ride.delayMs, location.scheduledRange, vehicle.timestamp);
  // A train can stand at its terminus long before it leaves, and does not leave early.
  const delayMs = location.distanceKm === 0 ? Math.max(0, fittedDelayMs) : fittedDelayMs;
  if (isFresh(progress.lastFixAt, now) && contradictsPhone(progress, position, delayMs)) {
    return progress;
  }
  const { rides } = progress;
  const isBehind = getJourneyKm(rides, position) < getJourneyKm(rides, progress.position);
  return {
    ...(isBehind
      ? progress
      : moveProgress(network, progress, { ...ride, delayMs }, position, vehicle.timestamp)),
    lastVehiclePosition: vehicle,
  };
}

function isUsablePosition(progress: Progress, { timestamp }: VehiclePosition, now: number) {
  return isFresh(timestamp, now) && timestamp > (progress.lastVehiclePosition?.timestamp ?? 0);
}

function locateOnRide({ leg, path }: Ride, vehicle: VehiclePosition): TrainLocation | null {
  const distanceKm = snapToPath(path, vehicle, 0);
  return distanceKm === null
    ? null
    : { distanceKm, scheduledRange: getScheduledRange(leg.stops, path, distanceKm) };
}

/** Locates a train that has not reached the rider's first stop, or has passed the last. */
function locateOutsideRide(
  network: Network,
  { leg, path }: Ride,
  vehicle: VehiclePosition,
): TrainLocation | null {
  const trainTrip = getTrainTrip(network, leg.tripId);
  if (!trainTrip) {
    return null;
  }
  const tripPath = buildRidePath(network, trainTrip.lineId, trainTrip.stops);
  const tripKm = snapToPath(tripPath, vehicle, 0);
  if (tripKm === null) {
    return null;
  }
  const scheduledRange = getScheduledRange(trainTrip.stops, tripPath, tripKm);
  const hasPassed = scheduledRange.startAt >= leg.arriveAt;
  return { distanceKm: hasPassed ? getPathLengthKm(path) : 0, scheduledRange };
}

/** The feed knows where the train is, but only the phone knows whether the rider is on it. */
function contradictsPhone(progress: Progress, position: RoutePosition, delayMs: number): boolean {
  if (position.rideIndex !== progress.position.rideIndex) {
    return true;
  }
  if (progress.position.distanceKm === 0) {
    return position.distanceKm > 0;
  }
  return Math.abs(delayMs - progress.rides[position.rideIndex].delayMs) > MAX_DELAY_DIFFERENCE_MS;
}
