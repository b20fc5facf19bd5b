import { readFileSync } from 'node:fs';
import {
  createAlertTestApp,
  createAppWithAlert,
  flushPromises,
} from '../../../test/alert/createAlertTestApp';
import { network } from '../../../test/fixtures/network';
import { removeStation } from '../../../test/fixtures/networkEdits';
import {
  getScheduledFixes,
  getStationFixes,
  parseClockTime,
  planJourney,
} from '../../../test/fixtures/ride';
import { buildNetwork } from '../../domain';

// Kukatpally 09:02:04, S. R. Nagar 09:11:59, Ameerpet 09:14:29.
const journey = planJourney('KUK', 'AME', '09:01');
// The same train, then Ameerpet 09:20:45, Durgam Cheruvu 09:35:49, HITEC City 09:37:36.
const transferJourney = planJourney('KUK', 'HTC', '09:01');
const startAt = parseClockTime('09:01');

async function resumeApp(app) {
  app.device.emitAppState(true);
  await flushPromises();
}

describe('starting', () => {
  it('schedules one timed notification for each ride', async () => {
    const app = await createAppWithAlert(transferJourney, '09:01');

    expect(app.getScheduledTimes()).toEqual(['09:11:59', '09:35:49']);
  });

  it('links each notification to Live tracking of the journey', async () => {
    const app = await createAlertTestApp({ startAt });

    await app.controller.startAlert(journey, 1, { routeIndex: 1 });

    expect(app.notifications.getScheduledNotifications()[0].url).toBe(
      'manzil://trip/KUK/AME/live?departAt=1799811124000&routeIndex=1',
    );
  });

  it('asks for both permissions', async () => {
    const app = await createAppWithAlert(journey, '09:01', {
      locationPermission: 'requestable',
      notifications: { permission: 'requestable' },
    });

    expect(app.controller.state.getState().requirements).toMatchObject({
      notificationPermission: 'granted',
      locationPermission: 'background',
    });
  });

  it('starts nothing when the rider denies notifications', async () => {
    const app = await createAlertTestApp({
      startAt,
      notifications: { permission: 'requestable', requestResult: 'blocked' },
    });

    expect(await app.controller.startAlert(journey, 1)).toBe('notificationsDenied');
    expect([app.getAlert(), app.getScheduledTimes()]).toEqual([null, []]);
  });

  it.each([
    ['noRide', planJourney('PRG', 'JBS', '09:01')],
    ['journeyEnded', planJourney('KUK', 'AME', '08:00')],
    ['journeyTooFarAhead', planJourney('KUK', 'AME', '12:00')],
  ])('refuses with %s', async (result, refusedJourney) => {
    const app = await createAlertTestApp({ startAt });

    expect(await app.controller.startAlert(refusedJourney, 1)).toBe(result);
  });

  it('starts one alert for two simultaneous calls', async () => {
    const { controller } = await createAlertTestApp({ startAt });

    const results = await Promise.all([
      controller.startAlert(journey, 1),
      controller.startAlert(journey, 1),
    ]);

    expect(results).toEqual(['started', 'alertActive']);
  });

  it('replaces the notifications of the active alert when told to', async () => {
    const app = await createAppWithAlert(transferJourney, '09:01');

    await app.controller.startAlert(journey, 2, { shouldReplace: true });

    expect(app.getScheduledTimes()).toEqual(['09:10:27']);
  });

  it('keeps the active alert when its replacement cannot be scheduled', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    app.notifications.failures.schedule = true;

    const result = await app.controller.startAlert(transferJourney, 2, { shouldReplace: true });

    expect(result).toBe('notificationFailed');
    expect([app.getAlert().destinationId, app.getScheduledTimes()]).toEqual(['AME', ['09:11:59']]);
  });
});

