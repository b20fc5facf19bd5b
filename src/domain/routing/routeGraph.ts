import {
  getLineStations,
  getOpenLines,
  type Direction,
  type Network,
  type StationOnLine,
} from '../network';
import { groupBy } from '../network/collections';
import { memoize } from '../network/memoize';

/** Estimates the run between stations that have no `RunTime`, as on both sides of a closed one. */
const FALLBACK_SPEED_KM_PER_HOUR = 35;

/** An open station as seen from one open line. */
export interface LineStop {
  lineId: string;
  stationId: string;
  /** The position on the line, ascending in direction 0. */
  index: number;
  kmFromStart: number;
  /** For each `Direction`, the typical times of a train that starts at the line's end at 0. */
  typicalTimes: { arriveSec: number; departSec: number }[];
  transfers: Transfer[];
}

export interface Transfer {
  from: LineStop;
  to: LineStop;
  transferSec: number;
}

export interface Ride {
  /** How the rider reaches `from`. Null when the route starts there. */
  transfer: Transfer | null;
  from: LineStop;
  to: LineStop;
}

/** A path without times. With no ride, `finalWalk` is the whole route. */
export interface Route {
  rides: Ride[];
  finalWalk: Transfer | null;
}

export interface RouteGraph {
  stopsByStationId: Map<string, LineStop[]>;
  /** The stops of each line that have transfers, by ascending `index`. */
  transferStopsByLineId: Map<string, LineStop[]>;
  transfers: Transfer[];
}

const getRunTimesByLineId = memoize(({ document }: Network) =>
  groupBy(document.runTimes, runTime => runTime.lineId),
);

function getTypicalTimes(network: Network, lineId: string, stations: StationOnLine[]) {
  const runTimes = getRunTimesByLineId(network).get(lineId) ?? [];
  const times = [{ arriveSec: 0, departSec: 0 }];
  for (let index = 1; index < stations.length; index++) {
    const from = stations[index - 1];
    const to = stations[index];
    const runTime = runTimes.find(
      entry => entry.fromStationId === from.station.id && entry.toStationId === to.station.id,
    );
    const distanceKm = Math.abs(to.kmFromStart - from.kmFromStart);
    const runMinutes = runTime?.minutes ?? (distanceKm / FALLBACK_SPEED_KM_PER_HOUR) * 60;
    const arriveSec = times[index - 1].departSec + Math.round(runMinutes * 60);
    times.push({ arriveSec, departSec: arriveSec + (runTime?.dwellSec ?? 0) });
  }
  return times;
}

function createLineStops(network: Network, lineId: string): LineStop[] {
  const stations = getLineStations(network, lineId);
  const ascendingTimes = getTypicalTimes(network, lineId, stations);
  const descendingTimes = getTypicalTimes(network, lineId, [...stations].reverse()).reverse();
  return stations.map(({ station, kmFromStart }, index) => ({
    lineId,
    stationId: station.id,
    index,
    kmFromStart,
    typicalTimes: [ascendingTimes[index], descendingTimes[index]],
    transfers: [],
  }));
}

export function findStop(
  { stopsByStationId }: Pick<RouteGraph, 'stopsByStationId'>,
  stationId: string,
  lineId: string,
): LineStop | undefined {
  return stopsByStationId.get(stationId)?.find(stop => stop.lineId === lineId);
}

export const getRouteGraph = memoize((network: Network): RouteGraph => {
  const stops = getOpenLines(network).flatMap(line => createLineStops(network, line.id));
  const stopsByStationId = groupBy(stops, stop => stop.stationId);
  const transfers = network.document.interchanges.flatMap(interchange => {
    const from = findStop({ stopsByStationId }, interchange.stationId, interchange.fromLineId);
    const to = findStop({ stopsByStationId }, interchange.toStationId, interchange.toLineId);
    return from && to ? [{ from, to, transferSec: interchange.transferMin * 60 }] : [];
  });
  transfers.forEach(transfer => transfer.from.transfers.push(transfer));
  const transferStops = stops.filter(stop => stop.transfers.length > 0);
  const transferStopsByLineId = groupBy(transferStops, stop => stop.lineId);
  return { stopsByStationId, transferStopsByLineId, transfers };
});

export function isWalk({ from, to }: Transfer): boolean {
  return from.stationId !== to.stationId;
}

export function getWalksFrom(graph: RouteGraph, stationId: string): Transfer[] {
  return (graph.stopsByStationId.get(stationId) ?? []).flatMap(stop =>
    stop.transfers.filter(isWalk),
  );
}

export function getDirection(from: LineStop, to: LineStop): Direction {
  return from.index < to.index ? 0 : 1;
}

/** Returns the typical run between two stops of one line, with the dwell at those in between. */
export function getRideSec(from: LineStop, to: LineStop): number {
  const direction = getDirection(from, to);
  return to.typicalTimes[direction].arriveSec - from.typicalTimes[direction].departSec;
}
