import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ScreenVisibilityProvider } from '../context/ScreenVisibilityContext';
import { ArrivalAlertScreen } from '../screens/alert/ArrivalAlertScreen';
import { LineScreen } from '../screens/lines/LineScreen';
import { NearbyScreen } from '../screens/nearby/NearbyScreen';
import { NotFoundScreen } from '../screens/notFound/NotFoundScreen';
import { PhasesScreen } from '../screens/phases/PhasesScreen';
import { PlannerScreen } from '../screens/planner/PlannerScreen';
import { SavedTripsScreen } from '../screens/saved/SavedTripsScreen';
import { StationSearchScreen } from '../screens/search/StationSearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StationScreen } from '../screens/station/StationScreen';
import { TimetableScreen } from '../screens/station/TimetableScreen';
import { LiveTrackingScreen } from '../screens/tracking/LiveTrackingScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 the back swipe covers the whole screen by default, where it would take a map's pan.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>;
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Planner" component={PlannerScreen} />
      <Stack.Screen name="StationSearch" component={StationSearchScreen} />
      <Stack.Screen name="Trip" component={TripScreen} />
      <Stack.Screen name="LiveTracking" component={LiveTrackingScreen} />
      <Stack.Screen name="ArrivalAlert" component={ArrivalAlertScreen} />
      <Stack.Screen name="Line" component={LineScreen} />
      <Stack.Screen name="Station" component={StationScreen} />
      <Stack.Screen name="Timetable" component={TimetableScreen} />
      <Stack.Screen name="Nearby" component={NearbyScreen} />
      <Stack.Screen name="Phases" component={PhasesScreen} />
      <Stack.Screen name="SavedTrips" component={SavedTripsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
