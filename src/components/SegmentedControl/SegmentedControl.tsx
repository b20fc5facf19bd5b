import { Pressable, View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Text } from '../Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              options.length === 2 && styles.wideSegment,
              isSelected && styles.selectedSegment,
              pressed && styles.pressedSegment,
            ]}>
            <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'} isCentered>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    padding: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: isLargeText ? undefined : 1,
    minHeight: 40,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  wideSegment: { paddingHorizontal: spacing.md },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
  pressedSegment: { opacity: 0.7 },
}));
