import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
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
  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton />}
      <View style={styles.texts}>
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
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1 },
});
