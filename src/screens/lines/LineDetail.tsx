import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Callout,
  Card,
  LineBadge,
  Screen,
  Section,
  SegmentedControl,
  StatusLabel,
  useListContentStyle,
} from '../../components';
import {
  getFirstAndLastTrains,
  getLineFrequencyMinutes,
  getLineStations,
  type Direction,
  type Line,
} from '../../domain';
import { useAreaNames } from '../../hooks/useAreaNames';
import { useNames } from '../../hooks/useNames';
import { useNearestStation } from '../../hooks/useNearestStation';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDistance, formatTime, joinCaption } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { getLineStops } from './getLineStops';
import { LineStopRow } from './LineStopRow';

export function LineDetail({ line }: { line: Line }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { isLargeText } = useTheme();
  const listContentStyle = useListContentStyle();
  const nearestStationId = useNearestStation().station?.id;
  const { getLineName } = useNames();
  const [direction, setDirection] = useState<Direction>(0);
  const stops = useMemo(
    () => getLineStops(network, line.id, direction),
    [network, line, direction],
  );
  const frequencyMinutes = useTimedValue(now =>
    getLineFrequencyMinutes(network, line.id, direction, now),
  );

  return (
    <Screen
      title={getLineName(line.id)}
      subtitle={joinCaption(t, [
        formatDistance(t, line.lengthKm, 1),
        frequencyMinutes !== null && t('lines.frequency', { count: frequencyMinutes }),
      ])}
      trailing={!isLargeText && <LineBadge line={line} size="large" />}
      isScrollable={false}>
      <FlashList
        data={stops}
        renderItem={({ item, index }) => (
          <View style={styles.stop}>
            <LineStopRow
              stop={item}
              color={line.colorHex}
              isFirst={index === 0}
              isLast={index === stops.length - 1}
              isNearest={item.station.id === nearestStationId}
            />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <DirectionControl lineId={line.id} direction={direction} onChange={setDirection} />
            {frequencyMinutes === null && (
              <ServiceHoursNotice lineId={line.id} stationId={stops[0].station.id} />
            )}
          </View>
        }
        ListFooterComponent={<CoveredAreaSection areas={line.coveredAreas} />}
      />
    </Screen>
  );
}

interface DirectionControlProps {
  lineId: string;
  direction: Direction;
  onChange: (direction: Direction) => void;
}

function DirectionControl({ lineId, direction, onChange }: DirectionControlProps) {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  const names = getLineStations(useNetwork(), lineId).map(({ station }) =>
    getStationName(station.id),
  );
  return (
    <SegmentedControl<Direction>
      label={t('lines.direction')}
      options={[
        { value: 0, label: t('common.board.to', { station: names[names.length - 1] }) },
        { value: 1, label: t('common.board.to', { station: names[0] }) },
      ]}
      value={direction}
      onChange={onChange}
    />
  );
}

/** Says that the line is not running, and when trains leave its terminus `stationId`. */
function ServiceHoursNotice({ lineId, stationId }: { lineId: string; stationId: string }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const station = useNames().getStationName(stationId);
  const trains = useTimedValue(now =>
    getFirstAndLastTrains(network, stationId, now).find(entry => entry.lineId === lineId),
  );
  return (
    <Callout
      tone="warning"
      icon="weather-night"
      title={t('lines.closedTitle')}
      body={
        trains &&
        t('lines.serviceHours', {
          station,
          first: formatTime(trains.firstAt),
          last: formatTime(trains.lastAt),
        })
      }
    />
  );
}

function CoveredAreaSection({ areas }: { areas: string[] }) {
  const { t } = useTranslation();
  const { getAreaName } = useAreaNames();
  return (
    areas.length > 0 && (
      <View style={styles.footer}>
        <Section title={t('lines.coveredAreas')}>
          <Card isPadded style={styles.areas}>
            {areas.map(area => (
              <StatusLabel key={area} label={getAreaName(area)} />
            ))}
          </Card>
        </Section>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  // FlashList can leave a gap of up to a pixel between rows, which would cut the track.
  stop: { marginBottom: -1 },
  footer: { paddingTop: spacing.md },
  areas: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
