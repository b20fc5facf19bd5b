import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineBadge, SegmentedControl, Sheet, Text, useMapPalette } from '../../components';
import { useStores } from '../../context/AppContext';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { useSetting } from '../../hooks/useSetting';
import { getDrawableLines, getTerminusIds } from '../../map/content/createFeatures';
import { MAP_LABEL_MODES } from '../../stores/settings/createSettingsStore';
import { radii, spacing } from '../../theme';

/** The label mode, and the key to the map's colours. */
export function MapOptionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getLineName, getStationName } = useNames();
  const { settings } = useStores();
  const { ringFill, stationRing, rail, bus } = useMapPalette();

  const dotEntries = [
    { label: t('map.interchange'), backgroundColor: ringFill, borderColor: stationRing },
    { label: t('map.railJunction'), backgroundColor: ringFill, borderColor: rail },
    { label: t('map.layers.busStops'), backgroundColor: bus, borderColor: ringFill },
  ];

  return (
    <Sheet title={t('map.options')} onClose={onClose}>
      <SegmentedControl
        label={t('settings.mapLabels')}
        options={MAP_LABEL_MODES.map(value => ({
          value,
          label: t(`settings.mapLabelModes.${value}`),
        }))}
        value={useSetting('mapLabels')}
        onChange={mapLabels => settings.changeSettings({ mapLabels })}
      />
      {getDrawableLines(network).map(line => {
        const [first, last] = getTerminusIds(network, line.id).map(getStationName);
        return (
          <KeyRow
            key={line.id}
            label={getLineName(line.id)}
            caption={t('common.range', { from: first, to: last })}>
            <LineBadge line={line} />
          </KeyRow>
        );
      })}
      {dotEntries.map(({ label, ...colors }) => (
        <KeyRow key={label} label={label}>
          <View style={[styles.dot, colors]} />
        </KeyRow>
      ))}
    </Sheet>
  );
}

interface KeyRowProps {
  label: string;
  caption?: string;
  children: ReactNode;
}

function KeyRow({ label, caption, children }: KeyRowProps) {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <View accessible style={styles.texts}>
        <Text variant="label">{label}</Text>
        {caption && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  symbol: { width: 34, alignItems: 'center' },
  texts: { flex: 1 },
  dot: { width: 18, height: 18, borderRadius: radii.pill, borderWidth: 3 },
});
