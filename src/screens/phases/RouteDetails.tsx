import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { BuildStatusLabel, Callout, StationStopRow, Text } from '../../components';
import { getStation, type PhaseRoute } from '../../domain';
import { useAreaNames } from '../../hooks/useAreaNames';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { formatDate } from '../../i18n';
import { fadeIn, spacing } from '../../theme';

interface RouteDetailsProps {
  route: PhaseRoute;
  color: string;
}

export function RouteDetails({ route, color }: RouteDetailsProps) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getStationName } = useNames();
  const { formatAreaList } = useAreaNames();
  const { openings, viaAreas, stationIds } = route;
  const stations = stationIds.map(stationId => getStation(network, stationId));

  return (
    <Animated.View entering={fadeIn} style={styles.details}>
      <View style={styles.notes}>
        {openings.map(({ fromStationId, toStationId, openedOn }) => (
          <Callout
            key={`${fromStationId}/${toStationId}`}
            icon="calendar-check-outline"
            title={t('common.range', {
              from: getStationName(fromStationId),
              to: getStationName(toStationId),
            })}
            body={t('phases.opened', { date: formatDate(t, openedOn) })}
          />
        ))}
        {viaAreas.length > 0 && (
          <Callout icon="map-marker-path" title={t('phases.via')} body={formatAreaList(viaAreas)} />
        )}
        {stationIds.length === 0 && (
          <Text variant="caption" color="textSecondary">
            {t('phases.noStations')}
          </Text>
        )}
      </View>
      <View>
        {stations.map(({ id, status }, index) => (
          <StationStopRow
            key={id}
            stationId={id}
            description={t(`common.status.${status}`)}
            track={{ color, isPassed: status !== 'open' }}
            isFirst={index === 0}
            isLast={index === stations.length - 1}>
            <BuildStatusLabel status={status} />
          </StationStopRow>
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: spacing.md },
  notes: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
