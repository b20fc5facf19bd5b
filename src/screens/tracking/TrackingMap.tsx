import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout, TripMap } from '../../components';
import { isOpenStation, type Network, type Progress } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import type { MapInsets } from '../../map/types';
import { spacing } from '../../theme';
import { useTrackingValue, type SessionProps } from './useTrackingSession';

/** A data update during the ride can remove a station or a line of the journey. */
function isOnNetwork({ stationsById, linesById }: Network, { stations, rides }: Progress) {
  return (
    rides.every(({ leg }) => linesById.has(leg.lineId)) &&
    stations.every(({ id }) => {
      const station = stationsById.get(id);
      return station && isOpenStation(station);
    })
  );
}

export function TrackingMap({ session, padding }: SessionProps & { padding: MapInsets }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const legs = useTrackingValue(session, ({ progress }) =>
    isOnNetwork(network, progress) ? progress.journey.legs : null,
  );
  const train = useTrackingValue(session, ({ view }) => ({
    position: view.trainPosition,
    lineId: view.leg.lineId,
    nextStationId: view.nextStop?.stationId ?? null,
  }));

  if (!legs) {
    return (
      <View style={[styles.notice, { paddingTop: padding.top }]}>
        <Callout icon="map-marker-off-outline" body={t('ride.tracking.mapUnavailable')} />
      </View>
    );
  }
  return <TripMap legs={legs} train={train} padding={padding} isInteractive style={styles.map} />;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  notice: { paddingHorizontal: spacing.gutter },
});
