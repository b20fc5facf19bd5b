import { network } from '../../../test/fixtures/network';
import { getStation } from '../network';
import { getDistanceKm, getLinePath } from '.';

const WHOLE_LINES = [
  ['RED', 'MYP', 'LBN', 27.956],
  ['BLUE', 'RDG', 'NAG', 26.741],
  ['GREEN', 'MGB', 'JBS', 8.44],
];

it('lists the stations passed in travel order', () => {
  expect(getLinePath(network, 'RED', 'AME', 'ERA').stationIds).toEqual([
    'AME',
    'SRN',
    'ESI',
    'ERA',
  ]);
});

it('starts and ends at the points of the two stations', () => {
  const { points, stationPointIndexes } = getLinePath(network, 'RED', 'AME', 'SRN');

  expect(stationPointIndexes).toEqual([0, points.length - 1]);
});

it('has the same points in both directions', () => {
  expect(getLinePath(network, 'BLUE', 'HTC', 'AME').points).toEqual(
    getLinePath(network, 'BLUE', 'AME', 'HTC').points.reverse(),
  );
});

it.each(WHOLE_LINES)('puts the point of each %s station within 120 m', (lineId, fromId, toId) => {
  const { points, stationIds, stationPointIndexes } = getLinePath(network, lineId, fromId, toId);

  const offsetsKm = stationIds.map((stationId, index) =>
    getDistanceKm(getStation(network, stationId), points[stationPointIndexes[index]]),
  );

  expect(Math.max(...offsetsKm)).toBeLessThan(0.12);
});

it.each(WHOLE_LINES)('follows the alignment of %s', (lineId, fromId, toId, expectedKm) => {
  const { points } = getLinePath(network, lineId, fromId, toId);

  const lengthKm = points
    .slice(1)
    .reduce((totalKm, point, index) => totalKm + getDistanceKm(points[index], point), 0);

  expect(lengthKm / expectedKm).toBeCloseTo(1, 1);
});

it('names a station that is not on the line in its error', () => {
  expect(() => getLinePath(network, 'GREEN', 'MGB', 'KUK')).toThrow(
    'stationId "KUK" matches no open station of line "GREEN"',
  );
});
