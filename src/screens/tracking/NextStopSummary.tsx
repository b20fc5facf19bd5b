import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Countdown, getCountdownLabel, getCountdownValue, Icon, Text } from '../../components';
import { getCalendarDayStart, MINUTE_MS } from '../../domain';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNames } from '../../hooks/useNames';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDay, formatTime, joinCaption, joinLabel } from '../../i18n';
import type { TrackingState } from '../../stores/tracking/createTrackingSession';
import { spacing, useTheme } from '../../theme';
import { SourceLabel } from './SourceLabel';
import { useTrackingValue, type SessionProps } from './useTrackingSession';

function selectSummary({ view }: TrackingState) {
  const { phase, source, nextStop, leg, journey } = view;
  return {
    phase,
    isEstimatedArrival: phase === 'arrived' && source === 'timetable',
    stationId: nextStop?.stationId ?? leg.destinationId,
    destinationId: journey.legs[journey.legs.length - 1].destinationId,
    arrivalTime: formatTime(nextStop ? journey.arriveAt : leg.arriveAt),
    departureDayStart: getCalendarDayStart(journey.departAt),
    delayMinutes: Math.max(0, Math.floor(view.delayMs / MINUTE_MS)),
  };
}

/** The next station, the minutes to it and the arrival time of the journey. */
export function NextStopSummary({ session }: SessionProps) {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  const { isLargeText } = useTheme();
  const summary = useTrackingValue(session, selectSummary);
  const { phase, arrivalTime: time, departureDayStart, delayMinutes } = summary;
  const laterDay = useTimedValue(
    now => departureDayStart > now && formatDay(t, departureDayStart, now),
  );

  const overline = summary.isEstimatedArrival
    ? t('ride.tracking.estimatedArrival')
    : t(`ride.tracking.phase.${phase}`);
  const stationName = getStationName(summary.stationId);
  const arrival =
    phase === 'arrived'
      ? t('ride.tracking.arrivedAt', { time })
      : t('ride.tracking.arriveAt', { station: getStationName(summary.destinationId), time });
  const delay = delayMinutes > 0 && t('ride.tracking.late', { count: delayMinutes });
  const sourceLabel = phase !== 'arrived' && <SourceLabel session={session} />;
  useAnnouncement(joinLabel([overline, stationName]));

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        {!isLargeText && sourceLabel}
      </View>
      <View style={[styles.row, !isLargeText && styles.unwrappedRow]}>
        <Text variant="headline" role="heading" style={styles.station}>
          {stationName}
        </Text>
        <NextStopCountdown session={session} />
      </View>
      <Text variant="caption" color="textSecondary">
        {joinCaption(t, [laterDay, arrival, delay])}
      </Text>
      {isLargeText && <View style={styles.row}>{sourceLabel}</View>}
    </View>
  );
}

function NextStopCountdown({ session }: SessionProps) {
  const { t } = useTranslation();
  const expectedAt = useTrackingValue(session, ({ view }) => view.nextStop?.expectedAt);
  const value = useTimedValue(now => (expectedAt ? getCountdownValue(expectedAt, now) : null));
  if (!value) {
    return <Icon name="flag-checkered" size={28} color="accent" />;
  }
  return (
    <View accessible role="timer" aria-label={getCountdownLabel(t, value)}>
      <Countdown value={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  unwrappedRow: { flexWrap: 'nowrap' },
  station: { flexShrink: 1 },
});
