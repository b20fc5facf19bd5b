import {
  emitNotifeeEvent,
  notifeeNativeModule as native,
  runHeadlessTask,
} from '../../../test/notifeeNativeModule';
import { setAppState } from '../../../test/phone/appState';
import {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createNotifeeService } from './createNotifeeService';

const URL = 'manzil://trip/KUK/AME/live?departAt=1799811124000&routeIndex=0';
const ALERT = { id: 'alert.0', title: 'Your stop', body: 'Get off at <b>A & B</b>', url: URL };
const ONGOING = { title: 'Alert on', body: 'Next: <i>A</i>', url: URL, cancelLabel: 'Cancel' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { data: { url: URL } } } };
const CANCEL_EVENT = {
  type: EventType.ACTION_PRESS,
  detail: { pressAction: { id: 'cancel-alert' } },
};

function createService() {
  const handlers = { onCancel: jest.fn(async () => {}), onDeliver: jest.fn(async () => {}) };
  const service = createNotifeeService();
  service.registerBackgroundHandlers(handlers);
  return { service, handlers };
}

function setNativeSettings(authorizationStatus, alarm = 1) {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

function getDisplayedContent() {
  return native.displayNotification.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  setNativeSettings(AuthorizationStatus.AUTHORIZED);
  setAppState('active');
});

it('lists a scheduled notification until it is cancelled', async () => {
  const { service } = createService();
  await service.scheduleNotification(ALERT, Date.now() + 60_000);
  expect(await service.getScheduledIds()).toEqual(['alert.0']);

  await service.cancelScheduledNotification('alert.0');

  expect(await service.getScheduledIds()).toEqual([]);
});

