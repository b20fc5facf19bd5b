import type { Coordinates } from '../../src/domain';

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Rounds to 5 decimals, about 1 m. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundTo(lat, 5), lon: roundTo(lon, 5) };
}
