import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { BackButton } from '../IconButton';
import { Text, TextSpan } from '../Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** False on a tab. */
  hasBackButton?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = true,
  trailing,
}: ScreenHeaderProps) {
  const { isLargeText } = useTheme();
  // Between two buttons, large text would have room for one word a line.
  const isStacked = isLargeText && hasBackButton;
  const texts = (
    <View style={!isStacked && styles.inlineTexts}>
      <Text variant="title" role="heading" aria-label={title}>
        {title}
        <TextSpan color="accent">.</TextSpan>
      </Text>
      {subtitle ? (
        <Text variant="overline" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {hasBackButton && <BackButton />}
        {!isStacked && texts}
        {trailing}
      </View>
      {isStacked && texts}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  inlineTexts: { flex: 1 },
});
