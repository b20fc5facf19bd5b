import type { Coordinates, Station } from '../../domain';
import type { WorldPoint } from '../projection';

export type DotStyle = 'stop' | 'ring' | 'selected' | 'rail' | 'bus';

export type FeatureNames = Pick<Station, 'nameEn'> & Partial<Pick<Station, 'nameTe' | 'nameHi'>>;

interface FeatureBase {
  /** Unique on a map. A station's feature has the station's ID. */
  id: string;
  position: Coordinates;
  worldPoint: WorldPoint;
}

export interface StationFeature extends FeatureBase {
  kind: 'station';
  names: FeatureNames;
  dot: 'stop' | 'ring' | 'selected';
  color: string;
  /** A `key` label goes before the others and may cross a line when nothing else fits. */
  label: 'key' | 'optional' | 'none';
  hasRailLink: boolean;
}

export interface PlaceFeature extends FeatureBase {
  kind: 'area' | 'railStation' | 'busStop';
  names: FeatureNames;
}

export interface BusClusterFeature extends FeatureBase {
  kind: 'busCluster';
  stopCount: number;
  /** The zoom at which the cluster splits. */
  expansionZoom: number;
}

/** A point that a map draws as a dot, a label or both. */
export type MapFeature = StationFeature | PlaceFeature | BusClusterFeature;

export type MapPath = { points: readonly Coordinates[]; worldPoints: readonly WorldPoint[] } & (
  { style: 'line' | 'fadedLine'; color: string } | { style: 'walk' | 'railLink' }
);

export interface MapContent {
  paths: readonly MapPath[];
  features: readonly MapFeature[];
}
