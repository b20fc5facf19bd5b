import type { MapContent, MapFeature } from '../content/types';
import { getDotRadius } from '../dots';
import { createProjection } from '../projection';
import type { MapInsets, ScreenPoint, ScreenRect, Viewport } from '../types';
import { createLineGrid } from './createLineGrid';
import { CELL_SIZE, createOccupancyGrid } from './createOccupancyGrid';
import { getLabelBox } from './getLabelBox';
import type { LabelBox, LabelSettings } from './getLabelBox';
import {
  CENTER_PLACEMENT,
  getLabelRect,
  getOffset,
  getSquare,
  inflateRect,
  SIDE_PLACEMENTS,
} from './placements';
import type { Placement } from './placements';

/** Each label is a native view that the map moves on every frame. */
export const MAX_LABEL_COUNT = 40;

const EDGE_MARGIN = 4;

interface LabelRule {
  minZoom: number;
  placements: readonly Placement[];
  /** The distances from the dot's edge to try. */
  gaps: readonly number[];
  /** The clear space that the label needs around itself. */
  margin: number;
  canCrossLines: boolean;
}

const SIDE_RULE: LabelRule = {
  minZoom: 0,
  placements: SIDE_PLACEMENTS,
  gaps: [CELL_SIZE],
  margin: 0,
  canCrossLines: false,
};

const LABEL_RULES = {
  key: { ...SIDE_RULE, gaps: [CELL_SIZE, 11, 18], canCrossLines: true },
  optional: SIDE_RULE,
  none: { ...SIDE_RULE, minZoom: Infinity },
  busCluster: { ...SIDE_RULE, placements: [CENTER_PLACEMENT, ...SIDE_PLACEMENTS], gaps: [6, 14] },
  railStation: { ...SIDE_RULE, minZoom: 13.5 },
  busStop: { ...SIDE_RULE, minZoom: 14 },
  area: { ...SIDE_RULE, placements: [CENTER_PLACEMENT], margin: 16 },
} satisfies Record<string, LabelRule>;

export interface LabelLayoutInput extends MapContent {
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

/**
 * Places the labels of `features`, earlier ones first, so that none touches another label, a dot,
 * an obstacle or an inset.
 */
export function layoutLabels(input: LabelLayoutInput): PlacedLabel[] {
  const { viewport, insets, settings } = input;
  const project = createProjection(viewport);
  const lineGrid = createLineGrid(input.paths, project, viewport);
  const takenGrid = createOccupancyGrid(viewport);
  input.obstacles.forEach(takenGrid.add);

  function isVisible(x: number, y: number): boolean {
    return (
      x >= EDGE_MARGIN &&
      x <= viewport.width - EDGE_MARGIN &&
      y >= insets.top + EDGE_MARGIN &&
      y <= viewport.height - insets.bottom - EDGE_MARGIN
    );
  }

  const candidates: { feature: MapFeature; point: ScreenPoint; radius: number }[] = [];
  for (const feature of input.features) {
    const point = project(feature.worldPoint);
    const radius = getDotRadius(feature, viewport.zoom);
    if (radius > 0) {
      takenGrid.add(getSquare(point, radius));
    }
    if (isVisible(point.x, point.y)) {
      candidates.push({ feature, point, radius });
    }
  }

  function placeLabel({ feature, point, radius }: (typeof candidates)[number]) {
    const rule: LabelRule = LABEL_RULES[feature.kind === 'station' ? feature.label : feature.kind];
    const box = viewport.zoom >= rule.minZoom && getLabelBox(feature, settings);
    if (!box) {
      return null;
    }
    let crossingLabel: PlacedLabel | null = null;
    for (const gap of rule.gaps) {
      for (const placement of rule.placements) {
        const offset = getOffset(placement, radius + gap);
        const rect = getLabelRect(point, box, placement, offset);
        if (
          !isVisible(rect.x, rect.y) ||
          !isVisible(rect.x + rect.width, rect.y + rect.height) ||
          takenGrid.intersects(inflateRect(rect, rule.margin))
        ) {
          continue;
        }
        const label = { feature, box, placement, offset, rect };
        if (!lineGrid.intersects(rect)) {
          return label;
        }
        crossingLabel ??= label;
      }
    }
    return rule.canCrossLines ? crossingLabel : null;
  }

  const labels: PlacedLabel[] = [];
  for (const candidate of candidates) {
    const label = labels.length < MAX_LABEL_COUNT && placeLabel(candidate);
    if (label) {
      takenGrid.add(label.rect);
      labels.push(label);
    }
  }
  return labels;
}
