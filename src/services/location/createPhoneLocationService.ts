import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { createBackgroundWatcher } from './createBackgroundWatcher';
import type { LocationService } from './LocationService';
import { watchInForeground } from './watchInForeground';

export function createPhoneLocationService(): LocationService {
  return {
    watchInForeground,
    watchInBackground: createBackgroundWatcher(),
    isEnabled: isLocationEnabled,
    openSettings: openLocationSettings,
  };
}

/** iOS has no public link to its location switch, so the app's own settings open there. */
function openLocationSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
