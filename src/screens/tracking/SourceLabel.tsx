import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { StatusLabel, Text } from '../../components';
import { useIsScreenVisible } from '../../context/ScreenVisibilityContext';
import { SECOND_MS } from '../../domain';
import { useTimedValue } from '../../hooks/useTimedValue';
import { joinCaption } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { useTrackingValue, type SessionProps } from './useTrackingSession';

const PULSE_DURATION_MS = 1400;
const MAX_AGE_IN_SECONDS = 179;

/** Says where the position comes from, and how old the newest one is. */
export function SourceLabel({ session }: SessionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useTrackingValue(session, ({ view }) => view.source);
  const updatedAt = useTrackingValue(session, ({ view }) => view.updatedAt);

  const age = useTimedValue(now => {
    if (updatedAt === null) {
      return null;
    }
    const ageSec = Math.max(0, Math.floor((now - updatedAt) / SECOND_MS));
    return ageSec <= MAX_AGE_IN_SECONDS
      ? t('ride.tracking.updatedSeconds', { count: ageSec })
      : t('ride.tracking.updatedMinutes', { count: Math.floor(ageSec / 60) });
  });

  if (source === 'timetable') {
    return <StatusLabel icon="clock-outline" label={age ?? t('ride.tracking.source.timetable')} />;
  }
  return (
    <View style={styles.pill}>
      <PulsingDot />
      <Text variant="tag" color="accent" style={styles.label}>
        {joinCaption(t, [t(`ride.tracking.source.${source}`), age])}
      </Text>
    </View>
  );
}

function PulsingDot() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isPulsing = useIsScreenVisible() && !isMotionReduced;
  const pulseProgress = useSharedValue(0);
  const haloStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - pulseProgress.get()),
    transform: [{ scale: 1 + pulseProgress.get() * 1.4 }],
  }));

  useEffect(() => {
    pulseProgress.set(0);
    if (isPulsing) {
      pulseProgress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
      return () => cancelAnimation(pulseProgress);
    }
  }, [isPulsing, pulseProgress]);

  return (
    <View style={styles.dot}>
      <Animated.View style={[styles.dot, haloStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.control,
    backgroundColor: colors.accentContainer,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
