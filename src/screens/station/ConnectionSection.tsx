import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, LineBadge, ListCard, ListRow, Section } from '../../components';
import {
  getLineStations,
  getOpenLines,
  getStationLines,
  type Interchange,
  type Line,
  type Station,
} from '../../domain';
import { useAreaNames } from '../../hooks/useAreaNames';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDistance, joinCaption, joinLabel } from '../../i18n';
import { useTheme } from '../../theme';

/** The station's lines, its walks to other stations, and its railway station. */
export function ConnectionSection({ station }: { station: Station }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const openLines = getOpenLines(network);
  const lines = getStationLines(network, station.id).filter(line => openLines.includes(line));
  const walks = network.document.interchanges.filter(
    ({ stationId, toStationId }) => stationId === station.id && toStationId !== station.id,
  );

  return (
    <Section title={t('station.connections')}>
      <ListCard>
        {lines.map(line => (
          <LineRow key={line.id} line={line} />
        ))}
        {walks.map(walk => (
          <SkywalkRow key={`${walk.fromLineId}/${walk.toLineId}`} {...walk} />
        ))}
        {station.railStation && <RailStationRow {...station.railStation} />}
      </ListCard>
    </Section>
  );
}

function LineRow({ line }: { line: Line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { getLineName, getStationName } = useNames();
  const stations = getLineStations(useNetwork(), line.id);
  const from = getStationName(stations[0].station.id);
  const to = getStationName(stations[stations.length - 1].station.id);
  return (
    <ListRow
      aria-label={joinLabel([getLineName(line.id), t('common.fromToLabel', { from, to })])}
      leading={
        !isLargeText && (
          <View style={styles.badge}>
            <LineBadge line={line} size="large" />
          </View>
        )
      }
      title={getLineName(line.id)}
      subtitle={t('common.range', { from, to })}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('Line', { lineId: line.id }, { pop: true })}
    />
  );
}

function SkywalkRow({ toStationId, toLineId, transferMin }: Interchange) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLineName, getStationName } = useNames();
  return (
    <ListRow
      leading={<IconTile icon="walk" />}
      title={t('station.skywalk', { station: getStationName(toStationId) })}
      subtitle={joinCaption(t, [getLineName(toLineId), t('common.walk', { count: transferMin })])}
      trailingIcon="chevron-right"
      // `navigate` would replace this screen's station, and Back would not return to it.
      onPress={() => navigation.dispatch(StackActions.push('Station', { stationId: toStationId }))}
    />
  );
}

function RailStationRow({
  name,
  distanceKm,
  hasMainLineTrains,
}: NonNullable<Station['railStation']>) {
  const { t } = useTranslation();
  const { getAreaName } = useAreaNames();
  const title = t('station.railStation', { name: getAreaName(name) });
  const details = [
    t(hasMainLineTrains ? 'station.allTrains' : 'station.suburbanTrains'),
    formatDistance(t, distanceKm, 2),
  ];
  return (
    <ListRow
      aria-label={joinLabel([title, ...details])}
      leading={<IconTile icon="train" />}
      title={title}
      subtitle={joinCaption(t, details)}
    />
  );
}

const styles = StyleSheet.create({
  // Widens the badge to an icon tile, so that the titles of all rows align.
  badge: { paddingHorizontal: 2 },
});
