import type { MapContent, MapFeature } from '../content/types';
import { getDotRadius } from '../dots';
import { createProjection } from '../projection';
import type { MapInsets, ScreenPoint, ScreenRect, Viewport } from '../types';
import { createLineGrid } from './createLineGrid';
import { createOccupancyGrid, type OccupancyGrid } from './createOccupancyGrid';
import { getLabelBox, type LabelBox, type LabelSettings } from './getLabelBox';
import { getLabelRule, type LabelRule } from './labelRules';
import {
  getLabelRect,
  getOffset,
  getShiftIntoBounds,
  getSquare,
  inflateRect,
  type Placement,
} from './placements';

/** Each label is a native view that the map moves on every frame. */
const MAX_LABEL_COUNT = 40;
const EDGE_MARGIN = 4;
const MAX_DOT_RADIUS = 16;

interface LabelLayoutInput extends MapContent {
  viewport: Viewport;
  insets: MapInsets;
  /** Controls and markers that labels must not touch. */
  obstacles: readonly ScreenRect[];
  settings: LabelSettings;
}

export interface PlacedLabel {
  feature: MapFeature;
  box: LabelBox;
  placement: Placement;
  offset: ScreenPoint;
  rect: ScreenRect;
}

interface Candidate {
  feature: MapFeature;
  point: ScreenPoint;
  radius: number;
  rule: LabelRule;
}

interface Space {
  bounds: ScreenRect;
  takenGrid: OccupancyGrid;
  lineGrid: OccupancyGrid;
}

function containsPoint(rect: ScreenRect, { x, y }: ScreenPoint): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

function containsRect(outer: ScreenRect, inner: ScreenRect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

function placeBox(
  { feature, point, radius, rule }: Candidate,
  box: LabelBox,
  { bounds, takenGrid, lineGrid }: Space,
): PlacedLabel | null {
  let crossingLabel: PlacedLabel | null = null;
  for (const gap of rule.gaps) {
    for (const placement of rule.placements) {
      const offset = getOffset(placement, radius + gap);
      if (rule.isEssential && placement.directionX === 0) {
        offset.x = getShiftIntoBounds(point.x, box.width, bounds);
      }
      const rect = getLabelRect(point, box, placement, offset);
      if (containsRect(bounds, rect) && !takenGrid.intersects(inflateRect(rect, rule.margin))) {
        const label = { feature, box, placement, offset, rect };
        if (!lineGrid.intersects(rect)) {
          return label;
        }
        crossingLabel ??= label;
      }
    }
  }
  return rule.isEssential ? crossingLabel : null;
}

function placeLabel(
  candidate: Candidate,
  settings: LabelSettings,
  space: Space,
): PlacedLabel | null {
  const { feature, point, rule } = candidate;
  // This spares measuring most areas at city zoom.
  if (rule.margin > 0 && space.takenGrid.intersects(getSquare(point, rule.margin))) {
    return null;
  }
  const box = getLabelBox(feature, settings);
  const label = box && placeBox(candidate, box, space);
  // A key station keeps one name where two do not fit.
  if (!label && rule.isEssential && settings.mapLabels === 'both') {
    return placeLabel(candidate, { ...settings, mapLabels: 'local' }, space);
  }
  return label;
}

/**
 * Places the labels of `features`, earlier ones first, so that none touches another label, a dot,
 * an obstacle or an inset.
 */
export function layoutLabels(input: LabelLayoutInput): PlacedLabel[] {
  const { viewport, insets } = input;
  const { width, height, zoom } = viewport;
  const project = createProjection(viewport);
  const visibleRect = { x: 0, y: insets.top, width, height: height - insets.top - insets.bottom };
  const space = {
    bounds: inflateRect(visibleRect, -EDGE_MARGIN),
    takenGrid: createOccupancyGrid(viewport),
    lineGrid: createLineGrid(input.paths, viewport),
  };
  input.obstacles.forEach(space.takenGrid.add);

  const dotBounds = inflateRect(visibleRect, MAX_DOT_RADIUS);
  const candidates: Candidate[] = [];
  for (const feature of input.features) {
    const point = project(feature.worldPoint);
    if (!containsPoint(dotBounds, point)) {
      continue;
    }
    const radius = getDotRadius(feature, zoom);
    if (radius > 0) {
      space.takenGrid.add(getSquare(point, radius));
    }
    const rule = containsPoint(visibleRect, point) && getLabelRule(feature, zoom);
    if (rule) {
      candidates.push({ feature, point, radius, rule });
    }
  }

  const labels: PlacedLabel[] = [];
  for (const candidate of candidates) {
    const label = labels.length < MAX_LABEL_COUNT && placeLabel(candidate, input.settings, space);
    if (label) {
      space.takenGrid.add(label.rect);
      labels.push(label);
    }
  }
  return labels;
}
