import { useMemo } from 'react';
import { useNetwork } from '../../hooks/useNetwork';
import { useSetting } from '../../hooks/useSetting';
import { clusterBusStops } from '../../map/content/clusterBusStops';
import {
  createAreaFeatures,
  createNetworkPaths,
  createRailFeatures,
  createStationFeatures,
} from '../../map/content/createNetworkContent';
import type { MapContent } from '../../map/content/types';

/** Returns the network with the layers that the rider has switched on. */
export function useNetworkContent(selectedStationId: string | null, zoom: number): MapContent {
  const network = useNetwork();
  const { rail, areas, busStops } = useSetting('mapLayers');
  const clusterZoom = busStops ? Math.floor(zoom) : null;

  const paths = useMemo(() => createNetworkPaths(network, rail), [network, rail]);
  const features = useMemo(() => {
    const stations = createStationFeatures(network, rail, selectedStationId);
    const stops = clusterZoom === null ? [] : clusterBusStops(network, clusterZoom);
    // A cluster has no dot, so it must find room before the names of ordinary stations take it.
    return [
      ...stations.filter(({ label }) => label === 'key'),
      ...stops.filter(({ kind }) => kind === 'busCluster'),
      ...stations.filter(({ label }) => label !== 'key'),
      ...(rail ? createRailFeatures(network) : []),
      ...stops.filter(({ kind }) => kind !== 'busCluster'),
      ...(areas ? createAreaFeatures(network) : []),
    ];
  }, [network, rail, areas, clusterZoom, selectedStationId]);

  return { paths, features };
}
