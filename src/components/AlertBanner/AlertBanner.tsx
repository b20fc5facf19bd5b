import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSetting } from '../../hooks/useSetting';
import { getStationName, joinCaption, joinLabel, type StationScript } from '../../i18n';
import type { AlertBannerState } from '../../stores/alert/types';
import { MIN_TOUCH_SIZE, radii, shadows, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { ScalingPressable } from '../ScalingPressable';
import { Text } from '../Text';

const APPEARANCES = {
  active: { icon: 'bell-ring', background: 'accent', text: 'onAccent' },
  alight: { icon: 'exit-run', background: 'warning', text: 'warningContainer' },
  failing: { icon: 'bell-alert', background: 'danger', text: 'onDanger' },
} satisfies Record<string, { icon: IconName; background: ColorName; text: ColorName }>;

function getContent(
  t: TFunction,
  banner: AlertBannerState,
  isApproaching: boolean,
  script: StationScript,
) {
  const { status, mode, warning } = banner;
  if (status === 'fired' || isApproaching) {
    const title = t('ride.banner.alight', {
      station: getStationName(banner.alightStation, script),
    });
    return { ...APPEARANCES.alight, title, caption: t('ride.banner.alightCaption') };
  }
  const title = t('ride.banner.active', { station: getStationName(banner.destination, script) });
  if (warning === 'notificationsBlocked' || warning === 'notificationFailed') {
    return { ...APPEARANCES.failing, title, caption: t(`ride.banner.warning.${warning}`) };
  }
  const caption = joinCaption(t, [
    t(`ride.banner.mode.${mode}`),
    warning && t(`ride.banner.warning.${warning}`),
  ]);
  return { ...APPEARANCES.active, title, caption };
}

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
  const script = useSetting('stationScript');
  const isApproaching = useStore(controller.state, ({ alert }) => alert?.state === 'approaching');
  const { icon, background, text, title, caption } = getContent(t, banner, isApproaching, script);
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
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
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
          <Text variant={isLargeText ? 'overline' : 'caption'} color={text}>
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
          <Icon name={isFired ? 'check' : 'close'} size={28} color={text} />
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
    boxShadow: shadows.floating,
  },
  link: {
    flex: 1,
    minHeight: 54,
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
