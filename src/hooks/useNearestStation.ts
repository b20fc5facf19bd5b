import { useMemo } from 'react';
import { getNearestStations, MAX_NETWORK_DISTANCE_KM, type OpenStation } from '../domain';
import { useNetwork } from './useNetwork';
import { useRiderLocation, type RiderLocation } from './useRiderLocation';

export interface NearestStation {
  location: RiderLocation;
  /** Null without a position, and beyond 50 km from every station. */
  station: OpenStation | null;
  /** Null without a position. */
  distanceKm: number | null;
}

export function useNearestStation(): NearestStation {
  const network = useNetwork();
  const location = useRiderLocation();
  const { position } = location;
  const nearest = useMemo(
    () => position && getNearestStations(network, position, 1).at(0),
    [network, position],
  );
  return {
    location,
    station: nearest && nearest.distanceKm <= MAX_NETWORK_DISTANCE_KM ? nearest.station : null,
    distanceKm: nearest?.distanceKm ?? null,
  };
}
