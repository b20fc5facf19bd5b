import type { Network } from '../network';
import { memoizeByKey } from '../network/memoize';
import {
  findStop,
  getRideSec,
  getRouteGraph,
  getWalksFrom,
  isWalk,
  type LineStop,
  type Ride,
  type Route,
  type RouteGraph,
  type Transfer,
} from './routeGraph';
import type { StationPair } from './types';

/** A network with one loop has at most two routes between any two stations. */
const MAX_ROUTE_COUNT = 4;
const MAX_DETOUR_SEC = 60 * 60;
/** Bounds the search on a densely connected network. */
const MAX_EXPANSION_COUNT = 256;

export interface RankedRoute extends Route {
  routeIndex: number;
}

/** A route up to the stop at which the next train is boarded, or to the destination. */
interface Candidate {
  rides: Ride[];
  /** The transfer after the last ride. */
  transfer: Transfer | null;
  /** Null once the destination is reached. */
  boardStop: LineStop | null;
  visitedStationIds: string[];
  elapsedSec: number;
  /** A lower bound of the time of any route that starts with this candidate. */
  estimatedSec: number;
}

interface Search {
  graph: RouteGraph;
  destinationId: string;
  remainingSecByStop: Map<LineStop, number>;
}

/** Returns the transfer stops of the line and the destination, if it is on that line. */
function getAlightStops(graph: RouteGraph, lineId: string, destinationId: string): LineStop[] {
  const transferStops = graph.transferStopsByLineId.get(lineId) ?? [];
  const destination = findStop(graph, destinationId, lineId);
  return destination && destination.transfers.length === 0
    ? [...transferStops, destination].sort((a, b) => a.index - b.index)
    : transferStops;
}

function getRemainingSec({ destinationId, remainingSecByStop }: Search, stop: LineStop): number {
  return stop.stationId === destinationId ? 0 : (remainingSecByStop.get(stop) ?? Infinity);
}

function getRemainingSecAfterAlighting(search: Search, stop: LineStop): number {
  let leastSec = stop.stationId === search.destinationId ? 0 : Infinity;
  for (const { to, transferSec } of stop.transfers) {
    leastSec = Math.min(leastSec, transferSec + getRemainingSec(search, to));
  }
  return leastSec;
}

/** Finds the least time to the destination from the end of every transfer (Bellman-Ford). */
const getSearch = memoizeByKey((graph: RouteGraph, destinationId: string): Search => {
  const search: Search = { graph, destinationId, remainingSecByStop: new Map() };
  const boardStops = new Set(graph.transfers.map(({ to }) => to));
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (const from of boardStops) {
      for (const to of getAlightStops(graph, from.lineId, destinationId)) {
        const totalSec = getRideSec(from, to) + getRemainingSecAfterAlighting(search, to);
        if (to !== from && totalSec < getRemainingSec(search, from)) {
          search.remainingSecByStop.set(from, totalSec);
          hasImproved = true;
        }
      }
    }
  }
  return search;
});

function addTransfers(search: Search, candidate: Candidate, transfers: Transfer[]): Candidate[] {
  const { rides, visitedStationIds } = candidate;
  return transfers
    .filter(transfer => !isWalk(transfer) || !visitedStationIds.includes(transfer.to.stationId))
    .map(transfer => {
      const elapsedSec = candidate.elapsedSec + transfer.transferSec;
      return {
        rides,
        transfer,
        boardStop: transfer.to.stationId === search.destinationId ? null : transfer.to,
        visitedStationIds: [...visitedStationIds, transfer.to.stationId],
        elapsedSec,
        estimatedSec: elapsedSec + getRemainingSec(search, transfer.to),
      };
    });
}

/** Rides from `from` to each of `stopsAhead`, up to the destination or a visited station. */
function addRides(search: Search, candidate: Candidate, from: LineStop, stopsAhead: LineStop[]) {
  const candidates: Candidate[] = [];
  let { visitedStationIds } = candidate;
  for (const to of stopsAhead) {
    if (visitedStationIds.includes(to.stationId)) {
      break;
    }
    visitedStationIds = [...visitedStationIds, to.stationId];
    const elapsedSec = candidate.elapsedSec + getRideSec(from, to);
    const alighted: Candidate = {
      rides: [...candidate.rides, { transfer: candidate.transfer, from, to }],
      transfer: null,
      boardStop: null,
      visitedStationIds,
      elapsedSec,
      estimatedSec: elapsedSec,
    };
    if (to.stationId === search.destinationId) {
      candidates.push(alighted);
      break;
    }
    candidates.push(...addTransfers(search, alighted, to.transfers));
  }
  return candidates;
}

function expandCandidate(search: Search, candidate: Candidate, from: LineStop): Candidate[] {
  const stops = getAlightStops(search.graph, from.lineId, search.destinationId);
  const ascendingStops = stops.filter(stop => stop.index > from.index);
  const descendingStops = stops.filter(stop => stop.index < from.index).reverse();
  return addRides(search, candidate, from, ascendingStops).concat(
    addRides(search, candidate, from, descendingStops),
  );
}

function getInitialCandidates(search: Search, originId: string): Candidate[] {
  const start: Candidate = {
    rides: [],
    transfer: null,
    boardStop: null,
    visitedStationIds: [originId],
    elapsedSec: 0,
    estimatedSec: 0,
  };
  return (search.graph.stopsByStationId.get(originId) ?? [])
    .flatMap(stop => expandCandidate(search, start, stop))
    .concat(addTransfers(search, start, getWalksFrom(search.graph, originId)));
}

/** Removes the candidate with the least estimate, and among equal ones the fewest rides. */
function removeBestCandidate(queue: Candidate[]): Candidate {
  let bestIndex = 0;
  for (let index = 1; index < queue.length; index++) {
    const difference =
      queue[index].estimatedSec - queue[bestIndex].estimatedSec ||
      queue[index].rides.length - queue[bestIndex].rides.length;
    if (difference < 0) {
      bestIndex = index;
    }
  }
  return queue.splice(bestIndex, 1)[0];
}

/**
 * Returns the shortest routes that visit no station twice, by run and transfer time, with ties to
 * fewer transfers (an A* search). They do not depend on the time, so a `routeIndex` is stable.
 */
export function findRoutes(
  network: Network,
  { originId, destinationId }: StationPair,
): RankedRoute[] {
  const graph = getRouteGraph(network);
  if (originId === destinationId || !graph.stopsByStationId.has(destinationId)) {
    return [];
  }
  const search = getSearch(graph, destinationId);
  const queue = getInitialCandidates(search, originId);
  const routes: RankedRoute[] = [];
  let limitSec = Infinity;
  for (let count = 0; count < MAX_EXPANSION_COUNT && queue.length > 0; count++) {
    const candidate = removeBestCandidate(queue);
    const { rides, transfer, boardStop, estimatedSec } = candidate;
    if (estimatedSec >= limitSec || routes.length === MAX_ROUTE_COUNT) {
      break;
    }
    if (boardStop) {
      queue.push(...expandCandidate(search, candidate, boardStop));
    } else {
      routes.push({ routeIndex: routes.length, rides, finalWalk: transfer });
      limitSec = Math.min(limitSec, estimatedSec + MAX_DETOUR_SEC);
    }
  }
  return routes;
}
