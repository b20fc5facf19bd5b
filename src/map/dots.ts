import type { DotStyle, MapFeature } from './content/types';

/** Dots grow linearly between these zooms. */
export const DOT_ZOOMS = [9, 14] as const;

/** For each style, the outer radius at each of `DOT_ZOOMS`, and the outline's part of it. */
export const DOT_SIZES: Record<DotStyle, { radii: [number, number]; strokeRatio: number }> = {
  stop: { radii: [2.6, 6.5], strokeRatio: 0.4 },
  ring: { radii: [6.5, 9.5], strokeRatio: 0.36 },
  selected: { radii: [9, 12], strokeRatio: 0.45 },
  rail: { radii: [1, 6], strokeRatio: 0.28 },
  bus: { radii: [2, 5.5], strokeRatio: 0.28 },
};

/** The width of the ring around a station that has a suburban-rail connection. */
export const RAIL_RING_WIDTH = 2.5;

export function getDotStyle(feature: MapFeature): DotStyle | null {
  switch (feature.kind) {
    case 'station':
      return feature.dot;
    case 'railStation':
      return 'rail';
    case 'busStop':
      return 'bus';
    default:
      return null;
  }
}

/** Returns the radius that the feature's dot covers at `zoom`, or 0 when it has none. */
export function getDotRadius(feature: MapFeature, zoom: number): number {
  const style = getDotStyle(feature);
  if (!style) {
    return 0;
  }
  const { radii } = DOT_SIZES[style];
  const progress = Math.min(1, Math.max(0, (zoom - DOT_ZOOMS[0]) / (DOT_ZOOMS[1] - DOT_ZOOMS[0])));
  const ringWidth = feature.kind === 'station' && feature.hasRailLink ? RAIL_RING_WIDTH : 0;
  return radii[0] + (radii[1] - radii[0]) * progress + ringWidth;
}
