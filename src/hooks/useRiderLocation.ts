import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../context/AppContext';
import { useIsScreenVisible } from '../context/ScreenVisibilityContext';
import type { Coordinates } from '../domain';
import { getLocationStatus, type LocationStatus } from '../stores/location/createLocationStore';

export interface RiderLocation {
  status: LocationStatus;
  /** Set while `status` is `located`. It changes only after a move of 100 m. */
  position: Coordinates | null;
  isApproximate: boolean;
  requestLocation: () => Promise<void>;
}

/** Watches the rider's location while the screen is visible and the permission is granted. */
export function useRiderLocation(): RiderLocation {
  const { location } = useStores();
  const isVisible = useIsScreenVisible();
  const status = useStore(location, getLocationStatus);
  const position = useStore(location, state => state.stablePosition);
  const isApproximate = useStore(location, state => state.permission === 'approximate');

  useEffect(() => (isVisible ? location.watchLocation() : undefined), [isVisible, location]);

  return {
    status,
    position: status === 'located' ? position : null,
    isApproximate,
    requestLocation: location.requestLocation,
  };
}
