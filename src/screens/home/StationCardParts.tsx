import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  DirectionBoardList,
  Divider,
  Icon,
  Text,
  CardFooter,
  type IconName,
} from '../../components';
import { joinLabel } from '../../i18n';
import { spacing } from '../../theme';

interface StationCardHeaderProps {
  overline: string;
  title: string;
  titleIcon?: IconName;
  caption?: string;
  onPress: () => void;
  trailing?: ReactNode;
}

export function StationCardHeader({
  overline,
  title,
  titleIcon,
  caption,
  onPress,
  trailing,
}: StationCardHeaderProps) {
  return (
    <View style={styles.header}>
      <Pressable
        role="button"
        aria-label={joinLabel([overline, title, caption])}
        onPress={onPress}
        style={({ pressed }) => [styles.headerTexts, pressed && styles.pressed]}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <View style={styles.titleLine}>
          <Text variant="title" style={styles.title}>
            {title}
          </Text>
          {titleIcon && <Icon name={titleIcon} size={26} />}
        </View>
        {caption ? (
          <Text variant="overline" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </Pressable>
      {trailing}
    </View>
  );
}

interface StationCardBoardProps {
  stationId: string;
  action: { label: string; onPress: () => void };
}

export function StationCardBoard({ stationId, action }: StationCardBoardProps) {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <DirectionBoardList stationId={stationId} />
      <Divider />
      <CardFooter caption={t('common.board.scheduled')} action={action} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  headerTexts: { flex: 1, minWidth: '60%' },
  pressed: { opacity: 0.6 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
