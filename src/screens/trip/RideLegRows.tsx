import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { LineBadge, Text, TextButton, TimelineRow } from '../../components';
import { getLine, type RideLeg } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { useNetwork } from '../../hooks/useNetwork';
import { formatTime, joinCaption } from '../../i18n';
import { fadeIn } from '../../theme';

/** A ride from its first station to its last. The stations in between expand. */
export function RideLegRows({ leg }: { leg: RideLeg }) {
  const { t } = useTranslation();
  const { getStationName } = useNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const line = getLine(useNetwork(), leg.lineId);
  const track = { color: line.colorHex };
  const intermediateStops = leg.stops.slice(1, -1);

  return (
    <>
      <TimelineRow
        caption={formatTime(leg.departAt)}
        title={getStationName(leg.originId)}
        isMajor
        markerColor={line.colorHex}
        trackBelow={track}>
        <View style={styles.direction}>
          <LineBadge line={line} size="small" />
          <Text variant="caption" color="textSecondary" style={styles.directionText}>
            {joinCaption(t, [
              t('trip.towards', { station: getStationName(leg.terminusId) }),
              leg.platform !== '' && t('common.platform', { platform: leg.platform }),
            ])}
          </Text>
        </View>
        {intermediateStops.length > 0 ? (
          <TextButton
            label={t('trip.stationsBetween', { count: intermediateStops.length })}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('trip.nextStop')}
          </Text>
        )}
      </TimelineRow>
      {isExpanded && (
        <Animated.View entering={fadeIn}>
          {intermediateStops.map(stop => (
            <TimelineRow
              key={stop.stationId}
              caption={formatTime(stop.arriveAt)}
              title={getStationName(stop.stationId)}
              markerColor={line.colorHex}
              trackAbove={track}
              trackBelow={track}
            />
          ))}
        </Animated.View>
      )}
      <TimelineRow
        caption={formatTime(leg.arriveAt)}
        title={getStationName(leg.destinationId)}
        isMajor
        markerColor={line.colorHex}
        trackAbove={track}
      />
    </>
  );
}

const styles = StyleSheet.create({
  direction: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 6 },
  directionText: { flex: 1 },
});