describe('location', () => {
  it.each(['approximate', 'foreground', 'blocked'])(
    'is not watched with the permission %s',
    async locationPermission => {
      const app = await createAppWithAlert(journey, '09:01', { locationPermission });

      expect(app.location.getWatcherCounts().background).toBe(0);
      expect(app.getBanner().mode).toBe('timetable');
    },
  );

  it('starts no service while it is switched off', async () => {
    const app = await createAlertTestApp({ startAt });
    app.location.setEnabled(false);

    await app.controller.startAlert(journey, 1);

    expect(app.notifications.getOngoingNotification()).toBeNull();
  });

  it('is the mode of the banner while fixes arrive', async () => {
    const app = await createAppWithAlert(journey, '09:01');

    await app.emitFixes(getStationFixes('KUK', '09:01', '09:01'));

    expect(app.getBanner().mode).toBe('location');
  });

  it('starts when the rider returns from the settings with the permission', async () => {
    const app = await createAppWithAlert(journey, '09:01', { locationPermission: 'blocked' });
    app.permissions.setLocationPermission('background');

    await resumeApp(app);

    expect(app.location.getWatcherCounts().background).toBe(1);
  });

  it('waits for the foreground after a launch in the background', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    app.exit();
    app.notifications.setAppVisible(false);
    await app.launch();
    expect(app.location.getWatcherCounts().background).toBe(0);

    app.notifications.setAppVisible(true);
    await resumeApp(app);

    expect(app.location.getWatcherCounts().background).toBe(1);
  });

  it('leaves the alert to the timetable when the service fails to start', async () => {
    const app = await createAlertTestApp({ startAt });
    app.notifications.failures.ongoing = true;

    expect(await app.controller.startAlert(journey, 1)).toBe('started');
    expect([app.getBanner().mode, app.getScheduledTimes()]).toEqual(['timetable', ['09:11:59']]);
  });

  it('shows the next station in the ongoing notification', async () => {
    const app = await createAppWithAlert(journey, '09:01');

    await app.emitFixes(getScheduledFixes(journey, '09:01', '09:07:45'));

    expect(app.notifications.getOngoingNotification()).toMatchObject({
      title: 'Alert on for Ameerpet',
      body: 'Next station: Erragadda',
      cancelLabel: 'Cancel',
    });
  });

  it.each([
    ['fires by location', app => app.emitFixes(getScheduledFixes(journey, '09:01', '09:11'))],
    ['fires by the timetable', app => app.setTime(parseClockTime('09:12'))],
    ['is cancelled from the notification', app => app.notifications.pressCancel()],
  ])('stops with the service and the feed when the alert %s', async (_, endAlert) => {
    const app = await createAppWithAlert(journey, '09:01');

    await endAlert(app);

    expect(app.location.getWatcherCounts().background).toBe(0);
    expect(app.notifications.getOngoingNotification()).toBeNull();
    expect(app.vehicleFeed.getListenerCount()).toBe(0);
  });

  it('stops when the alert expires on the platform after 3 hours', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    const fixEveryMinute = getStationFixes('KUK', '09:01', '12:01').filter(
      (_, index) => index % 12 === 0,
    );

    await app.emitFixes(fixEveryMinute);

    expect(app.getAlert().state).toBe('expired');
    expect([app.location.getWatcherCounts().background, app.getScheduledTimes()]).toEqual([0, []]);
  });
});

describe('a notification that fails', () => {
  async function failAtTrigger() {
    const app = await createAppWithAlert(journey, '09:01');
    app.notifications.failures.show = true;
    await app.emitFixes(getScheduledFixes(journey, '09:01', '09:11'));
    return app;
  }

  it('shows a warning on the banner', async () => {
    expect((await failAtTrigger()).getBanner().warning).toBe('notificationFailed');
  });

  it('is tried again with the next fix', async () => {
    const app = await failAtTrigger();
    app.notifications.failures.show = false;

    await app.emitFixes(getScheduledFixes(journey, '09:11:05', '09:14'));

    expect(app.getShownTimes()).toEqual(['09:11:05']);
  });

  it('leaves the timed notification in place', async () => {
    const app = await failAtTrigger();

    await app.waitUntil(parseClockTime('09:14'));

    expect([app.getShownTimes(), app.getAlert().state]).toEqual([['09:11:59'], 'fired']);
  });

  it('shows a warning when the rider blocks notifications during the ride', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    app.notifications.setSettings({ permission: 'blocked' });

    await resumeApp(app);

    expect(app.getBanner().warning).toBe('notificationsBlocked');
  });
});

