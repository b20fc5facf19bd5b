import {
  getLine,
  getLineStations,
  type Direction,
  type Line,
  type Network,
  type OpenStation,
} from '../../domain';

export interface LineStop {
  station: OpenStation;
  /** The distance from the first station in the direction of travel. */
  distanceKm: number;
  transfers: { line: Line; isWalk: boolean }[];
}

/** Returns the open stations of a line in travel order, each with its transfers to open lines. */
export function getLineStops(network: Network, lineId: string, direction: Direction): LineStop[] {
  const stations = [...getLineStations(network, lineId)];
  if (direction === 1) {
    stations.reverse();
  }
  return stations.map(({ station, kmFromStart }) => ({
    station,
    distanceKm: Math.abs(kmFromStart - stations[0].kmFromStart),
    transfers: network.document.interchanges
      .filter(({ stationId, fromLineId }) => stationId === station.id && fromLineId === lineId)
      .map(({ toLineId, toStationId }) => ({
        line: getLine(network, toLineId),
        isWalk: toStationId !== station.id,
      }))
      .filter(({ line }) => line.status === 'open'),
  }));
}
