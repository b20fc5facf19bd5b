import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSegment, Icon, LineBadge, StationStopRow, StatusLabel } from '../../components';
import { useNames } from '../../hooks/useNames';
import { formatDistance, joinLabel } from '../../i18n';
import { spacing } from '../../theme';
import type { LineStop } from './getLineStops';

interface LineStopRowProps {
  stop: LineStop;
  color: string;
  isFirst: boolean;
  isLast: boolean;
  isNearest: boolean;
}

export function LineStopRow({ stop, color, isFirst, isLast, isNearest }: LineStopRowProps) {
  const { t } = useTranslation();

  const { getLineName } = useNames();
  const { station, distanceKm, transfers } = stop;
  const distance = formatDistance(t, distanceKm, 1);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} hasDivider={false}>
      <StationStopRow
        stationId={station.id}
        caption={distanceKm.toFixed(1)}
        description={joinLabel([
          distance,
          isNearest && t('lines.nearest'),
          ...transfers.map(({ line, isWalk }) =>
            t(isWalk ? 'lines.walkTo' : 'lines.changeTo', { line: getLineName(line.id) }),
          ),
          station.isSuburbanInterchange && t('lines.railConnection'),
        ])}
        track={{ color }}
        isFirst={isFirst}
        isLast={isLast}
        isMajor={isFirst || isLast || transfers.length > 0}>
        <View style={styles.badges}>
          {isNearest && (
            <StatusLabel tone="accent" icon="navigation-variant" label={t('lines.nearest')} />
          )}
          {station.isSuburbanInterchange && (
            <StatusLabel icon="train" label={t('common.railBadge')} />
          )}
          {transfers.map(({ line, isWalk }) => (
            <Fragment key={line.id}>
              {isWalk && <Icon name="walk" size={18} color="textSecondary" />}
              <LineBadge line={line} />
            </Fragment>
          ))}
        </View>
      </StationStopRow>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