it('cancels the timed notification that a shown one replaces, except on iOS', async () => {
  const { service } = createService();
  await service.showNotification(ALERT);

  await service.cancelScheduledNotification('alert.0');

  const nativeCancel = Platform.select({
    ios: native.cancelTriggerNotification,
    android: native.cancelAllNotificationsWithIds,
  });
  expect(nativeCancel).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it('rounds the time of a scheduled notification up to a whole second', async () => {
  await createService().service.scheduleNotification(ALERT, 4_000_000_000_001);

  expect(native.createTriggerNotification.mock.lastCall[1].timestamp).toBe(4_000_000_001_000);
});

it('rejects a time in the past', async () => {
  await expect(createService().service.scheduleNotification(ALERT, 1000)).rejects.toThrow(
    'must be in the future',
  );
});

it('does not request a permission that it has', async () => {
  expect(await createService().service.requestPermission()).toEqual({
    permission: 'granted',
    canScheduleExactly: true,
  });
  expect(native.requestPermission).not.toHaveBeenCalled();
});

it('emits the link of a tap', () => {
  const listener = jest.fn();
  createService().service.subscribeToUrls(listener);

  emitNotifeeEvent(PRESS_EVENT);

  expect(listener.mock.calls).toEqual([[URL]]);
});

it('returns a tap that came before any listener as the initial link, once', async () => {
  const { service } = createService();

  emitNotifeeEvent(PRESS_EVENT);

  expect([await service.getInitialUrl(), await service.getInitialUrl()]).toEqual([URL, null]);
});

it.each([
  ['alert.0', 1],
  ['ongoing-trip', 0],
])('reports the delivery of %s %i times', (id, count) => {
  const { handlers } = createService();

  emitNotifeeEvent({ type: EventType.DELIVERED, detail: { notification: { id } } });

  expect(handlers.onDeliver).toHaveBeenCalledTimes(count);
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    function setApiLevel(apiLevel) {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    }

    it('creates a loud channel for alerts and a silent one for the service', async () => {
      await createService().service.setChannelNames({ alert: 'అలర్ట్', ongoing: 'ప్రయాణం' });

      expect(native.createChannels.mock.lastCall[0]).toMatchObject([
        {
          id: 'arrival-alert',
          name: 'అలర్ట్',
          importance: AndroidImportance.HIGH,
          sound: 'default',
          vibration: true,
        },
        { id: 'ongoing-trip', name: 'ప్రయాణం', importance: AndroidImportance.LOW, vibration: false },
      ]);
    });

    it('loops the sound for at most a minute', async () => {
      await createService().service.showNotification(ALERT);

      expect(getDisplayedContent().android).toMatchObject({
        channelId: 'arrival-alert',
        smallIcon: 'ic_notification',
        loopSound: true,
        timeoutAfter: 60_000,
      });
    });

    it('launches the app on a tap', async () => {
      await createService().service.showNotification(ALERT);

      expect(getDisplayedContent().android.pressAction).toEqual({
        id: 'default',
        launchActivity: 'default',
      });
    });

    it('escapes text, which Android renders as HTML', async () => {
      await createService().service.showNotification(ALERT);

      const body = 'Get off at &lt;b&gt;A &amp; B&lt;/b&gt;';
      expect(getDisplayedContent()).toMatchObject({ body, android: { style: { text: body } } });
    });

    it.each([
      ['an alarm clock when exact alarms are allowed', 1, AlarmType.SET_ALARM_CLOCK],
      ['an inexact alarm when they are denied', 0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
    ])('schedules %s', async (_, alarm, type) => {
      setNativeSettings(AuthorizationStatus.AUTHORIZED, alarm);

      await createService().service.scheduleNotification(ALERT, Date.now() + 60_000);

      expect(native.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({ type });
    });

    it('counts a blocked channel as blocked', async () => {
      native.isChannelBlocked.mockResolvedValueOnce(true);

      expect((await createService().service.getSettings()).permission).toBe('blocked');
    });

    it.each([
      [32, 'blocked'],
      [34, 'requestable'],
    ])('reads disabled notifications at API level %i as %s', async (apiLevel, permission) => {
      setApiLevel(apiLevel);
      setNativeSettings(AuthorizationStatus.DENIED);

      expect((await createService().service.getSettings()).permission).toBe(permission);
    });

    it('reads a refused request as blocked', async () => {
      setApiLevel(34);
      setNativeSettings(AuthorizationStatus.DENIED);

      expect((await createService().service.requestPermission()).permission).toBe('blocked');
      expect(native.requestPermission).toHaveBeenCalledTimes(1);
    });

    it('starts a location foreground service with Cancel', async () => {
      expect(await createService().service.showOngoingNotification(ONGOING)).toBe(true);
      expect(getDisplayedContent()).toMatchObject({
        body: 'Next: &lt;i&gt;A&lt;/i&gt;',
        android: {
          asForegroundService: true,
          foregroundServiceTypes: [8],
          actions: [{ title: 'Cancel', pressAction: { id: 'cancel-alert' } }],
        },
      });
    });

    it('starts no service from the background', async () => {
      setAppState('background');

      expect(await createService().service.showOngoingNotification(ONGOING)).toBe(false);
      expect(native.displayNotification).not.toHaveBeenCalled();
    });

    it('updates a running service from the background', async () => {
      const { service } = createService();
      await service.showOngoingNotification(ONGOING);
      setAppState('background');

      await service.showOngoingNotification({ ...ONGOING, body: 'Next: B' });

      expect(getDisplayedContent().body).toBe('Next: B');
    });

    it("keeps the service's task running until the notification is removed", async () => {
      const { service } = createService();
      await service.showOngoingNotification(ONGOING);
      const handleTaskEnd = jest.fn();
      runHeadlessTask('app.notifee.foreground-service-headless-task', {}).then(handleTaskEnd);
      await service.getSettings();
      expect(handleTaskEnd).not.toHaveBeenCalled();

      await service.removeOngoingNotification();

      expect(handleTaskEnd).toHaveBeenCalled();
      expect(native.stopForegroundService).toHaveBeenCalled();
    });

    it('handles Cancel in a headless task', async () => {
      const { handlers } = createService();

      await runHeadlessTask('app.notifee.notification-event', CANCEL_EVENT);

      expect(handlers.onCancel).toHaveBeenCalledTimes(1);
    });

    it.each([
      ['default', URL],
      ['cancel-alert', null],
    ])('after the press action %s has the initial link %s', async (id, url) => {
      native.getInitialNotification.mockResolvedValueOnce({
        ...PRESS_EVENT.detail,
        pressAction: { id },
      });

      expect(await createService().service.getInitialUrl()).toBe(url);
    });
  });
} else {
  describe('on iOS', () => {
    it('delivers with sound and as time sensitive, also in the foreground', async () => {
      await createService().service.showNotification(ALERT);

      expect(getDisplayedContent().ios).toMatchObject({
        sound: 'default',
        interruptionLevel: 'timeSensitive',
        foregroundPresentationOptions: { banner: true, sound: true },
      });
    });

    it('leaves text as it is', async () => {
      await createService().service.showNotification(ALERT);

      expect(getDisplayedContent().body).toBe('Get off at <b>A & B</b>');
    });

    it.each([
      [AuthorizationStatus.NOT_DETERMINED, 'requestable'],
      [AuthorizationStatus.DENIED, 'blocked'],
      [AuthorizationStatus.PROVISIONAL, 'blocked'],
    ])('reads the authorization status %i as %s', async (status, permission) => {
      setNativeSettings(status);

      expect((await createService().service.getSettings()).permission).toBe(permission);
    });

    it('requests alerts with sound', async () => {
      setNativeSettings(AuthorizationStatus.NOT_DETERMINED);

      await createService().service.requestPermission();

      expect(native.requestPermission.mock.lastCall[0]).toMatchObject({
        alert: true,
        sound: true,
        provisional: false,
      });
    });

    it("opens the app's settings, which Notifee cannot", async () => {
      await createService().service.openSettings();

      expect(Linking.openSettings).toHaveBeenCalled();
    });

    it('needs no ongoing notification', async () => {
      expect(await createService().service.showOngoingNotification(ONGOING)).toBe(true);
      expect(native.displayNotification).not.toHaveBeenCalled();
    });
  });
}
