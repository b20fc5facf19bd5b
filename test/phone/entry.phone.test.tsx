// These replace the native modules, so they load before any library does.
import { emitMapLibrePosition, nativeModules } from './nativeModules';
import { notifeeNativeModule } from '../notifeeNativeModule';
import './appState';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { getScheduledFixes, parseClockTime, planJourney } from '../fixtures/ride';

const NOW = parseClockTime('09:01');
const NEAR_KUKATPALLY = { latitude: 17.4868, longitude: 78.4096, accuracy: 10 };
const TRIP_URL = 'manzil://trip/KUK/HTC';
const isAndroid = Platform.OS === 'android';

jest.useFakeTimers({ now: NOW });
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const registerApp = jest.spyOn(require('../../src/registerApp'), 'registerApp');

require('../../index');

const [appName, getRootComponent] = registerComponent.mock.calls[0];
const headlessTasks = new Map(registerHeadlessTask.mock.calls);
const stores = registerApp.mock.results[0].value;

async function flushPromises() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Mounts the registered component, as the activity or the scene does. */
async function launchApp(url = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const RootComponent = getRootComponent();
  const root = render(<RootComponent />);
  fireEvent(root.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 44, bottom: 24, left: 0, right: 0 },
    },
  });
  await flushPromises();
  await flushPromises();
}

function layOutMap() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 354, height: 176 } } };
  const options = { includeHiddenElements: true };
  fireEvent(screen.getByTestId('map', options), 'layout', event);
  act(() => screen.getByTestId('native-map-view', options).props.onLayout(event));
  return screen.getByTestId('native-map', options);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(NOW);
});

afterEach(() => act(() => stores.alert.cancelAlert()));

it('registers the component that the native projects start', () => {
  expect(appName).toBe('Manzil');
});

describe('the interface', () => {
  it("shows the nearest station from MapLibre's location", async () => {
    await launchApp();

    act(() =>
      emitMapLibrePosition({ coords: NEAR_KUKATPALLY, timestamp: isAndroid ? NOW : NOW / 1000 }),
    );

    expect(screen.getByText('Kukatpally')).toBeOnTheScreen();
  });

  it('hides the splash screen', async () => {
    await launchApp();

    expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
  });

  it('opens Trip result from a link', async () => {
    await launchApp(TRIP_URL);

    expect(screen.getByText('₹60')).toBeOnTheScreen();
  });

  it('draws the map from the bundled tiles', async () => {
    await launchApp(TRIP_URL);

    const { sources } = JSON.parse(layOutMap().props.mapStyle);

    expect(Object.values(sources).flatMap(source => source.tiles)).toEqual([
      'asset://tiles/{z}/{x}/{y}.pbf',
    ]);
  });

  it("draws the route with MapLibre's components", async () => {
    await launchApp(TRIP_URL);

    const sources = layOutMap().findAllByType('MLRNGeoJSONSource');

    expect(sources.map(({ props }) => props.id)).toEqual(['paths', 'dots']);
  });

  it('schedules a notification for each leg when the rider starts an alert', async () => {
    await launchApp(`${TRIP_URL}/alert`);

    fireEvent.press(screen.getByRole('button', { name: 'Start alert' }));
    await flushPromises();

    const notifications = notifeeNativeModule.createTriggerNotification.mock.calls;
    expect(notifications.map(([{ title }]) => title)).toEqual([
      'Your change should be near',
      'Your stop should be near',
    ]);
  });
});

describe('the alert, with no screen mounted', () => {
  const journey = planJourney('KUK', 'HTC', '09:01');

  /** Delivers the event as the native side does while the app is in the background. */
  async function sendBackgroundEvent(event) {
    if (isAndroid) {
      await headlessTasks.get('app.notifee.notification-event')()(event);
    } else {
      DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
      await flushPromises();
    }
  }

  beforeEach(() => stores.alert.startAlert(journey, 1));

  it('shows a notification for each leg from background location', async () => {
    for (const { lat, lon, timestamp } of getScheduledFixes(journey, '09:01', '09:37')) {
      jest.setSystemTime(timestamp);
      const coords = { latitude: lat, longitude: lon, accuracy: 10 };
      DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp });
      await jest.advanceTimersByTimeAsync(0);
    }

    const titles = notifeeNativeModule.displayNotification.mock.calls
      .filter(([{ android }]) => !android?.asForegroundService)
      .map(([{ title }]) => title);
    expect(titles).toEqual(['Change trains soon', 'Your stop is coming up']);
  });

  it('ends when the background handler receives Cancel', async () => {
    await sendBackgroundEvent({ type: 2, detail: { pressAction: { id: 'cancel-alert' } } });

    expect(await notifeeNativeModule.getTriggerNotificationIds()).toEqual([]);
    expect(nativeModules.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  if (isAndroid) {
    it('starts a foreground service of type location with the bundled icon', () => {
      expect(notifeeNativeModule.displayNotification.mock.calls[0][0].android).toMatchObject({
        asForegroundService: true,
        foregroundServiceTypes: [8],
        smallIcon: 'ic_notification',
      });
    });

    it("keeps the service's task running until the alert ends", async () => {
      const handleTaskEnd = jest.fn();
      const runTask = headlessTasks.get('app.notifee.foreground-service-headless-task')();
      runTask({ notification: {} }).then(handleTaskEnd);

      await flushPromises();
      expect(handleTaskEnd).not.toHaveBeenCalled();

      await stores.alert.cancelAlert();
      expect(handleTaskEnd).toHaveBeenCalledTimes(1);
    });
  }
});
