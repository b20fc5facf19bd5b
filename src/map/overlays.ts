import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { DotStyle, MapFeature, MapPath } from './content/types';
import { DOT_SIZES, DOT_ZOOMS, getDotStyle, RAIL_RING_WIDTH } from './dots';
import { interpolateByZoom } from './interpolateByZoom';
import type { MapPalette } from './palette';
import { toLngLat } from './projection';
import type { MapOverlay, OverlayLayer } from './types';

const FEATURE_COLOR: ExpressionSpecification = ['get', 'color'];

function hasStyle(style: MapPath['style'] | DotStyle): ExpressionSpecification {
  return ['==', ['get', 'style'], style];
}

function createLineLayer(
  id: string,
  style: MapPath['style'],
  paint: LineLayerSpecification['paint'],
): OverlayLayer {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return { id, type: 'line', filter: hasStyle(style), layout, paint };
}

function createPathLayers(palette: MapPalette): OverlayLayer[] {
  const dottedPaint = {
    'line-dasharray': [0.01, 1.8],
    'line-width': interpolateByZoom([10, 2], [15, 4]),
  };
  return [
    createLineLayer('faded-lines', 'fadedLine', {
      'line-color': FEATURE_COLOR,
      'line-opacity': 0.25,
      'line-width': interpolateByZoom([9, 2.5], [14, 5]),
    }),
    createLineLayer('line-casings', 'line', {
      'line-color': palette.casing,
      'line-width': interpolateByZoom([9, 5.5], [14, 9]),
    }),
    createLineLayer('lines', 'line', {
      'line-color': FEATURE_COLOR,
      'line-width': interpolateByZoom([9, 3.5], [14, 6]),
    }),
    createLineLayer('rail-links', 'railLink', { ...dottedPaint, 'line-color': palette.rail }),
    createLineLayer('walks', 'walk', { ...dottedPaint, 'line-color': palette.stationRing }),
  ];
}

function scaleDotRadius(style: DotStyle, factor: number, extra = 0): ExpressionSpecification {
  const [minRadius, maxRadius] = DOT_SIZES[style].radii;
  return interpolateByZoom(
    [DOT_ZOOMS[0], minRadius * factor + extra],
    [DOT_ZOOMS[1], maxRadius * factor + extra],
  );
}

function createDotLayer(
  style: DotStyle,
  fill: string,
  stroke: string | ExpressionSpecification,
): OverlayLayer {
  const { strokeRatio } = DOT_SIZES[style];
  return {
    id: `${style}-dots`,
    type: 'circle',
    filter: hasStyle(style),
    paint: {
      'circle-color': fill,
      'circle-radius': scaleDotRadius(style, 1 - strokeRatio),
      'circle-stroke-color': stroke,
      'circle-stroke-width': scaleDotRadius(style, strokeRatio),
    },
  };
}

function createDotLayers(palette: MapPalette): OverlayLayer[] {
  return [
    createDotLayer('bus', palette.bus, palette.casing),
    createDotLayer('rail', palette.rail, palette.casing),
    {
      id: 'rail-rings',
      type: 'circle',
      filter: ['==', ['get', 'link'], 'rail'],
      paint: {
        'circle-color': palette.casing,
        'circle-radius': scaleDotRadius('stop', 1, 1),
        'circle-stroke-color': palette.rail,
        'circle-stroke-width': RAIL_RING_WIDTH - 1,
      },
    },
    createDotLayer('stop', palette.stopFill, FEATURE_COLOR),
    createDotLayer('ring', palette.ringFill, palette.stationRing),
    createDotLayer('selected', palette.ringFill, palette.stationRing),
  ];
}

export function createPathOverlay(paths: readonly MapPath[], palette: MapPalette): MapOverlay {
  const features = paths.map((path): Feature => ({
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: path.points.map(toLngLat) },
    properties: { style: path.style, ...('color' in path && { color: path.color }) },
  }));
  const data = { type: 'FeatureCollection', features } as const;
  return { id: 'paths', data, layers: createPathLayers(palette) };
}

export function createDotOverlay(
  mapFeatures: readonly MapFeature[],
  palette: MapPalette,
): MapOverlay {
  const features = mapFeatures.filter(getDotStyle).map((feature): Feature => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLngLat(feature.position) },
    properties: {
      style: getDotStyle(feature),
      ...(feature.kind === 'station' && {
        color: feature.color,
        link: feature.hasRailLink ? 'rail' : 'none',
      }),
    },
  }));
  const data = { type: 'FeatureCollection', features } as const;
  return { id: 'dots', data, layers: createDotLayers(palette) };
}
