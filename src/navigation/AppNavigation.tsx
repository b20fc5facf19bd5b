import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components';
import { useServices, useStores } from '../context/AppContext';
import { useTheme } from '../theme';
import { BannerLayout } from './BannerLayout';
import { createLinking } from './createLinking';
import { RootNavigator } from './RootNavigator';
import { useNavigationTheme } from './useNavigationTheme';

/** A launch link could be the cause of a crash, so recovery starts at Home. */
const HOME_STATE = { routes: [{ name: 'Tabs' }] };

export function AppNavigation() {
  const { t } = useTranslation();
  const { device, notifications } = useServices();
  const { layoutDirection } = useStores();
  const { colors, colorScheme, isRightToLeft } = useTheme();
  const navigationTheme = useNavigationTheme();
  const linking = useMemo(
    () => createLinking(notifications, layoutDirection),
    [notifications, layoutDirection],
  );
  const [hasRecovered, setHasRecovered] = useState(false);
  // iOS can keep a stale native direction after a restart, so the root view sets its own.
  const direction = isRightToLeft ? 'rtl' : 'ltr';

  return (
    <View style={[styles.root, { backgroundColor: colors.background, direction }]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary onError={device.hideSplashScreen} onReset={() => setHasRecovered(true)}>
        <NavigationContainer
          theme={navigationTheme}
          direction={direction}
          linking={linking}
          initialState={hasRecovered ? HOME_STATE : undefined}
          documentTitle={{ formatter: () => t('common.appName') }}
          onReady={device.hideSplashScreen}>
          <BannerLayout>
            <RootNavigator />
          </BannerLayout>
        </NavigationContainer>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
