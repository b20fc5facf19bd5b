import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ScalingPressable } from '../ScalingPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'floating' | 'tonal' | 'plain';
}

export function IconButton({ icon, label, onPress, variant = 'raised' }: IconButtonProps) {
  const styles = useStyles();
  return (
    <ScalingPressable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} color={variant === 'tonal' ? 'accent' : 'textPrimary'} />
    </ScalingPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tonal: { backgroundColor: colors.accentContainer },
  plain: { backgroundColor: 'transparent' },
}));
