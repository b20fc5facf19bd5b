import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Returns a style expression that runs linearly through `[zoom, value]` stops. */
export function interpolateByZoom(
  ...stops: [zoom: number, value: number | ExpressionSpecification][]
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as ExpressionSpecification;
}