describe('after a restart', () => {
  async function restartAt(app, clockTime) {
    app.exit();
    await app.setTime(parseClockTime(clockTime));
    await app.launch();
  }

  /** After a force-stop Notifee still lists the notification, but its alarm is gone. */
  async function loseAlarm(app) {
    const [notification] = app.notifications.getScheduledNotifications();
    await app.notifications.scheduleNotification(notification, parseClockTime('23:00'));
  }

  it('does not repeat a timed notification that was shown meanwhile', async () => {
    const app = await createAppWithAlert(journey, '09:01');

    await restartAt(app, '09:12:30');

    expect([app.getShownBodies().length, app.getAlert().state]).toEqual([1, 'fired']);
  });

  it('schedules a lost alarm again', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    await loseAlarm(app);

    await restartAt(app, '09:05');

    expect(app.getScheduledTimes()).toEqual(['09:11:59']);
  });

  it('shows an overdue notification at once', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    await loseAlarm(app);

    await restartAt(app, '09:13');

    expect([app.getShownTimes(), app.getScheduledTimes()]).toEqual([['09:13:00'], []]);
  });

  it('drops an overdue notification long after the arrival', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    await loseAlarm(app);

    await restartAt(app, '09:30');

    expect([app.getShownTimes(), app.getScheduledTimes(), app.getAlert().state]).toEqual([
      [],
      [],
      'expired',
    ]);
  });

  it('handles Cancel that arrives before the stored alert has been read', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    app.exit();

    await Promise.all([app.launch(), app.notifications.pressCancel()]);

    expect([app.getAlert().state, app.getScheduledTimes()]).toEqual(['cancelled', []]);
  });

  it('keeps the timed notification when the storage cannot be read', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    app.storage.failures.read = true;

    await restartAt(app, '09:05');

    expect(app.getScheduledTimes()).toEqual(['09:11:59']);
  });
});

describe('storage', () => {
  const storedText = readFileSync('test/fixtures/storage/alert.v1.json', 'utf8');

  it('opens version 1', async () => {
    const app = await createAlertTestApp({ startAt, storedItems: { 'manzil.alert': storedText } });

    expect(app.getBanner()).toMatchObject({ status: 'active', destination: { id: 'MGB' } });
    expect(app.getScheduledTimes()).toEqual(['09:02:59']);
  });

  it('opens no alert whose position is outside its rides', async () => {
    const envelope = JSON.parse(storedText);
    envelope.data.progress.position.rideIndex = 1;

    const app = await createAlertTestApp({
      startAt,
      storedItems: { 'manzil.alert': JSON.stringify(envelope) },
    });

    expect(app.getAlert()).toBeNull();
  });

  it('is written a few times on a ride of 120 fixes', async () => {
    const app = await createAppWithAlert(journey, '09:01');
    const setItem = jest.spyOn(app.storage, 'setItem');

    await app.emitFixes(getScheduledFixes(journey, '09:01', '09:11'));

    expect(setItem.mock.calls.length).toBeLessThan(15);
  });

  it('reports a failed write and still runs the alert', async () => {
    const app = await createAlertTestApp({ startAt });
    app.storage.failures.write = true;

    await app.controller.startAlert(journey, 1);
    await app.emitFixes(getScheduledFixes(journey, '09:01', '09:12'));

    expect(app.controller.store.getState().failedOperation).toBe('write');
    expect(app.getShownTimes()).toEqual(['09:10:55']);
  });
});

