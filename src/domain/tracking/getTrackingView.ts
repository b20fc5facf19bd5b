import type { Coordinates } from '../geo';
import type { Journey, Leg, RideLeg } from '../routing';
import { isFresh } from './isFresh';
import { hasArrived } from './moveProgress';
import { getLastStopIndex, getPathCoordinates } from './ridePath';
import { getExpectedPosition } from './schedule';
import type { Progress, ProgressSource, Ride, RoutePosition } from './types';

type TrackingPhase = 'beforeDeparture' | 'riding' | 'changing' | 'arrived';

/** What the rider does next. `stopCount` includes the stop at `stationId`. */
type TrackingInstruction =
  | { kind: 'board'; stationId: string }
  | { kind: 'transfer'; stationId: string; stopCount: number; nextLeg: RideLeg }
  | { kind: 'alight'; stationId: string; stopCount: number }
  | { kind: 'walk'; stationId: string };

export interface TrackingView {
  phase: TrackingPhase;
  source: ProgressSource;
  /** The time of the newest position, also when it is stale. Null when there has been none. */
  updatedAt: number | null;
  /** The journey with the trains and the times that are expected now. */
  journey: Journey;
  /** The ride of `journey` that the rider is on, waits for or ended with. */
  leg: RideLeg;
  /** Negative when the train is early. */
  delayMs: number;
  /** How many of `leg.stops` the train has reached. 0 until it leaves. */
  reachedStopCount: number;
  /** On the alignment. A live train that the rider waits for can be before the first stop. */
  trainPosition: Coordinates;
  /** The station where the rider waits or the train stands. */
  currentStationId: string | null;
  /** On a platform this is the boarding station and the departure time. Null after the arrival. */
  nextStop: { stationId: string; expectedAt: number } | null;
  /** Null after the arrival, unless a walk remains. */
  instruction: TrackingInstruction | null;
}

export function getProgressSource(progress: Progress, now: number): ProgressSource {
  if (getFreshVehiclePosition(progress, now)) {
    return 'vehicleFeed';
  }
  return isFresh(progress.lastFixAt, now) ? 'location' : 'timetable';
}

/** Returns the observed position while it is fresh, and the timetable's estimate after that. */
function getCurrentPosition(progress: Progress, now: number): RoutePosition {
  return getProgressSource(progress, now) === 'timetable'
    ? getExpectedPosition(progress, now)
    : progress.position;
}

export function getTrackingView(progress: Progress, now: number): TrackingView {
  const position = getCurrentPosition(progress, now);
  const { path, delayMs } = progress.rides[position.rideIndex];
  const legs = progress.rides.map(getExpectedLeg);
  const leg = legs[position.rideIndex];
  const journey = getExpectedJourney(progress.journey, legs);
  const phase = getPhase(progress, position);
  const stopIndex = getLastStopIndex(path, position.distanceKm);
  const isWaiting = position.distanceKm === 0;
  const isAtStop = position.distanceKm === path.stopDistancesKm[stopIndex];
  const vehicle = getFreshVehiclePosition(progress, now);
  return {
    phase,
    source: getProgressSource(progress, now),
    updatedAt: getUpdateTime(progress, now),
    journey,
    leg,
    delayMs,
    reachedStopCount: isWaiting ? 0 : stopIndex + 1,
    trainPosition:
      isWaiting && vehicle?.tripId === leg.tripId
        ? { lat: vehicle.lat, lon: vehicle.lon }
        : getPathCoordinates(path, position.distanceKm),
    currentStationId: isAtStop ? leg.stops[stopIndex].stationId : null,
    nextStop: getNextStop(leg, phase, stopIndex),
    instruction: getInstruction(journey, legs, position.rideIndex, phase, stopIndex),
  };
}

/** Returns the part of the view that the alert needs, without re-timing the journey. */
export function getCurrentStep(progress: Progress, now: number) {
  const { rideIndex, distanceKm } = getCurrentPosition(progress, now);
  const { leg, path } = progress.rides[rideIndex];
  const isWaiting = distanceKm === 0;
  const nextStop = leg.stops[isWaiting ? 0 : getLastStopIndex(path, distanceKm) + 1];
  return { tripId: leg.tripId, isWaiting, stationId: nextStop?.stationId ?? leg.destinationId };
}

/** A position of a train that the rider has since missed does not count. */
function getFreshVehiclePosition({ rides, lastVehiclePosition: vehicle }: Progress, now: number) {
  const isCurrent =
    vehicle &&
    isFresh(vehicle.timestamp, now) &&
    rides.some(({ leg }) => leg.tripId === vehicle.tripId);
  return isCurrent ? vehicle : null;
}

function getUpdateTime(progress: Progress, now: number): number | null {
  const newestAt = Math.max(progress.lastFixAt ?? 0, progress.lastVehiclePosition?.timestamp ?? 0);
  return getFreshVehiclePosition(progress, now)?.timestamp ?? (newestAt === 0 ? null : newestAt);
}

function getPhase({ rides }: Progress, position: RoutePosition): TrackingPhase {
  if (position.distanceKm === 0) {
    return position.rideIndex === 0 ? 'beforeDeparture' : 'changing';
  }
  return hasArrived(rides, position) ? 'arrived' : 'riding';
}

function shiftTimes<Timed extends { departAt: number; arriveAt: number }>(
  timed: Timed,
  offsetMs: number,
): Timed {
  return { ...timed, departAt: timed.departAt + offsetMs, arriveAt: timed.arriveAt + offsetMs };
}

function getExpectedLeg({ leg, delayMs }: Ride): RideLeg {
  return { ...shiftTimes(leg, delayMs), stops: leg.stops.map(stop => shiftTimes(stop, delayMs)) };
}

/** A walk starts when the previous ride ends. */
function getExpectedJourney(plannedJourney: Journey, rideLegs: RideLeg[]): Journey {
  const legs: Leg[] = [];
  let rideIndex = 0;
  for (const leg of plannedJourney.legs) {
    if (leg.kind === 'ride') {
      legs.push(rideLegs[rideIndex]);
      rideIndex += 1;
    } else {
      const offsetMs = rideIndex === 0 ? 0 : rideLegs[rideIndex - 1].arriveAt - leg.departAt;
      legs.push(shiftTimes(leg, offsetMs));
    }
  }
  return { departAt: legs[0].departAt, arriveAt: legs[legs.length - 1].arriveAt, legs };
}

function getNextStop(leg: RideLeg, phase: TrackingPhase, stopIndex: number) {
  if (phase === 'arrived') {
    return null;
  }
  if (phase !== 'riding') {
    return { stationId: leg.originId, expectedAt: leg.departAt };
  }
  const { stationId, arriveAt } = leg.stops[stopIndex + 1];
  return { stationId, expectedAt: arriveAt };
}

function getInstruction(
  journey: Journey,
  rideLegs: RideLeg[],
  rideIndex: number,
  phase: TrackingPhase,
  stopIndex: number,
): TrackingInstruction | null {
  const leg = rideLegs[rideIndex];
  if (phase === 'arrived') {
    const lastLeg = journey.legs[journey.legs.length - 1];
    return lastLeg.kind === 'walk' ? { kind: 'walk', stationId: lastLeg.destinationId } : null;
  }
  if (phase !== 'riding') {
    return { kind: 'board', stationId: leg.originId };
  }
  const stop = { stationId: leg.destinationId, stopCount: leg.stops.length - 1 - stopIndex };
  return rideIndex === rideLegs.length - 1
    ? { kind: 'alight', ...stop }
    : { kind: 'transfer', ...stop, nextLeg: rideLegs[rideIndex + 1] };
}
