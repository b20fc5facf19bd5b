import { clamp } from './arithmetic';
import { RADIANS_PER_DEGREE } from './distance';
import type { Coordinates } from './types';

const KM_PER_DEGREE = 111.2;

interface Projection {
  /** The nearest point lies at `fraction` of the segment that ends at `endIndex`. */
  endIndex: number;
  fraction: number;
  offsetKm: number;
}

/**
 * Finds the point of `points`, from `minIndex` on, that is nearest to `position`. It works in a
 * plane centred on `position`, which is exact enough within a city.
 */
export function projectOntoPolyline(
  points: readonly Coordinates[],
  position: Coordinates,
  minIndex = 0,
): Projection {
  const kmPerLonDegree = KM_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
  let nearest = { endIndex: minIndex + 1, fraction: 0, squaredOffset: Infinity };
  for (let endIndex = minIndex + 1; endIndex < points.length; endIndex += 1) {
    const start = points[endIndex - 1];
    const end = points[endIndex];
    const startX = (start.lon - position.lon) * kmPerLonDegree;
    const startY = (start.lat - position.lat) * KM_PER_DEGREE;
    const deltaX = (end.lon - start.lon) * kmPerLonDegree;
    const deltaY = (end.lat - start.lat) * KM_PER_DEGREE;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const fraction =
      squaredLength === 0 ? 0 : clamp(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1);
    const offsetX = startX + fraction * deltaX;
    const offsetY = startY + fraction * deltaY;
    const squaredOffset = offsetX * offsetX + offsetY * offsetY;
    if (squaredOffset < nearest.squaredOffset) {
      nearest = { endIndex, fraction, squaredOffset };
    }
  }
  const { endIndex, fraction, squaredOffset } = nearest;
  return { endIndex, fraction, offsetKm: Math.sqrt(squaredOffset) };
}
