import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMinutesUntil } from '../../domain';
import { formatTime } from '../../i18n';
import { spacing } from '../../theme';
import { Text } from '../Text';

const MAX_COUNTDOWN_MINUTES = 59;

/** What a rider reads for the time until an instant. It changes at most once a minute. */
export type CountdownValue =
  { kind: 'now' } | { kind: 'minutes'; minutes: number } | { kind: 'clockTime'; time: string };

export function getCountdownValue(instant: number, now: number): CountdownValue {
  const minutes = getMinutesUntil(instant, now);
  if (minutes < 1) {
    return { kind: 'now' };
  }
  return minutes <= MAX_COUNTDOWN_MINUTES
    ? { kind: 'minutes', minutes }
    : { kind: 'clockTime', time: formatTime(instant) };
}

/** Returns the countdown for a screen reader, with "minutes" in full. */
export function getCountdownLabel(t: TFunction, value: CountdownValue): string {
  switch (value.kind) {
    case 'now':
      return t('common.board.now');
    case 'minutes':
      return t('common.minutesLabel', { count: value.minutes });
    case 'clockTime':
      return value.time;
  }
}

export function Countdown({ value }: { value: CountdownValue }) {
  const { t } = useTranslation();
  if (value.kind !== 'minutes') {
    return <Text variant="metric">{getCountdownLabel(t, value)}</Text>;
  }
  return (
    <View style={styles.countdown}>
      <Text variant="metric">{value.minutes}</Text>
      <Text variant="caption" color="textSecondary">
        {t('common.minuteUnit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
