import type { Coordinates } from './types';

export function clamp(value: number, minimum: number, maximum: number): number {
  if (value < minimum) {
    return minimum;
  }
  return value > maximum ? maximum : value;
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolateCoordinates(
  start: Coordinates,
  end: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: interpolate(start.lat, end.lat, fraction),
    lon: interpolate(start.lon, end.lon, fraction),
  };
}
