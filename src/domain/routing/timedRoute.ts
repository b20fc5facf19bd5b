import type { Network } from '../network';
import { findPartitionIndex } from '../network/collections';
import {
  findDepartureIndex,
  findOnLaterDay,
  getServiceDay,
  getTrainDepartures,
  toInstant,
  toServiceSeconds,
  type ServiceDay,
  type TrainDeparture,
} from '../timetable/schedule';
import { getServiceDayNumber, SECOND_MS, SERVICE_DAY_START_MS } from '../timetable/time';
import type { RankedRoute } from './findRoutes';
import { getDirection, type Ride } from './routeGraph';

/** The train taken on one ride. */
export interface Boarding {
  departure: TrainDeparture;
  alightIndex: number;
  arriveSec: number;
}

/** A route with a train for each ride. Searches compare these and build legs only for the result. */
export interface TimedRoute {
  route: RankedRoute;
  day: ServiceDay;
  boardings: Boarding[];
  departAt: number;
  arriveAt: number;
}

export function getRideDepartures(day: ServiceDay, { from, to }: Ride): TrainDeparture[] {
  return getTrainDepartures(day, from.stationId, from.lineId, getDirection(from, to));
}

/** Finds the train that reaches the ride's end first, which is not always the first to leave. */
function findBoarding(day: ServiceDay, ride: Ride, readySec: number): Boarding | null {
  const departures = getRideDepartures(day, ride);
  let best: Boarding | null = null;
  for (let index = findDepartureIndex(departures, readySec); index < departures.length; index++) {
    const departure = departures[index];
    if (best && departure.departSec >= best.arriveSec) {
      break;
    }
    const { pattern, startSec } = departure.train;
    const alightIndex = pattern.stationIds.indexOf(ride.to.stationId, departure.stopIndex);
    if (alightIndex !== -1) {
      const arriveSec = startSec + pattern.arrivalOffsetsSec[alightIndex];
      if (!best || arriveSec < best.arriveSec) {
        best = { departure, alightIndex, arriveSec };
      }
    }
  }
  return best;
}

function getInitialWalkSec({ rides }: RankedRoute): number {
  return rides[0].transfer?.transferSec ?? 0;
}

/** Times the route from `departAt` with the trains of `day`, or returns null if they run out. */
export function timeRoute(
  route: RankedRoute,
  day: ServiceDay,
  departAt: number,
): TimedRoute | null {
  const finalWalkMs = (route.finalWalk?.transferSec ?? 0) * SECOND_MS;
  if (route.rides.length === 0) {
    return { route, day, boardings: [], departAt, arriveAt: departAt + finalWalkMs };
  }
  const boardings: Boarding[] = [];
  let timeSec = toServiceSeconds(day, departAt);
  for (const ride of route.rides) {
    const boarding = findBoarding(day, ride, timeSec + (ride.transfer?.transferSec ?? 0));
    if (!boarding) {
      return null;
    }
    boardings.push(boarding);
    timeSec = boarding.arriveSec;
  }
  return {
    route,
    day,
    boardings,
    // An initial walk starts as late as its train allows.
    departAt: toInstant(day, boardings[0].departure.departSec - getInitialWalkSec(route)),
    arriveAt: toInstant(day, timeSec) + finalWalkMs,
  };
}

export function getServiceDayAt(network: Network, instant: number): ServiceDay {
  return getServiceDay(network, getServiceDayNumber(instant));
}

/** Times the route from `departAt`, or from the start of the next service day that completes it. */
export function findFirstTimedRoute(
  network: Network,
  route: RankedRoute,
  departAt: number,
): TimedRoute | null {
  return (
    timeRoute(route, getServiceDayAt(network, departAt), departAt) ??
    findOnLaterDay(network, getServiceDayNumber(departAt), day =>
      timeRoute(route, day, day.midnight + SERVICE_DAY_START_MS),
    )
  );
}

/** Finds the day's latest start that arrives by `arriveBy`: a binary search over `timeRoute`. */
export function findLatestTimedRoute(
  route: RankedRoute,
  day: ServiceDay,
  arriveBy: number,
): TimedRoute | null {
  if (route.rides.length === 0) {
    return timeRoute(route, day, arriveBy - (route.finalWalk?.transferSec ?? 0) * SECOND_MS);
  }
  const timeFrom = ({ departSec }: TrainDeparture) =>
    timeRoute(route, day, toInstant(day, departSec - getInitialWalkSec(route)));
  const departures = getRideDepartures(day, route.rides[0]);
  const firstLateIndex = findPartitionIndex(departures, departure => {
    const timedRoute = timeFrom(departure);
    return !timedRoute || timedRoute.arriveAt > arriveBy;
  });
  const latest = firstLateIndex === 0 ? null : timeFrom(departures[firstLateIndex - 1]);
  return latest && latest.departAt >= day.midnight + SERVICE_DAY_START_MS ? latest : null;
}

/** Returns the same day's next start after `timedRoute`. A walk alone has none. */
export function findFollowingTimedRoute({ route, day, departAt }: TimedRoute): TimedRoute | null {
  return route.rides.length === 0 ? null : timeRoute(route, day, departAt + SECOND_MS);
}

/** Returns `first` and, for each later arrival of its day, the latest start that makes it. */
export function listTimedRoutesFrom(first: TimedRoute, journeyCount: number): TimedRoute[] {
  const { route, day } = first;
  const timedRoutes = [first];
  let latest = findLatestTimedRoute(route, day, first.arriveAt);
  while (latest && timedRoutes.length < journeyCount) {
    const next = findFollowingTimedRoute(latest);
    latest = next && findLatestTimedRoute(route, day, next.arriveAt);
    if (latest) {
      timedRoutes.push(latest);
    }
  }
  return timedRoutes.slice(0, journeyCount);
}

/** Returns the latest starts for the day's last distinct arrivals by `arriveBy`, by departure. */
export function listTimedRoutesUntil(
  route: RankedRoute,
  day: ServiceDay,
  arriveBy: number,
  journeyCount: number,
): TimedRoute[] {
  const latest = journeyCount > 0 ? findLatestTimedRoute(route, day, arriveBy) : null;
  if (!latest) {
    return [];
  }
  const earlierCount = route.rides.length === 0 ? 0 : journeyCount - 1;
  return [...listTimedRoutesUntil(route, day, latest.arriveAt - SECOND_MS, earlierCount), latest];
}
