import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStores } from '../../context/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { createThemedStyles, fadeIn, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** Lists the service notices that the rider has not dismissed, newest first. */
export function ServiceNotices() {
  const { notices } = useStores();
  const language = useSetting('uiLanguage');
  return useStore(notices, state => state.value)
    .filter(notice => !notice.isDismissed)
    .map(({ id, text }) => (
      <NoticeCard
        key={id}
        text={text[language] ?? text.en}
        onDismiss={() => notices.dismissNotice(id)}
      />
    ));
}

interface NoticeCardProps {
  text: string;
  onDismiss: () => void;
}

function NoticeCard({ text, onDismiss }: NoticeCardProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Animated.View entering={fadeIn} style={styles.card}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name="bullhorn-outline" color="warning" />
        </View>
      )}
      <View accessible style={styles.texts}>
        <Text variant="bodyStrong" color="warning">
          {t('feeds.noticeTitle')}
        </Text>
        <Text variant="caption" color="warning">
          {t('feeds.operatorText', { text })}
        </Text>
      </View>
      <IconButton
        icon="close"
        label={t('feeds.dismissNotice')}
        variant="plain"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.warningContainer,
  },
  icon: { paddingTop: spacing.md, paddingEnd: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.md },
}));
