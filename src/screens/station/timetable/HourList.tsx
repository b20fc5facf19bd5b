import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSegment, EmptyState, Text, useListContentStyle } from '../../../components';
import type { Departure } from '../../../domain';
import { useTimedValue } from '../../../hooks/useTimedValue';
import { radii, spacing, useTheme } from '../../../theme';
import { groupByHour } from './groupByHour';
import { HourRow } from './HourRow';

interface HourListProps {
  departures: Departure[];
  isToday: boolean;
  controls: ReactElement;
}

/**
 * The hours of a day, opened at the next train. With large text the controls scroll with the list,
 * which then opens at its top so that they are in view.
 */
export function HourList({ departures, isToday, controls }: HourListProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { paddingBottom } = useListContentStyle();
  const hours = useMemo(() => groupByHour(departures), [departures]);
  const nextTripId = useTimedValue(now =>
    isToday ? departures.find(({ departAt }) => departAt >= now)?.tripId : undefined,
  );
  const nextHourIndex = hours.findIndex(hour =>
    hour.departures.some(({ tripId }) => tripId === nextTripId),
  );

  return (
    <View style={styles.content}>
      {!isLargeText && controls}
      <View style={[styles.list, !isLargeText && styles.roundedList]}>
        <FlashList
          // Another selection has another first trip, and mounts a list that opens at its next train.
          key={isLargeText ? undefined : departures.at(0)?.tripId}
          data={hours}
          initialScrollIndex={!isLargeText && nextHourIndex > 0 ? nextHourIndex : undefined}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === hours.length - 1}>
              <HourRow {...item} nextTripId={index === nextHourIndex ? nextTripId : undefined} />
            </CardSegment>
          )}
          contentContainerStyle={{ paddingBottom }}
          tabIndex={0}
          ListHeaderComponent={isLargeText ? controls : null}
          ListEmptyComponent={
            <EmptyState
              title={t('station.timetable.emptyTitle')}
              body={t('station.timetable.emptyBody')}
            />
          }
          ListFooterComponent={
            <Text variant="overline" color="textSecondary" isCentered style={styles.note}>
              {t('common.board.scheduled')}
            </Text>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  list: { flex: 1 },
  // The list opens part-way through its card, so the viewport takes the card's corners.
  roundedList: {
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    overflow: 'hidden',
  },
  note: { paddingTop: spacing.md },
});
