import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InsetsProvider } from '../context/InsetsProvider';
import { ScreenVisibilityProvider } from '../context/ScreenVisibilityContext';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LinesScreen } from '../screens/lines/LinesScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { getTabBarInset, TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** Extends the bottom inset over the floating bar, so that a screen stays clear of both. */
function TabScreenLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <InsetsProvider bottom={getTabBarInset(insets.bottom)}>
      <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>
    </InsetsProvider>
  );
}

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <TabScreenLayout>{children}</TabScreenLayout>;
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Lines" component={LinesScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
    </Tab.Navigator>
  );
}
