import { toWorldPoint } from '../../src/map/projection';
import { TILE_SET } from '../../src/map/tileSet';

export interface TileId {
  zoom: number;
  x: number;
  y: number;
}

function getRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function listZooms(): number[] {
  return getRange(TILE_SET.minZoom, TILE_SET.maxZoom);
}

/** Returns the tiles of `zoom` that intersect the bounds, which MapLibre may request. */
export function listTiles(zoom: number): TileId[] {
  const [west, south, east, north] = TILE_SET.bounds;
  const topLeft = toWorldPoint({ lat: north, lon: west });
  const bottomRight = toWorldPoint({ lat: south, lon: east });
  const toIndex = (value: number) => Math.floor(value * 2 ** zoom);
  return getRange(toIndex(topLeft.x), toIndex(bottomRight.x)).flatMap(x =>
    getRange(toIndex(topLeft.y), toIndex(bottomRight.y)).map(y => ({ zoom, x, y })),
  );
}
