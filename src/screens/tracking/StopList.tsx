import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineBadge, Text } from '../../components';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { joinLabel } from '../../i18n';
import type { TrackingState } from '../../stores/tracking/createTrackingSession';
import { getJourneyStops } from './getJourneyStops';
import { JourneyStopRow } from './JourneyStopRow';
import { useTrackingValue, type SessionProps } from './useTrackingSession';
import { useTrainCaption } from './useTrainCaption';

/** After the arrival, the ends of each leg sum the journey up. */
function selectStops({ view }: TrackingState) {
  const stops = getJourneyStops(view);
  return view.phase === 'arrived'
    ? stops.filter(stop => stop.role !== 'pass').map(stop => ({ ...stop, isPassed: false }))
    : stops;
}

/** The last stop passed and those that remain. */
export function StopList({ session }: SessionProps) {
  const { t } = useTranslation();
  const { linesById } = useNetwork();
  const { getLineName, getStationName } = useNames();
  const getTrainCaption = useTrainCaption();
  const stops = useTrackingValue(session, selectStops);
  const hasArrived = useTrackingValue(session, ({ view }) => view.phase === 'arrived');
  const nextIndex = stops.findIndex(stop => !stop.isPassed);

  function renderStop(index: number) {
    const { stationId, time, role, train, isPassed } = stops[index];
    const boardedTrain = role === 'board' && !isPassed ? train : null;
    const line = boardedTrain && linesById.get(boardedTrain.lineId);
    // The instruction above the list already describes the train that the rider waits for.
    const isAwaited = index === nextIndex && !hasArrived;
    const caption = boardedTrain && !isAwaited && getTrainCaption(boardedTrain);
    const label = joinLabel([
      getStationName(stationId),
      time,
      isPassed && t('ride.tracking.passed'),
      line && getLineName(line.id),
      caption,
    ]);
    return (
      <View key={index} accessible role="listitem" aria-label={label}>
        <JourneyStopRow
          stops={stops}
          index={index}
          isHighlighted={index === nextIndex}
          accessory={line && <LineBadge line={line} size="small" />}>
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </JourneyStopRow>
      </View>
    );
  }

  return (
    <View role="list">{stops.map((_, index) => index >= nextIndex - 1 && renderStop(index))}</View>
  );
}
