import { memoizeByKey } from '../network/memoize';
import { getLine, getLineStations, type Network } from '../network/network';
import { interpolateCoordinates } from './arithmetic';
import { projectOntoPolyline } from './projectOntoPolyline';
import type { Coordinates } from './types';

export interface LinePath {
  points: Coordinates[];
  /** The open stations passed, both ends included. */
  stationIds: string[];
  /** For each of `stationIds`, the index in `points` of its projection onto the alignment. */
  stationPointIndexes: number[];
}

/** Inserts the point of `points` nearest to `position`, after `minIndex`, and returns its index. */
function insertProjection(points: Coordinates[], position: Coordinates, minIndex: number): number {
  const { endIndex, fraction } = projectOntoPolyline(points, position, minIndex);
  points.splice(
    endIndex,
    0,
    interpolateCoordinates(points[endIndex - 1], points[endIndex], fraction),
  );
  return endIndex;
}

const getWholeLinePath = memoizeByKey((network: Network, lineId: string): LinePath => {
  const points = getLine(network, lineId).geometry.map(([lon, lat]) => ({ lat, lon }));
  const stations = getLineStations(network, lineId).map(({ station }) => station);
  const stationPointIndexes: number[] = [];
  for (const station of stations) {
    stationPointIndexes.push(insertProjection(points, station, stationPointIndexes.at(-1) ?? 0));
  }
  return { points, stationIds: stations.map(({ id }) => id), stationPointIndexes };
});

function getStationIndex(path: LinePath, lineId: string, stationId: string): number {
  const index = path.stationIds.indexOf(stationId);
  if (index === -1) {
    throw new Error(`stationId "${stationId}" matches no open station of line "${lineId}"`);
  }
  return index;
}

function reversePath({ points, stationIds, stationPointIndexes }: LinePath): LinePath {
  return {
    points: [...points].reverse(),
    stationIds: [...stationIds].reverse(),
    stationPointIndexes: stationPointIndexes.map(index => points.length - 1 - index).reverse(),
  };
}

/** Returns the alignment between two open stations of a line, in travel order. */
export function getLinePath(
  network: Network,
  lineId: string,
  fromStationId: string,
  toStationId: string,
): LinePath {
  const wholePath = getWholeLinePath(network, lineId);
  const fromIndex = getStationIndex(wholePath, lineId, fromStationId);
  const toIndex = getStationIndex(wholePath, lineId, toStationId);
  const start = Math.min(fromIndex, toIndex);
  const end = Math.max(fromIndex, toIndex) + 1;
  const pointIndexes = wholePath.stationPointIndexes.slice(start, end);
  const path = {
    points: wholePath.points.slice(pointIndexes[0], pointIndexes[pointIndexes.length - 1] + 1),
    stationIds: wholePath.stationIds.slice(start, end),
    stationPointIndexes: pointIndexes.map(index => index - pointIndexes[0]),
  };
  return fromIndex <= toIndex ? path : reversePath(path);
}
