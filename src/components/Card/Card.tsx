import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded = false, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row's share of a card, for a virtualized list whose rows together look like a `ListCard`. */
export function CardSegment({ isFirst, isLast, hasDivider = true, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {hasDivider && !isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
  segment: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSegment: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  lastSegment: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
}));
