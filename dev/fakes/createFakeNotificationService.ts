import type { Clock } from '../../src/services/clock/Clock';
import { createEmitter } from '../../src/services/createEmitter';
import type {
  AlertNotification,
  ChannelNames,
  NotificationHandlers,
  NotificationPermission,
  NotificationService,
  NotificationSettings,
  OngoingNotification,
} from '../../src/services/notifications/NotificationService';
import type { Unsubscribe } from '../../src/services/types';

export interface FakeNotificationOptions extends Partial<NotificationSettings> {
  /** What the rider chooses when the permission is `requestable`. */
  requestResult?: NotificationPermission;
  initialUrl?: string;
}

interface ScheduledNotification extends AlertNotification {
  showAt: number;
}

interface ShownNotification extends AlertNotification {
  shownAt: number;
  wasScheduled: boolean;
}

export interface FakeNotificationService extends NotificationService {
  /** While a flag is true, that operation rejects. */
  failures: { show: boolean; schedule: boolean; ongoing: boolean };
  setSettings(settings: Partial<NotificationSettings>): void;
  /** While false, the foreground service cannot start, as on Android. */
  setAppVisible(isAppVisible: boolean): void;
  /** Returns every notification shown so far, oldest first. The array is replaced on a change. */
  getShownNotifications(): readonly ShownNotification[];
  /** Returns the IDs of the shown notifications that have not been dismissed. */
  getVisibleIds(): string[];
  getScheduledNotifications(): ScheduledNotification[];
  getOngoingNotification(): OngoingNotification | null;
  getChannelNames(): ChannelNames | null;
  getOpenedSettingsCount(): number;
  subscribeToShownNotifications(listener: (notification: ShownNotification) => void): Unsubscribe;
  tapNotification(notification: { url: string | null }): void;
  /** Presses Cancel on the ongoing notification. */
  pressCancel(): Promise<void>;
  /** Loses what the end of the process loses. Scheduled notifications stay. */
  simulateProcessExit(): void;
}

/** Creates a notification service that shows a scheduled notification when `clock` reaches it. */
export function createFakeNotificationService(
  clock: Clock,
  {
    permission = 'granted',
    canScheduleExactly = true,
    requestResult = 'granted',
    initialUrl,
  }: FakeNotificationOptions = {},
): FakeNotificationService {
  const shownEvents = createEmitter<ShownNotification>();
  const urls = createEmitter<string>();
  const scheduledById = new Map<string, ScheduledNotification>();
  const visibleIds = new Set<string>();
  const failures = { show: false, schedule: false, ongoing: false };
  let settings: NotificationSettings = { permission, canScheduleExactly };
  let shownNotifications: ShownNotification[] = [];
  let ongoingNotification: OngoingNotification | null = null;
  let channelNames: ChannelNames | null = null;
  let handlers: NotificationHandlers | null = null;
  let stopTicks: Unsubscribe | null = null;
  let isAppVisible = true;
  let openedSettingsCount = 0;

  function assertOperationSucceeds(operation: keyof typeof failures) {
    if (failures[operation]) {
      throw new Error(`failures.${operation} is true`);
    }
  }

  function deliverNotification(notification: AlertNotification, wasScheduled: boolean) {
    if (settings.permission !== 'granted') {
      return;
    }
    const shownNotification = { ...notification, shownAt: clock.now(), wasScheduled };
    shownNotifications = [...shownNotifications, shownNotification];
    visibleIds.add(notification.id);
    shownEvents.emit(shownNotification);
    void handlers?.onDeliver();
  }

  function removeScheduledNotification(id: string) {
    scheduledById.delete(id);
    if (scheduledById.size === 0) {
      stopTicks?.();
      stopTicks = null;
    }
  }

  function deliverDueNotifications() {
    for (const { showAt, ...notification } of [...scheduledById.values()]) {
      if (showAt <= clock.now()) {
        removeScheduledNotification(notification.id);
        deliverNotification(notification, true);
      }
    }
  }

  return {
    failures,
    async setChannelNames(names) {
      channelNames = names;
    },
    getSettings: async () => settings,
    async requestPermission() {
      if (settings.permission === 'requestable') {
        settings = { ...settings, permission: requestResult };
      }
      return settings;
    },
    async openSettings() {
      openedSettingsCount += 1;
    },
    async openExactAlarmSettings() {
      openedSettingsCount += 1;
    },
    async showNotification(notification) {
      assertOperationSucceeds('show');
      deliverNotification(notification, false);
    },
    async scheduleNotification(notification, showAt) {
      assertOperationSucceeds('schedule');
      if (showAt <= clock.now()) {
        throw new Error(`showAt ${showAt} is not after the current time ${clock.now()}`);
      }
      scheduledById.set(notification.id, { ...notification, showAt });
      stopTicks ??= clock.subscribe(deliverDueNotifications);
    },
    getScheduledIds: async () => [...scheduledById.keys()],
    cancelScheduledNotification: async id => removeScheduledNotification(id),
    dismissNotifications: async () => visibleIds.clear(),
    async showOngoingNotification(notification) {
      assertOperationSucceeds('ongoing');
      if (ongoingNotification || isAppVisible) {
        ongoingNotification = notification;
      }
      return ongoingNotification !== null;
    },
    async removeOngoingNotification() {
      ongoingNotification = null;
    },
    getInitialUrl: async () => initialUrl ?? null,
    subscribeToUrls: urls.subscribe,
    registerBackgroundHandlers(value) {
      handlers = value;
    },
    setSettings(value) {
      settings = { ...settings, ...value };
    },
    setAppVisible(value) {
      isAppVisible = value;
    },
    getShownNotifications: () => shownNotifications,
    getVisibleIds: () => [...visibleIds],
    getScheduledNotifications: () => [...scheduledById.values()],
    getOngoingNotification: () => ongoingNotification,
    getChannelNames: () => channelNames,
    getOpenedSettingsCount: () => openedSettingsCount,
    subscribeToShownNotifications: shownEvents.subscribe,
    tapNotification({ url }) {
      if (url !== null) {
        urls.emit(url);
      }
    },
    pressCancel: async () => handlers?.onCancel(),
    simulateProcessExit() {
      handlers = null;
      ongoingNotification = null;
    },
  };
}
