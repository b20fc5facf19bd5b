import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ExpiredTimetableNotice, SegmentedControl, Text } from '../../../components';
import { getDayDepartures, type Direction, type DirectionBoard } from '../../../domain';
import { useNames } from '../../../hooks/useNames';
import { useNetwork } from '../../../hooks/useNetwork';
import { spacing } from '../../../theme';
import { getDayOptions } from './getDayOptions';
import { HourList } from './HourList';

interface TimetableProps {
  stationId: string;
  /** At least one. */
  boards: DirectionBoard[];
  todayStart: number;
}

/** A whole day's departures for the line, direction and day that the rider picks. */
export function Timetable({ stationId, boards, todayStart }: TimetableProps) {
  const { t } = useTranslation();
  const network = useNetwork();
  const { getLineName, getStationName } = useNames();
  const [pickedLineId, setPickedLineId] = useState<string>();
  const [pickedDirection, setPickedDirection] = useState<Direction>();
  const [pickedDayStart, setPickedDayStart] = useState<number>();

  // A pick can lapse: a line may run one way only from here, and a day option moves at 03:00.
  const lineIds = [...new Set(boards.map(board => board.lineId))];
  const lineId = lineIds.find(id => id === pickedLineId) ?? lineIds[0];
  const lineBoards = boards.filter(board => board.lineId === lineId);
  const { direction } =
    lineBoards.find(board => board.direction === pickedDirection) ?? lineBoards[0];
  const dayOptions = getDayOptions(t, network, todayStart);
  const dayStart =
    dayOptions.find(option => option.dayStart === pickedDayStart)?.dayStart ?? todayStart;

  const departures = useMemo(
    () => getDayDepartures(network, stationId, lineId, direction, dayStart),
    [network, stationId, lineId, direction, dayStart],
  );

  const directionOptions = lineBoards.map(board => ({
    value: board.direction,
    label: t('common.board.to', { station: getStationName(board.lineTerminusId) }),
  }));

  const controls = (
    <View style={styles.controls}>
      {lineIds.length > 1 && (
        <SegmentedControl
          label={t('station.timetable.line')}
          options={lineIds.map(id => ({ value: id, label: getLineName(id) }))}
          value={lineId}
          onChange={setPickedLineId}
        />
      )}
      {directionOptions.length > 1 ? (
        <SegmentedControl
          label={t('lines.direction')}
          options={directionOptions}
          value={direction}
          onChange={setPickedDirection}
        />
      ) : (
        <Text variant="heading" role="heading" style={styles.onlyDirection}>
          {directionOptions[0].label}
        </Text>
      )}
      <View role="radiogroup" aria-label={t('station.timetable.day')} style={styles.days}>
        {dayOptions.map(option => (
          <Chip
            key={option.dayStart}
            role="radio"
            label={option.label}
            isSelected={option.dayStart === dayStart}
            onPress={() => setPickedDayStart(option.dayStart)}
          />
        ))}
      </View>
      <ExpiredTimetableNotice />
    </View>
  );

  return <HourList departures={departures} isToday={dayStart === todayStart} controls={controls} />;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.md },
  onlyDirection: { padding: spacing.xs },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
