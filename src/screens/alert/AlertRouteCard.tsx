import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardFooter, Divider, StatusLabel } from '../../components';
import {
  getAlertTriggers,
  getTrackingView,
  type AlertTrigger,
  type LeadStations,
  type Progress,
  type TrackingView,
} from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useTimedValue } from '../../hooks/useTimedValue';
import { joinLabel } from '../../i18n';
import { getJourneyStops } from '../tracking/getJourneyStops';
import { JourneyStopRow } from '../tracking/JourneyStopRow';

type MessageKey = `ride.alert.${'rings' | 'ringsToChange' | 'ringsAfterLeaving'}`;

function getMessageKey({ isAfterDeparture, isTransfer }: AlertTrigger): MessageKey {
  if (isAfterDeparture) {
    return 'ride.alert.ringsAfterLeaving';
  }
  return isTransfer ? 'ride.alert.ringsToChange' : 'ride.alert.rings';
}

/** Returns the ends of each leg and the stops where the alert fires. */
function getAlertStops(view: TrackingView, leadStations: LeadStations) {
  const allTriggers = view.phase === 'arrived' ? [] : getAlertTriggers(view.journey, leadStations);
  const triggers = allTriggers.slice(allTriggers.findIndex(({ leg }) => leg === view.leg));
  return getJourneyStops(view).flatMap((stop, index, stops) => {
    const trigger = triggers.find(
      ({ leg, stationId }) => stationId === stop.stationId && leg.lineId === stop.train?.lineId,
    );
    const isBoardedAgain = stops.at(index + 1)?.stationId === stop.stationId;
    const isShown = trigger || (stop.role !== 'pass' && !isBoardedAgain);
    return isShown ? { ...stop, messageKey: trigger ? getMessageKey(trigger) : null } : [];
  });
}

interface AlertRouteCardProps {
  progress: Progress;
  leadStations: LeadStations;
  namedStationId?: string;
  onChooseNextStation: () => void;
}

export function AlertRouteCard({
  progress,
  leadStations,
  namedStationId,
  onChooseNextStation,
}: AlertRouteCardProps) {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  const stops = useTimedValue(now => getAlertStops(getTrackingView(progress, now), leadStations));

  return (
    <Card>
      <View role="list" style={styles.timeline}>
        {stops.map(({ stationId, time, messageKey }, index) => {
          const status = messageKey && t(messageKey);
          const label = joinLabel([getStationName(stationId), time, status]);
          return (
            <View key={index} accessible role="listitem" aria-label={label}>
              <JourneyStopRow
                stops={stops}
                index={index}
                accessory={status && <StatusLabel tone="accent" icon="bell-ring" label={status} />}
              />
            </View>
          );
        })}
      </View>
      <Divider />
      <CardFooter
        caption={
          namedStationId
            ? t('ride.alert.onBoardNext', { station: getStationName(namedStationId) })
            : t('ride.alert.onBoard')
        }
        action={{ label: t('ride.nextStation.choose'), onPress: onChooseNextStation }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: 14, paddingVertical: 6 },
});
