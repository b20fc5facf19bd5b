import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type {
  ArrivalAlert,
  Journey,
  LeadStations,
  Network,
  Progress,
  ProgressEvent,
  ProgressSource,
  StationNames,
} from '../../domain';
import type { StationScript } from '../../i18n';
import type { NotificationPermission } from '../../services/notifications/NotificationService';
import type { LocationPermission } from '../../services/permissions/PermissionService';
import type { Services } from '../../services/Services';
import type { PersistedStore } from '../persistence/createPersistedStore';

export interface AlertDependencies {
  services: Pick<
    Services,
    'clock' | 'device' | 'location' | 'notifications' | 'permissions' | 'storage' | 'vehicleFeed'
  >;
  networkStore: { getState(): { network: Network } };
  settings: {
    getState(): { value: { stationScript: StationScript } };
    subscribe(listener: () => void): unknown;
  };
  i18n: I18n;
}

/** What the phone allows the alert. */
export interface AlertRequirements {
  notificationPermission: NotificationPermission;
  canScheduleExactly: boolean;
  locationPermission: LocationPermission;
  isLocationEnabled: boolean;
}

/** The most serious thing that stands in an active alert's way. */
export type AlertWarning = 'notificationsBlocked' | 'notificationFailed' | 'mayBeLate';

export interface AlertBannerState {
  status: 'active' | 'fired';
  destination: StationNames;
  /** Where the rider leaves the last train. It differs from `destination` before a final walk. */
  alightStation: StationNames;
  mode: ProgressSource;
  warning: AlertWarning | null;
}

export interface AlertControllerState {
  /** The newest alert in any state, with every position applied. Null means idle. */
  alert: ArrivalAlert | null;
  /** Null when there is nothing to show. It is replaced only when a field changes. */
  banner: AlertBannerState | null;
  /** Null until they have been read. They are read again when the app returns to the foreground. */
  requirements: AlertRequirements | null;
}

export interface AlertOptions {
  routeIndex?: number;
  /** What Live tracking already knows of the journey. */
  progress?: Progress;
  /** Set after the rider has agreed to replace the active alert. */
  shouldReplace?: boolean;
}

/** After any result but `started`, an alert that was active still is. */
export type StartAlertResult =
  | 'started'
  | 'alertActive'
  | 'notificationsDenied'
  | 'notificationFailed'
  | 'noRide'
  | 'journeyEnded'
  | 'journeyTooFarAhead';

export interface AlertController {
  /** What is on disk. It is written when more than the position has changed. */
  store: PersistedStore<ArrivalAlert | null>;
  state: StoreApi<AlertControllerState>;
  /** Registers the background handlers at once, then restores the stored alert. Call it once. */
  start(): Promise<void>;
  /** Asks for the permissions that are missing. */
  startAlert(
    journey: Journey,
    leadStations: LeadStations,
    options?: AlertOptions,
  ): Promise<StartAlertResult>;
  cancelAlert(): Promise<void>;
  /** Stops the sound of what has been shown, and clears an alert that has fired. */
  dismissAlert(): Promise<void>;
  /** Applies an observation from Live tracking to the active alert. */
  reportProgress(event: ProgressEvent): Promise<void>;
  playTestSound(): Promise<'played' | 'notificationsDenied' | 'notificationFailed'>;
  /** Shows the system dialog for `requirement`, or its settings screen when no dialog can help. */
  fixRequirement(requirement: 'notifications' | 'exactAlarms' | 'location'): Promise<void>;
  /** Reads the requirements and brings the notifications and position sources in line with them. */
  reconcile(): Promise<void>;
}
