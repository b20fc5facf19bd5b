import { getDistanceKm, getStation, getTrainTrip } from '../../src/domain';
import { network, parseInstant } from '../../test/fixtures/network';
import { createFakeClock } from './createFakeClock';
import { createFakeVehicleFeed } from './createFakeVehicleFeed';

const TRIP_ID = 'RED.0.2027-01-13.MYP.060000';
const START_AT = parseInstant('2027-01-13T06:00');

function subscribe(mode, script) {
  const clock = createFakeClock(START_AT);
  const feed = createFakeVehicleFeed(clock, mode, script);
  const positions = [];
  const unsubscribe = feed.subscribe(TRIP_ID, position => positions.push(position));
  const getTimestamps = () => positions.map(({ timestamp }) => timestamp);
  return { clock, feed, positions, unsubscribe, getTimestamps };
}

it('reports the train at each station at its departure time', () => {
  const { clock, positions } = subscribe('live');

  for (const { stationId, departAt } of getTrainTrip(network, TRIP_ID).stops) {
    clock.setTime(departAt + 4999);

    expect(positions.at(-1).currentStationId).toBe(stationId);
    expect(getDistanceKm(positions.at(-1), getStation(network, stationId))).toBeLessThan(0.2);
  }
});

it('replays the records of its trip as the clock reaches them', () => {
  const { clock, getTimestamps } = subscribe('live', [
    { tripId: TRIP_ID, timestamp: START_AT + 1000 },
    { tripId: 'another', timestamp: START_AT + 1500 },
    { tripId: TRIP_ID, timestamp: START_AT + 3000 },
  ]);

  clock.advanceTime(2000);

  expect(getTimestamps()).toEqual([START_AT + 1000]);
});

it('goes silent', () => {
  const { clock, feed, getTimestamps } = subscribe('live');

  feed.setMode('silent');
  clock.advanceTime(60_000);

  expect(getTimestamps()).toEqual([START_AT]);
});

it('reports two minutes late when stale', () => {
  expect(subscribe('stale').getTimestamps()).toEqual([START_AT - 120_000]);
});

it('releases the clock on unsubscribe', () => {
  const { clock, unsubscribe } = subscribe('live');

  unsubscribe();

  expect(clock.getListenerCount()).toBe(0);
});
