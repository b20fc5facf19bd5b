import type { LocationFix } from '../../domain';
import type { Unsubscribe } from '../types';

export type LocationListener = (fix: LocationFix) => void;

/** The phone's position. Callers subscribe only after the permission is granted. */
export interface LocationService {
  /** Emits fixes while the app is visible. */
  watchInForeground(listener: LocationListener): Unsubscribe;
  /** Emits fixes also while the app is in the background. Requires the `background` permission. */
  watchInBackground(listener: LocationListener): Unsubscribe;
  /** Resolves to false when location is switched off for the whole phone. */
  isEnabled(): Promise<boolean>;
  /** Opens the system screen where location is switched on. */
  openSettings(): Promise<void>;
}
