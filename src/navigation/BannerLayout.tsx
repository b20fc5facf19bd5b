import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertBanner, StorageFailureBanner } from '../components';
import { InsetsProvider } from '../context/InsetsProvider';
import { spacing } from '../theme';

/** Floats the app-wide banners above every screen, and extends the screens' top inset past them. */
export function BannerLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const margin = bannerHeight > 0 ? spacing.xs : 0;

  return (
    <>
      <InsetsProvider top={insets.top + bannerHeight + 2 * margin}>{children}</InsetsProvider>
      <View
        onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
        style={[styles.banners, { top: insets.top + margin }]}>
        <AlertBanner />
        <StorageFailureBanner />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banners: { position: 'absolute', start: spacing.md, end: spacing.md, gap: spacing.xs },
});
