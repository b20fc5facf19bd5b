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
          <Text variant="metric" isCentered>
            {value}
          </Text>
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
  pressed: { opacity: 0.6 },
}));
