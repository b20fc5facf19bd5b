import simplify from 'simplify-js';

import type { Coordinates, Line } from '../../src/domain';
import type { ShapePoint } from './gtfs/types';
import { roundCoordinates } from './round';

/** About 1 m. */
const TOLERANCE_DEGREES = 0.00001;

/** Returns the simplified part of `shape` between two distances along it. */
export function buildGeometry(
  shape: ShapePoint[],
  fromMeters: number,
  toMeters: number,
): Line['geometry'] {
  const points = [
    interpolatePoint(shape, fromMeters),
    ...shape.filter(point => point.distanceMeters > fromMeters && point.distanceMeters < toMeters),
    interpolatePoint(shape, toMeters),
  ];
  const planarPoints = points.map(roundCoordinates).map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(planarPoints, TOLERANCE_DEGREES, true).map(({ x, y }) => [x, y]);
}

/** A distance beyond either end of the shape gives that end. */
function interpolatePoint(shape: ShapePoint[], distanceMeters: number): Coordinates {
  const before = shape.findLast(point => point.distanceMeters <= distanceMeters) ?? shape[0];
  const after = shape.find(point => point.distanceMeters > distanceMeters) ?? before;
  if (before === after) {
    return before;
  }
  const fraction =
    (distanceMeters - before.distanceMeters) / (after.distanceMeters - before.distanceMeters);
  return {
    lat: before.lat + fraction * (after.lat - before.lat),
    lon: before.lon + fraction * (after.lon - before.lon),
  };
}
