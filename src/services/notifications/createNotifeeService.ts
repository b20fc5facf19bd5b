import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createEmitter } from '../createEmitter';
import { createForegroundService } from './createForegroundService';
import {
  ALERT_CHANNEL_ID,
  buildAlertContent,
  buildChannels,
  CANCEL_ACTION_ID,
  ONGOING_NOTIFICATION_ID,
} from './notifeeContent';
import type {
  NotificationHandlers,
  NotificationPermission,
  NotificationService,
  NotificationSettings,
} from './NotificationService';

/** Android 13, the first version with a dialog for the notification permission. */
const PERMISSION_DIALOG_API_LEVEL = 33;

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Returns the deep link of the tap that Android remembers, and makes it forget that tap. */
async function takeLaunchUrl(): Promise<string | null> {
  // iOS reports the launching tap as an ordinary event.
  const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  return launch?.pressAction?.id === CANCEL_ACTION_ID ? null : getUrl(launch?.notification);
}

export function createNotifeeService(): NotificationService {
  const foregroundService = createForegroundService();
  const urls = createEmitter<string>();
  /** The link of a tap that arrived before anything listened. */
  let pendingUrl: string | null = null;
  let hasRequestedPermission = false;
  let lastShownId: string | null = null;

  async function getPermission(status: AuthorizationStatus): Promise<NotificationPermission> {
    if (status === AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(ALERT_CHANNEL_ID)) ? 'blocked' : 'granted';
    }
    // Android reports DENIED also before the first request.
    const canRequest =
      Platform.OS === 'android'
        ? Platform.Version >= PERMISSION_DIALOG_API_LEVEL && !hasRequestedPermission
        : status === AuthorizationStatus.NOT_DETERMINED;
    return canRequest ? 'requestable' : 'blocked';
  }

  async function getSettings(): Promise<NotificationSettings> {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    return {
      permission: await getPermission(authorizationStatus),
      canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  }

  function takePendingUrl() {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  async function handlePress(url: string | null) {
    if (url !== null && urls.getListenerCount() > 0) {
      urls.emit(url);
      // Otherwise the next launch of the activity would open this trip again.
      await takeLaunchUrl();
    } else {
      pendingUrl = url;
    }
  }

  async function handleEvent(handlers: NotificationHandlers, { type, detail }: Event) {
    if (type === EventType.PRESS) {
      await handlePress(getUrl(detail.notification));
    } else if (type === EventType.ACTION_PRESS && detail.pressAction?.id === CANCEL_ACTION_ID) {
      await handlers.onCancel();
    } else if (
      type === EventType.DELIVERED &&
      detail.notification?.id !== ONGOING_NOTIFICATION_ID
    ) {
      await handlers.onDeliver();
    }
  }

  return {
    setChannelNames: names => notifee.createChannels(buildChannels(names)),
    getSettings,
    async requestPermission() {
      if ((await getSettings()).permission === 'requestable') {
        await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
        hasRequestedPermission = true;
      }
      return getSettings();
    },
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async showNotification(notification) {
      await notifee.displayNotification(buildAlertContent(notification));
      lastShownId = notification.id;
    },
    async scheduleNotification(notification, showAt) {
      // Notifee drops an exact alarm that Android denies, and reports success.
      const { canScheduleExactly } = await getSettings();
      const type = canScheduleExactly
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(buildAlertContent(notification), {
        type: TriggerType.TIMESTAMP,
        // iOS drops the milliseconds, and never shows a notification whose second has begun.
        timestamp: Math.ceil(showAt / 1000) * 1000,
        alarmManager: { type },
      });
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    async cancelScheduledNotification(id) {
      // On iOS the shown request has replaced the scheduled one, and a cancel could withdraw it.
      if (Platform.OS !== 'ios' || id !== lastShownId) {
        await notifee.cancelTriggerNotification(id);
      }
    },
    // Android keeps a foreground service's notification through this call.
    dismissNotifications: () => notifee.cancelDisplayedNotifications(),
    showOngoingNotification: foregroundService.show,
    removeOngoingNotification: foregroundService.stop,
    async getInitialUrl() {
      const launchUrl = await takeLaunchUrl();
      return takePendingUrl() ?? launchUrl;
    },
    subscribeToUrls: urls.subscribe,
    registerBackgroundHandlers(handlers) {
      notifee.registerForegroundService(foregroundService.runTask);
      notifee.onBackgroundEvent(event => handleEvent(handlers, event));
      notifee.onForegroundEvent(event => {
        void handleEvent(handlers, event);
      });
    },
  };
}
