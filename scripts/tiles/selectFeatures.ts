import type { Feature, Geometry, Position } from 'geojson';
import { getDistanceKm, type Coordinates } from '../../src/domain';
import { STREET_RADIUS_METERS, TILE_SET } from '../../src/map/tileSet';
import type { TileFeature } from './encodeTiles';

export interface SourceProperties {
  kind: string;
  area_m2?: number;
}

export type SourceFeature = Feature<Geometry, SourceProperties>;

const STREET_MIN_ZOOM = 12;
const STREET_BAND_METERS = 200;
const METERS_PER_PIXEL_AT_ZOOM_0 = 74_700;
const MIN_AREA_PIXELS = 12;

function getLines(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

/** Keeps each polygon from the zoom at which it covers `MIN_AREA_PIXELS`. */
export function selectAreas(features: readonly SourceFeature[]): TileFeature[] {
  return features.map(({ geometry, properties }) => {
    const metersPerPixel = Math.sqrt((properties.area_m2 ?? 0) / MIN_AREA_PIXELS);
    const zoom = Math.ceil(Math.log2(METERS_PER_PIXEL_AT_ZOOM_0 / metersPerPixel));
    return { geometry, properties: {}, minZoom: Math.min(zoom, TILE_SET.maxZoom) };
  });
}

/** Merges the lines of each kind in `minZoomByKind` into one feature and drops other kinds. */
export function selectLines(
  features: readonly SourceFeature[],
  minZoomByKind: Record<string, number>,
): TileFeature[] {
  return Object.entries(minZoomByKind).map(([kind, minZoom]) => ({
    geometry: {
      type: 'MultiLineString',
      coordinates: features
        .filter(({ properties }) => properties.kind === kind)
        .flatMap(({ geometry }) => getLines(geometry)),
    },
    properties: { kind },
    minZoom,
  }));
}

/** Keeps the streets near `stations`, merged into one feature per band of distance. */
export function selectStreets(
  features: readonly SourceFeature[],
  stations: readonly Coordinates[],
): TileFeature[] {
  const linesByDistance = new Map<number, Position[][]>();
  for (const line of features.flatMap(({ geometry }) => getLines(geometry))) {
    const [lon, lat] = line[Math.floor(line.length / 2)];
    const meters =
      1000 * Math.min(...stations.map(station => getDistanceKm(station, { lat, lon })));
    if (meters < STREET_RADIUS_METERS) {
      const distanceMeters = Math.floor(meters / STREET_BAND_METERS) * STREET_BAND_METERS;
      const lines = linesByDistance.get(distanceMeters) ?? [];
      lines.push(line);
      linesByDistance.set(distanceMeters, lines);
    }
  }
  return [...linesByDistance].map(([distanceMeters, coordinates]) => ({
    geometry: { type: 'MultiLineString', coordinates },
    properties: { distanceMeters },
    minZoom: STREET_MIN_ZOOM,
  }));
}
