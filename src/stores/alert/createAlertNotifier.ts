import {
  type ArrivalAlert,
  getExpectedArrivalAt,
  isAlertActive,
  MINUTE_MS,
  reduceAlert,
} from '../../domain';
import { buildRideNotification, getNotificationId } from './notificationContent';
import type { AlertDependencies } from './types';

/** A notification that was never shown is dropped this long after the expected arrival. */
const MAX_LATENESS_MS = 5 * MINUTE_MS;

interface NotifierResult {
  /** The alert with the notifications that have been shown marked as fired. */
  alert: ArrivalAlert;
  hasFailed: boolean;
}

export interface AlertNotifier {
  /** Shows what is due, and schedules or cancels each timed notification. Never rejects. */
  synchronize(alert: ArrivalAlert): Promise<NotifierResult>;
  /** Makes the next `synchronize` schedule or cancel every timed notification again. */
  invalidate(): void;
  /** Cancels every timed notification that is not one of `alert`. */
  cancelOtherNotifications(alert: ArrivalAlert): Promise<void>;
}

export function createAlertNotifier(dependencies: AlertDependencies): AlertNotifier {
  const { clock, notifications } = dependencies.services;
  /** What the system holds for an ID: a time, or null for nothing. A missing ID is unknown. */
  const showAtById = new Map<string, number | null>();
  const unscheduledIds = new Set<string>();

  async function wasTimedNotificationShown(id: string, notifyAt: number | null) {
    if (notifyAt === null || notifyAt > clock.now() || unscheduledIds.has(id)) {
      return false;
    }
    // One that the system still holds is late, or lost its alarm when the app was force-stopped.
    return !(await notifications.getScheduledIds()).includes(id);
  }

  async function fireRideAlert(alert: ArrivalAlert, rideIndex: number): Promise<ArrivalAlert> {
    const { network } = dependencies.networkStore.getState();
    const { notifyAt, isEstimate } = alert.rideAlerts[rideIndex];
    if (!(await wasTimedNotificationShown(getNotificationId(alert, rideIndex), notifyAt))) {
      if (clock.now() > getExpectedArrivalAt(alert.progress.rides[rideIndex]) + MAX_LATENESS_MS) {
        return reduceAlert(network, alert, { type: 'notificationSkipped', rideIndex });
      }
      await notifications.showNotification(
        buildRideNotification(dependencies, alert, rideIndex, isEstimate),
      );
    }
    return reduceAlert(network, alert, { type: 'notificationShown', rideIndex });
  }

  /** A due ride keeps its timed notification until the immediate one has been shown. */
  async function updateTimedNotification(alert: ArrivalAlert, rideIndex: number) {
    const id = getNotificationId(alert, rideIndex);
    const { status, notifyAt } = alert.rideAlerts[rideIndex];
    const isNeeded = isAlertActive(alert) && (status === 'pending' || status === 'due');
    const showAt = isNeeded ? notifyAt : null;
    if (showAtById.get(id) === showAt) {
      return;
    }
    if (showAt === null) {
      await notifications.cancelScheduledNotification(id);
    } else if (showAt > clock.now()) {
      unscheduledIds.add(id);
      const notification = buildRideNotification(dependencies, alert, rideIndex, true);
      await notifications.scheduleNotification(notification, showAt);
      unscheduledIds.delete(id);
    }
    showAtById.set(id, showAt);
  }

  async function synchronize(initialAlert: ArrivalAlert): Promise<NotifierResult> {
    let alert = initialAlert;
    let hasFailed = false;
    function handleFailure() {
      hasFailed = true;
      return alert;
    }
    for (const rideIndex of alert.rideAlerts.keys()) {
      if (isAlertActive(alert) && alert.rideAlerts[rideIndex].status === 'due') {
        alert = await fireRideAlert(alert, rideIndex).catch(handleFailure);
      }
    }
    for (const rideIndex of alert.rideAlerts.keys()) {
      await updateTimedNotification(alert, rideIndex).catch(handleFailure);
    }
    return { alert, hasFailed };
  }

  return {
    synchronize,
    invalidate: () => showAtById.clear(),
    async cancelOtherNotifications(alert) {
      const ownIds = alert.rideAlerts.map((_, rideIndex) => getNotificationId(alert, rideIndex));
      for (const id of await notifications.getScheduledIds()) {
        if (!ownIds.includes(id)) {
          await notifications.cancelScheduledNotification(id);
        }
      }
    },
  };
}
