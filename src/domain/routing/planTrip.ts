import { isOpenStation, type Network } from '../network';
import { MINUTE_MS } from '../timetable';
import { getTripFare } from './fare';
import { findRoutes, type RankedRoute } from './findRoutes';
import { toRouteOption } from './routeOption';
import { findFirstTimedRoute, type TimedRoute } from './timedRoute';
import type { StationPair, TripPlan, TripRequest, UnplannedTrip } from './types';

/** Returns what is wrong with the trip ends that are set so far, or null. */
export function findTripEndProblem(
  network: Network,
  { originId, destinationId }: Partial<StationPair>,
): UnplannedTrip | null {
  for (const stationId of [originId, destinationId].filter(id => id !== undefined)) {
    const station = network.stationsById.get(stationId);
    if (!station || !isOpenStation(station)) {
      return { status: station ? 'stationNotOpen' : 'unknownStation', stationId };
    }
  }
  return originId !== undefined && originId === destinationId ? { status: 'sameStation' } : null;
}

/** Returns why `findRoutes` has no route between the stations. */
export function getNoRouteReason(network: Network, pair: StationPair): UnplannedTrip {
  return findTripEndProblem(network, pair) ?? { status: 'noRoute' };
}

/** Times each route from `departAt`, and omits one that has no train within a week. */
export function timeRoutes(
  network: Network,
  routes: RankedRoute[],
  departAt: number,
): TimedRoute[] {
  return routes
    .map(route => findFirstTimedRoute(network, route, departAt))
    .filter(timedRoute => timedRoute !== null);
}

/** Returns the earliest candidate that gains a minute, or is no later with fewer transfers. */
export function findBetterRoute(base: TimedRoute, candidates: TimedRoute[]): TimedRoute | null {
  const betterRoutes = candidates.filter(
    ({ arriveAt, boardings }) =>
      arriveAt <= base.arriveAt - MINUTE_MS ||
      (arriveAt <= base.arriveAt && boardings.length < base.boardings.length),
  );
  betterRoutes.sort((a, b) => a.arriveAt - b.arriveAt || a.boardings.length - b.boardings.length);
  return betterRoutes.at(0) ?? null;
}

/** Plans the shortest route and, where the timetable favours it, a second one. */
export function planTrip(network: Network, request: TripRequest): TripPlan {
  const routes = findRoutes(network, request);
  if (routes.length === 0) {
    return getNoRouteReason(network, request);
  }
  const timedRoutes = timeRoutes(network, routes, request.departAt);
  if (timedRoutes.length === 0) {
    return { status: 'noService' };
  }
  const shortest = timedRoutes[0];
  const better = findBetterRoute(shortest, timedRoutes);
  return {
    status: 'planned',
    ...getTripFare(network, request, routes[0]),
    routeOptions: (better ? [shortest, better] : [shortest]).map(timedRoute =>
      toRouteOption(network, timedRoute),
    ),
  };
}
