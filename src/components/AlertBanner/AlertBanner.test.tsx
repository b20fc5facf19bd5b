import { act, screen } from '@testing-library/react-native';
import { createFakePermissionService } from '../../../dev/fakes/createFakePermissionService';
import { flushPromises, pressControl, renderApp, restartApp } from '../../../test/renderApp';
import { rideUntil, setClockTime, startJourneyAlert } from '../../../test/rideApp';

const TITLE = 'Alert on for HITEC City';

async function renderWithAlert(options = {}) {
  const app = await renderApp({ url: 'manzil://plan', position: null, ...options });
  await startJourneyAlert(app.stores);
  return app;
}

async function changeNotificationSettings({ device, notifications }, settings) {
  notifications.setSettings(settings);
  act(() => device.emitAppState(true));
  await flushPromises();
}

it.each(['', 'map', 'stations/AME', 'saved'])('shows with Cancel on "/%s"', async path => {
  await renderWithAlert({ url: `manzil://${path}` });

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel alert' })).toBeOnTheScreen();
});

it('is back after a restart', async () => {
  const { services } = await renderWithAlert();

  await restartApp(services);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('cancels the alert and its timed notifications', async () => {
  const { services } = await renderWithAlert();

  await pressControl('Cancel alert');

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(services.notifications.getScheduledNotifications()).toEqual([]);
});

it('opens the alert’s own journey after its train has left', async () => {
  const { services } = await renderWithAlert();
  await setClockTime(services, '09:07:20');

  await pressControl(/^Alert on for HITEC City/);

  expect(screen.getByRole('heading', { name: 'Erragadda' })).toBeOnTheScreen();
});

it('says that it follows the rider’s location', async () => {
  const { services } = await renderWithAlert();

  await rideUntil(services, '09:02');

  expect(screen.getByText('Following your location')).toBeOnTheScreen();
});

it('says that it rings by the timetable without background location', async () => {
  await renderWithAlert({ permissions: createFakePermissionService('foreground') });

  expect(screen.getByText('Rings by the timetable')).toBeOnTheScreen();
});

it('warns that it may be late without exact alarms', async () => {
  const { services } = await renderWithAlert();

  await changeNotificationSettings(services, { canScheduleExactly: false });

  expect(screen.getByText('Rings by the timetable · may be late')).toBeOnTheScreen();
});

it('leads to the fix when notifications are switched off during the ride', async () => {
  const { services } = await renderWithAlert();
  await changeNotificationSettings(services, { permission: 'blocked' });

  await pressControl(/Notifications are off, so it can’t ring/);

  expect(screen.getByRole('button', { name: 'Allow, Notifications' })).toBeOnTheScreen();
});

it('says where to get off once the alert has fired', async () => {
  const { services } = await renderWithAlert();

  await setClockTime(services, '09:36');

  expect(screen.getByText('Get off at HITEC City')).toBeOnTheScreen();
  expect(screen.getByText('The stop after Durgam Cheruvu')).toBeOnTheScreen();
});

it('stops the sound and goes away on OK', async () => {
  const { services } = await renderWithAlert();
  await setClockTime(services, '09:36');

  await pressControl('OK');

  expect(screen.queryByText('Get off at HITEC City')).toBeNull();
  expect(services.notifications.getVisibleIds()).toEqual([]);
});
