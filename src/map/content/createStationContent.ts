import { getNearbyPlaces, type Coordinates, type Network } from '../../domain';
import { ZOOM, type MapFocus } from '../camera';
import { createPlaceFeature } from './createFeatures';
import {
  createNetworkPaths,
  createRailFeatures,
  createStationFeatures,
} from './createNetworkContent';
import type { MapContent } from './types';

/** Returns the surroundings of a station, or null when it is not on the map. */
export function createStationContent(
  network: Network,
  stationId: string,
): (MapContent & { focus: MapFocus }) | null {
  const stations = createStationFeatures(network, true, stationId);
  const station = stations.find(({ id }) => id === stationId);
  if (!station) {
    return null;
  }
  const busStops = getNearbyPlaces(network, stationId)
    .filter(({ kind }) => kind === 'busStop')
    .map(stop => createPlaceFeature('busStop', stop));

  const points: Coordinates[] = [
    station.position,
    network.stationsById.get(stationId)?.railStation ?? [],
    busStops[0]?.position ?? [],
  ].flat();

  return {
    paths: createNetworkPaths(network, true),
    features: [...stations, ...createRailFeatures(network), ...busStops],
    focus: { points, maxZoom: ZOOM.street },
  };
}
