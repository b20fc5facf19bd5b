import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout, TimelineRow } from '../../components';
import { MINUTE_MS, type RideLeg, type WalkLeg } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { formatTime, joinCaption } from '../../i18n';
import { spacing, useTheme } from '../../theme';

/** The change to the train of `leg`, including the walk when it leaves from another station. */
export function TransferCallout({ leg, isAfterWalk }: { leg: RideLeg; isAfterWalk: boolean }) {
  const { t } = useTranslation();
  const { getLineName, getStationName } = useNames();
  const { transferMin: count, platform } = leg;

  function describeTransfer() {
    if (isAfterWalk) {
      return t('trip.transferOnFoot', { count, station: getStationName(leg.originId) });
    }
    return platform
      ? t('trip.transferToPlatform', { count, platform })
      : t('common.minutes', { count });
  }

  return (
    <View style={styles.callout}>
      <Callout
        tone="warning"
        icon="transit-transfer"
        title={t('trip.transfer', { line: getLineName(leg.lineId) })}
        body={joinCaption(t, [
          describeTransfer(),
          t('trip.nextTrain', { time: formatTime(leg.departAt) }),
        ])}
      />
    </View>
  );
}

interface WalkLegRowsProps {
  leg: WalkLeg;
  isFirst: boolean;
  isLast: boolean;
}

/** A walk that begins or ends the trip. `TransferCallout` covers a walk between two trains. */
export function WalkLegRows({ leg, isFirst, isLast }: WalkLegRowsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getStationName } = useNames();
  const destinationName = getStationName(leg.destinationId);

  if (!isFirst && !isLast) {
    return null;
  }
  return (
    <>
      {isFirst && (
        <TimelineRow
          caption={formatTime(leg.departAt)}
          title={getStationName(leg.originId)}
          isMajor
          markerColor={colors.textSecondary}
        />
      )}
      <View style={styles.callout}>
        <Callout
          icon="walk"
          title={t('trip.walk', { station: destinationName })}
          body={t('trip.walkMinutes', { count: (leg.arriveAt - leg.departAt) / MINUTE_MS })}
        />
      </View>
      {isLast && (
        <TimelineRow
          caption={formatTime(leg.arriveAt)}
          title={destinationName}
          isMajor
          markerColor={colors.textSecondary}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  callout: { marginVertical: spacing.xs },
});
