import { type ArrivalAlert, getJourneyStation } from '../../domain';
import { getLineName, getStationName, type Language } from '../../i18n';
import { getTrackingUrl } from '../../navigation/links';
import type {
  AlertNotification,
  OngoingNotification,
} from '../../services/notifications/NotificationService';
import type { AlertDependencies } from './types';

/** The timed and the immediate notification of a ride share an ID, so that one replaces the other. */
export function getNotificationId(alert: ArrivalAlert, rideIndex: number): string {
  return `${alert.id}.${rideIndex}`;
}

function getAlertUrl({ originId, destinationId, progress, routeIndex }: ArrivalAlert): string {
  return getTrackingUrl({
    originId,
    destinationId,
    routeIndex,
    departAt: progress.journey.departAt,
  });
}

function getName({ settings }: AlertDependencies, alert: ArrivalAlert, stationId: string): string {
  const { stationScript } = settings.getState().value;
  return getStationName(getJourneyStation(alert.progress, stationId), stationScript);
}

/** Returns what the rider does after leaving the train of `rideIndex`, or null at the destination. */
function getNextStepText(dependencies: AlertDependencies, alert: ArrivalAlert, rideIndex: number) {
  const { i18n, networkStore } = dependencies;
  const { rides } = alert.progress;
  const nextLeg = rides.at(rideIndex + 1)?.leg;
  const walkDestinationId = nextLeg?.originId ?? alert.destinationId;
  const hasWalk = walkDestinationId !== rides[rideIndex].leg.destinationId;
  const station = getName(dependencies, alert, walkDestinationId);
  const nextLine = nextLeg && networkStore.getState().network.linesById.get(nextLeg.lineId);
  if (!nextLine) {
    return hasWalk ? i18n.t('notifications.walk', { station }) : null;
  }
  const line = getLineName(nextLine, i18n.language as Language);
  return hasWalk
    ? i18n.t('notifications.walkAndTransfer', { station, line })
    : i18n.t('notifications.transfer', { line });
}

export function buildRideNotification(
  dependencies: AlertDependencies,
  alert: ArrivalAlert,
  rideIndex: number,
  isEstimate: boolean,
): AlertNotification {
  const { i18n } = dependencies;
  const { rides } = alert.progress;
  const { destinationId, stops } = rides[rideIndex].leg;
  const kind = rideIndex === rides.length - 1 ? 'arrival' : 'transfer';
  const sentences = [
    i18n.t('notifications.alight', {
      station: getName(dependencies, alert, destinationId),
      previousStation: getName(dependencies, alert, stops[stops.length - 2].stationId),
    }),
    getNextStepText(dependencies, alert, rideIndex),
    isEstimate && i18n.t('notifications.estimate'),
  ];
  return {
    id: getNotificationId(alert, rideIndex),
    title: i18n.t(`notifications.${isEstimate ? 'estimatedTitle' : 'title'}.${kind}`),
    body: sentences.filter(Boolean).join(' '),
    url: getAlertUrl(alert),
  };
}

export function buildOngoingNotification(
  dependencies: AlertDependencies,
  alert: ArrivalAlert,
  stationId: string,
  isWaiting: boolean,
): OngoingNotification {
  const { i18n } = dependencies;
  return {
    title: i18n.t('notifications.ongoing.title', {
      station: getName(dependencies, alert, alert.destinationId),
    }),
    body: i18n.t(`notifications.ongoing.${isWaiting ? 'board' : 'nextStation'}`, {
      station: getName(dependencies, alert, stationId),
    }),
    url: getAlertUrl(alert),
    cancelLabel: i18n.t('notifications.ongoing.cancel'),
  };
}

export function buildTestNotification({ i18n }: AlertDependencies): AlertNotification {
  return {
    id: 'test',
    title: i18n.t('notifications.test.title'),
    body: i18n.t('notifications.test.body'),
    url: null,
  };
}
