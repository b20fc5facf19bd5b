import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, fadeIn, radii, shadows, spacing } from '../../theme';
import { TextButton } from '../Button';
import { Text } from '../Text';

const TOAST_DURATION_MS = 5000;

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called 5 s after the toast appears or its message changes. */
  onTimeout: () => void;
}

/** A brief message. Pass it to `Screen` as `toast`. */
export function Toast({ message, action, onTimeout }: ToastProps) {
  const styles = useStyles();
  const handleTimeout = useEffectEvent(onTimeout);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Animated.View entering={fadeIn} role="status" style={styles.toast}>
      <View style={styles.message}>
        <Text color="onInverseSurface">{message}</Text>
      </View>
      {action && <TextButton color="inverseAccent" {...action} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.control + 4,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
