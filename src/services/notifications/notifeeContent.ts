import {
  AndroidCategory,
  type AndroidChannel,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertNotification, ChannelNames, OngoingNotification } from './NotificationService';

/** Android fixes a channel's sound when it is created, so a new sound needs a new ID. */
export const ALERT_CHANNEL_ID = 'arrival-alert';
const ONGOING_CHANNEL_ID = 'ongoing-trip';

export const ONGOING_NOTIFICATION_ID = 'ongoing-trip';
export const CANCEL_ACTION_ID = 'cancel-alert';
/** Notifee launches the app for a press action with this ID. */
const OPEN_ACTION_ID = 'default';

const SMALL_ICON = 'ic_notification';
const VIBRATION_PATTERN_MS = [300, 800, 300, 800];

/** A looping sound stops only with its notification, so the notification removes itself. */
const SOUND_DURATION_MS = 60_000;

/** Notifee passes every Android text through `Html.fromHtml`. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

export function buildChannels(names: ChannelNames): AndroidChannel[] {
  return [
    {
      id: ALERT_CHANNEL_ID,
      name: names.alert,
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibration: true,
      vibrationPattern: VIBRATION_PATTERN_MS,
      visibility: AndroidVisibility.PUBLIC,
    },
    {
      id: ONGOING_CHANNEL_ID,
      name: names.ongoing,
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    },
  ];
}

export function buildAlertContent({ id, title, body, url }: AlertNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: url === null ? {} : { url },
    android: {
      channelId: ALERT_CHANNEL_ID,
      smallIcon: SMALL_ICON,
      // Do Not Disturb lets this category through when it allows alarms.
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      pressAction: { id: OPEN_ACTION_ID },
      loopSound: true,
      timeoutAfter: SOUND_DURATION_MS,
      // Android 7 has no channels and reads these three from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibrationPattern: VIBRATION_PATTERN_MS,
    },
    ios: {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, list: true, sound: true, badge: false },
    },
  };
}

export function buildOngoingContent(notification: OngoingNotification): Notification {
  return {
    id: ONGOING_NOTIFICATION_ID,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
    data: { url: notification.url },
    android: {
      channelId: ONGOING_CHANNEL_ID,
      smallIcon: SMALL_ICON,
      importance: AndroidImportance.LOW,
      visibility: AndroidVisibility.PUBLIC,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: OPEN_ACTION_ID },
      actions: [
        { title: escapeText(notification.cancelLabel), pressAction: { id: CANCEL_ACTION_ID } },
      ],
    },
  };
}
