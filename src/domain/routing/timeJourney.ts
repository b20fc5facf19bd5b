import type { Network } from '../network';
import { toJourney } from './journey';
import {
  findStop,
  getRouteGraph,
  getWalksFrom,
  type LineStop,
  type Ride,
  type Route,
  type RouteGraph,
  type Transfer,
} from './routeGraph';
import { getServiceDayAt, timeRoute } from './timedRoute';
import type { Journey, Segment } from './types';

/** Returns the transfers that can follow `rides`, or the walks that can start the route. */
function getNextTransfers(graph: RouteGraph, rides: Ride[], originId: string): Transfer[] {
  return rides.at(-1)?.to.transfers ?? getWalksFrom(graph, originId);
}

function findTransferTo(transfers: Transfer[], isEnd: (stop: LineStop) => boolean) {
  return transfers.find(transfer => isEnd(transfer.to)) ?? null;
}

function toRoute(graph: RouteGraph, segments: readonly Segment[]): Route | null {
  const rides: Ride[] = [];
  for (const [index, segment] of segments.entries()) {
    const transfers = getNextTransfers(graph, rides, segments[0].originId);
    if (segment.kind === 'ride') {
      const from = findStop(graph, segment.originId, segment.lineId);
      const to = findStop(graph, segment.destinationId, segment.lineId);
      const transfer = findTransferTo(transfers, stop => stop === from);
      if (!from || !to || from === to || (index > 0 && !transfer)) {
        return null;
      }
      rides.push({ transfer, from, to });
    } else if (index === segments.length - 1) {
      const finalWalk = findTransferTo(transfers, stop => stop.stationId === segment.destinationId);
      return finalWalk && { rides, finalWalk };
    }
  }
  return rides.length > 0 ? { rides, finalWalk: null } : null;
}

/**
 * Times `segments` for a rider who is ready at the first one's origin at `departAt`. Returns null
 * if that service day has no connection left, or if the network lacks one of the segments.
 */
export function timeJourney(
  network: Network,
  segments: readonly Segment[],
  departAt: number,
): Journey | null {
  const route = toRoute(getRouteGraph(network), segments);
  const day = getServiceDayAt(network, departAt);
  const timedRoute = route && timeRoute({ ...route, routeIndex: 0 }, day, departAt);
  if (!timedRoute) {
    return null;
  }
  const { legs } = toJourney(network, timedRoute);
  return { departAt: timedRoute.departAt, arriveAt: timedRoute.arriveAt, legs };
}
