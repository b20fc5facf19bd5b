import Supercluster from 'supercluster';
import type { NearbyPlace, Network } from '../../domain';
import { memoize } from '../../domain/network/memoize';
import { toLngLat } from '../projection';
import { createPlaceFeature, getPointGeometry } from './createFeatures';
import type { MapFeature } from './types';

const WORLD_BOUNDS: [number, number, number, number] = [-180, -85, 180, 85];
const CLUSTER_OPTIONS = { radius: 56, maxZoom: 13 };

const getIndex = memoize(({ document }: Network) => {
  // A stop between two stations is listed for both.
  const stopsByPosition = new Map(
    document.nearbyPlaces
      .filter(({ kind }) => kind === 'busStop')
      .map(stop => [`${stop.lat},${stop.lon}`, stop]),
  );
  return new Supercluster<NearbyPlace>(CLUSTER_OPTIONS).load(
    [...stopsByPosition.values()].map(stop => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLngLat(stop) },
      properties: stop,
    })),
  );
});

/** Returns the bus stops and their clusters at `zoom`. The first call builds the index. */
export function clusterBusStops(network: Network, zoom: number): MapFeature[] {
  const index = getIndex(network);
  return index.getClusters(WORLD_BOUNDS, Math.floor(zoom)).map(({ geometry, properties }) => {
    if (!('cluster' in properties)) {
      return createPlaceFeature('busStop', properties);
    }
    const [lon, lat] = geometry.coordinates;
    return {
      kind: 'busCluster',
      id: `busCluster:${properties.cluster_id}`,
      ...getPointGeometry({ lat, lon }),
      stopCount: properties.point_count,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    };
  });
}
