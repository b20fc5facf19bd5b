import type { MapFeature } from '../content/types';
import { CELL_SIZE } from './createOccupancyGrid';
import { CENTER_PLACEMENT, SIDE_PLACEMENTS, type Placement } from './placements';

export interface LabelRule {
  placements: readonly Placement[];
  /** The distances from the dot's edge to try. */
  gaps: readonly number[];
  /** The clear space that the label needs around itself. */
  margin: number;
  /** An essential label lies across a line, or drops its second name, if nothing else fits. */
  isEssential: boolean;
}

const SIDE_RULE: LabelRule = {
  placements: SIDE_PLACEMENTS,
  gaps: [CELL_SIZE],
  margin: 0,
  isEssential: false,
};

const KEY_RULE: LabelRule = { ...SIDE_RULE, gaps: [CELL_SIZE, 10, 18], isEssential: true };

/** Where dots are dense, only a label level with its dot cannot be taken for a neighbour's. */
const LEVEL_RULE: LabelRule = {
  ...SIDE_RULE,
  placements: SIDE_PLACEMENTS.filter(({ directionY }) => directionY === 0),
  gaps: [CELL_SIZE, 9],
};

const CLUSTER_RULE: LabelRule = {
  placements: [CENTER_PLACEMENT, ...SIDE_PLACEMENTS],
  gaps: [6, 14, 24],
  margin: 0,
  isEssential: true,
};

const AREA_RULE: LabelRule = { ...SIDE_RULE, placements: [CENTER_PLACEMENT], margin: 12 };

const DENSE_DOTS_MAX_ZOOM = 11.2;
const RAIL_LABEL_MIN_ZOOM = 13.5;
const BUS_LABEL_MIN_ZOOM = 14;

/** Returns how to place the feature's label at `zoom`, or null when it has none. */
export function getLabelRule(feature: MapFeature, zoom: number): LabelRule | null {
  switch (feature.kind) {
    case 'station':
      if (feature.label === 'optional') {
        return zoom < DENSE_DOTS_MAX_ZOOM ? LEVEL_RULE : SIDE_RULE;
      }
      return feature.label === 'key' ? KEY_RULE : null;
    case 'busCluster':
      return CLUSTER_RULE;
    case 'railStation':
      return zoom >= RAIL_LABEL_MIN_ZOOM ? SIDE_RULE : null;
    case 'busStop':
      return zoom >= BUS_LABEL_MIN_ZOOM ? SIDE_RULE : null;
    case 'area':
      return AREA_RULE;
  }
}
