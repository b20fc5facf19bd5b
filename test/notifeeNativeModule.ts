/**
 * Replaces the native side of Notifee, so that its real JavaScript and validators run. Import this
 * file before Notifee.
 */
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
  type TaskProvider,
} from 'react-native';

const scheduledIds = new Set<string>();

/** Notifications and exact alarms are allowed unless a test changes these. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn(async (_channels: object[]) => {}),
  isChannelBlocked: jest.fn(async (_channelId: string) => false),
  getNotificationSettings: jest.fn(getGrantedSettings),
  requestPermission: jest.fn(getGrantedSettings),
  openNotificationSettings: jest.fn(async () => {}),
  openAlarmPermissionSettings: jest.fn(async () => {}),
  displayNotification: jest.fn(async ({ id }: { id: string }) => {
    // UNUserNotificationCenter replaces a pending request that has the same identifier.
    if (Platform.OS === 'ios') {
      scheduledIds.delete(id);
    }
  }),
  createTriggerNotification: jest.fn(async ({ id }: { id: string }, _trigger: object) => {
    scheduledIds.add(id);
  }),
  getTriggerNotificationIds: jest.fn(async () => [...scheduledIds]),
  cancelTriggerNotification: jest.fn(async (id: string) => {
    scheduledIds.delete(id);
  }),
  cancelAllNotificationsWithIds: jest.fn(async (ids: string[]) => {
    ids.forEach(id => scheduledIds.delete(id));
  }),
  cancelDisplayedNotifications: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async (): Promise<object | null> => null),
};

async function getGrantedSettings() {
  return { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
}

Object.assign(NativeModules, { NotifeeApiModule: notifeeNativeModule });

/** Sends an event as the native side does while the app is in the foreground. */
export function emitNotifeeEvent(event: { type: number; detail: object }) {
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
}

const taskProviders = new Map<string, TaskProvider>();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((taskKey, taskProvider) => {
  taskProviders.set(taskKey, taskProvider);
});

/** Runs a headless task as Android does in the background, and returns its promise. */
export function runHeadlessTask(taskKey: string, data: object) {
  return taskProviders.get(taskKey)!()(data);
}
