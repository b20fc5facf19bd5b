/** What the tile builder writes and the base style reads. */
export const TILE_SET = {
  minZoom: 8,
  /** MapLibre magnifies these tiles at higher zooms. */
  maxZoom: 13,
  /** West, south, east, north. */
  bounds: [78.2, 17.2, 78.7, 17.62] as [number, number, number, number],
};

export type TileLayerName =
  'green' | 'water' | 'waterways' | 'runways' | 'streets' | 'roads' | 'railways';

/** Minor streets are bundled up to this distance from a station, and fade out towards it. */
export const STREET_RADIUS_METERS = 2000;
