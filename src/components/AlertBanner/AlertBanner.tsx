import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinLabel } from '../../i18n';
import type { AlertBannerState } from '../../stores/alert/types';
import { MIN_TOUCH_SIZE, radii, shadows, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { ScalingPressable } from '../ScalingPressable';
import { Text } from '../Text';
import { useBannerContent } from './useBannerContent';

/** Shows the arrival alert while it is active or has just fired. A tap opens its journey. */
export function AlertBanner() {
  const banner = useStore(useStores().alert.state, state => state.banner);
  return banner && <Banner banner={banner} />;
}

function Banner({ banner }: { banner: AlertBannerState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  const controller = useStores().alert;
  const { icon, background, border, text, title, caption } = useBannerContent(banner);
  const isFired = banner.status === 'fired';
  useAnnouncement(joinLabel([title, caption]));

  function handleOpen() {
    const { alert } = controller.state.getState();
    if (alert) {
      const { originId, destinationId, routeIndex, progress } = alert;
      navigation.navigate(
        banner.warning === 'notificationsBlocked' ? 'ArrivalAlert' : 'LiveTracking',
        { originId, destinationId, departAt: progress.journey.departAt, routeIndex },
        { pop: true },
      );
    }
  }

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background], borderColor: colors[border] }]}>
      <Pressable
        role="button"
        aria-label={joinLabel([title, caption])}
        onPress={handleOpen}
        style={({ pressed }) => [styles.link, pressed && styles.pressedLink]}>
        {!isLargeText && <Icon name={icon} color={text} />}
        <View style={styles.texts}>
          <Text variant={isLargeText ? 'tag' : 'label'} color={text}>
            {title}
          </Text>
          <Text variant={isLargeText ? 'tag' : 'caption'} color={text}>
            {caption}
          </Text>
        </View>
      </Pressable>
      <ScalingPressable
        aria-label={t(isFired ? 'ride.banner.dismiss' : 'ride.banner.cancel')}
        hitSlop={spacing.xs}
        onPress={() => (isFired ? controller.dismissAlert() : controller.cancelAlert())}
        style={styles.action}>
        <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors[text] }]} />
        {isLargeText ? (
          <Icon name={isFired ? 'check' : 'bell-off'} size={28} color={text} />
        ) : (
          <Text variant="label" color={text}>
            {t(isFired ? 'ride.banner.dismiss' : 'common.cancel')}
          </Text>
        )}
      </ScalingPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    boxShadow: shadows.floating,
  },
  link: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.xs,
  },
  pressedLink: { opacity: 0.75 },
  texts: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  tint: { borderRadius: radii.pill, opacity: 0.12 },
});
