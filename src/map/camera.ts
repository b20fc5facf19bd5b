import { clamp, type Coordinates } from '../domain';
import { getWorldScale, toCoordinates, toWorldPoint, WORLD_SIZE } from './projection';
import { TILE_SET } from './tileSet';
import type { CameraTransition, MapCamera, MapInsets, ScreenSize } from './types';

/** The camera's centre stays within these bounds: west, south, east, north. */
export const CITY_BOUNDS: [number, number, number, number] = [78.28, 17.24, 78.64, 17.56];

export const ZOOM = {
  /** Fits the longest trip in a small card. */
  min: TILE_SET.minZoom,
  /** Fits the network on a small phone. */
  city: 9.5,
  district: 13,
  street: 14.5,
  max: 16.5,
};

/** Room for a station's dot and label around the fitted points. */
const FIT_MARGIN = { x: 32, y: 34 };

/** What the camera should show: all of `points`, as large as fits up to `maxZoom`. */
export interface MapFocus {
  points: readonly Coordinates[];
  maxZoom: number;
  /** Defaults to a short ease. */
  motion?: Omit<CameraTransition, 'camera'>;
}

export function isInCity({ lat, lon }: Coordinates): boolean {
  const [west, south, east, north] = CITY_BOUNDS;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function clampCamera({ center, zoom }: MapCamera, minZoom: number): MapCamera {
  const [west, south, east, north] = CITY_BOUNDS;
  return {
    center: { lat: clamp(center.lat, south, north), lon: clamp(center.lon, west, east) },
    zoom: clamp(zoom, minZoom, ZOOM.max),
  };
}

function getSpan(values: readonly number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, length: max - min };
}

/** Returns the camera that centres `focus` in the part of the map that `insets` leave visible. */
export function fitCamera(
  focus: MapFocus,
  size: ScreenSize,
  insets: MapInsets,
  minZoom: number,
): MapCamera {
  const points = focus.points.map(toWorldPoint);
  const spanX = getSpan(points.map(({ x }) => x));
  const spanY = getSpan(points.map(({ y }) => y));
  const width = Math.max(1, size.width - 2 * FIT_MARGIN.x);
  const height = Math.max(1, size.height - insets.top - insets.bottom - 2 * FIT_MARGIN.y);
  const scale = Math.min(width / spanX.length, height / spanY.length);
  const zoom = clamp(Math.log2(scale / WORLD_SIZE), minZoom, Math.min(focus.maxZoom, ZOOM.max));
  const offsetY = (insets.bottom - insets.top) / 2 / getWorldScale(zoom);
  const center = toCoordinates({ x: spanX.middle, y: spanY.middle + offsetY });
  return clampCamera({ center, zoom }, minZoom);
}
