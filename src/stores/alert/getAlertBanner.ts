import {
  type ArrivalAlert,
  getExpectedArrivalAt,
  getJourneyStation,
  getProgressSource,
  isAlertActive,
  MINUTE_MS,
} from '../../domain';
import type { AlertBannerState, AlertRequirements, AlertWarning } from './types';

/** The banner of a fired alert clears itself this long after the expected arrival. */
const FIRED_BANNER_DURATION_MS = 5 * MINUTE_MS;

interface BannerContext {
  now: number;
  requirements: AlertRequirements | null;
  hasNotificationFailed: boolean;
  isWatchingLocation: boolean;
}

export function getAlertBanner(
  alert: ArrivalAlert | null,
  context: BannerContext,
): AlertBannerState | null {
  if (!alert) {
    return null;
  }
  const { progress } = alert;
  const lastRide = progress.rides[progress.rides.length - 1];
  const isActive = isAlertActive(alert);
  const hasJustFired =
    alert.state === 'fired' &&
    context.now < getExpectedArrivalAt(lastRide) + FIRED_BANNER_DURATION_MS;
  if (!isActive && !hasJustFired) {
    return null;
  }
  const source = getProgressSource(progress, context.now);
  return {
    status: isActive ? 'active' : 'fired',
    destination: getJourneyStation(progress, alert.destinationId),
    alightStation: getJourneyStation(progress, lastRide.leg.destinationId),
    // Fixes from a visible screen stop when the phone is put away, so they promise nothing.
    mode: source === 'location' && !context.isWatchingLocation ? 'timetable' : source,
    warning: isActive ? getWarning(context) : null,
  };
}

function getWarning({ requirements, hasNotificationFailed }: BannerContext): AlertWarning | null {
  if (requirements && requirements.notificationPermission !== 'granted') {
    return 'notificationsBlocked';
  }
  if (hasNotificationFailed || !requirements) {
    return 'notificationFailed';
  }
  return requirements.canScheduleExactly ? null : 'mayBeLate';
}
