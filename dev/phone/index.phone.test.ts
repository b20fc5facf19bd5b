// These replace the native modules, so they load before any library does.
import '../../test/phone/nativeModules';
import { notifeeNativeModule } from '../../test/notifeeNativeModule';
import '../../test/phone/appState';
import { AppRegistry, DevSettings, Linking, NativeModules } from 'react-native';
import { parseInstant } from '../../test/fixtures/network';
import { planJourney } from '../../test/fixtures/ride';

Object.assign(NativeModules.DevSettings, { addListener: jest.fn(), removeListeners: jest.fn() });

/** Outside service hours, so that the entry's clock starts at 09:00, five hours ahead. */
jest.useFakeTimers({ now: parseInstant('2027-01-13T04:00') });
jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
  scriptURL: 'http://127.0.0.1:8081/dev/phone/index.bundle?platform=ios',
});
jest.mocked(Linking.openURL).mockResolvedValue(undefined);
const fetchUrl = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('fetch is offline'));
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem').mockImplementation(() => {});
const registerApp = jest.spyOn(require('../../src/registerApp'), 'registerApp');

require('./index');

const stores = registerApp.mock.results[0].value;
const menuHandlers = new Map(addMenuItem.mock.calls);

beforeAll(() => stores.loaded);

it('registers the component that the native projects start', () => {
  expect(registerComponent.mock.calls[0][0]).toBe('Manzil');
});

it('asks the operator server on the host of Metro for the timetable', async () => {
  await jest.advanceTimersByTimeAsync(0);

  expect(fetchUrl.mock.calls[0][0]).toBe('http://127.0.0.1:8787/network.json');
});

describe('an alert', () => {
  beforeAll(() => stores.alert.startAlert(planJourney('KUK', 'HTC', '09:01'), 1));

  it('has its timed notifications scheduled by the system clock', () => {
    const [, { timestamp }] = notifeeNativeModule.createTriggerNotification.mock.calls[0];

    expect(timestamp).toBeGreaterThan(parseInstant('2027-01-13T04:11'));
    expect(timestamp).toBeLessThan(parseInstant('2027-01-13T04:13'));
  });

  it('is shown by Notifee during a ride from the dev menu', async () => {
    menuHandlers.get('Ride this trip at 30×')();
    await jest.advanceTimersByTimeAsync(80_000);

    const titles = notifeeNativeModule.displayNotification.mock.calls
      .filter(([{ android }]) => !android?.asForegroundService)
      .map(([{ title }]) => title);
    expect(titles).toEqual(['Change trains soon', 'Your stop is coming up']);
  });
});
