import type { Network, OpenStation } from '../network';
import { getDistanceKm } from './distance';
import type { Coordinates } from './types';

export interface StationDistance {
  station: OpenStation;
  distanceKm: number;
}

/** Returns open stations by straight-line distance from `position`, nearest first. */
export function getNearestStations(
  network: Network,
  position: Coordinates,
  stationCount: number,
): StationDistance[] {
  return network.openStations
    .map(station => ({ station, distanceKm: getDistanceKm(position, station) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, stationCount);
}
