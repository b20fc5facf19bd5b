import type { Network } from '../network';
import { getServiceDayStart, HOUR_MS, MINUTE_MS } from '../timetable';
import { toAlternativeRoute } from './alternativeRoute';
import { getTripFare } from './fare';
import { findLastTimedRoute, findSelectedRoute } from './findJourneys';
import { findRoutes, type RankedRoute } from './findRoutes';
import { toJourney } from './journey';
import { findBetterRoute, getNoRouteReason, timeRoutes } from './planTrip';
import { toRouteOption } from './routeOption';
import {
  findFollowingTimedRoute,
  getServiceDayAt,
  listTimedRoutesFrom,
  listTimedRoutesUntil,
  timeRoute,
  type TimedRoute,
} from './timedRoute';
import type { TripSummary, TripSummaryRequest, TripTiming } from './types';

const JOURNEY_COUNT = 3;
/** Riders open tracking after they board, so a journey stays selectable for this long. */
const DEPARTED_WINDOW_MS = 5 * MINUTE_MS;
/** 21:00, as the time since midnight of the service date. */
const LAST_CONNECTION_FROM_MS = 21 * HOUR_MS;

/** What one route offers for the requested timing, whatever the rider has selected. */
interface RouteChoices {
  best: TimedRoute;
  timedRoutes: TimedRoute[];
}

interface TripChoices {
  /** The earliest departure that the timing allows. */
  earliestAt: number;
  /** By `routeIndex`, without the routes that cannot meet the timing. */
  routeChoices: RouteChoices[];
}

function getChoicesFrom(network: Network, routes: RankedRoute[], earliestAt: number): TripChoices {
  const routeChoices = timeRoutes(network, routes, earliestAt).map(best => ({
    best,
    timedRoutes: listTimedRoutesFrom(best, JOURNEY_COUNT),
  }));
  return { earliestAt, routeChoices };
}

function getChoices(network: Network, routes: RankedRoute[], timing: TripTiming, now: number) {
  if (timing.mode !== 'arriveBy') {
    return getChoicesFrom(network, routes, timing.mode === 'leaveNow' ? now : timing.instant);
  }
  const day = getServiceDayAt(network, timing.instant);
  const earliestAt = Math.max(now, getServiceDayStart(timing.instant));
  const routeChoices = routes.flatMap(route => {
    const timedRoutes = listTimedRoutesUntil(route, day, timing.instant, JOURNEY_COUNT).filter(
      ({ departAt }) => departAt >= earliestAt,
    );
    const best = timedRoutes.at(-1);
    return best ? [{ best, timedRoutes }] : [];
  });
  return routeChoices.length > 0
    ? { earliestAt, routeChoices }
    : getChoicesFrom(network, routes, earliestAt);
}

/** Returns the best journey of the shortest route, unless another route runs on an earlier day. */
function getDefaultRoute({ routeChoices }: TripChoices): TimedRoute {
  return routeChoices.map(({ best }) => best).sort((a, b) => a.day.midnight - b.day.midnight)[0];
}

/** Returns `timedRoutes` with `selected` among them, in place of one with the same arrival. */
function includeSelected(timedRoutes: TimedRoute[], selected: TimedRoute): TimedRoute[] {
  return timedRoutes
    .filter(({ arriveAt }) => arriveAt !== selected.arriveAt)
    .slice(0, JOURNEY_COUNT - 1)
    .concat(selected)
    .sort((a, b) => a.departAt - b.departAt);
}

function findDepartedRoute(network: Network, selected: TimedRoute, now: number): TimedRoute | null {
  if (selected.departAt < now) {
    return selected;
  }
  if (selected.boardings.length === 0) {
    return null;
  }
  let departed: TimedRoute | null = null;
  let next = timeRoute(selected.route, getServiceDayAt(network, now), now - DEPARTED_WINDOW_MS);
  for (; next && next.departAt < now; next = findFollowingTimedRoute(next)) {
    departed = next;
  }
  return departed;
}

function findAlternativeRoute(
  network: Network,
  { earliestAt, routeChoices }: TripChoices,
  selected: TimedRoute,
  timing: TripTiming,
): TimedRoute | null {
  const shortest = routeChoices[0].best;
  if (selected.route !== shortest.route) {
    return shortest.day === selected.day ? shortest : null;
  }
  // A rider who picked a later journey is not at the origin before it leaves.
  const isEarliest = timing.mode !== 'arriveBy' && selected.arriveAt <= shortest.arriveAt;
  const departAt = isEarliest ? earliestAt : Math.max(earliestAt, selected.departAt);
  const otherRoutes = routeChoices.slice(1).map(({ best }) => best.route);
  return findBetterRoute(selected, timeRoutes(network, otherRoutes, departAt));
}

/** Returns everything that the Trip result screen shows at `now`. */
export function getTripSummary(
  network: Network,
  request: TripSummaryRequest,
  now: number,
): TripSummary {
  const { timing, selection } = request;
  const routes = findRoutes(network, request);
  if (routes.length === 0) {
    return getNoRouteReason(network, request);
  }
  const choices = getChoices(network, routes, timing, now);
  if (choices.routeChoices.length === 0) {
    return { status: 'noService' };
  }
  const defaultRoute = getDefaultRoute(choices);
  const selected = (selection && findSelectedRoute(network, routes, selection)) ?? defaultRoute;
  const selectedOption = toRouteOption(network, selected);
  const { timedRoutes = [] } =
    choices.routeChoices.find(({ best }) => best.route === selected.route) ?? {};
  const departed = timing.mode === 'leaveNow' ? findDepartedRoute(network, selected, now) : null;
  const listed = departed === selected ? timedRoutes : includeSelected(timedRoutes, selected);
  const alternative = findAlternativeRoute(network, choices, selected, timing);

  const day = getServiceDayAt(network, choices.earliestAt);
  const isNextServiceDay = defaultRoute.day !== day;
  const leaveAt = timing.mode === 'arriveBy' ? defaultRoute.departAt : choices.earliestAt;
  const isLate = isNextServiceDay || leaveAt >= day.midnight + LAST_CONNECTION_FROM_MS;
  const lastConnection = isLate ? findLastTimedRoute(routes, day) : null;

  return {
    status: 'planned',
    ...getTripFare(network, request, routes[0]),
    selected: selectedOption,
    journeys: listed.map(timedRoute => toJourney(network, timedRoute)),
    departedJourney: departed && toJourney(network, departed),
    alternative: alternative && toAlternativeRoute(network, alternative, selectedOption.journey),
    lastConnection: lastConnection && toJourney(network, lastConnection),
    isNextServiceDay,
    missesArriveBy: timing.mode === 'arriveBy' && selected.arriveAt > timing.instant,
  };
}
