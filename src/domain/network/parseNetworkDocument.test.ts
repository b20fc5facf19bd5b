import { network } from '../../../test/fixtures/network';
import { createDocument } from '../../../test/fixtures/networkBuilder';
import { closeStation, removeStation } from '../../../test/fixtures/networkEdits';
import { parseNetworkDocument } from '.';

function createSmallDocument() {
  return JSON.parse(JSON.stringify(createDocument({ X: ['A', 'B', 'C'], Y: ['B', 'D'] })));
}

function setValue(document, path, value) {
  const keys = path.match(/\w+/g);
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], document);
  parent[keys.at(-1)] = value;
  return document;
}

it.each([
  ['stations[1].lat', 91, 'is invalid (Too big'],
  ['stations[1].nameEn', undefined, 'is invalid (Invalid input: expected string'],
  ['stations[1].lat', null, 'is not allowed for an open station'],
  ['stations[1].id', 'A', 'repeats stations[0]'],
  ['dataVersion', '2026-13-45.001', 'does not start with a valid date'],
  ['lineStations[1].stationId', 'Z', 'matches no station'],
  ['lineStations[1].seq', 0, 'repeats lineStations[0]'],
  ['lineStations[2].kmFromStart', 0.5, "does not exceed the previous station's 1"],
  ['services[0].endDate', '2026-01-01', 'is before startDate "2027-01-01"'],
  ['patterns[0].stationIds[1]', 'D', 'is not on line "X"'],
  ['patterns[0].stationIds[2]', 'A', 'is out of order for direction 0'],
  ['patterns[0].arrivalOffsetsSec[2]', 60, 'is before the previous departure 120'],
  ['patterns[0].departureOffsetsSec[1]', 60, 'is before the arrival 120'],
  ['patterns[0].platforms.length', 2, 'differs from stationIds.length 3'],
  ['headways[1].patternId', 'p99', 'matches no pattern'],
  ['headways[1].serviceId', 'NEVER', 'matches no service'],
  ['headways[1].lineId', 'Y', 'differs from its pattern\'s "X"'],
  ['headways[1].toTime', '05:00', 'is before fromTime "06:00"'],
  ['headways[1].fromTime', '02:59', 'runs pattern "X1" before the service day starts at 03:00'],
  ['headways[1].toTime', '26:58', 'runs pattern "X1" after the service day ends at 27:00'],
  ['headways[1].minutes', 0, 'takes line "X" above 10000 trains'],
  ['headways[1].minutes', 0.001, 'takes line "X" above 10000 trains'],
  ['headways.length', 0, 'is outside the range 1 to 50000'],
  ['fareSlabs[1].maxKm', 1, "does not exceed the previous slab's 2"],
  ['interchanges[0].toLineId', 'X', 'equals fromLineId'],
  ['interchanges[0].stationId', 'D', 'is not on line "X"'],
  ['lines[0].geometry.length', 1, 'is outside the range 2 to 5000'],
])('rejects %s = %j', (path, value, expectedReason) => {
  const document = setValue(createSmallDocument(), path, value);

  expect(() => parseNetworkDocument(document)).toThrow(
    `${path} ${JSON.stringify(value)} ${expectedReason}`,
  );
});

it('rejects input that is not an object', () => {
  expect(() => parseNetworkDocument('<html>')).toThrow('document "<html>" is invalid');
});

it('shortens a long value in the error', () => {
  const document = setValue(createSmallDocument(), 'stations[0].nameEn', 'x'.repeat(5000));

  expect(() => parseNetworkDocument(document)).toThrow(/^stations\[0\]\.nameEn "x{59}\.\.\. is/);
});

it('rejects an open line with one open station', () => {
  expect(() => parseNetworkDocument(closeStation(createSmallDocument(), 'D'))).toThrow(
    'lines[1].id "Y" is open but has fewer than 2 open stations',
  );
});

it('rejects geometry that runs against the order of the stations', () => {
  const lines = network.document.lines.map(line => ({
    ...line,
    geometry: [...line.geometry].reverse(),
  }));

  expect(() => parseNetworkDocument({ ...network.document, lines })).toThrow(
    /^lines\[0\]\.geometry .* does not pass within 1 km of "JNT" in order$/,
  );
});

it.each([
  ['closed', closeStation],
  ['removed', removeStation],
])('accepts a document in which a station is %s', (_, editDocument) => {
  const document = editDocument(network.document, 'HTC');

  expect(parseNetworkDocument(document).stations).toEqual(document.stations);
});
