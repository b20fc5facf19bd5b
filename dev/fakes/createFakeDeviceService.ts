import { createEmitter } from '../../src/services/createEmitter';
import type { DeviceService } from '../../src/services/device/DeviceService';

export interface FakeDeviceOptions {
  locale?: string;
  isRightToLeft?: boolean;
  canOpenUrls?: boolean;
}

export interface FakeDeviceService extends DeviceService {
  /** What the app has asked of the device so far. */
  calls: {
    openedUrls: string[];
    sharedTexts: string[];
    restartCount: number;
    isRightToLeftAtNextLaunch: boolean;
  };
  emitAppState(isForeground: boolean): void;
}

export function createFakeDeviceService({
  locale = 'en-IN',
  isRightToLeft = false,
  canOpenUrls = true,
}: FakeDeviceOptions = {}): FakeDeviceService {
  const appStates = createEmitter<boolean>();
  const calls: FakeDeviceService['calls'] = {
    openedUrls: [],
    sharedTexts: [],
    restartCount: 0,
    isRightToLeftAtNextLaunch: isRightToLeft,
  };
  return {
    calls,
    emitAppState: appStates.emit,
    subscribeToAppState: appStates.subscribe,
    getAppVersion: () => '1.0.0',
    getLocale: () => locale,
    isRightToLeft: () => isRightToLeft,
    setRightToLeft(value) {
      calls.isRightToLeftAtNextLaunch = value;
    },
    restartApp() {
      calls.restartCount += 1;
    },
    async hideSplashScreen() {},
    async openUrl(url) {
      if (!canOpenUrls) {
        throw new Error(`No app handles url "${url}"`);
      }
      calls.openedUrls.push(url);
    },
    async shareText(text) {
      calls.sharedTexts.push(text);
    },
  };
}
