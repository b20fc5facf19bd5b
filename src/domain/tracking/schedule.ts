import { clamp, interpolate } from '../geo/arithmetic';
import type { LegStop } from '../routing';
import { SECOND_MS } from '../timetable';
import { getLastStopIndex, getPathLengthKm } from './ridePath';
import type { Progress, Ride, RidePath, RoutePosition } from './types';

/** A position snaps to a stop for about this long before the arrival and after the departure. */
const ARRIVAL_MARGIN_MS = 15 * SECOND_MS;
const DEPARTURE_MARGIN_MS = 25 * SECOND_MS;

export interface TimeRange {
  startAt: number;
  endAt: number;
}

/** Returns when a train is scheduled at `distanceKm`: a span at a stop, else one instant. */
export function getScheduledRange(stops: LegStop[], path: RidePath, distanceKm: number): TimeRange {
  const stopIndex = getLastStopIndex(path, distanceKm);
  const stop = stops[stopIndex];
  const stopKm = path.stopDistancesKm[stopIndex];
  if (distanceKm === stopKm) {
    return {
      startAt: stop.arriveAt - ARRIVAL_MARGIN_MS,
      endAt: stop.departAt + DEPARTURE_MARGIN_MS,
    };
  }
  const fraction = (distanceKm - stopKm) / (path.stopDistancesKm[stopIndex + 1] - stopKm);
  const passAt = Math.round(interpolate(stop.departAt, stops[stopIndex + 1].arriveAt, fraction));
  return { startAt: passAt, endAt: passAt };
}

/** Returns the delay nearest to `delayMs` with which a train is within `range` at `observedAt`. */
export function fitDelay(delayMs: number, range: TimeRange, observedAt: number): number {
  return clamp(delayMs, observedAt - range.endAt, observedAt - range.startAt);
}

export function getExpectedArrivalAt({ leg, delayMs }: Ride): number {
  return leg.arriveAt + delayMs;
}

function getExpectedDistanceKm({ leg, delayMs, path }: Ride, now: number): number {
  const scheduledAt = now - delayMs;
  const nextIndex = leg.stops.findIndex(stop => stop.departAt >= scheduledAt);
  if (nextIndex === -1) {
    return getPathLengthKm(path);
  }
  const nextStop = leg.stops[nextIndex];
  const nextKm = path.stopDistancesKm[nextIndex];
  if (nextIndex === 0 || nextStop.arriveAt <= scheduledAt) {
    return nextKm;
  }
  const { departAt } = leg.stops[nextIndex - 1];
  const fraction = (scheduledAt - departAt) / (nextStop.arriveAt - departAt);
  return interpolate(path.stopDistancesKm[nextIndex - 1], nextKm, fraction);
}

/** Returns the distance of `position` along all rides. */
export function getJourneyKm(rides: Ride[], { rideIndex, distanceKm }: RoutePosition): number {
  return rides
    .slice(0, rideIndex)
    .reduce((totalKm, ride) => totalKm + getPathLengthKm(ride.path), distanceKm);
}

/** Returns where the timetable and the delays put the rider, never behind the observed position. */
export function getExpectedPosition({ rides, position }: Progress, now: number): RoutePosition {
  let { rideIndex } = position;
  while (rideIndex < rides.length - 1 && getExpectedArrivalAt(rides[rideIndex]) <= now) {
    rideIndex += 1;
  }
  const distanceKm = getExpectedDistanceKm(rides[rideIndex], now);
  const isBehind = rideIndex === position.rideIndex && distanceKm < position.distanceKm;
  return isBehind ? position : { rideIndex, distanceKm };
}
