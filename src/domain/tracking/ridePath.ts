import { type Coordinates, getDistanceKm, getLinePath } from '../geo';
import { interpolate, interpolateCoordinates } from '../geo/arithmetic';
import { projectOntoPolyline } from '../geo/projectOntoPolyline';
import type { Network } from '../network';
import type { LegStop } from '../routing';
import type { RidePath } from './types';

/** The coordinates of a terminus lie up to 170 m from the published alignment. */
const MAX_OFFSET_KM = 0.25;

/** A train is at a station from this far before it. */
const ARRIVAL_DISTANCE_KM = 0.1;

/** A train has left a station beyond this distance plus the position's accuracy. */
const DEPARTURE_DISTANCE_KM = 0.18;

export function buildRidePath(network: Network, lineId: string, stops: LegStop[]): RidePath {
  const { points, stationIds, stationPointIndexes } = getLinePath(
    network,
    lineId,
    stops[0].stationId,
    stops[stops.length - 1].stationId,
  );
  let distanceKm = 0;
  const pathPoints = points.map(({ lat, lon }, index) => {
    distanceKm += index === 0 ? 0 : getDistanceKm(points[index - 1], { lat, lon });
    return { lat, lon, distanceKm: Math.round(distanceKm * 1000) / 1000 };
  });
  return {
    points: pathPoints,
    // A train can run through a station without stopping.
    stopDistancesKm: stops.map(
      ({ stationId }) => pathPoints[stationPointIndexes[stationIds.indexOf(stationId)]].distanceKm,
    ),
  };
}

export function getPathLengthKm({ stopDistancesKm }: RidePath): number {
  return stopDistancesKm[stopDistancesKm.length - 1];
}

/** Returns the index of the last stop at or before `distanceKm`. */
export function getLastStopIndex({ stopDistancesKm }: RidePath, distanceKm: number): number {
  return stopDistancesKm.filter(stopKm => stopKm <= distanceKm).length - 1;
}

/**
 * Returns the distance along `path` of its point nearest to `coordinates`, or null when they are far
 * from it. Near a stop the result is exactly that stop's distance, so that neither the length of a
 * platform nor GPS noise reads as a departure.
 */
export function snapToPath(
  path: RidePath,
  coordinates: Coordinates,
  accuracyKm: number,
): number | null {
  const { points } = path;
  const { endIndex, fraction, offsetKm } = projectOntoPolyline(points, coordinates);
  if (offsetKm >= MAX_OFFSET_KM) {
    return null;
  }
  const distanceKm = interpolate(
    points[endIndex - 1].distanceKm,
    points[endIndex].distanceKm,
    fraction,
  );
  const nearStopKm = path.stopDistancesKm.find(
    stopKm =>
      distanceKm >= stopKm - ARRIVAL_DISTANCE_KM &&
      distanceKm <= stopKm + DEPARTURE_DISTANCE_KM + accuracyKm,
  );
  return nearStopKm ?? distanceKm;
}

export function getPathCoordinates({ points }: RidePath, distanceKm: number): Coordinates {
  const endIndex = points.findIndex(point => point.distanceKm > distanceKm);
  if (endIndex === -1) {
    const { lat, lon } = points[points.length - 1];
    return { lat, lon };
  }
  const start = points[endIndex - 1];
  const end = points[endIndex];
  const fraction = (distanceKm - start.distanceKm) / (end.distanceKm - start.distanceKm);
  return interpolateCoordinates(start, end, fraction);
}
