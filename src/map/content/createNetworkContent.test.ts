import { network } from '../../../test/fixtures/network';
import { buildNetwork, getDistanceKm } from '../../domain';
import {
  createAreaFeatures,
  createNetworkPaths,
  createStationFeatures,
} from './createNetworkContent';

it('draws three lines and one skywalk', () => {
  expect(createNetworkPaths(network, false).map(({ style, color }) => color ?? style)).toEqual([
    '#e31e24',
    '#007abb',
    '#00853d',
    'walk',
  ]);
});

it('links the eight suburban-rail junctions when the rail layer is on', () => {
  expect(
    createNetworkPaths(network, true).filter(({ style }) => style === 'railLink'),
  ).toHaveLength(8);
});

it('rings the interchanges', () => {
  const ringed = createStationFeatures(network, false, null).filter(({ dot }) => dot === 'ring');

  expect(ringed.map(({ id }) => id)).toEqual(['AME', 'MGB', 'PRG', 'JBS']);
});

it('labels the selected station first', () => {
  expect(createStationFeatures(network, false, 'KHA')[0]).toMatchObject({
    id: 'KHA',
    dot: 'selected',
    label: 'key',
  });
});

it('puts the dot of every station but an interchange on its line', () => {
  const linePoints = createNetworkPaths(network, false).flatMap(({ points }) => points);

  const stationsOffLine = createStationFeatures(network, false, null).filter(
    ({ dot, position }) =>
      dot === 'stop' && linePoints.every(point => getDistanceKm(point, position) > 0.001),
  );

  expect(stationsOffLine).toEqual([]);
});

it('labels an area once, and not when a station has its name', () => {
  const places = ['Banjara Hills', 'Banjara Hills', 'Dilsukhnagar'].map((name, index) => ({
    id: `area${index}`,
    kind: 'area',
    name,
    lat: 17.41,
    lon: 78.44,
  }));

  const areas = createAreaFeatures(buildNetwork({ ...network.document, places, nearbyPlaces: [] }));

  expect(areas.map(({ names }) => names.nameEn)).toEqual(['Banjara Hills']);
});
