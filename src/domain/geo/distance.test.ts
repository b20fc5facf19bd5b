import { network } from '../../../test/fixtures/network';
import { getStation } from '../network';
import { getDistanceKm, getNearestStations, getWalkMinutes, hasMovedEnough } from '.';

const DEGREES_PER_METER = 1 / 111_195;

function moveNorth({ lat, lon }, meters) {
  return { lat: lat + meters * DEGREES_PER_METER, lon };
}

const PARADE_GROUND = getStation(network, 'PRG');
const JBS = getStation(network, 'JBS');

it('measures the straight line between two stations', () => {
  const distanceKm = getDistanceKm(getStation(network, 'SUB'), getStation(network, 'OMC'));

  expect(distanceKm).toBeCloseTo(0.361, 3);
});

it('measures half the circumference between antipodes', () => {
  expect(getDistanceKm({ lat: 17, lon: 78 }, { lat: -17, lon: -102 })).toBeCloseTo(20015, 0);
});

it.each([
  [0, 1],
  [0.32, 5],
  [2, 33],
])('estimates a walk of %d km as %d minutes', (distanceKm, expectedMinutes) => {
  expect(getWalkMinutes(distanceKm)).toBe(expectedMinutes);
});

it('lists the nearest stations in order of distance', () => {
  const nearest = getNearestStations(network, moveNorth(JBS, 200), 2);

  expect(nearest.map(({ station, distanceKm }) => [station.id, distanceKm.toFixed(2)])).toEqual([
    ['JBS', '0.20'],
    ['PRG', '0.34'],
  ]);
});

it('accepts the first position', () => {
  expect(hasMovedEnough(null, JBS)).toBe(true);
});

it.each([
  [99, false],
  [101, true],
])('treats a move of %d m as enough: %s', (meters, expected) => {
  expect(hasMovedEnough(JBS, moveNorth(JBS, meters))).toBe(expected);
});

it('ignores fixes that alternate 20 m either side of the midpoint of two stations', () => {
  const midpoint = {
    lat: (PARADE_GROUND.lat + JBS.lat) / 2,
    lon: (PARADE_GROUND.lon + JBS.lon) / 2,
  };

  expect(hasMovedEnough(moveNorth(midpoint, -20), moveNorth(midpoint, 20))).toBe(false);
});
