import {
  appendRows,
  buildTestDocument,
  INPUT_FILES,
  replaceInFile,
  writeInput,
} from '../../../test/fixtures/importerInput';
import { readFeed } from './readFeed';

const DATES_HEADER = 'service_id,date,exception_type\n';

function rewriteFiles(rewrite) {
  return Object.fromEntries(
    Object.entries(INPUT_FILES).map(([name, text]) => [name, rewrite(text)]),
  );
}

function rewriteLines(text, rewrite) {
  return text.trim().split('\n').map(rewrite).join('\n');
}

function reverseRows(text) {
  const [header, ...rows] = text.trim().split('\n');
  return [header, ...rows.reverse()].join('\n');
}

describe('formats', () => {
  it.each([
    ['a byte order mark', text => `\ufeff${text}`],
    ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
    ['mixed line ends', text => text.replace('\n', '\r\n')],
    ['blank lines', text => text.replaceAll('\n', '\n\n')],
    ['spaces around fields', text => text.replaceAll(',', ' , ')],
    ['quoted fields', text => rewriteLines(text, line => `"${line.replaceAll(',', '","')}"`)],
    ['reordered columns', text => rewriteLines(text, line => line.split(',').reverse().join())],
    ['reordered rows', reverseRows],
    ['one-digit hours', text => text.replace(/\b0(\d:\d\d:\d\d)/g, '$1')],
  ])('gives the same bytes for files with %s', (_, rewrite) => {
    const document = buildTestDocument(rewriteFiles(rewrite));

    expect(JSON.stringify(document)).toBe(JSON.stringify(buildTestDocument()));
  });

  it('resolves a platform through parent_station', () => {
    const trip = readFeed(writeInput()).trips.find(({ id }) => id === 'north');

    expect(trip.stopTimes[0]).toMatchObject({ station: { id: 'D' }, platform: '9' });
  });

  it('accepts a pathway node without coordinates', () => {
    const feed = readFeed(writeInput(appendRows('stops.txt', 'A_NODE,,,,,A,')));

    expect(feed.trips).toHaveLength(4);
  });
});

describe('services', () => {
  it('combines calendar.txt and calendar_dates.txt', () => {
    const files = { 'calendar_dates.txt': `${DATES_HEADER}WK,20270126,2\nWK,20270109,1` };

    expect(readFeed(writeInput(files)).services).toEqual([
      {
        id: 'WK',
        weekdays: [1, 2, 3, 4, 5],
        startDate: '2027-01-04',
        endDate: '2027-12-31',
        addedDates: ['2027-01-09'],
        removedDates: ['2027-01-26'],
      },
    ]);
  });

  it('reads calendar_dates.txt without calendar.txt', () => {
    const files = {
      'calendar.txt': null,
      'calendar_dates.txt': `${DATES_HEADER}WK,20270106,1\nWK,20270104,1`,
    };

    expect(readFeed(writeInput(files)).services).toEqual([
      {
        id: 'WK',
        weekdays: [],
        startDate: '2027-01-04',
        endDate: '2027-01-06',
        addedDates: ['2027-01-04', '2027-01-06'],
        removedDates: [],
      },
    ]);
  });

  it('escapes the characters of a service ID that the document forbids', () => {
    const document = buildTestDocument(rewriteFiles(text => text.replaceAll('WK', 'Mon to Fri')));

    expect(document.services[0].id).toBe('Mon_20to_20Fri');
  });
});

