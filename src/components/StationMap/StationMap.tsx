import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { createStationContent } from '../../map/content/createStationContent';
import { MetroMap } from '../MetroMap';

interface StationMapProps {
  stationId: string;
  style?: StyleProp<ViewStyle>;
}

/** The streets, bus stops and rail station around a station. Empty for one that is not open. */
export function StationMap({ stationId, style }: StationMapProps) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getStationName } = useNames();
  const content = useMemo(() => createStationContent(network, stationId), [network, stationId]);

  return (
    content && (
      <MetroMap
        {...content}
        accessibilityLabel={t('map.stationLabel', { station: getStationName(stationId) })}
        style={[styles.map, style]}
      />
    )
  );
}

const styles = StyleSheet.create({
  map: { height: 200 },
});
