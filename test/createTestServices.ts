import { createFakeAdProvider } from '../dev/fakes/createFakeAdProvider';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { createFakeDeviceService } from '../dev/fakes/createFakeDeviceService';
import { createFakeLocationService } from '../dev/fakes/createFakeLocationService';
import { createFakeNetworkDataSource } from '../dev/fakes/createFakeNetworkDataSource';
import { createFakeNotificationService } from '../dev/fakes/createFakeNotificationService';
import { createFakePermissionService } from '../dev/fakes/createFakePermissionService';
import { createFakePushGateway } from '../dev/fakes/createFakePushGateway';
import { createFakeStorage } from '../dev/fakes/createFakeStorage';
import { createFakeVehicleFeed } from '../dev/fakes/createFakeVehicleFeed';
import { FakeMapView } from '../dev/fakes/FakeMapView';
import { parseInstant } from './fixtures/network';

const NEAR_KUKATPALLY = { lat: 17.4874, lon: 78.4134 };

/**
 * Returns fakes for a rider near Kukatpally on Wednesday at 09:01, with every permission granted.
 * `now` is Hyderabad time, a null `position` gives no fix, and any other option replaces a service.
 */
export function createTestServices({
  now = '2027-01-13T09:01',
  clock = createFakeClock(parseInstant(now)),
  position = NEAR_KUKATPALLY,
  ...overrides
} = {}) {
  const fix = position ? { ...position, accuracyMeters: 15, timestamp: clock.now() } : undefined;
  return {
    ads: createFakeAdProvider(),
    clock,
    device: createFakeDeviceService(),
    feedbackEmail: 'feedback@manzil.example',
    location: createFakeLocationService(fix),
    MapView: FakeMapView,
    networkData: createFakeNetworkDataSource(),
    notifications: createFakeNotificationService(clock),
    permissions: createFakePermissionService(),
    push: createFakePushGateway(),
    storage: createFakeStorage(),
    vehicleFeed: createFakeVehicleFeed(clock),
    ...overrides,
  };
}
