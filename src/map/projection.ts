import type { Coordinates } from '../domain';
import type { ScreenPoint, Viewport } from './types';

/** The width of the world at zoom 0 in MapLibre. */
export const WORLD_SIZE = 512;

/** A Web Mercator position in the unit square, with y growing southward. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function toWorldPoint({ lat, lon }: Coordinates): WorldPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function toCoordinates({ x, y }: WorldPoint): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x - 0.5) * 360,
  };
}

export function toLngLat({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

/** Returns the world's width in density-independent pixels at `zoom`. */
export function getWorldScale(zoom: number): number {
  return WORLD_SIZE * 2 ** zoom;
}

export type Projection = (point: WorldPoint) => ScreenPoint;

export function createProjection({ center, zoom, width, height }: Viewport): Projection {
  const scale = getWorldScale(zoom);
  const worldCenter = toWorldPoint(center);
  const left = worldCenter.x * scale - width / 2;
  const top = worldCenter.y * scale - height / 2;
  return point => ({ x: point.x * scale - left, y: point.y * scale - top });
}
