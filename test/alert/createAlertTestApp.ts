import { createStore } from 'zustand/vanilla';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeDeviceService } from '../../dev/fakes/createFakeDeviceService';
import { createFakeLocationService } from '../../dev/fakes/createFakeLocationService';
import {
  createFakeNotificationService,
  type FakeNotificationOptions,
} from '../../dev/fakes/createFakeNotificationService';
import { createFakePermissionService } from '../../dev/fakes/createFakePermissionService';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createFakeVehicleFeed } from '../../dev/fakes/createFakeVehicleFeed';
import type { Journey, LocationFix } from '../../src/domain';
import { createI18n, type StationScript } from '../../src/i18n';
import type { LocationPermission } from '../../src/services/permissions/PermissionService';
import { createAlertController } from '../../src/stores/alert/createAlertController';
import { formatClockTime, network } from '../fixtures/network';
import { parseClockTime } from '../fixtures/ride';

interface AlertTestOptions {
  startAt: number;
  locationPermission?: LocationPermission;
  notifications?: FakeNotificationOptions;
  storedItems?: Record<string, string>;
}

/** Resolves when every promise that waits for no timer has settled. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/**
 * Runs the alert controller on fakes, without React. `systemClock`, the storage and the scheduled
 * notifications outlive a process; everything else is created again by `launch`.
 */
export async function createAlertTestApp(options: AlertTestOptions) {
  const systemClock = createFakeClock(options.startAt);
  const notifications = createFakeNotificationService(systemClock, options.notifications);
  const permissions = createFakePermissionService(options.locationPermission);
  const storage = createFakeStorage(options.storedItems);
  const networkStore = createStore(() => ({ network }));
  const settings = createStore(() => ({ value: { stationScript: 'en' as StationScript } }));

  function createProcess() {
    const ticks = createFakeClock(0);
    const clock = { now: systemClock.now, subscribe: ticks.subscribe };
    const services = {
      clock,
      device: createFakeDeviceService(),
      location: createFakeLocationService(),
      notifications,
      permissions,
      storage,
      vehicleFeed: createFakeVehicleFeed(clock),
    };
    const i18n = createI18n('en');
    const controller = createAlertController({ services, networkStore, settings, i18n });
    return { ...services, services, ticks, i18n, controller };
  }

  function moveClocks(instant: number) {
    systemClock.setTime(instant);
    if (app.isForeground) {
      app.ticks.advanceTime(0);
    }
  }

  const app = {
    ...createProcess(),
    networkStore,
    settings,
    systemClock,
    /** The app's clock ticks only in the foreground, and a test starts with the phone put away. */
    isForeground: false,

    /** Ends the process. Nothing runs until `launch`. */
    exit() {
      notifications.simulateProcessExit();
      Object.assign(app, createProcess());
    },
    launch: (): Promise<void> => app.controller.start(),

    async setTime(instant: number) {
      moveClocks(instant);
      await flushPromises();
    },
    /** Advances a second at a time, so that each notification is shown at its own time. */
    async waitUntil(instant: number) {
      while (systemClock.now() < instant) {
        moveClocks(Math.min(instant, systemClock.now() + 1000));
        if (app.isForeground) {
          await flushPromises();
        }
      }
      await flushPromises();
    },
    async emitFixes(fixes: LocationFix[]) {
      for (const fix of fixes) {
        moveClocks(fix.timestamp);
        app.location.emitFix(fix);
        await flushPromises();
      }
    },

    getAlert: () => app.controller.state.getState().alert,
    getBanner: () => app.controller.state.getState().banner,
    getShownBodies: () => notifications.getShownNotifications().map(({ body }) => body),
    getShownTimes: () =>
      notifications.getShownNotifications().map(({ shownAt }) => formatClockTime(shownAt)),
    getScheduledTimes: () =>
      notifications.getScheduledNotifications().map(({ showAt }) => formatClockTime(showAt)),
  };
  await app.launch();
  return app;
}

/** Returns an app whose alert for `journey`, with a lead of 1, was started at `clockTime`. */
export async function createAppWithAlert(
  journey: Journey,
  clockTime: string,
  options: Omit<AlertTestOptions, 'startAt'> = {},
) {
  const app = await createAlertTestApp({ ...options, startAt: parseClockTime(clockTime) });
  const result = await app.controller.startAlert(journey, 1);
  if (result !== 'started') {
    throw new Error(`startAlert returned "${result}"`);
  }
  return app;
}
