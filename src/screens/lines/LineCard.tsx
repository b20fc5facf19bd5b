import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, LineBadge, ListRowContent, ScalingPressable, Text } from '../../components';
import type { Line } from '../../domain';
import { useAreaNames } from '../../hooks/useAreaNames';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDistance, joinCaption, joinLabel } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { getLineStops } from './getLineStops';
import { LineStrip } from './LineStrip';

const MAIN_AREA_COUNT = 4;

export function LineCard({ line }: { line: Line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { getLineName, getStationName } = useNames();
  const { formatAreaList } = useAreaNames();
  const stops = getLineStops(useNetwork(), line.id, 0);

  const title = getLineName(line.id);
  const from = getStationName(stops[0].station.id);
  const to = getStationName(stops[stops.length - 1].station.id);
  const figures = [
    formatDistance(t, line.lengthKm, 1),
    t('lines.stationCount', { count: stops.length }),
  ];
  const areas = formatAreaList(line.coveredAreas.slice(0, MAIN_AREA_COUNT));

  return (
    <ScalingPressable
      aria-label={joinLabel([title, t('common.fromToLabel', { from, to }), ...figures, areas])}
      onPress={() => navigation.navigate('Line', { lineId: line.id })}>
      <Card>
        <ListRowContent
          leading={<LineBadge line={line} size="large" />}
          title={title}
          titleVariant="heading"
          subtitle={joinCaption(t, figures)}
          subtitleVariant="overline"
          trailingIcon="chevron-right"
        />
        <View style={styles.body}>
          <LineStrip color={line.colorHex} stops={stops} />
          {isLargeText ? (
            <Text variant="label">{t('common.range', { from, to })}</Text>
          ) : (
            <View style={styles.termini}>
              <Text variant="label" style={styles.terminus}>
                {from}
              </Text>
              <Text variant="label" style={styles.lastTerminus}>
                {to}
              </Text>
            </View>
          )}
          <Text variant="caption" color="textSecondary">
            {areas}
          </Text>
        </View>
      </Card>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  termini: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  terminus: { flexShrink: 1 },
  lastTerminus: { flexShrink: 0, maxWidth: '55%' },
});
