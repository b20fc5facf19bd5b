import {
  type AlertEvent,
  createProgress,
  getRideLegs,
  getTimeRefusal,
  isAlertActive,
  type Journey,
  type LeadStations,
  startAlert,
} from '../../domain';
import { createUuid } from '../createUuid';
import { createSerialQueue } from '../persistence/createSerialQueue';
import { createAlertRunner } from './createAlertRunner';
import { buildTestNotification } from './notificationContent';
import { requestNotifications, requestRequirement } from './requirements';
import type { AlertController, AlertDependencies, AlertOptions, StartAlertResult } from './types';

/** Creates the one owner of the arrival alert. It needs no screen, and handles one event at a time. */
export function createAlertController(dependencies: AlertDependencies): AlertController {
  const { services, networkStore, settings, i18n } = dependencies;
  const { clock, device, notifications, permissions } = services;
  const enqueue = createSerialQueue();
  const runner = createAlertRunner(dependencies, dispatch);
  const { state, store } = runner;

  function dispatch(event?: AlertEvent) {
    return enqueue(() => runner.applyEvent(event));
  }

  function reconcile() {
    return enqueue(runner.reconcile);
  }

  /** A failure leaves a notification that the rider can swipe away, so it stops nothing else. */
  function stopSound() {
    return notifications.dismissNotifications().catch(() => undefined);
  }

  async function cancelAlert() {
    await dispatch({ type: 'cancel' });
    await stopSound();
  }

  function reconcileOnChanges() {
    let { stationScript } = settings.getState().value;
    settings.subscribe(() => {
      if (stationScript !== settings.getState().value.stationScript) {
        stationScript = settings.getState().value.stationScript;
        void reconcile();
      }
    });
    i18n.on('languageChanged', reconcile);
    device.subscribeToAppState(isForeground => {
      if (isForeground) {
        void reconcile();
      }
    });
  }

  function hasAlertToKeep({ shouldReplace }: AlertOptions) {
    const { alert } = state.getState();
    return !shouldReplace && alert !== null && isAlertActive(alert);
  }

  /** The system dialogs stay outside the queue, so that an active alert runs on behind them. */
  async function requestAndStartAlert(
    journey: Journey,
    leadStations: LeadStations,
    options: AlertOptions,
  ): Promise<StartAlertResult> {
    if (getRideLegs(journey).length === 0) {
      return 'noRide';
    }
    const { network } = networkStore.getState();
    const progress = options.progress ?? createProgress(network, journey, clock.now());
    const getRefusal = () =>
      getTimeRefusal(progress, clock.now())?.reason ??
      (hasAlertToKeep(options) ? 'alertActive' : null);
    const refusal = await enqueue(async () => getRefusal());
    if (refusal) {
      return refusal;
    }
    const canNotify = await requestNotifications(services);
    if (canNotify) {
      await permissions.requestBackgroundLocationPermission().catch(() => undefined);
    }
    return enqueue(async () => {
      await runner.reconcile();
      const lateRefusal = canNotify ? getRefusal() : 'notificationsDenied';
      if (lateRefusal) {
        return lateRefusal;
      }
      await stopSound();
      const alert = startAlert(network, journey, leadStations, clock.now(), {
        id: createUuid(),
        routeIndex: options.routeIndex,
        progress,
      });
      return (await runner.replaceAlert(alert)) ? 'started' : 'notificationFailed';
    });
  }

  async function showTestNotification() {
    const canNotify = await requestNotifications(services);
    await reconcile();
    if (!canNotify) {
      return 'notificationsDenied';
    }
    await stopSound();
    await notifications.showNotification(buildTestNotification(dependencies));
    return 'played';
  }

  return {
    state,
    store,
    reconcile,
    cancelAlert,
    reportProgress: dispatch,
    start() {
      notifications.registerBackgroundHandlers({ onCancel: cancelAlert, onDeliver: dispatch });
      reconcileOnChanges();
      return reconcile();
    },
    startAlert: (journey, leadStations, options = {}) =>
      requestAndStartAlert(journey, leadStations, options).catch(() => 'notificationFailed'),
    async dismissAlert() {
      await enqueue(async () => {
        if (state.getState().alert?.state === 'fired') {
          await runner.clearAlert();
        }
      });
      await stopSound();
    },
    playTestSound: () => showTestNotification().catch(() => 'notificationFailed'),
    async fixRequirement(requirement) {
      await requestRequirement(services, requirement);
      await reconcile();
    },
  };
}
