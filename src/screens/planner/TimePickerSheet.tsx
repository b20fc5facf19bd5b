import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, ScalingPressable, Sheet, Text } from '../../components';
import { useServices } from '../../context/AppContext';
import {
  DAY_MS,
  getCalendarDayStart,
  getLocalTime,
  getServiceDayStart,
  HOUR_MS,
  MINUTE_MS,
  padTwoDigits,
} from '../../domain';
import { useTimedValue } from '../../hooks/useTimedValue';
import { formatDay, formatTime } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';

export const MINUTE_STEP = 5;

const DAY_OFFSETS = Array.from({ length: 7 }, (_, index) => index);
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => index * MINUTE_STEP);

interface TimePickerSheetProps {
  title: string;
  instant: number;
  onChange: (instant: number) => void;
  onClose: () => void;
}

/** Picks a day of the coming week and a time, in Hyderabad time whatever the phone's zone. */
export function TimePickerSheet({ title, instant, onChange, onClose }: TimePickerSheetProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const todayStart = useTimedValue(getCalendarDayStart);
  const selectedDayStart = getCalendarDayStart(instant);
  const { hour, minute } = getLocalTime(instant);

  /** In the evening, an hour after midnight means the coming night. */
  function handleHourSelect(selectedHour: number) {
    const selectedInstant = instant + (selectedHour - hour) * HOUR_MS;
    const isLastNight = selectedInstant < getServiceDayStart(clock.now());
    onChange(isLastNight ? selectedInstant + DAY_MS : selectedInstant);
  }

  return (
    <Sheet
      title={t('common.captionPair', { first: title, second: formatTime(instant) })}
      onClose={onClose}>
      <ChipRow>
        {DAY_OFFSETS.map(offset => todayStart + offset * DAY_MS).map(dayStart => (
          <Chip
            key={dayStart}
            role="radio"
            label={formatDay(t, dayStart, todayStart)}
            isSelected={dayStart === selectedDayStart}
            onPress={() => onChange(instant + dayStart - selectedDayStart)}
          />
        ))}
      </ChipRow>
      <NumberGrid
        label={t('planner.hour')}
        values={HOURS}
        selectedValue={hour}
        onSelect={handleHourSelect}
      />
      <NumberGrid
        label={t('planner.minute')}
        values={MINUTES}
        selectedValue={minute}
        onSelect={value => onChange(instant + (value - minute) * MINUTE_MS)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  onSelect: (value: number) => void;
}

function NumberGrid({ label, values, selectedValue, onSelect }: NumberGridProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map(value => (
          <ScalingPressable
            key={value}
            role="radio"
            aria-label={`${label} ${padTwoDigits(value)}`}
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[styles.cell, value === selectedValue && styles.selectedCell]}>
            <Text variant="bodyStrong" color={value === selectedValue ? 'onAccent' : 'textPrimary'}>
              {padTwoDigits(value)}
            </Text>
          </ScalingPressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  group: { gap: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  cell: {
    width: isLargeText ? '25%' : '16.66%',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
