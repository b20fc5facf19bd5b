import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ScalingPressable } from '../ScalingPressable';
import { Text } from '../Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  color?: ColorName;
  trailingIcon?: IconName;
  isExpanded?: boolean;
}

/** An inline action. It is one line tall, and `hitSlop` completes its touch target. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'accent',
  trailingIcon,
  isExpanded,
}: TextButtonProps) {
  return (
    <ScalingPressable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      hitSlop={spacing.md}
      onPress={onPress}
      style={styles.button}>
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
