import type { Unsubscribe } from '../types';

/**
 * - `requestable`: not granted, and a request may show the system dialog.
 * - `blocked`: only the system settings can grant it. A blocked alert channel counts as blocked.
 */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface NotificationSettings {
  permission: NotificationPermission;
  /** False when Android denies exact alarms, so that a scheduled notification may be late. */
  canScheduleExactly: boolean;
}

/** A notification with sound and vibration. `title` and `body` are plain text. */
export interface AlertNotification {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. With null a tap only opens the app. */
  url: string | null;
}

/** The silent notification of Android's location foreground service. */
export interface OngoingNotification {
  title: string;
  body: string;
  url: string;
  cancelLabel: string;
}

/** The names that Android's settings show for the app's channels. */
export interface ChannelNames {
  alert: string;
  ongoing: string;
}

/** The process stays alive until the promise that a handler returns has settled. */
export interface NotificationHandlers {
  /** The rider pressed Cancel on the ongoing notification. */
  onCancel(): Promise<void>;
  /** A notification was shown. iOS reports this only while the app is in the foreground. */
  onDeliver(): Promise<void>;
}

export interface NotificationService {
  /** Creates the channels, or renames them. Must resolve before a notification is shown. */
  setChannelNames(names: ChannelNames): Promise<void>;
  getSettings(): Promise<NotificationSettings>;
  requestPermission(): Promise<NotificationSettings>;
  /** Opens the system screen where notifications are allowed. */
  openSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  showNotification(notification: AlertNotification): Promise<void>;
  /** Replaces a scheduled notification with the same ID. `showAt` must be in the future. */
  scheduleNotification(notification: AlertNotification, showAt: number): Promise<void>;
  /** Returns the IDs of the notifications that are scheduled and not shown yet. */
  getScheduledIds(): Promise<string[]>;
  cancelScheduledNotification(id: string): Promise<void>;
  /** Removes the alert notifications that are showing, which stops their sound. */
  dismissNotifications(): Promise<void>;
  /**
   * Starts or updates Android's location foreground service. Requires the `background` location
   * permission. Resolves to false, and starts nothing, when the service is not running and the app
   * is not visible. iOS needs no service and resolves to true.
   */
  showOngoingNotification(notification: OngoingNotification): Promise<boolean>;
  removeOngoingNotification(): Promise<void>;
  /** Returns the deep link of the notification whose tap launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with the deep link of each notification that is tapped later. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  /** Call once, synchronously, while the entry point loads. Also covers foreground events. */
  registerBackgroundHandlers(handlers: NotificationHandlers): void;
}
