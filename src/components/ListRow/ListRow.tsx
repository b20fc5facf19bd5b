import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { createThemedStyles, spacing, type TextVariant } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface ListRowContentProps {
  title: ReactNode;
  titleVariant?: TextVariant;
  /** Badges or labels after the title. They wrap below it when the row is narrow. */
  titleAccessory?: ReactNode;
  subtitle?: ReactNode;
  subtitleVariant?: TextVariant;
  leading?: ReactNode;
  /** A value or an action at the end. With large text it moves below the subtitle. */
  trailing?: ReactNode;
  trailingIcon?: IconName;
}

interface ListRowProps
  extends ListRowContentProps, Pick<AccessibilityProps, 'aria-label' | 'aria-expanded'> {
  onPress?: () => void;
}

/** The layout of `ListRow`, for a row that brings its own pressable. */
export function ListRowContent({
  title,
  titleVariant = 'bodyStrong',
  titleAccessory,
  subtitle,
  subtitleVariant = 'caption',
  leading,
  trailing,
  trailingIcon,
}: ListRowContentProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant={titleVariant} style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </View>
          {subtitle ? (
            <Text variant={subtitleVariant} color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="textSecondary" />}
    </View>
  );
}

/** A row of a card. With `onPress` or `aria-label`, a screen reader reads it as one item. */
export function ListRow({
  onPress,
  'aria-label': label,
  'aria-expanded': isExpanded,
  ...contentProps
}: ListRowProps) {
  const styles = useStyles();
  const content = <ListRowContent {...contentProps} />;

  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressed}>
        {content}
      </Pressable>
    );
  }
  if (label) {
    return (
      <View accessible role="group" aria-label={label}>
        {content}
      </View>
    );
  }
  return content;
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  body: isLargeText
    ? { flex: 1, gap: spacing.xs }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: isLargeText ? { gap: 2 } : { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  trailing: isLargeText
    ? { alignItems: 'flex-start' }
    : { alignItems: 'flex-end', maxWidth: '50%' },
}));
