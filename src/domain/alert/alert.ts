import type { Network } from '../network';
import type { Journey } from '../routing';
import { HOUR_MS, SECOND_MS } from '../timetable';
import {
  createProgress,
  getEventTime,
  getExpectedArrivalAt,
  getProgressSource,
  type Progress,
  type ProgressEvent,
  reduceProgress,
} from '../tracking';
import { getScheduledNotifyAt, hasReachedTrigger } from './triggers';
import type { AlertEvent, AlertState, ArrivalAlert, LeadStations, RideAlert } from './types';

export const ALERT_LIFETIME_MS = 3 * HOUR_MS;

/** Gives a first position the time to correct the timetable. */
const MIN_NOTICE_MS = 15 * SECOND_MS;

/** Keeps the timed notification quiet on a platform through a gap of a minute in the positions. */
const MIN_NOTICE_ON_PLATFORM_MS = 85 * SECOND_MS;

/** A smaller change is not worth a call to the system and a write to storage. */
const MIN_RESCHEDULE_MS = 15 * SECOND_MS;

export interface StartAlertOptions {
  id?: string;
  routeIndex?: number;
  /** What Live tracking already knows of `journey`. */
  progress?: Progress;
}

export function isAlertActive({ state }: ArrivalAlert): boolean {
  return state === 'armed' || state === 'approaching';
}

/** Throws when `journey` has no ride. */
export function startAlert(
  network: Network,
  journey: Journey,
  leadStations: LeadStations,
  now: number,
  {
    id = String(now),
    routeIndex = 0,
    progress = createProgress(network, journey, now),
  }: StartAlertOptions = {},
): ArrivalAlert {
  const alert: ArrivalAlert = {
    id,
    originId: journey.legs[0].originId,
    destinationId: journey.legs[journey.legs.length - 1].destinationId,
    leadStations,
    state: 'armed',
    startedAt: new Date(now).toISOString(),
    routeIndex,
    progress,
    rideAlerts: progress.rides.map((ride, rideIndex) => {
      const hasEnded = rideIndex < progress.position.rideIndex || getExpectedArrivalAt(ride) <= now;
      const notifyAt = hasEnded ? null : getNotifyAt(progress, rideIndex, leadStations, now);
      return { status: 'pending', notifyAt, isEstimate: false };
    }),
  };
  return mapRideAlerts(alert, (rideAlert, index) => applyPosition(alert, rideAlert, index));
}

/** Returns the alert after `event`. An alert that has ended never changes. */
export function reduceAlert(
  network: Network,
  alert: ArrivalAlert,
  event: AlertEvent,
): ArrivalAlert {
  if (!isAlertActive(alert)) {
    return alert;
  }
  switch (event.type) {
    case 'cancel':
      return { ...alert, state: 'cancelled' };
    case 'notificationShown':
      return settleRideAlert(alert, event.rideIndex, 'fired');
    case 'notificationSkipped':
      return settleRideAlert(alert, event.rideIndex, 'skipped');
    case 'clockTick':
      return expireAlert(alert, event.now) ?? applyTime(alert, event.now);
    default:
      return expireAlert(alert, getEventTime(event)) ?? applyObservation(network, alert, event);
  }
}

function expireAlert(alert: ArrivalAlert, now: number): ArrivalAlert | null {
  const hasExpired = now >= Date.parse(alert.startedAt) + ALERT_LIFETIME_MS;
  return hasExpired ? { ...alert, state: 'expired' } : null;
}

const STATE_BY_LAST_STATUS: Record<RideAlert['status'], AlertState> = {
  pending: 'armed',
  due: 'approaching',
  fired: 'fired',
  skipped: 'expired',
};

/** Returns `alert` itself when `transform` changes nothing. The last ride decides `state`. */
function mapRideAlerts(
  alert: ArrivalAlert,
  transform: (rideAlert: RideAlert, rideIndex: number) => RideAlert,
): ArrivalAlert {
  const rideAlerts = alert.rideAlerts.map(transform);
  if (rideAlerts.every((rideAlert, index) => rideAlert === alert.rideAlerts[index])) {
    return alert;
  }
  const { status } = rideAlerts[rideAlerts.length - 1];
  return { ...alert, rideAlerts, state: STATE_BY_LAST_STATUS[status] };
}

function settleRideAlert(alert: ArrivalAlert, rideIndex: number, status: 'fired' | 'skipped') {
  return mapRideAlerts(alert, (rideAlert, index) =>
    index === rideIndex ? { ...rideAlert, status } : rideAlert,
  );
}

function applyTime(alert: ArrivalAlert, now: number): ArrivalAlert {
  return mapRideAlerts(alert, rideAlert => {
    const { status, notifyAt } = rideAlert;
    const isDue = status === 'pending' && notifyAt !== null && notifyAt <= now;
    return isDue ? { ...rideAlert, status: 'due', isEstimate: true } : rideAlert;
  });
}

function applyObservation(network: Network, alert: ArrivalAlert, event: ProgressEvent) {
  const progress = reduceProgress(network, alert.progress, event);
  if (progress === alert.progress) {
    return alert;
  }
  const newAlert = { ...alert, progress };
  // An unconfirmed fix leaves the rides as they were.
  if (progress.rides === alert.progress.rides) {
    return newAlert;
  }
  return mapRideAlerts(newAlert, (rideAlert, rideIndex) => {
    const newRideAlert = applyPosition(newAlert, rideAlert, rideIndex);
    return newRideAlert.status === 'pending'
      ? rescheduleRideAlert(newAlert, rideAlert, rideIndex, getEventTime(event))
      : newRideAlert;
  });
}

function applyPosition(alert: ArrivalAlert, rideAlert: RideAlert, rideIndex: number): RideAlert {
  const { rides, position } = alert.progress;
  if (rideAlert.status !== 'pending' || position.rideIndex < rideIndex) {
    return rideAlert;
  }
  if (position.rideIndex === rideIndex) {
    const isDue = hasReachedTrigger(rides[rideIndex], position.distanceKm, alert.leadStations);
    return isDue ? { ...rideAlert, status: 'due' } : rideAlert;
  }
  // At the transfer station the rider may still be on the train that has just arrived.
  const isAtTransfer = position.rideIndex === rideIndex + 1 && position.distanceKm === 0;
  return { ...rideAlert, status: isAtTransfer && rideAlert.notifyAt !== null ? 'due' : 'skipped' };
}

function rescheduleRideAlert(
  { progress, leadStations }: ArrivalAlert,
  rideAlert: RideAlert,
  rideIndex: number,
  now: number,
): RideAlert {
  const notifyAt = getNotifyAt(progress, rideIndex, leadStations, now);
  const isSmallChange =
    rideAlert.notifyAt !== null && Math.abs(notifyAt - rideAlert.notifyAt) < MIN_RESCHEDULE_MS;
  return isSmallChange ? rideAlert : { ...rideAlert, notifyAt };
}

function getNotifyAt(
  progress: Progress,
  rideIndex: number,
  leadStations: LeadStations,
  now: number,
): number {
  const { leg, delayMs } = progress.rides[rideIndex];
  const isOnPlatform =
    progress.position.distanceKm === 0 && getProgressSource(progress, now) !== 'timetable';
  const earliestAt = now + (isOnPlatform ? MIN_NOTICE_ON_PLATFORM_MS : MIN_NOTICE_MS);
  return Math.max(getScheduledNotifyAt(leg, leadStations) + delayMs, earliestAt);
}