describe('a data update during the ride', () => {
  it.each([
    ['its destination', removeStation(network.document, 'HTC')],
    ['its transfer station', removeStation(network.document, 'AME')],
    ['every train', { ...network.document, headways: [] }],
  ])('removes %s, and the alert still notifies after a restart', async (_, document) => {
    const app = await createAppWithAlert(transferJourney, '09:01');
    app.networkStore.setState({ network: buildNetwork(document) });
    app.exit();
    await app.launch();

    await app.emitFixes(getScheduledFixes(transferJourney, '09:01', '09:45', 5 * 60_000));

    expect(app.getShownBodies()).toEqual([
      'Get off at Ameerpet, the stop after S. R. Nagar. Then take the Blue Line.',
      'Get off at HITEC City, the stop after Durgam Cheruvu.',
    ]);
  });
});

describe('text', () => {
  it('follows a change of language', async () => {
    const app = await createAppWithAlert(journey, '09:01');

    await app.i18n.changeLanguage('ur');
    await flushPromises();

    expect(app.notifications.getScheduledNotifications()[0].title).toBe(
      'آپ کا اسٹیشن قریب ہونا چاہیے',
    );
    expect(app.notifications.getOngoingNotification().cancelLabel).toBe('منسوخ کریں');
    expect(app.notifications.getChannelNames().alert).toBe('اسٹیشن الرٹ');
  });

  it('follows a change of the station script', async () => {
    const app = await createAppWithAlert(journey, '09:01');

    app.settings.setState({ value: { stationScript: 'hi' } });
    await flushPromises();

    expect(app.notifications.getScheduledNotifications()[0].body).toContain('Get off at अमीरपेट,');
  });
});

describe('a fired alert', () => {
  async function fireAlert() {
    const app = await createAppWithAlert(journey, '09:01');
    await app.setTime(parseClockTime('09:12'));
    return app;
  }

  it('stays on the banner', async () => {
    expect((await fireAlert()).getBanner()).toMatchObject({
      status: 'fired',
      alightStation: { nameEn: 'Ameerpet' },
    });
  });

  it('stops its sound and leaves the banner when dismissed', async () => {
    const app = await fireAlert();

    await app.controller.dismissAlert();

    expect([app.getBanner(), app.notifications.getVisibleIds()]).toEqual([null, []]);
  });

  it('leaves the banner 5 minutes after the arrival', async () => {
    const app = await fireAlert();
    app.isForeground = true;

    await app.setTime(parseClockTime('09:19:29'));

    expect([app.getBanner(), app.ticks.getListenerCount()]).toEqual([null, 0]);
  });
});

describe('playTestSound', () => {
  it('shows a notification', async () => {
    const app = await createAlertTestApp({ startAt });

    expect(await app.controller.playTestSound()).toBe('played');
    expect(app.notifications.getShownNotifications()).toMatchObject([
      { title: 'This is how your alert sounds' },
    ]);
  });

  it('says when notifications are blocked', async () => {
    const app = await createAlertTestApp({ startAt, notifications: { permission: 'blocked' } });

    expect(await app.controller.playTestSound()).toBe('notificationsDenied');
  });
});

describe('fixRequirement', () => {
  it('opens the settings for blocked notifications', async () => {
    const app = await createAlertTestApp({ startAt, notifications: { permission: 'blocked' } });

    await app.controller.fixRequirement('notifications');

    expect(app.notifications.getOpenedSettingsCount()).toBe(1);
  });

  it.each([
    ['requestable', 0],
    ['foreground', 1],
    ['blocked', 1],
  ])('with %s location opens the settings %i times', async (locationPermission, count) => {
    const app = await createAlertTestApp({ startAt, locationPermission });

    await app.controller.fixRequirement('location');

    expect(app.permissions.getOpenedSettingsCount()).toBe(count);
  });

  it("opens the phone's location switch when it is off", async () => {
    const app = await createAlertTestApp({ startAt });
    app.location.setEnabled(false);

    await app.controller.fixRequirement('location');

    expect(app.controller.state.getState().requirements.isLocationEnabled).toBe(true);
  });
});
