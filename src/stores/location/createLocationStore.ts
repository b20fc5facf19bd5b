import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasMovedEnough, MINUTE_MS, type Coordinates, type LocationFix } from '../../domain';
import { createEmitter } from '../../services/createEmitter';
import type { LocationPermission } from '../../services/permissions/PermissionService';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/types';

/** The phone's cached fix can be from the morning's trip, at the other end of the city. */
const MAX_FIX_AGE_MS = 15 * MINUTE_MS;

export interface LocationState {
  /** Null until the first check has finished. */
  permission: LocationPermission | null;
  isEnabled: boolean;
  lastFix: LocationFix | null;
  /** Follows `lastFix` in steps of at least 100 m, so that GPS noise reorders no list. */
  stablePosition: Coordinates | null;
}

export type LocationStatus =
  'checking' | 'requestable' | 'blocked' | 'disabled' | 'locating' | 'located';

export interface LocationStore extends StoreApi<LocationState> {
  /** Keeps the state current until the last caller unsubscribes. Never shows a system dialog. */
  watchLocation(): Unsubscribe;
  /** Does what the current status needs: asks for the permission, or opens the system settings. */
  requestLocation(): Promise<void>;
}

export function getLocationStatus({
  permission,
  isEnabled,
  stablePosition,
}: LocationState): LocationStatus {
  if (permission === null) {
    return 'checking';
  }
  if (!isEnabled) {
    return 'disabled';
  }
  if (permission === 'requestable' || permission === 'blocked') {
    return permission;
  }
  return stablePosition ? 'located' : 'locating';
}

/** Creates the store of the rider's position, which all visible screens share. */
export function createLocationStore({
  clock,
  device,
  location,
  permissions,
}: Pick<Services, 'clock' | 'device' | 'location' | 'permissions'>): LocationStore {
  const store = createStore<LocationState>(() => ({
    permission: null,
    isEnabled: true,
    lastFix: null,
    stablePosition: null,
  }));
  const getStatus = () => getLocationStatus(store.getState());
  const watchers = createEmitter(startWatching);
  let stopFixes: Unsubscribe | null = null;

  function isStale(fix: LocationFix | null) {
    return fix !== null && clock.now() - fix.timestamp > MAX_FIX_AGE_MS;
  }

  function handleFix(fix: LocationFix) {
    if (isStale(fix)) {
      return;
    }
    store.setState(({ stablePosition }) => ({
      lastFix: fix,
      stablePosition: hasMovedEnough(stablePosition, fix) ? fix : stablePosition,
    }));
  }

  function updateFixSubscription() {
    const needsFixes =
      watchers.getListenerCount() > 0 && ['locating', 'located'].includes(getStatus());
    if (needsFixes) {
      stopFixes ??= location.watchInForeground(handleFix);
    } else {
      stopFixes?.();
      stopFixes = null;
    }
  }

  async function refreshAccess() {
    if (isStale(store.getState().lastFix)) {
      store.setState({ lastFix: null, stablePosition: null });
    }
    const [permission, isEnabled] = await Promise.all([
      permissions.getLocationPermission(),
      location.isEnabled(),
    ]);
    store.setState({ permission, isEnabled });
    updateFixSubscription();
  }

  function startWatching(): Unsubscribe {
    void refreshAccess();
    const stopAppState = device.subscribeToAppState(isForeground => {
      if (isForeground) {
        void refreshAccess();
      }
    });
    // Android's quick settings switch location on and off without an app state event.
    const stopTicks = clock.subscribe(() => {
      if (['disabled', 'locating'].includes(getStatus())) {
        void refreshAccess();
      }
    });
    return () => {
      stopAppState();
      stopTicks();
      updateFixSubscription();
    };
  }

  async function requestLocation() {
    const status = getStatus();
    if (status === 'disabled') {
      await location.openSettings();
    } else if (status === 'blocked') {
      await permissions.openAppSettings();
    } else {
      await permissions.requestLocationPermission();
    }
    await refreshAccess();
  }

  return { ...store, watchLocation: () => watchers.subscribe(() => {}), requestLocation };
}
