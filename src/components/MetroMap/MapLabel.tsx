import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CLUSTER_SIZE,
  getLabelIcon,
  LABEL_ICON_GAP,
  LABEL_ICON_SIZE,
} from '../../map/labels/getLabelBox';
import type { PlacedLabel } from '../../map/labels/layoutLabels';
import { LABEL_FONT_SIZE } from '../../map/labels/measureName';
import { radii } from '../../theme';
import { Text } from '../Text';
import { useMapPalette } from './useMapPalette';

type MapLabelProps = Pick<PlacedLabel, 'feature' | 'box' | 'placement'>;

const ALIGNMENTS = { [-1]: 'flex-end', 0: 'center', 1: 'flex-start' } as const;

/** Each location fix lays the labels out again, so a label compares its props by content. */
export const MapLabel = memo(MapLabelContent, isEqual);

function MapLabelContent({ feature, box, placement }: MapLabelProps) {
  const palette = useMapPalette();
  if (feature.kind === 'busCluster') {
    return <ClusterBadge stopCount={feature.stopCount} />;
  }

  const icon = getLabelIcon(feature);
  const color = {
    station: palette.label,
    area: palette.secondaryLabel,
    railStation: palette.rail,
    busStop: palette.bus,
  }[feature.kind];

  return (
    <View style={styles.label}>
      <View style={{ alignItems: ALIGNMENTS[placement.directionX] }}>
        {box.names.flatMap(({ lines, height }, nameIndex) =>
          lines.map((line, lineIndex) => (
            <Text
              key={`${nameIndex}/${lineIndex}`}
              variant={feature.kind === 'station' && nameIndex === 0 ? 'tag' : 'caption'}
              isScalable={false}
              numberOfLines={1}
              style={[
                styles.text,
                { color, lineHeight: height / lines.length, textShadowColor: palette.land },
              ]}>
              {line}
            </Text>
          )),
        )}
      </View>
      {icon && (
        <MaterialDesignIcons
          name={icon}
          size={LABEL_ICON_SIZE}
          color={icon === 'train' ? palette.rail : palette.bus}
        />
      )}
    </View>
  );
}

function ClusterBadge({ stopCount }: { stopCount: number }) {
  const { bus, onBus } = useMapPalette();
  return (
    <View style={[styles.cluster, { backgroundColor: bus }]}>
      <MaterialDesignIcons name="bus" size={LABEL_ICON_SIZE} color={onBus} />
      <Text variant="tag" isScalable={false} style={{ color: onBus }}>
        {stopCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: LABEL_ICON_GAP },
  text: { fontSize: LABEL_FONT_SIZE, textShadowRadius: 3 },
  cluster: {
    ...CLUSTER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
});
