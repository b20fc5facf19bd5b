import type { Coordinates } from './types';

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const WALK_DETOUR_FACTOR = 1.3;
const WALK_SPEED_KM_PER_HOUR = 4.8;
const MIN_MOVE_KM = 0.1;

/** Up to this distance from a station, a walking estimate is shown. */
export const MAX_WALK_KM = 2;
/** Beyond this distance from every station, the rider is outside the network's area. */
export const MAX_NETWORK_DISTANCE_KM = 50;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(a.lat * RADIANS_PER_DEGREE) *
      Math.cos(b.lat * RADIANS_PER_DEGREE) *
      Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Estimates the walk for a straight-line distance, in whole minutes and at least 1. */
export function getWalkMinutes(distanceKm: number): number {
  const hours = (distanceKm * WALK_DETOUR_FACTOR) / WALK_SPEED_KM_PER_HOUR;
  return Math.max(1, Math.round(hours * 60));
}

/** Returns whether `position` is 100 m or more from the last accepted one, or is the first. */
export function hasMovedEnough(
  acceptedPosition: Coordinates | null,
  position: Coordinates,
): boolean {
  return acceptedPosition === null || getDistanceKm(acceptedPosition, position) >= MIN_MOVE_KM;
}
