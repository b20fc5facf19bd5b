import { StyleSheet, View } from 'react-native';
import type { Line } from '../../domain';
import { useNames } from '../../hooks/useNames';
import { spacing, type TextVariant } from '../../theme';
import { Text } from '../Text';

const SIZES = {
  small: { side: 18, variant: 'tag' },
  medium: { side: 26, variant: 'label' },
  large: { side: 38, variant: 'metric' },
} satisfies Record<string, { side: number; variant: TextVariant }>;

type BadgeSize = keyof typeof SIZES;

/** A line's letter on its colour. */
export function LineBadge({ line, size = 'medium' }: { line: Line; size?: BadgeSize }) {
  const { getLineName } = useNames();
  const { side, variant } = SIZES[size];
  const shape = { minWidth: side, height: side, borderRadius: side * 0.32 };
  return (
    <View
      accessible
      role="img"
      aria-label={getLineName(line.id)}
      style={[styles.badge, shape, { backgroundColor: line.colorHex }]}>
      <Text variant={variant} color="onLine" isScalable={false}>
        {line.code}
      </Text>
    </View>
  );
}

interface LineBadgeGroupProps {
  lines: readonly Line[];
  size?: BadgeSize;
  /** Puts the badges in a column, so that the names beside them stay aligned. */
  isStacked?: boolean;
}

export function LineBadgeGroup({ lines, size, isStacked = false }: LineBadgeGroupProps) {
  return (
    <View style={[styles.group, isStacked && styles.stackedGroup]}>
      {lines.map((line, index) => (
        <LineBadge key={index} line={line} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  stackedGroup: { flexDirection: 'column' },
  group: { flexDirection: 'row', gap: spacing.xs },
});