describe('faults', () => {
  it.each([
    [{ 'stops.txt': null }, 'stops.txt: file not found'],
    [{ 'calendar.txt': null }, 'calendar.txt: file not found, and there is no calendar_dates.txt'],
    [{ 'routes.txt': '' }, 'routes.txt:1: column "route_id" is missing from ""'],
    [{ 'routes.txt': 'route_id,route_id\n' }, 'routes.txt:1: column "route_id" occurs 2 times'],
    [{ 'feed_info.txt': 'feed_start_date\n' }, 'feed_info.txt: expected 1 row, found 0'],
    [
      replaceInFile('trips.txt', 'direction_id', 'way'),
      'trips.txt:1: column "direction_id" is missing',
    ],
    [appendRows('trips.txt', 'short,RED'), 'trips.txt:6: Invalid Record Length'],
  ])('names a malformed file (%#)', (files, message) => {
    expect(() => readFeed(writeInput(files))).toThrow(message);
  });

  it.each([
    ['stop_times.txt', '06:02:00', '6.02', ':3: arrival_time "6.02" is not a time'],
    ['stop_times.txt', '06:02:00', '', ':3: arrival_time "" is not a time'],
    [
      'stop_times.txt',
      '24:01:00',
      '00:01:00',
      ':6: arrival_time "00:01:00" is outside the service day',
    ],
    ['stop_times.txt', '06:02:00', '05:02:00', ':3: arrival_time "05:02:00" is before'],
    ['stop_times.txt', '06:02:20', '06:01:00', ':3: departure_time "06:01:00" is before'],
    ['stop_times.txt', 'east,2', 'east,1', ':3: stop_sequence "1" duplicates'],
    ['stop_times.txt', '2000', '900', ':3: shape_dist_traveled "900" is not greater'],
    ['shapes.txt', '5000', '50', ':4: shape_dist_traveled "50" is less'],
    ['stops.txt', '17.4', '174', ':2: stop_lat "174" is not a latitude'],
    ['stops.txt', '17.4', '', ':2: stop_id "A" is a station without stop_lat'],
    ['calendar.txt', '20271231', '20270231', ':2: end_date "20270231" is not a calendar date'],
    ['calendar.txt', '20271231', '20261231', ':2: end_date "2026-12-31" is before start_date'],
    ['trips.txt', 'west', 'east', ':3: trip_id "east" duplicates'],
    ['fare_attributes.txt', '20.00', '20.50', ':3: price "20.50" is not a whole number'],
  ])('names the bad value when %s has %s as "%s"', (name, text, replacement, message) => {
    const directory = writeInput(replaceInFile(name, text, replacement));

    expect(() => readFeed(directory)).toThrow(name + message);
  });

  it.each([
    ['stop_times.txt', 'east,2,B1', 'east,2,X', ':3: stop_id "X"'],
    ['stop_times.txt', 'east,2', 'X,2', ':3: trip_id "X"'],
    ['trips.txt', 'RED', 'X', ':2: route_id "X"'],
    ['trips.txt', 'WK', 'X', ':2: service_id "X"'],
    ['trips.txt', 'red', 'X', ':2: shape_id "X"'],
    ['stops.txt', 'A,A,1', 'A,X,1', ':3: parent_station "X"'],
    ['fare_rules.txt', 'F10', 'X', ':2: fare_id "X"'],
    ['fare_rules.txt', 'A,B', 'X,B', ':2: origin_id "X"'],
    ['fare_rules.txt', 'A,B', 'A,X', ':2: destination_id "X"'],
  ])('names the dangling ID when %s has %s as %s', (name, text, replacement, message) => {
    const directory = writeInput(replaceInFile(name, text, replacement));

    expect(() => readFeed(directory)).toThrow(`${name}${message} matches no row of`);
  });

  it('names a trip without stop times', () => {
    const directory = writeInput(appendRows('trips.txt', 'empty,RED,WK,0,red'));

    expect(() => readFeed(directory)).toThrow('trips.txt:6: trip_id "empty" has fewer than 2 rows');
  });

  it.each([
    ['frequency-based trips', { 'frequencies.txt': 'trip_id,headway_secs\neast,300' }],
    ['another time zone', replaceInFile('agency.txt', 'Asia/Kolkata', 'UTC')],
    ['another currency', replaceInFile('fare_attributes.txt', 'INR', 'USD')],
    [
      'fares by route',
      { 'fare_rules.txt': 'fare_id,origin_id,destination_id,route_id\nF10,A,B,RED' },
    ],
    [
      'a stop without boarding',
      {
        'stop_times.txt': rewriteLines(INPUT_FILES['stop_times.txt'], (line, index) =>
          index === 0 ? `${line},pickup_type` : `${line},1`,
        ),
      },
    ],
  ])('refuses %s', (_, files) => {
    expect(() => readFeed(writeInput(files))).toThrow(/\.txt:2: .* not supported/);
  });
});
