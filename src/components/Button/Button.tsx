import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, radii, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ScalingPressable } from '../ScalingPressable';
import { Text } from '../Text';

const LABEL_COLORS = {
  primary: 'onAccent',
  tonal: 'accent',
  outline: 'textPrimary',
  disabled: 'textSecondary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal' | 'outline';
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <ScalingPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[appearance], style]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </ScalingPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentContainer },
  outline: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.border },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
