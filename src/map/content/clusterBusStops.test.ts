import { network } from '../../../test/fixtures/network';
import { buildNetwork } from '../../domain';
import { clusterBusStops } from './clusterBusStops';

function createStop(id, name, lat) {
  return { id, name, lat, lon: 78.4448, stationId: 'AME', kind: 'busStop', distanceKm: 0.1 };
}

const smallNetwork = buildNetwork({
  ...network.document,
  nearbyPlaces: [
    createStop('a', 'Maitrivanam', 17.436),
    createStop('b', 'Ameerpet', 17.434),
    { ...createStop('c', 'Ameerpet', 17.434), stationId: 'PUN' },
    { ...createStop('d', 'Balkampet', 17.435), kind: 'area' },
  ],
});

it('merges neighbouring stops at city zoom, counting a stop of two stations once', () => {
  expect(clusterBusStops(smallNetwork, 10.4)).toMatchObject([
    { kind: 'busCluster', stopCount: 2, expansionZoom: 14 },
  ]);
});

it('shows each stop at street zoom', () => {
  const names = clusterBusStops(smallNetwork, 14).map(stop => stop.names.nameEn);

  expect(names.sort()).toEqual(['Ameerpet', 'Maitrivanam']);
});
