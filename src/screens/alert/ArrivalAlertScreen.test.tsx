import { act, screen } from '@testing-library/react-native';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeNotificationService } from '../../../dev/fakes/createFakeNotificationService';
import { createFakePermissionService } from '../../../dev/fakes/createFakePermissionService';
import { parseClockTime, planJourney } from '../../../test/fixtures/ride';
import { flushPromises, pressControl, renderApp } from '../../../test/renderApp';
import {
  ALERT_URL,
  removeStationByUpdate,
  rideUntil,
  setClockTime,
  startJourneyAlert,
} from '../../../test/rideApp';

function renderSetup({ clockTime = '09:01', notificationOptions = {}, ...options } = {}) {
  const clock = createFakeClock(parseClockTime(clockTime));
  const notifications = createFakeNotificationService(clock, notificationOptions);
  return renderApp({ url: ALERT_URL, clock, notifications, position: null, ...options });
}

function getStopLabels() {
  return screen.getAllByRole('listitem').map(stop => stop.props['aria-label']);
}

function getAlert(stores) {
  return stores.alert.state.getState().alert;
}

describe('the route', () => {
  it('rings one station before the transfer and the destination by default', async () => {
    await renderSetup();

    expect(getStopLabels()).toEqual([
      'Kukatpally, 09:02',
      'S. R. Nagar, 09:11, Rings to change',
      'Ameerpet, 09:20',
      'Durgam Cheruvu, 09:35, Rings',
      'HITEC City, 09:37',
    ]);
  });

  it('rings a station earlier with a lead of 2', async () => {
    await renderSetup();

    await pressControl('2 stations before', 'radio');

    expect(getStopLabels()).toContain('Madhapur, 09:33, Rings');
  });

  it('rings after leaving on a ride of one stop', async () => {
    await renderSetup({ url: 'manzil://trip/KUK/BLR/alert' });

    expect(getStopLabels()[0]).toBe('Kukatpally, 09:02, Rings after leaving');
  });
});

