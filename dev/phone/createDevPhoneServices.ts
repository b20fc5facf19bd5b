import { NativeModules } from 'react-native';
import { SECOND_MS } from '../../src/domain';
import { createPhoneServices } from '../../src/services/createPhoneServices';
import type { NotificationService } from '../../src/services/notifications/NotificationService';
import type { Services } from '../../src/services/Services';
import { createFakeAdProvider } from '../fakes/createFakeAdProvider';
import { createFakePushGateway } from '../fakes/createFakePushGateway';
import { createFakeVehicleFeed } from '../fakes/createFakeVehicleFeed';
import { PORTS } from '../ports';
import { createOffsetClock, type OffsetClock } from '../ride/createOffsetClock';
import { createScriptedLocation } from '../ride/createScriptedLocation';
import { DEFAULT_POSITION } from '../ride/defaultPosition';

export type DevPhoneServices = ReturnType<typeof createDevPhoneServices>;

/** The operator server runs on the host from which Metro served this bundle. */
function getOperatorOrigin(): string {
  const scriptUrl: string | null = NativeModules.SourceCode.getConstants().scriptURL;
  const host = scriptUrl?.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${PORTS.operatorServer}`;
}

/** The system schedules notifications by its own clock, and refuses a time that has passed. */
function scheduleBySystemClock(
  notifications: NotificationService,
  clock: OffsetClock,
): NotificationService {
  return {
    ...notifications,
    scheduleNotification(notification, showAt) {
      const systemShowAt = Math.max(showAt - clock.getOffsetMs(), Date.now() + SECOND_MS);
      return notifications.scheduleNotification(notification, systemShowAt);
    },
  };
}

/**
 * Returns the phone's services with a scripted clock, location, trains, push and ads. Permissions
 * stay real, because Android stops an app that starts a location service without the permission.
 */
export function createDevPhoneServices() {
  const operatorOrigin = getOperatorOrigin();
  const phoneServices = createPhoneServices({
    networkDataUrl: `${operatorOrigin}/network.json`,
    vehicleFeedUrl: null,
    feedbackEmail: 'feedback@manzil.example',
  });
  const clock = createOffsetClock();
  const fix = { ...DEFAULT_POSITION, accuracyMeters: 15, timestamp: clock.now() };
  return {
    ...phoneServices,
    ads: createFakeAdProvider(),
    clock,
    location: createScriptedLocation(clock, fix),
    notifications: scheduleBySystemClock(phoneServices.notifications, clock),
    push: createFakePushGateway(),
    vehicleFeed: createFakeVehicleFeed(clock, 'live'),
  } satisfies Services;
}
