import {
  formatClockTime,
  formatInstant,
  network,
  parseInstant,
} from '../../../test/fixtures/network';
import { closeStation } from '../../../test/fixtures/networkEdits';
import { buildNetwork } from '../network';
import {
  getDayDepartures,
  getDirectionBoards,
  getFirstAndLastTrains,
  getLineFrequencyMinutes,
  getNextDepartures,
} from '.';

const WEDNESDAY_MORNING = parseInstant('2027-01-13T09:02');

function formatDeparture({ departAt, lineId, terminusId, platform }) {
  return `${formatClockTime(departAt)} ${lineId} ${terminusId} ${platform}`;
}

describe('getNextDepartures', () => {
  it.each([
    [
      'in the weekday peak',
      'KUK',
      '2027-01-13T09:01',
      ['09:02:04 RED LBN 1', '09:03:58 RED MYP 2', '09:06:28 RED LBN 1'],
    ],
    [
      'seconds after a train has left',
      'MYP',
      '2027-01-13T09:00',
      ['09:04:16 RED LBN 1', '09:08:40 RED LBN 1', '09:13:04 RED LBN 1'],
    ],
    [
      'in the second in which a train leaves',
      'KUK',
      '2027-01-13T09:02:04',
      ['09:02:04 RED LBN 1', '09:03:58 RED MYP 2', '09:06:28 RED LBN 1'],
    ],
    [
      'with a short turn',
      'RDG',
      '2027-01-13T09:02',
      ['09:04:05 BLUE MET 2', '09:05:49 BLUE NAG 2', '09:10:14 BLUE NAG 2'],
    ],
    [
      'where a train ends its run',
      'AME',
      '2027-01-13T09:10',
      ['09:10:04 RED MYP 2', '09:10:05 RED LBN 1', '09:10:12 BLUE NAG 4'],
    ],
    [
      'on a Saturday',
      'BEG',
      '2027-01-16T09:01',
      ['09:05:29 BLUE NAG 2', '09:05:44 BLUE RDG 1', '09:10:14 BLUE NAG 2'],
    ],
    [
      'on a Sunday',
      'BEG',
      '2027-01-17T09:01',
      ['09:04:06 BLUE NAG 2', '09:04:59 BLUE RDG 1', '09:11:49 BLUE RDG 1'],
    ],
    [
      'before the first train',
      'NAG',
      '2027-01-13T05:00',
      ['06:00:00 BLUE RDG 1', '06:10:00 BLUE RDG 1', '06:20:00 BLUE RDG 1'],
    ],
    [
      'after one direction has ended',
      'KUK',
      '2027-01-13T23:30',
      ['23:30:31 RED MYP 2', '23:40:44 RED MYP 2'],
    ],
    ['after the last train', 'MYP', '2027-01-13T23:30', []],
    [
      "after midnight, from Friday's service",
      'SCR',
      '2027-01-16T00:00:30',
      ['00:01:10 GREEN JBS 1'],
    ],
    ['at night', 'SCR', '2027-01-16T01:30', []],
  ])('lists the next three trains %s', (_, stationId, localTime, expectedDepartures) => {
    const departures = getNextDepartures(network, stationId, parseInstant(localTime), 3);

    expect(departures.map(formatDeparture)).toEqual(expectedDepartures);
  });

  it('tags only the train that ends before the terminus as a short turn', () => {
    const departures = getNextDepartures(network, 'RDG', WEDNESDAY_MORNING, 2);

    expect(departures.map(({ isShortTurn }) => isShortTurn)).toEqual([true, false]);
  });

  it('has no train at a station that is not open', () => {
    const editedNetwork = buildNetwork(closeStation(network.document, 'KUK'));

    expect(getNextDepartures(editedNetwork, 'KUK', WEDNESDAY_MORNING, 3)).toEqual([]);
  });

  it('ends trains at the last open station of the line', () => {
    const editedNetwork = buildNetwork(closeStation(network.document, 'LBN'));

    expect(getNextDepartures(editedNetwork, 'MYP', WEDNESDAY_MORNING, 1)).toMatchObject([
      { terminusId: 'VOM', isShortTurn: false },
    ]);
  });
});

describe('getDirectionBoards', () => {
  it.each([
    ['MYP', ['LBN']],
    ['AME', ['LBN', 'MYP', 'RDG', 'NAG']],
    ['MGB', ['LBN', 'MYP', 'JBS']],
  ])('has a board for each direction that leaves %s', (stationId, expectedTerminusIds) => {
    const boards = getDirectionBoards(network, stationId, WEDNESDAY_MORNING, 3);

    expect(boards.map(({ lineTerminusId }) => lineTerminusId)).toEqual(expectedTerminusIds);
  });

  it('names the next first train only for the direction that has ended', () => {
    const boards = getDirectionBoards(network, 'KUK', parseInstant('2027-01-13T23:30'), 3);

    expect(boards.map(({ nextFirstTrainAt }) => nextFirstTrainAt)).toEqual([
      parseInstant('2027-01-14T06:01:21'),
      null,
    ]);
  });

  it('skips a day without service when it names the next first train', () => {
    const services = network.document.services.map(service => ({
      ...service,
      removedDates: ['2027-01-14'],
    }));
    const editedNetwork = buildNetwork({ ...network.document, services });

    const [board] = getDirectionBoards(editedNetwork, 'MYP', parseInstant('2027-01-13T23:30'), 3);

    expect(formatInstant(board.nextFirstTrainAt)).toBe('2027-01-15T06:00:00');
  });
});

it("gives the day's first and last train in each direction", () => {
  const trains = getFirstAndLastTrains(network, 'KUK', WEDNESDAY_MORNING);

  expect(
    trains.map(({ lineTerminusId, firstAt, lastAt }) => [
      lineTerminusId,
      formatClockTime(firstAt),
      formatClockTime(lastAt),
    ]),
  ).toEqual([
    ['LBN', '06:01:21', '23:06:21'],
    ['MYP', '06:11:30', '23:40:44'],
  ]);
});

it('lists a whole service day up to its last train after midnight', () => {
  const departures = getDayDepartures(network, 'SCR', 'GREEN', 0, WEDNESDAY_MORNING);

  expect(formatInstant(departures.at(-1).departAt)).toBe('2027-01-14T00:01:10');
});

it.each([
  ['RED', '09:00', 4],
  ['GREEN', '13:00', 12],
  ['RED', '05:00', null],
])('gives the frequency of %s at %s as %s', (lineId, clockTime, expectedMinutes) => {
  const now = parseInstant(`2027-01-13T${clockTime}`);

  expect(getLineFrequencyMinutes(network, lineId, 0, now)).toBe(expectedMinutes);
});
