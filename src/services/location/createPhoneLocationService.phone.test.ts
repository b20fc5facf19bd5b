import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { emitMapLibrePosition, nativeModules } from '../../../test/phone/nativeModules';
import { createPhoneLocationService } from './createPhoneLocationService';

const { MLRNLocationModule, RNCGeolocation, RNDeviceInfo } = nativeModules;

const COORDS = { latitude: 17.4353, longitude: 78.4448, accuracy: 12 };
const FIX = { lat: 17.4353, lon: 78.4448, accuracyMeters: 12, timestamp: 1_800_000_000_500 };

const location = createPhoneLocationService();
let subscriptions = [];

function subscribe(watch) {
  const listener = jest.fn();
  const unsubscribe = watch(listener);
  subscriptions.push(unsubscribe);
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => {
  subscriptions.forEach(unsubscribe => unsubscribe());
  subscriptions = [];
  jest.runAllTimers();
});

describe('watchInForeground', () => {
  const POSITION = {
    coords: COORDS,
    timestamp: Platform.select({ ios: 1_800_000_000.5, android: 1_800_000_000_500 }),
  };

  // MapLibre caches the last position for the life of the process.
  afterEach(() => emitMapLibrePosition(null));

  it('emits a fix with its timestamp in milliseconds', () => {
    const { listener } = subscribe(location.watchInForeground);

    emitMapLibrePosition(POSITION);

    expect(listener.mock.calls).toEqual([[FIX]]);
  });

  it('gives a second listener the last fix', () => {
    subscribe(location.watchInForeground);
    emitMapLibrePosition(POSITION);

    const { listener } = subscribe(location.watchInForeground);

    expect(listener.mock.calls).toEqual([[FIX]]);
  });

  it('drops a repeated position', () => {
    const { listener } = subscribe(location.watchInForeground);

    emitMapLibrePosition(POSITION);
    emitMapLibrePosition(POSITION);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['without a position', null],
    ['with a negative accuracy', { ...POSITION, coords: { ...COORDS, accuracy: -1 } }],
  ])('drops an update %s', (_description, position) => {
    const { listener } = subscribe(location.watchInForeground);

    emitMapLibrePosition(position);

    expect(listener).not.toHaveBeenCalled();
  });

  it('emits nothing after the listener has unsubscribed', () => {
    const { listener, unsubscribe } = subscribe(location.watchInForeground);

    unsubscribe();
    emitMapLibrePosition(POSITION);

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops the native source within a second of the last listener', () => {
    subscribe(location.watchInForeground).unsubscribe();

    jest.advanceTimersByTime(1000);

    expect(MLRNLocationModule.stop).toHaveBeenCalledTimes(1);
  });

  it('restarts the native source between two screens on Android only', () => {
    subscribe(location.watchInForeground).unsubscribe();
    subscribe(location.watchInForeground);

    jest.runAllTimers();

    expect(MLRNLocationModule.stop).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
    expect(MLRNLocationModule.start).toHaveBeenCalledTimes(Platform.select({ android: 2, ios: 1 }));
  });
});

describe('watchInBackground', () => {
  function emitPosition() {
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: COORDS,
      timestamp: 1_800_000_000_500.2,
    });
  }

  function emitError() {
    DeviceEventEmitter.emit('geolocationError', { code: 2, message: 'No location provider' });
  }

  it('configures the library for background updates', () => {
    subscribe(location.watchInBackground);

    expect(RNCGeolocation.setConfiguration.mock.calls[0][0]).toMatchObject(
      Platform.select({
        android: { skipPermissionRequests: true, locationProvider: 'android' },
        ios: { skipPermissionRequests: false, authorizationLevel: 'always' },
      }),
    );
  });

  it('starts one precise watch for all listeners', () => {
    subscribe(location.watchInBackground);
    subscribe(location.watchInBackground);

    expect(RNCGeolocation.startObserving.mock.calls).toEqual([
      [{ enableHighAccuracy: true, distanceFilter: 0 }],
    ]);
  });

  it('emits a fix with its timestamp in whole milliseconds', () => {
    const { listener } = subscribe(location.watchInBackground);

    emitPosition();

    expect(listener.mock.calls).toEqual([[FIX]]);
  });

  it('gives a second listener the last fix', () => {
    subscribe(location.watchInBackground);
    emitPosition();

    const { listener } = subscribe(location.watchInBackground);

    expect(listener.mock.calls).toEqual([[FIX]]);
  });

  it('does not give a new watch the last fix of an earlier one', () => {
    const { unsubscribe } = subscribe(location.watchInBackground);
    emitPosition();
    unsubscribe();

    const { listener } = subscribe(location.watchInBackground);

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops the native watch with the last listener', () => {
    subscribe(location.watchInBackground).unsubscribe();

    expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  it('starts the watch again after an error on Android only', () => {
    subscribe(location.watchInBackground);

    emitError();
    jest.runAllTimers();

    expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(
      Platform.select({ android: 2, ios: 1 }),
    );
  });

  it('emits fixes after an error', () => {
    const { listener } = subscribe(location.watchInBackground);

    emitError();
    jest.runAllTimers();
    emitPosition();

    expect(listener.mock.calls).toEqual([[FIX]]);
  });

  it('does not retry once the last listener has unsubscribed', () => {
    const { unsubscribe } = subscribe(location.watchInBackground);

    emitError();
    unsubscribe();
    jest.runAllTimers();

    expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(1);
  });
});

it('reports that location is switched off', async () => {
  RNDeviceInfo.isLocationEnabled.mockResolvedValueOnce(false);

  expect(await location.isEnabled()).toBe(false);
});

it("opens the location switch on Android and the app's settings on iOS", async () => {
  await location.openSettings();

  expect({
    intents: jest.mocked(Linking.sendIntent).mock.calls.flat(),
    appSettingsCount: jest.mocked(Linking.openSettings).mock.calls.length,
  }).toEqual(
    Platform.select({
      android: { intents: ['android.settings.LOCATION_SOURCE_SETTINGS'], appSettingsCount: 0 },
      ios: { intents: [], appSettingsCount: 1 },
    }),
  );
});
