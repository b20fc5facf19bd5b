import { formatInstant, formatTimes, network, parseInstant } from '../../../test/fixtures/network';
import { getTripSummary } from '.';

function parseWednesday(clockTime) {
  return parseInstant(`2027-01-13T${clockTime}`);
}

function summarize(originId, destinationId, clockTime, options) {
  const request = { originId, destinationId, timing: { mode: 'leaveNow' }, ...options };
  return getTripSummary(network, request, parseWednesday(clockTime));
}

function select(clockTime, routeIndex = 0) {
  return { selection: { departAt: parseWednesday(clockTime), routeIndex } };
}

function arriveBy(localTime) {
  return { timing: { mode: 'arriveBy', instant: parseInstant(localTime) } };
}

const MORNING_TIMES = ['09:02:04-09:37:36', '09:06:28-09:39:23', '09:10:52-09:45:36'];

describe('leaving now', () => {
  it.each([
    ['09:01', '09:02:04-09:37:36'],
    ['09:03', '09:06:28-09:39:23'],
  ])('selects the next journey at %s', (clockTime, expectedTimes) => {
    expect(formatTimes(summarize('KUK', 'HTC', clockTime).selected.journey)).toBe(expectedTimes);
  });

  it('keeps the three journeys when the rider picks the third', () => {
    const { journeys, selected } = summarize('KUK', 'HTC', '09:01', select('09:10:52'));

    expect(journeys.map(formatTimes)).toEqual(MORNING_TIMES);
    expect(selected.journey).toEqual(journeys[2]);
  });

  it('lists a selection that is later than the next three', () => {
    const { journeys } = summarize('KUK', 'HTC', '09:01', select('23:06:21'));

    expect(journeys.map(formatTimes)).toEqual([...MORNING_TIMES.slice(0, 2), '23:06:21-23:44:56']);
  });

  it('ignores a selection that the timetable lacks', () => {
    const { selected } = summarize('KUK', 'HTC', '09:01', select('09:05'));

    expect(formatTimes(selected.journey)).toBe('09:02:04-09:37:36');
  });

  it('offers the journey that has just left', () => {
    expect(formatTimes(summarize('KUK', 'HTC', '09:03').departedJourney)).toBe('09:02:04-09:37:36');
  });

  it('drops a departed journey after 5 minutes', () => {
    expect(summarize('RDG', 'LBN', '22:58:10').departedJourney).toBeNull();
  });

  it('keeps a selection as the departed journey long after it has left', () => {
    const { selected, departedJourney } = summarize('KUK', 'HTC', '09:20', select('09:02:04'));

    expect([selected.journey, departedJourney].map(formatTimes)).toEqual([
      MORNING_TIMES[0],
      MORNING_TIMES[0],
    ]);
  });
});

describe('the other route', () => {
  it('is offered with its gain and its interchange', () => {
    expect(summarize('PAR', 'MKL', '09:00').alternative).toMatchObject({
      gainMinutes: 4,
      viaStationId: 'AME',
      option: { routeIndex: 1 },
    });
  });

  it('lists its own journeys once selected', () => {
    const { journeys } = summarize('PAR', 'MKL', '09:00', select('09:07:10', 1));

    expect(journeys.map(formatTimes)).toEqual([
      '09:02:40-09:36:41',
      '09:07:10-09:41:05',
      '09:12:57-09:45:29',
    ]);
  });

  it('leads back to the shortest route once selected', () => {
    expect(summarize('PAR', 'MKL', '09:00', select('09:02:40', 1)).alternative).toMatchObject({
      gainMinutes: -5,
      viaStationId: 'PRG',
      option: { routeIndex: 0 },
    });
  });

  it('keeps the fare of the shortest route', () => {
    expect(summarize('PAR', 'MKL', '09:00', select('09:02:40', 1)).fareInr).toBe(50);
  });

  it('is selected when only it still runs tonight', () => {
    expect(summarize('SRN', 'PRG', '23:15')).toMatchObject({
      selected: { routeIndex: 1 },
      alternative: null,
      isNextServiceDay: false,
    });
  });
});

describe('late in the day', () => {
  it('omits the last connection before 21:00', () => {
    expect(summarize('RDG', 'LBN', '20:59:59').lastConnection).toBeNull();
  });

  it('names the last connection from 21:00', () => {
    expect(formatTimes(summarize('RDG', 'LBN', '21:00').lastConnection)).toBe('22:53:09-23:47:00');
  });

  it("names the last connection and tomorrow's first when none is left", () => {
    const { isNextServiceDay, lastConnection, selected } = summarize('RDG', 'LBN', '22:55');

    expect(isNextServiceDay).toBe(true);
    expect(formatInstant(lastConnection.departAt)).toBe('2027-01-13T22:53:09');
    expect(formatInstant(selected.journey.departAt)).toBe('2027-01-14T06:00:00');
  });

  it("treats 04:00 as the morning of today's service", () => {
    expect(summarize('RDG', 'LBN', '04:00')).toMatchObject({
      isNextServiceDay: false,
      lastConnection: null,
    });
  });
});

describe('leaving at a time', () => {
  it('lists the journeys from that time, with none departed', () => {
    const timing = { mode: 'leaveAt', instant: parseWednesday('09:01') };

    const { journeys, departedJourney } = summarize('KUK', 'HTC', '07:00', { timing });

    expect(journeys.map(formatTimes)).toEqual(MORNING_TIMES);
    expect(departedJourney).toBeNull();
  });
});

describe('arriving by a time', () => {
  it('selects the latest of the three journeys that arrive in time', () => {
    const summary = summarize('KUK', 'HTC', '08:00', arriveBy('2027-01-13T09:46'));

    expect(summary.journeys.map(formatTimes)).toEqual(MORNING_TIMES);
    expect(summary).toMatchObject({
      selected: { journey: summary.journeys[2] },
      missesArriveBy: false,
    });
  });

  it('omits journeys that have left', () => {
    const { journeys } = summarize('KUK', 'HTC', '09:05', arriveBy('2027-01-13T09:46'));

    expect(journeys.map(formatTimes)).toEqual(MORNING_TIMES.slice(1));
  });

  it.each([
    ['it is too late', '2027-01-13T09:40', '2027-01-13T09:32:52'],
    ['no train runs that early', '2027-01-14T06:10', '2027-01-14T06:01:21'],
  ])('offers the earliest journey when %s', (_, localTime, expectedDeparture) => {
    const { selected, missesArriveBy } = summarize('KUK', 'HTC', '09:30', arriveBy(localTime));

    expect([missesArriveBy, formatInstant(selected.journey.departAt)]).toEqual([
      true,
      expectedDeparture,
    ]);
  });

  it('starts a walk alone just in time', () => {
    const { journeys } = summarize('PRG', 'JBS', '09:30', arriveBy('2027-01-13T10:10'));

    expect(journeys.map(formatTimes)).toEqual(['10:05:00-10:10:00']);
  });
});

it('says why there is no plan', () => {
  expect(summarize('KUK', 'XYZ', '09:00')).toEqual({ status: 'unknownStation', stationId: 'XYZ' });
});
