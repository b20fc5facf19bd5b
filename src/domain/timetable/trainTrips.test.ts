import { formatClockTime, network, parseInstant } from '../../../test/fixtures/network';
import { getStartTimesSec } from './headway';
import { getNextDepartures, getTrainTrip, getTrainTrips } from '.';

const DAYS = ['2027-01-13', '2027-01-16', '2027-01-17'].map(date => parseInstant(`${date}T12:00`));

it('rounds each start of a fractional headway on its own, so that no error adds up', () => {
  const headway = { fromTime: '06:00', toTime: '06:04:01', minutes: 1.34 };

  expect(getStartTimesSec(headway).map(startSec => startSec - 6 * 3600)).toEqual([0, 80, 161, 241]);
});

it('reads a headway with equal ends as one train', () => {
  expect(getStartTimesSec({ fromTime: '24:05:32', toTime: '24:05:32', minutes: 0 })).toEqual([
    86_732,
  ]);
});

it('gives the 2,839 trains of the three day types distinct IDs', () => {
  const tripIds = DAYS.flatMap(instant => getTrainTrips(network, instant)).map(trip => trip.tripId);

  expect(new Set(tripIds).size).toBe(2839);
});

it('builds a trip ID from line, direction, service date, first station and start', () => {
  const [{ tripId }] = getNextDepartures(network, 'MYP', parseInstant('2027-01-13T09:00'), 1);

  expect(tripId).toBe('RED.0.2027-01-13.MYP.090416');
});

it('finds the stops of a train by its trip ID', () => {
  const { stops } = getTrainTrip(network, 'RED.0.2027-01-13.MYP.090416');

  expect([stops[5].stationId, formatClockTime(stops[5].arriveAt)]).toEqual(['MSP', '09:14:20']);
});

it.each([
  '',
  'RED',
  'PINK.0.2027-01-13.MYP.090416',
  'RED.0.2027-01-13.MYP.090417',
  'RED.0.2027-13-45.MYP.090416',
])('finds no train for the trip ID %j', tripId => {
  expect(getTrainTrip(network, tripId)).toBeNull();
});
