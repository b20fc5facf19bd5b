import { formatLegs, formatTimes, network, parseInstant } from '../../../test/fixtures/network';
import {
  findLastConnection,
  findLatestDeparture,
  getNextJourneys,
  getPinnedJourney,
  planTrip,
  timeJourney,
} from '.';

const KUK_TO_HTC = { originId: 'KUK', destinationId: 'HTC' };
const RDG_TO_LBN = { originId: 'RDG', destinationId: 'LBN' };
const WALK_ALONE = { originId: 'PRG', destinationId: 'JBS' };

function parseWednesday(clockTime) {
  return parseInstant(`2027-01-13T${clockTime}`);
}

function getNextTimes(pair, clockTime) {
  const request = { ...pair, departAt: parseWednesday(clockTime), routeIndex: 0 };
  return getNextJourneys(network, request, 3).map(formatTimes);
}

describe('getNextJourneys', () => {
  it('lists the next three journeys', () => {
    expect(getNextTimes(KUK_TO_HTC, '09:01')).toEqual([
      '09:02:04-09:37:36',
      '09:06:28-09:39:23',
      '09:10:52-09:45:36',
    ]);
  });

  it('lists only the latest of the departures that share a later arrival', () => {
    expect(getNextTimes({ originId: 'PAR', destinationId: 'MKL' }, '09:00')).toEqual([
      '09:02:13-09:41:05',
      '09:22:19-09:49:53',
      '09:34:33-10:02:50',
    ]);
  });

  it('stops at the last connection of the service day', () => {
    expect(getNextTimes(RDG_TO_LBN, '22:50')).toEqual(['22:53:09-23:47:00']);
  });

  it('lists a walk alone once', () => {
    expect(getNextTimes(WALK_ALONE, '10:00')).toEqual(['10:00:00-10:05:00']);
  });
});

describe('findLatestDeparture', () => {
  it.each([
    ['09:39:23', '09:06:28-09:39:23'],
    ['09:39:22', '09:02:04-09:37:36'],
  ])('arrives by %s with %s', (clockTime, expectedTimes) => {
    const request = { ...KUK_TO_HTC, arriveBy: parseWednesday(clockTime) };

    expect(formatTimes(findLatestDeparture(network, request))).toBe(expectedTimes);
  });

  it("finds none before the day's first arrival", () => {
    const request = { ...KUK_TO_HTC, arriveBy: parseWednesday('06:30') };

    expect(findLatestDeparture(network, request)).toBeNull();
  });
});

describe('findLastConnection', () => {
  it('finds the last departure that completes the whole trip', () => {
    const request = { ...RDG_TO_LBN, departAt: parseWednesday('22:55') };

    expect(formatTimes(findLastConnection(network, request))).toBe('22:53:09-23:47:00');
  });

  it('uses the other route when it runs later', () => {
    const request = { originId: 'SRN', destinationId: 'PRG', departAt: parseWednesday('12:00') };

    expect(findLastConnection(network, request).routeIndex).toBe(1);
  });

  it('finds none for a walk alone', () => {
    expect(
      findLastConnection(network, { ...WALK_ALONE, departAt: parseWednesday('22:00') }),
    ).toBeNull();
  });
});

describe('getPinnedJourney', () => {
  it.each([
    ['09:02:03', 0],
    ['09:02:04', 7],
  ])('finds no journey at %s on route %d', (clockTime, routeIndex) => {
    const request = { ...KUK_TO_HTC, departAt: parseWednesday(clockTime), routeIndex };

    expect(getPinnedJourney(network, request)).toBeNull();
  });
});

describe('timeJourney', () => {
  function getLegs(originId, destinationId) {
    const request = { originId, destinationId, departAt: parseWednesday('09:01') };
    return planTrip(network, request).routeOptions[0].journey.legs;
  }

  it('moves all legs to the next trains', () => {
    const journey = timeJourney(network, getLegs('KUK', 'HTC'), parseWednesday('09:03'));

    expect(formatTimes(journey)).toBe('09:06:28-09:39:23');
  });

  it('times the rest of a journey from its walk', () => {
    const journey = timeJourney(network, getLegs('UPL', 'MSH').slice(1), parseWednesday('10:00'));

    expect([formatLegs(journey), formatTimes(journey)]).toEqual([
      'WALK PRG>JBS | GREEN JBS>MSH',
      '10:00:32-10:11:30',
    ]);
  });

  it('does not wait overnight', () => {
    expect(timeJourney(network, getLegs('RDG', 'LBN'), parseWednesday('22:55'))).toBeNull();
  });

  it.each([
    ['no segment', []],
    [
      'an unknown station',
      [{ kind: 'ride', lineId: 'RED', originId: 'KUK', destinationId: 'XYZ' }],
    ],
    ['an unknown walk', [{ kind: 'walk', originId: 'KUK', destinationId: 'AME' }]],
    ['rides that do not meet', [...getLegs('KUK', 'SRN'), ...getLegs('AME', 'HTC')]],
  ])('returns null for %s', (_, segments) => {
    expect(timeJourney(network, segments, parseWednesday('09:00'))).toBeNull();
  });
});
