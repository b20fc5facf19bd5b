import { Pressable, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { Text } from '../Text';

export interface Metric {
  value: string;
  label: string;
  accessibilityLabel: string;
}

interface MetricGroupProps {
  metrics: Metric[];
  onPress: () => void;
}

/** A row of figures, each with its caption. Pressing one opens their details. */
export function MetricGroup({ metrics, onPress }: MetricGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {metrics.map(({ value, label, accessibilityLabel }, index) => (
        <Pressable
          key={label}
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={({ pressed }) => [
            styles.metric,
            index > 0 && styles.laterMetric,
            pressed && styles.pressed,
          ]}>
          <View style={styles.value}>
            <Text variant="metric" isCentered>
              {value}
            </Text>
          </View>
          <Text variant="overline" color="textSecondary" isCentered>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  group: isLargeText
    ? { paddingHorizontal: spacing.lg }
    : { flexDirection: 'row', paddingVertical: 10 },
  metric: isLargeText
    ? { paddingVertical: spacing.sm }
    : { flexGrow: 1, flexShrink: 1, minWidth: '26%', minHeight: 48, paddingHorizontal: spacing.xs },
  laterMetric: isLargeText
    ? { borderTopWidth: 1, borderColor: colors.border }
    : { borderStartWidth: 1, borderColor: colors.border },
  // Values in different scripts differ in height, and their captions stay level.
  value: { flexGrow: 1, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
}));
