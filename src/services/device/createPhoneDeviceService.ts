import { I18nManager, Linking, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import Restart from 'react-native-restart';
import type { DeviceService } from './DeviceService';
import { subscribeToAppState } from './subscribeToAppState';

/** Android writes the layout direction to disk asynchronously, and a restart kills the process. */
const RESTART_DELAY_MS = 300;

export function createPhoneDeviceService(): DeviceService {
  return {
    subscribeToAppState,
    getAppVersion: getVersion,
    getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    isRightToLeft: () => I18nManager.isRTL,
    setRightToLeft(isRightToLeft) {
      // With allowRTL(true), a phone set to Urdu would mirror the English interface too.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
    },
    restartApp() {
      setTimeout(() => Restart.restart(), RESTART_DELAY_MS);
    },
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
