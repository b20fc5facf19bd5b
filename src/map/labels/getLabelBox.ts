import { getStationName } from '../../i18n/names';
import type { Settings } from '../../stores/settings/createSettingsStore';
import type { FeatureNames, MapFeature } from '../content/types';
import type { ScreenSize } from '../types';
import { measureName, type MeasuredName } from './measureName';

export type LabelSettings = Pick<Settings, 'mapLabels' | 'stationScript'>;

export interface LabelBox extends ScreenSize {
  /** Empty for a cluster, which shows its count. */
  names: MeasuredName[];
}

export const LABEL_ICON_SIZE = 13;
export const LABEL_ICON_GAP = 2;
export const CLUSTER_SIZE = { width: 40, height: 20 };

/** Returns the names that a label shows, from top to bottom. */
export function getLabelNames(
  names: FeatureNames,
  { mapLabels, stationScript }: LabelSettings,
): string[] {
  switch (mapLabels) {
    case 'off':
      return [];
    case 'en':
      return [names.nameEn];
    case 'local':
      return [getStationName(names, stationScript)];
    case 'both': {
      const localName = getStationName(names, stationScript === 'en' ? 'te' : stationScript);
      return localName === names.nameEn ? [localName] : [names.nameEn, localName];
    }
  }
}

export function getLabelIcon(feature: MapFeature): 'train' | 'bus' | null {
  if (feature.kind === 'railStation' || (feature.kind === 'station' && feature.hasRailLink)) {
    return 'train';
  }
  return feature.kind === 'busStop' ? 'bus' : null;
}

/** Returns the text and size of the feature's label, or null when `settings` hide it. */
export function getLabelBox(feature: MapFeature, settings: LabelSettings): LabelBox | null {
  if (feature.kind === 'busCluster') {
    return { names: [], ...CLUSTER_SIZE };
  }
  const names = getLabelNames(feature.names, settings).map(measureName);
  if (names.length === 0) {
    return null;
  }
  let width = 0;
  let height = 0;
  for (const name of names) {
    width = Math.max(width, name.width);
    height += name.height;
  }
  const iconWidth = getLabelIcon(feature) ? LABEL_ICON_SIZE + LABEL_ICON_GAP : 0;
  return { names, width: width + iconWidth, height };
}
