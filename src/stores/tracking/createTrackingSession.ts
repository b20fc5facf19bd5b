import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createProgress,
  getTrackingView,
  hasArrived,
  isAlertActive,
  isSameJourney,
  type Journey,
  type Progress,
  type ProgressEvent,
  reduceProgress,
  type TrackingView,
} from '../../domain';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/types';
import type { AlertController, AlertDependencies } from '../alert/types';
import { createKeyedSubscription } from './createKeyedSubscription';

export interface TrackingDependencies {
  services: Pick<Services, 'clock' | 'location' | 'permissions' | 'vehicleFeed'>;
  networkStore: AlertDependencies['networkStore'];
  alertController: Pick<AlertController, 'state' | 'reportProgress'>;
}

export interface TrackingState {
  progress: Progress;
  /** Replaced on every clock tick and position. */
  view: TrackingView;
  /** True once the rider has said that they are on the train, or the alert uses their location. */
  isFollowingPhone: boolean;
}

export type FollowPhoneResult = 'following' | 'locationOff' | 'approximateOnly' | 'denied';

export interface TrackingSession extends StoreApi<TrackingState> {
  /** Subscribes to the clock and the positions. It can be called again after `stop`. */
  start(): void;
  stop(): void;
  /** "I'm on this train". Asks for location if needed. */
  followPhone(): Promise<FollowPhoneResult>;
  /** Finds the train that reaches `stationId`, one of `getNameableStationIds`, next. */
  nameNextStation(stationId: string): void;
}

async function requestLocation({
  location,
  permissions,
}: TrackingDependencies['services']): Promise<FollowPhoneResult> {
  if (!(await location.isEnabled())) {
    return 'locationOff';
  }
  const permission = await permissions.requestLocationPermission();
  if (permission === 'approximate') {
    return 'approximateOnly';
  }
  return permission === 'foreground' || permission === 'background' ? 'following' : 'denied';
}

/** Tracks `journey`. While an alert is active for it, the two share the alert's progress. */
export function createTrackingSession(
  { services, networkStore, alertController }: TrackingDependencies,
  journey: Journey,
): TrackingSession {
  const { clock, location, vehicleFeed } = services;
  let alertProgress = getJourneyAlert()?.progress;
  const initialProgress =
    alertProgress ?? createProgress(networkStore.getState().network, journey, clock.now());
  const store = createStore<TrackingState>(() => ({
    progress: initialProgress,
    view: getTrackingView(initialProgress, clock.now()),
    isFollowingPhone: false,
  }));
  const followTrain = createKeyedSubscription((tripId: string) =>
    vehicleFeed?.subscribe(tripId, position =>
      applyEvent({ type: 'vehiclePosition', position, now: clock.now() }),
    ),
  );
  const followLocation = createKeyedSubscription<true>(() =>
    location.watchInForeground(fix => applyEvent({ type: 'locationFix', fix, now: clock.now() })),
  );
  let subscriptions: Unsubscribe[] = [];

  function getJourneyAlert() {
    const { alert } = alertController.state.getState();
    return alert && isSameJourney(alert.progress.journey, journey) ? alert : null;
  }

  function isSharingProgress() {
    const alert = getJourneyAlert();
    return alert !== null && isAlertActive(alert);
  }

  function isAlertUsingLocation() {
    return isSharingProgress() && alertController.state.getState().banner?.mode === 'location';
  }

  function applyEvent(event: ProgressEvent) {
    if (isSharingProgress()) {
      void alertController.reportProgress(event);
    } else {
      const { network } = networkStore.getState();
      store.setState(({ progress }) => ({ progress: reduceProgress(network, progress, event) }));
      refreshView();
    }
  }

  function handleAlertChange() {
    const progress = getJourneyAlert()?.progress;
    if (progress && progress !== alertProgress) {
      alertProgress = progress;
      store.setState({ progress });
    }
    if (isAlertUsingLocation()) {
      store.setState({ isFollowingPhone: true });
    }
    refreshView();
  }

  function refreshView() {
    const { progress, isFollowingPhone } = store.getState();
    const view = getTrackingView(progress, clock.now());
    store.setState({ view });
    // An estimated arrival can be early, so only an observed one stops the positions.
    const isTracking = subscriptions.length > 0 && !hasArrived(progress.rides, progress.position);
    followLocation(isTracking && isFollowingPhone && !isAlertUsingLocation() ? true : null);
    followTrain(isTracking && !isSharingProgress() ? store.getState().view.leg.tripId : null);
  }

  function stop() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
    followLocation(null);
    followTrain(null);
  }

  return {
    ...store,
    stop,
    start() {
      stop();
      subscriptions = [
        clock.subscribe(refreshView),
        alertController.state.subscribe(handleAlertChange),
      ];
      handleAlertChange();
    },
    async followPhone() {
      const result = await requestLocation(services).catch(() => 'denied' as const);
      store.setState({ isFollowingPhone: result === 'following' });
      refreshView();
      return result;
    },
    nameNextStation: stationId =>
      applyEvent({ type: 'nextStationNamed', stationId, now: clock.now() }),
  };
}
