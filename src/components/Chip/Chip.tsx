import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ScalingPressable } from '../ScalingPressable';
import { Text } from '../Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  icon,
  isSelected = false,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <ScalingPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </ScalingPressable>
  );
}

/** A row of chips that scrolls sideways, past the gutter of its parent. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  label: { flexShrink: 1 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
