import { createSponsorAdProvider } from '../../src/services/ads/createSponsorAdProvider';
import type { Clock } from '../../src/services/clock/Clock';
import type { DeviceService } from '../../src/services/device/DeviceService';
import { subscribeToAppState } from '../../src/services/device/subscribeToAppState';
import { createHttpNetworkDataSource } from '../../src/services/networkData/createHttpNetworkDataSource';
import type { Services } from '../../src/services/Services';
import { createFakeAdProvider } from '../fakes/createFakeAdProvider';
import { createFakeDeviceService } from '../fakes/createFakeDeviceService';
import { createFakeNetworkDataSource } from '../fakes/createFakeNetworkDataSource';
import { createFakeNotificationService } from '../fakes/createFakeNotificationService';
import { createFakePermissionService } from '../fakes/createFakePermissionService';
import { createFakePushGateway, SAMPLE_NOTICE_MESSAGE } from '../fakes/createFakePushGateway';
import { createFakeVehicleFeed } from '../fakes/createFakeVehicleFeed';
import { createScriptedLocation } from '../ride/createScriptedLocation';
import { DEFAULT_POSITION } from '../ride/defaultPosition';
import { createBrowserStorage } from './createBrowserStorage';
import { createPreviewClock } from './createPreviewClock';
import { PreviewMapView } from './map/PreviewMapView';
import type { Scenario } from './scenario';

const LOCATION_PERMISSIONS = {
  granted: 'background',
  ask: 'requestable',
  denied: 'blocked',
  approximate: 'approximate',
  foregroundOnly: 'foreground',
  off: 'background',
  locating: 'background',
} as const;

const NOTIFICATION_OPTIONS = {
  granted: {},
  ask: { permission: 'requestable' },
  denied: { permission: 'blocked' },
  inexact: { canScheduleExactly: false },
} as const;

export type PreviewServices = ReturnType<typeof createPreviewServices>;

function createBrowserDevice(isRightToLeft: boolean): DeviceService {
  return {
    ...createFakeDeviceService({ locale: navigator.language, isRightToLeft }),
    subscribeToAppState,
    restartApp: () => window.location.reload(),
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    shareText: text => navigator.clipboard.writeText(text),
  };
}

function createScenarioLocation(scenario: Scenario, clock: Clock) {
  const { lat = DEFAULT_POSITION.lat, lon = DEFAULT_POSITION.lon } = scenario;
  const accuracyMeters = scenario.location === 'approximate' ? 2000 : 15;
  const fix = { lat, lon, accuracyMeters, timestamp: clock.now() };
  const location = createScriptedLocation(
    clock,
    scenario.location === 'locating' ? undefined : fix,
  );
  location.setEnabled(scenario.location !== 'off');
  return location;
}

/** The browser has no system settings, so opening them stands for allowing what was missing. */
function createScenarioNotifications(scenario: Scenario, clock: Clock) {
  const options = NOTIFICATION_OPTIONS[scenario.notifications ?? 'granted'];
  const notifications = createFakeNotificationService(clock, options);
  return {
    ...notifications,
    openSettings: async () => notifications.setSettings({ permission: 'granted' }),
    openExactAlarmSettings: async () => notifications.setSettings({ canScheduleExactly: true }),
  };
}

function createScenarioPermissions(scenario: Scenario) {
  const permission = LOCATION_PERMISSIONS[scenario.location ?? 'granted'];
  const permissions = createFakePermissionService(permission);
  return {
    ...permissions,
    openAppSettings: async () => permissions.setLocationPermission('background'),
  };
}

/** Returns the fakes that play `scenario`. */
export function createPreviewServices(scenario: Scenario, isRightToLeft: boolean) {
  const clock = createPreviewClock(scenario.now);
  // `npm run dev` sets this to the address of the operator server that it starts.
  const networkDataUrl: string | undefined = import.meta.env.VITE_NETWORK_DATA_URL;
  return {
    ads: scenario.ads === 'hidden' ? createSponsorAdProvider() : createFakeAdProvider(),
    clock,
    device: createBrowserDevice(isRightToLeft),
    feedbackEmail: 'feedback@manzil.example',
    location: createScenarioLocation(scenario, clock),
    MapView: PreviewMapView,
    networkData: networkDataUrl
      ? createHttpNetworkDataSource(networkDataUrl)
      : createFakeNetworkDataSource(),
    notifications: createScenarioNotifications(scenario, clock),
    permissions: createScenarioPermissions(scenario),
    push: createFakePushGateway(scenario.notice === 'shown' ? [SAMPLE_NOTICE_MESSAGE] : []),
    storage: createBrowserStorage(scenario.storage === 'full'),
    vehicleFeed: createFakeVehicleFeed(clock, scenario.vehicleFeed ?? 'live'),
  } satisfies Services;
}
