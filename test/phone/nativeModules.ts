/**
 * Replaces the native side of the device libraries, so that their real JavaScript runs. Import this
 * file before any of them.
 */
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { mapLibreNativeModules } from '../mapLibreNativeModules';

const storedValues = new Map<string, string>();

function createEventMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

export const nativeModules = {
  ...mapLibreNativeModules,
  RNAsyncStorage: {
    getValues: jest.fn(async (database: string, keys: string[]) =>
      keys.map(key => ({ key, value: storedValues.get(`${database}/${key}`) ?? null })),
    ),
    setValues: jest.fn(async (database: string, entries: { key: string; value: string }[]) => {
      entries.forEach(({ key, value }) => storedValues.set(`${database}/${key}`, value));
    }),
  },
  RNBootSplash: { getConstants: () => ({ darkModeEnabled: false }), hide: jest.fn(async () => {}) },
  RNCGeolocation: {
    ...createEventMethods(),
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNDeviceInfo: {
    ...createEventMethods(),
    appVersion: '1.0.0',
    isLocationEnabled: jest.fn(async () => true),
  },
  // Every permission is granted unless a test changes these.
  RNPermissions: {
    check: jest.fn(async (_permission: string) => 'granted'),
    request: jest.fn(async (_permission: string) => 'granted'),
    checkMultiple: jest.fn(grantPermissions),
    requestMultiple: jest.fn(grantPermissions),
    checkLocationAccuracy: jest.fn(async () => 'full'),
    requestLocationAccuracy: jest.fn(async (_purposeKey: string) => 'full'),
    openSettings: jest.fn(async () => {}),
  },
  RNRestart: { restart: jest.fn() },
};

async function grantPermissions(permissions: string[]) {
  return Object.fromEntries(permissions.map(permission => [permission, 'granted']));
}

nativeModules.MLRNLocationModule.onUpdate.mockImplementation(listener =>
  DeviceEventEmitter.addListener('MLRNLocationModule.onUpdate', listener),
);

Object.assign(NativeModules, nativeModules);

export function emitMapLibrePosition(position: object | null) {
  DeviceEventEmitter.emit('MLRNLocationModule.onUpdate', position);
}
