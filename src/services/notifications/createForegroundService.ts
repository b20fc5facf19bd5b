import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { buildOngoingContent } from './notifeeContent';
import type { OngoingNotification } from './NotificationService';

/** Controls Android's location foreground service, which lasts as long as its task's promise. */
export function createForegroundService() {
  let isRunning = false;
  let finishTask: (() => void) | null = null;

  return {
    runTask(): Promise<void> {
      return new Promise(resolve => {
        finishTask = resolve;
        if (!isRunning) {
          resolve();
        }
      });
    },

    async show(notification: OngoingNotification): Promise<boolean> {
      if (Platform.OS !== 'android') {
        return true;
      }
      // From the background, `startForeground` throws inside the service and ends the process.
      if (!isRunning && AppState.currentState !== 'active') {
        return false;
      }
      const wasRunning = isRunning;
      isRunning = true;
      try {
        await notifee.displayNotification(buildOngoingContent(notification));
      } catch (error) {
        isRunning = wasRunning;
        throw error;
      }
      return true;
    },

    async stop(): Promise<void> {
      if (isRunning) {
        isRunning = false;
        finishTask?.();
        await notifee.stopForegroundService();
      }
    },
  };
}
