import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { getLocalTime, padTwoDigits, type Departure } from '../../../domain';
import { useNames } from '../../../hooks/useNames';
import { formatTime, joinLabel } from '../../../i18n';
import { createThemedStyles, getFontSize, spacing, type ColorName } from '../../../theme';
import type { TimetableHour } from './groupByHour';

const MINUTE_COLORS = {
  next: 'onAccent',
  shortTurn: 'warning',
  regular: 'textPrimary',
} satisfies Record<string, ColorName>;

interface HourRowProps extends TimetableHour {
  nextTripId?: string;
}

/** An hour and the minutes of its trains. A screen reader reads it as one list of clock times. */
export const HourRow = memo(HourRowContent);

function HourRowContent({ hour, departures, footnotes, nextTripId }: HourRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getStationName } = useNames();
  const nextDeparture = departures.find(({ tripId }) => tripId === nextTripId);

  function describeTerminus(terminusId: string): string {
    return t('station.timetable.endsAt', { station: getStationName(terminusId) });
  }

  function describeDeparture(departure: Departure): string {
    return joinLabel([
      formatTime(departure.departAt),
      departure === nextDeparture && t('station.timetable.nextTrain'),
      departure.isShortTurn && describeTerminus(departure.terminusId),
    ]);
  }

  return (
    <View
      accessible
      role="group"
      aria-label={departures.map(describeDeparture).join('; ')}
      style={styles.row}>
      <Text variant="metric" color={nextDeparture ? 'accent' : 'textPrimary'} style={styles.hour}>
        {padTwoDigits(hour)}
      </Text>
      <View style={styles.body}>
        <View style={styles.minutes}>
          {departures.map(departure => (
            <MinuteCell
              key={departure.tripId}
              departure={departure}
              mark={footnotes.find(({ terminusId }) => terminusId === departure.terminusId)?.mark}
              isNext={departure === nextDeparture}
            />
          ))}
        </View>
        <View style={styles.notes}>
          {nextDeparture && (
            <Text variant="tag" color="accent" style={styles.note}>
              {t('station.timetable.nextTrainAt', { time: formatTime(nextDeparture.departAt) })}
            </Text>
          )}
          {footnotes.map(({ terminusId, mark }) => (
            <Text key={terminusId} variant="tag" color="warning" style={styles.note}>
              {t('common.captionPair', { first: mark, second: describeTerminus(terminusId) })}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

interface MinuteCellProps {
  departure: Departure;
  mark?: string;
  isNext: boolean;
}

function MinuteCell({ departure, mark = '', isNext }: MinuteCellProps) {
  const styles = useStyles();
  const trainKind = departure.isShortTurn ? 'shortTurn' : 'regular';
  const appearance = isNext ? 'next' : trainKind;
  return (
    <View style={[styles.cell, styles[appearance]]}>
      <Text variant="time" color={MINUTE_COLORS[appearance]} isCentered>
        {padTwoDigits(getLocalTime(departure.departAt).minute) + mark}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  hour: { width: getFontSize('metric', fontScale) * 1.5 },
  body: { flex: 1 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  note: { maxWidth: '100%', paddingTop: spacing.xs },
  minutes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // Wide enough for two digits and a footnote mark, so that the minutes form columns.
  cell: {
    width: getFontSize('time', fontScale) * 2.4,
    paddingVertical: 6,
    borderRadius: spacing.sm,
  },
  next: { backgroundColor: colors.accent },
  shortTurn: { backgroundColor: colors.warningContainer },
  regular: { backgroundColor: colors.background },
}));
