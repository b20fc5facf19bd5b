import type { Network } from '../network';
import type { ServiceDay } from '../timetable/schedule';
import { findRoutes, type RankedRoute } from './findRoutes';
import { toJourney } from './journey';
import {
  findFirstTimedRoute,
  findLatestTimedRoute,
  getServiceDayAt,
  listTimedRoutesFrom,
  timeRoute,
  type TimedRoute,
} from './timedRoute';
import type { JourneySelection, PlannedJourney, StationPair, TripRequest } from './types';

/**
 * Returns one route's journeys from `departAt`, with distinct arrivals and on one service day. The
 * first is that of `planTrip`; each later one is the latest departure that makes its arrival.
 */
export function getNextJourneys(
  network: Network,
  request: TripRequest & { routeIndex: number },
  journeyCount: number,
): PlannedJourney[] {
  const route = findRoutes(network, request).find(entry => entry.routeIndex === request.routeIndex);
  const first = route && findFirstTimedRoute(network, route, request.departAt);
  return first
    ? listTimedRoutesFrom(first, journeyCount).map(next => toJourney(network, next))
    : [];
}

export function findSelectedRoute(
  network: Network,
  routes: RankedRoute[],
  { departAt, routeIndex }: JourneySelection,
): TimedRoute | null {
  const route = routes.find(entry => entry.routeIndex === routeIndex);
  const timedRoute = route && timeRoute(route, getServiceDayAt(network, departAt), departAt);
  return timedRoute?.departAt === departAt ? timedRoute : null;
}

/** Returns the journey that departs exactly at `departAt`, or null if the timetable has none. */
export function getPinnedJourney(
  network: Network,
  request: StationPair & JourneySelection,
): PlannedJourney | null {
  const timedRoute = findSelectedRoute(network, findRoutes(network, request), request);
  return timedRoute && toJourney(network, timedRoute);
}

function findLatestOfRoutes(routes: RankedRoute[], day: ServiceDay, arriveBy: number) {
  return routes
    .map(route => findLatestTimedRoute(route, day, arriveBy))
    .filter(timedRoute => timedRoute !== null)
    .sort((a, b) => b.departAt - a.departAt || a.arriveAt - b.arriveAt)
    .at(0);
}

/** Returns the latest journey by any route that arrives by `arriveBy` on that service day. */
export function findLatestDeparture(
  network: Network,
  request: StationPair & { arriveBy: number },
): PlannedJourney | null {
  const day = getServiceDayAt(network, request.arriveBy);
  const latest = findLatestOfRoutes(findRoutes(network, request), day, request.arriveBy);
  return latest ? toJourney(network, latest) : null;
}

export function findLastTimedRoute(routes: RankedRoute[], day: ServiceDay): TimedRoute | null {
  const isWalkAlone = routes.some(({ rides }) => rides.length === 0);
  return isWalkAlone ? null : (findLatestOfRoutes(routes, day, Infinity) ?? null);
}

/** Returns the last journey by any route of the service day that contains `departAt`. */
export function findLastConnection(network: Network, request: TripRequest): PlannedJourney | null {
  const day = getServiceDayAt(network, request.departAt);
  const last = findLastTimedRoute(findRoutes(network, request), day);
  return last && toJourney(network, last);
}
