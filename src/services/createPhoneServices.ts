import type { AppConfig } from '../config';
import { createSponsorAdProvider } from './ads/createSponsorAdProvider';
import { createSystemClock } from './clock/createSystemClock';
import { createPhoneDeviceService } from './device/createPhoneDeviceService';
import { createPhoneLocationService } from './location/createPhoneLocationService';
import { PhoneMapView } from './map/PhoneMapView';
import { createHttpNetworkDataSource } from './networkData/createHttpNetworkDataSource';
import { createNotifeeService } from './notifications/createNotifeeService';
import { createPhonePermissionService } from './permissions/createPhonePermissionService';
import { createNullPushGateway } from './push/createNullPushGateway';
import type { Services } from './Services';
import { createPhoneStorage } from './storage/createPhoneStorage';
import { createHttpVehicleFeed } from './vehicleFeed/createHttpVehicleFeed';

export function createPhoneServices(config: AppConfig): Services {
  const { feedbackEmail, networkDataUrl, vehicleFeedUrl } = config;
  const clock = createSystemClock();
  return {
    ads: createSponsorAdProvider(),
    clock,
    device: createPhoneDeviceService(),
    feedbackEmail,
    location: createPhoneLocationService(),
    MapView: PhoneMapView,
    networkData: networkDataUrl ? createHttpNetworkDataSource(networkDataUrl) : null,
    notifications: createNotifeeService(),
    permissions: createPhonePermissionService(),
    push: createNullPushGateway(),
    storage: createPhoneStorage(),
    vehicleFeed: vehicleFeedUrl ? createHttpVehicleFeed(vehicleFeedUrl, clock) : null,
  };
}
