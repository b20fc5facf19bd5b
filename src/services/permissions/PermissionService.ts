/**
 * - `requestable`: not granted, and a request shows the system dialog.
 * - `blocked`: not granted, and only the system settings can change that.
 * - `approximate`: granted without precise location.
 * - `foreground`: precise, but only while the app is visible.
 * - `background`: precise, and usable by the alert. That is precise while-in-use on Android, where
 *   the foreground service extends it, and Always on iOS.
 */
export type LocationPermission =
  'requestable' | 'blocked' | 'approximate' | 'foreground' | 'background';

export interface PermissionService {
  getLocationPermission(): Promise<LocationPermission>;
  /** Requests while-in-use location. */
  requestLocationPermission(): Promise<LocationPermission>;
  /** Requests whatever is missing for `background`. */
  requestBackgroundLocationPermission(): Promise<LocationPermission>;
  openAppSettings(): Promise<void>;
}
