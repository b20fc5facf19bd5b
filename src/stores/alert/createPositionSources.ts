import { type ArrivalAlert, getCurrentStep, isAlertActive, type ProgressEvent } from '../../domain';
import type { Unsubscribe } from '../../services/types';
import { createKeyedSubscription } from '../tracking/createKeyedSubscription';
import { buildOngoingNotification } from './notificationContent';
import type { AlertDependencies } from './types';

export interface PositionSources {
  /** Runs the vehicle feed and background location while `alert` is active. Never rejects. */
  synchronize(alert: ArrivalAlert | null, canUseLocation: boolean): Promise<void>;
  /** Makes the next `synchronize` show the ongoing notification again. */
  invalidate(): void;
  isWatchingLocation(): boolean;
}

export function createPositionSources(
  dependencies: AlertDependencies,
  listener: (event: ProgressEvent) => void,
): PositionSources {
  const { clock, location, notifications, vehicleFeed } = dependencies.services;
  const followTrain = createKeyedSubscription((tripId: string) =>
    vehicleFeed?.subscribe(tripId, position =>
      listener({ type: 'vehiclePosition', position, now: clock.now() }),
    ),
  );
  let stopWatch: Unsubscribe | null = null;
  /** Identifies the text of the last attempt to show the ongoing notification. */
  let ongoingKey: string | null = null;

  async function watchLocation(alert: ArrivalAlert, stationId: string, isWaiting: boolean) {
    const key = `${alert.id} ${stationId} ${isWaiting}`;
    if (key === ongoingKey) {
      return;
    }
    ongoingKey = key;
    const isServiceRunning = await notifications.showOngoingNotification(
      buildOngoingNotification(dependencies, alert, stationId, isWaiting),
    );
    if (isServiceRunning) {
      stopWatch ??= location.watchInBackground(fix =>
        listener({ type: 'locationFix', fix, now: clock.now() }),
      );
    }
  }

  async function stopLocation() {
    ongoingKey = null;
    stopWatch?.();
    stopWatch = null;
    await notifications.removeOngoingNotification();
  }

  return {
    async synchronize(alert, canUseLocation) {
      const step = alert && isAlertActive(alert) && getCurrentStep(alert.progress, clock.now());
      followTrain(step ? step.tripId : null);
      try {
        await (step && canUseLocation
          ? watchLocation(alert, step.stationId, step.isWaiting)
          : stopLocation());
      } catch {
        // Without the service the timed notifications remain, and the banner's mode says so.
      }
    },
    invalidate() {
      ongoingKey = null;
    },
    isWatchingLocation: () => stopWatch !== null,
  };
}
