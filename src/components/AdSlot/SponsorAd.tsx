import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/AppContext';
import { getServiceDate } from '../../domain';
import { useNetwork } from '../../hooks/useNetwork';
import { useTimedValue } from '../../hooks/useTimedValue';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { ScalingPressable } from '../ScalingPressable';
import { Text } from '../Text';

/** Shows the first sponsor banner of the network document that has not expired. */
export function SponsorAd() {
  const { t } = useTranslation();
  const { device } = useServices();
  const styles = useStyles();
  const serviceDate = useTimedValue(getServiceDate);
  const banner = useNetwork().document.sponsorBanners?.find(item => item.expiresOn >= serviceDate);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (!banner) {
    return null;
  }
  const { sponsorName, url } = banner;
  const text = failedUrl === url ? t('feeds.adLinkFailed') : banner.text;

  function handlePress() {
    setFailedUrl(null);
    device.openUrl(url).catch(() => setFailedUrl(url));
  }

  // The slot does not scroll, so an ad that grew with the font scale would displace the content.
  return (
    <ScalingPressable
      role="link"
      aria-label={t('feeds.adLabel', { sponsor: sponsorName, text })}
      onPress={handlePress}
      style={styles.banner}>
      <View style={styles.texts}>
        <Text variant="tag" isScalable={false}>
          {t('feeds.adHeading', { sponsor: sponsorName })}
        </Text>
        <Text variant="caption" color="textSecondary" isScalable={false}>
          {t('feeds.operatorText', { text })}
        </Text>
      </View>
      <Icon name="open-in-new" size={18} color="textSecondary" />
    </ScalingPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
