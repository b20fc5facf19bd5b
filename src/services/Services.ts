import type { ComponentType } from 'react';
import type { AppConfig } from '../config';
import type { AdProvider } from './ads/AdProvider';
import type { Clock } from './clock/Clock';
import type { DeviceService } from './device/DeviceService';
import type { LocationService } from './location/LocationService';
import type { MapViewProps } from './map/MapViewProps';
import type { NetworkDataSource } from './networkData/NetworkDataSource';
import type { NotificationService } from './notifications/NotificationService';
import type { PermissionService } from './permissions/PermissionService';
import type { PushGateway } from './push/PushGateway';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { VehicleFeed } from './vehicleFeed/VehicleFeed';

/** Every outside dependency of the app. An entry point builds this object. */
export interface Services {
  ads: AdProvider;
  clock: Clock;
  device: DeviceService;
  feedbackEmail: AppConfig['feedbackEmail'];
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  /** Null when no `networkDataUrl` is configured. */
  networkData: NetworkDataSource | null;
  notifications: NotificationService;
  permissions: PermissionService;
  push: PushGateway;
  storage: KeyValueStorage;
  /** Null when no `vehicleFeedUrl` is configured. */
  vehicleFeed: VehicleFeed | null;
}
