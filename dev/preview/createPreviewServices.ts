import type { DeviceService } from '../../src/services/device/DeviceService';
import { subscribeToAppState } from '../../src/services/device/subscribeToAppState';
import { createSponsorAdProvider } from '../../src/services/ads/createSponsorAdProvider';
import { createHttpNetworkDataSource } from '../../src/services/networkData/createHttpNetworkDataSource';
import type { Services } from '../../src/services/Services';
import { createFakeAdProvider } from '../fakes/createFakeAdProvider';
import { createFakeDeviceService } from '../fakes/createFakeDeviceService';
import { createFakeLocationService } from '../fakes/createFakeLocationService';
import { createFakeNetworkDataSource } from '../fakes/createFakeNetworkDataSource';
import { createFakeNotificationService } from '../fakes/createFakeNotificationService';
import { createFakePermissionService } from '../fakes/createFakePermissionService';
import { createFakePushGateway, SAMPLE_NOTICE_MESSAGE } from '../fakes/createFakePushGateway';
import { createFakeVehicleFeed } from '../fakes/createFakeVehicleFeed';
import { createBrowserStorage } from './createBrowserStorage';
import { createPreviewClock } from './createPreviewClock';
import { PreviewMapView } from './map/PreviewMapView';
import type { Scenario } from './scenario';

/** A street 0.32 km from Kukatpally station. */
const DEFAULT_POSITION = { lat: 17.4874, lon: 78.4134 };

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

function createScenarioLocation(scenario: Scenario, now: number) {
  const { lat = DEFAULT_POSITION.lat, lon = DEFAULT_POSITION.lon } = scenario;
  const accuracyMeters = scenario.location === 'approximate' ? 2000 : 15;
  const fix = { lat, lon, accuracyMeters, timestamp: now };
  const location = createFakeLocationService(scenario.location === 'locating' ? undefined : fix);
  location.setEnabled(scenario.location !== 'off');
  return location;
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
    location: createScenarioLocation(scenario, clock.now()),
    MapView: PreviewMapView,
    networkData: networkDataUrl
      ? createHttpNetworkDataSource(networkDataUrl)
      : createFakeNetworkDataSource(),
    notifications: createFakeNotificationService(
      clock,
      NOTIFICATION_OPTIONS[scenario.notifications ?? 'granted'],
    ),
    permissions: createFakePermissionService(LOCATION_PERMISSIONS[scenario.location ?? 'granted']),
    push: createFakePushGateway(scenario.notice === 'shown' ? [SAMPLE_NOTICE_MESSAGE] : []),
    storage: createBrowserStorage(scenario.storage === 'full'),
    vehicleFeed: createFakeVehicleFeed(clock, scenario.vehicleFeed ?? 'live'),
  } satisfies Services;
}
