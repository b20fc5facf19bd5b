import type { BusClusterFeature, MapFeature, StationFeature } from './content/types';
import type { PlacedLabel } from './labels/layoutLabels';
import { getSquare } from './labels/placements';
import { createProjection } from './projection';
import type { ScreenPoint, ScreenRect, Viewport } from './types';

export type PressableFeature = StationFeature | BusClusterFeature;

const DOT_TARGET_RADIUS = 4;
/** Makes a dot's touch target 48 dp wide. */
const MAX_PRESS_DISTANCE = 20;

function getDistanceToRect(point: ScreenPoint, { x, y, width, height }: ScreenRect): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/** Returns the station or cluster whose dot or label is nearest to `point`, if one is in reach. */
export function findPressedFeature(
  point: ScreenPoint,
  features: readonly MapFeature[],
  labels: readonly PlacedLabel[],
  viewport: Viewport,
): PressableFeature | null {
  const project = createProjection(viewport);
  const dots = features
    .filter(({ kind }) => kind === 'station')
    .map(feature => ({ feature, rect: getSquare(project(feature.worldPoint), DOT_TARGET_RADIUS) }));

  const [nearest] = [...dots, ...labels]
    .flatMap(({ feature, rect }) =>
      feature.kind === 'station' || feature.kind === 'busCluster'
        ? {
            feature,
            distance: getDistanceToRect(point, rect),
            // Dots overlap at city zoom.
            centerDistance: getDistanceToRect(point, getSquare(project(feature.worldPoint), 0)),
          }
        : [],
    )
    .sort((a, b) => a.distance - b.distance || a.centerDistance - b.centerDistance);
  return nearest && nearest.distance <= MAX_PRESS_DISTANCE ? nearest.feature : null;
}
