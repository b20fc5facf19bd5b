import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { type AlertEvent, type ArrivalAlert, reduceAlert } from '../../domain';
import type { Unsubscribe } from '../../services/types';
import { createPersistedStore } from '../persistence/createPersistedStore';
import { ALERT_FORMAT } from './alertFormat';
import { createAlertNotifier } from './createAlertNotifier';
import { createPositionSources } from './createPositionSources';
import { getAlertBanner } from './getAlertBanner';
import { readRequirements } from './requirements';
import type { AlertControllerState, AlertDependencies } from './types';

/** Returns whether `alert` differs from the stored one in more than a position along a ride. */
function needsWrite(alert: ArrivalAlert | null, storedAlert: ArrivalAlert | null): boolean {
  if (!alert || !storedAlert) {
    return alert !== storedAlert;
  }
  const { position, rides } = alert.progress;
  const stored = storedAlert.progress;
  return (
    alert.state !== storedAlert.state ||
    alert.rideAlerts !== storedAlert.rideAlerts ||
    position.rideIndex !== stored.position.rideIndex ||
    (position.distanceKm > 0 && stored.position.distanceKm === 0) ||
    rides.some(({ leg }, index) => leg.tripId !== stored.rides[index].leg.tripId)
  );
}

/**
 * Keeps the notifications, the position sources, the storage and the banner in line with one alert.
 * Calls must not overlap. Positions and clock ticks go out through `dispatch`, to be queued.
 */
export function createAlertRunner(
  dependencies: AlertDependencies,
  dispatch: (event?: AlertEvent) => void,
) {
  const { services, networkStore, i18n } = dependencies;
  const { clock, notifications } = services;
  const store = createPersistedStore(services.storage, ALERT_FORMAT, null);
  const state = createStore<AlertControllerState>(() => ({
    alert: null,
    banner: null,
    requirements: null,
  }));
  const notifier = createAlertNotifier(dependencies);
  const sources = createPositionSources(dependencies, dispatch);
  let stopTicks: Unsubscribe | null = null;

  function publishAlert(alert: ArrivalAlert | null, hasNotificationFailed: boolean) {
    const { banner: oldBanner, requirements } = state.getState();
    const banner = getAlertBanner(alert, {
      now: clock.now(),
      requirements,
      hasNotificationFailed,
      isWatchingLocation: sources.isWatchingLocation(),
    });
    state.setState({ alert, banner: shallow(banner, oldBanner) ? oldBanner : banner });
    if (banner) {
      stopTicks ??= clock.subscribe(() => dispatch());
    } else {
      stopTicks?.();
      stopTicks = null;
    }
  }

  /** Android requires location to be switched on when the service starts, but not afterwards. */
  function canUseLocation() {
    const { requirements } = state.getState();
    return (
      requirements?.locationPermission === 'background' &&
      (requirements.isLocationEnabled || sources.isWatchingLocation())
    );
  }

  /** Stores the alert before it stops the foreground service, which may end the process. */
  async function setAlert(newAlert: ArrivalAlert | null) {
    const result = newAlert && (await notifier.synchronize(newAlert));
    const alert = result?.alert ?? null;
    if (needsWrite(alert, store.getState().value)) {
      await store.update(() => alert);
    }
    await sources.synchronize(alert, canUseLocation());
    publishAlert(alert, result?.hasFailed ?? false);
  }

  /** Applies the current time first, because a timed notification may have been shown meanwhile. */
  async function applyEvent(event?: AlertEvent) {
    const { network } = networkStore.getState();
    const { alert } = state.getState();
    if (alert) {
      const currentAlert = reduceAlert(network, alert, { type: 'clockTick', now: clock.now() });
      await setAlert(event ? reduceAlert(network, currentAlert, event) : currentAlert);
    }
  }

  async function prepareChannels() {
    await notifications.setChannelNames({
      alert: i18n.t('notifications.channels.alert'),
      ongoing: i18n.t('notifications.channels.ongoing'),
    });
  }

  async function reconcile() {
    await store.synchronize();
    const requirements = await prepareChannels()
      .then(() => readRequirements(services))
      .catch(() => null);
    state.setState(({ alert }) => ({ alert: alert ?? store.getState().value, requirements }));
    notifier.invalidate();
    sources.invalidate();
    await applyEvent();
  }

  /** Replaces the current alert only once the timed notifications of `newAlert` are scheduled. */
  async function replaceAlert(newAlert: ArrivalAlert): Promise<boolean> {
    const { alert, hasFailed } = await notifier.synchronize(newAlert);
    if (hasFailed) {
      await notifier.synchronize({ ...alert, state: 'cancelled' });
      return false;
    }
    await setAlert(alert);
    // The new alert is running. At worst, a failure here lets an old notification ring as well.
    await notifier.cancelOtherNotifications(alert).catch(() => undefined);
    return true;
  }

  return { store, state, applyEvent, reconcile, replaceAlert, clearAlert: () => setAlert(null) };
}
