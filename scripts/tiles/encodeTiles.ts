import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Geometry } from 'geojson';
import { TILE_SET, type TileLayerName } from '../../src/map/tileSet';
import { listTiles, listZooms, type TileId } from './listTiles';

export interface TileFeature {
  geometry: Geometry;
  properties: Record<string, string | number>;
  minZoom: number;
}

export type TileLayers = Record<TileLayerName, TileFeature[]>;

/** The highest zoom gets a finer grid, because MapLibre magnifies it. */
function getExtent(zoom: number): number {
  return zoom === TILE_SET.maxZoom ? 4096 : 2048;
}

function createIndex(features: readonly TileFeature[], zoom: number): GeoJSONVT {
  return new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features
        .filter(({ minZoom }) => minZoom <= zoom)
        .map(({ geometry, properties }) => ({ type: 'Feature', geometry, properties })),
    },
    // geojson-vt does not simplify at its own maxZoom, so that lies above ours.
    { extent: getExtent(zoom), maxZoom: zoom + 1, tolerance: 1.5, buffer: 32 },
  );
}

/** Encodes every tile within the bounds, empty ones too, so that no request fails. */
export function encodeTiles(layers: TileLayers): (TileId & { data: Uint8Array })[] {
  return listZooms().flatMap(zoom => {
    const indexes = Object.entries(layers).map(
      ([name, features]) => [name, createIndex(features, zoom)] as const,
    );
    return listTiles(zoom).map(({ x, y }) => {
      const tileLayers = Object.fromEntries(
        indexes.map(([name, index]) => [name, index.getTile(zoom, x, y) ?? { features: [] }]),
      );
      const data = fromGeojsonVt(tileLayers, { version: 2, extent: getExtent(zoom) });
      return { zoom, x, y, data };
    });
  });
}
