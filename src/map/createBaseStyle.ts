import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom } from './interpolateByZoom';
import type { MapPalette } from './palette';
import { STREET_RADIUS_METERS, TILE_SET, type TileLayerName } from './tileSet';

const SOURCE_ID = 'base';

const STREET_OPACITY: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  ['get', 'distanceMeters'],
  STREET_RADIUS_METERS / 2,
  1,
  STREET_RADIUS_METERS,
  0,
];

function createFillLayer(name: TileLayerName, color: string): FillLayerSpecification {
  return {
    id: name,
    type: 'fill',
    source: SOURCE_ID,
    'source-layer': name,
    paint: { 'fill-color': color },
  };
}

function createLineLayer(
  name: TileLayerName,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id: name,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': name,
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint,
  };
}

function matchKind(kind: string, value: number, otherValue: number): ExpressionSpecification {
  return ['match', ['get', 'kind'], kind, value, otherValue];
}

function matchRoadKind(
  major: number,
  secondary: number,
  tertiary: number,
): ExpressionSpecification {
  return ['match', ['get', 'kind'], 'tertiary', tertiary, 'secondary', secondary, major];
}

const ROAD_WIDTH = interpolateByZoom(
  [8, matchRoadKind(0.7, 0.3, 0.2)],
  [11, matchRoadKind(1.8, 1, 0.5)],
  [14, matchRoadKind(6, 4.5, 3)],
  [16, matchRoadKind(16, 12, 9)],
);

/** The style has no symbol layer, so it needs no glyphs or sprites, and requests only `tileUrl`. */
export function createBaseStyle(palette: MapPalette, tileUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [tileUrl],
        minzoom: TILE_SET.minZoom,
        maxzoom: TILE_SET.maxZoom,
        bounds: TILE_SET.bounds,
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      createFillLayer('green', palette.park),
      createLineLayer('waterways', {
        'line-color': palette.water,
        'line-width': interpolateByZoom(
          [9, matchKind('river', 1.5, 0.5)],
          [13, matchKind('river', 4, 1)],
          [16, matchKind('river', 14, 4)],
        ),
      }),
      createFillLayer('water', palette.water),
      createLineLayer('runways', {
        'line-color': palette.road,
        'line-width': interpolateByZoom([9, 1], [13, 6], [16, 36]),
      }),
      createLineLayer('streets', {
        'line-color': palette.street,
        'line-opacity': STREET_OPACITY,
        'line-width': interpolateByZoom([12, 0.4], [14, 1.8], [16, 5]),
      }),
      {
        ...createLineLayer('roads', {
          'line-color': palette.roadOutline,
          'line-gap-width': ROAD_WIDTH,
          'line-width': interpolateByZoom([12.5, 0], [14.5, 1]),
        }),
        id: 'road-outlines',
        minzoom: 12.5,
      },
      createLineLayer('roads', { 'line-color': palette.road, 'line-width': ROAD_WIDTH }),
      createLineLayer('railways', {
        'line-color': palette.railway,
        'line-opacity': matchKind('main', 0.8, 0.35),
        'line-dasharray': [4, 3],
        'line-width': interpolateByZoom([9, 0.6], [13, 1], [16, 1.5]),
      }),
    ],
  };
}