describe('starting', () => {
  it('opens Live tracking under the banner', async () => {
    await renderSetup();

    await pressControl('Start alert');

    expect(screen.getByText('Alert on for HITEC City')).toBeOnTheScreen();
    expect(screen.getByText('Take the Red Line')).toBeOnTheScreen();
  });

  it('fires a notification when the rider reaches the station before the destination', async () => {
    const { services, stores } = await renderSetup();
    await pressControl('Start alert');

    await rideUntil(services, '09:35:30');

    expect(services.notifications.getShownNotifications().map(({ title }) => title)).toEqual([
      'Change trains soon',
      'Your stop is coming up',
    ]);
    expect(getAlert(stores).state).toBe('fired');
  });

  it('follows the train of the next station that a rider on board names last', async () => {
    const { services } = await renderSetup({
      clockTime: '09:07:30',
      url: 'manzil://trip/KUK/HTC/alert',
      permissions: createFakePermissionService('blocked'),
    });
    await pressControl('Choose next station');
    await pressControl('Madhapur');
    await pressControl('Choose next station');
    await pressControl('Erragadda');

    await pressControl('Start alert');
    await setClockTime(services, '09:12');

    expect(services.notifications.getShownNotifications().map(({ title }) => title)).toEqual([
      'Your change should be near',
    ]);
  });

  it('explains a refusal by the phone and starts nothing', async () => {
    const { services } = await renderSetup();
    services.notifications.failures.schedule = true;

    await pressControl('Start alert');

    expect(screen.getByText('Your phone didn’t accept the alert')).toBeOnTheScreen();
    expect(screen.queryByText('Alert on for HITEC City')).toBeNull();
  });

  it('offers the next train when the journey is over', async () => {
    await renderSetup({ clockTime: '10:00' });
    expect(screen.getByText('This trip is over')).toBeOnTheScreen();

    await pressControl('Use the next train');

    expect(getStopLabels()[0]).toMatch(/^Kukatpally, 10:0/);
  });

  it('says from when a journey that is too far ahead can start', async () => {
    await renderSetup({ clockTime: '06:00' });

    expect(screen.getByText(/You can start this one from 06:38 \(Today\)/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start alert' })).toBeDisabled();
  });
});

describe('permissions', () => {
  it('explains and starts no alert when the rider denies notifications', async () => {
    const notificationOptions = { permission: 'requestable', requestResult: 'blocked' };
    const { stores } = await renderSetup({ notificationOptions });

    await pressControl('Start alert');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(getAlert(stores)).toBeNull();
  });

  it('opens the settings for blocked notifications', async () => {
    const { services } = await renderSetup({ notificationOptions: { permission: 'blocked' } });

    await pressControl('Allow, Notifications');

    expect(services.notifications.getOpenedSettingsCount()).toBe(1);
  });

  it('reads them again when the app returns to the foreground', async () => {
    const { services } = await renderSetup({ notificationOptions: { permission: 'blocked' } });

    services.notifications.setSettings({ permission: 'granted' });
    act(() => services.device.emitAppState(true));
    await flushPromises();

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it.each([
    ['blocked', 'Off, so it rings by the timetable'],
    ['approximate', 'Only approximate, so it rings by the timetable'],
    ['foreground', 'Only while the app is open, so it rings by the timetable'],
  ])('states the timetable fallback when location is %s', async (permission, text) => {
    await renderSetup({ permissions: createFakePermissionService(permission) });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('warns of a late alert without exact alarms', async () => {
    await renderSetup({ notificationOptions: { canScheduleExactly: false } });

    expect(screen.getByText('Off, so the alert may be late')).toBeOnTheScreen();
  });
});

describe('the test sound', () => {
  it('plays until the rider stops it', async () => {
    const { services } = await renderSetup();
    await pressControl('Test, Sound');
    expect(services.notifications.getVisibleIds()).toHaveLength(1);

    await pressControl('Stop, Sound');

    expect(services.notifications.getVisibleIds()).toEqual([]);
  });

  it('stops when the rider leaves', async () => {
    const { services } = await renderSetup();
    await pressControl('Test, Sound');

    await pressControl('Back');

    expect(services.notifications.getVisibleIds()).toEqual([]);
  });

  it('does not silence an alert that fires as soon as it starts', async () => {
    const { services } = await renderSetup({ clockTime: '09:36' });
    await pressControl('Choose next station');
    await pressControl('HITEC City');
    await pressControl('Test, Sound');

    await pressControl('Start alert');

    expect(services.notifications.getVisibleIds()).toHaveLength(1);
    expect(screen.getByText('Get off at HITEC City')).toBeOnTheScreen();
  });
});

describe('with an active alert', () => {
  async function startSecondAlert() {
    const { stores } = await renderSetup();
    await startJourneyAlert(stores, planJourney('KUK', 'NAM', '09:01'));
    await pressControl('Start alert');
  }

  it('keeps it when the rider declines to replace it', async () => {
    await startSecondAlert();

    await pressControl('Keep it');

    expect(screen.getByText('Alert on for Nampally')).toBeOnTheScreen();
  });

  it('replaces it when the rider agrees', async () => {
    await startSecondAlert();

    await pressControl('Replace');

    expect(screen.getByText('Alert on for HITEC City')).toBeOnTheScreen();
  });

  it('changes the lead of the same journey without asking', async () => {
    const { stores } = await renderSetup();
    await startJourneyAlert(stores);
    await pressControl('2 stations before', 'radio');

    await pressControl('Update alert');

    expect(getAlert(stores).leadStations).toBe(2);
  });
});

it('starts after an update has removed the destination', async () => {
  const app = await renderSetup();
  await removeStationByUpdate(app, 'HTC');

  await pressControl('Start alert');

  expect(getAlert(app.stores).state).toBe('armed');
});
