import { network } from '../../../test/fixtures/network';
import { closeStation } from '../../../test/fixtures/networkEdits';
import {
  buildNetwork,
  getLine,
  getLineStations,
  getNearbyPlaces,
  getOpenLengthKm,
  getStation,
  getStationLines,
} from '.';

it('has 57 open stations', () => {
  expect(network.openStations).toHaveLength(57);
});

it('names an unknown station ID in its error', () => {
  expect(() => getStation(network, 'XYZ')).toThrow('stationId "XYZ" matches no station');
});

it('names an unknown line ID in its error', () => {
  expect(() => getLine(network, 'PINK')).toThrow('lineId "PINK" matches no line');
});

it('lists both lines of an interchange', () => {
  expect(getStationLines(network, 'AME').map(({ id }) => id)).toEqual(['RED', 'BLUE']);
});

it('orders the stations of a line by seq, whatever their order in the document', () => {
  const lineStations = [...network.document.lineStations].reverse();

  const stations = getLineStations(buildNetwork({ ...network.document, lineStations }), 'GREEN');

  expect(stations.map(({ station }) => station.id).join(' ')).toBe(
    'MGB SUB NAR CDP RTC MSH GNH SCR JBS',
  );
});

it('leaves a station that is not open out of its line', () => {
  const stations = getLineStations(buildNetwork(closeStation(network.document, 'SUB')), 'GREEN');

  expect(stations.slice(0, 2).map(({ station }) => station.id)).toEqual(['MGB', 'NAR']);
});

it('sums the lengths of the open lines', () => {
  expect(getOpenLengthKm(network)).toBe(63.137);
});

it('leaves a line that is not open out of the total length', () => {
  const lines = network.document.lines.map(line =>
    line.id === 'GREEN' ? { ...line, status: 'construction' } : line,
  );

  expect(getOpenLengthKm(buildNetwork({ ...network.document, lines }))).toBe(54.697);
});

it("lists a station's nearby places, nearest first", () => {
  const nearbyPlaces = [
    { id: 'far', stationId: 'AME', distanceKm: 0.9 },
    { id: 'other', stationId: 'KUK', distanceKm: 0.1 },
    { id: 'near', stationId: 'AME', distanceKm: 0.2 },
  ];

  const places = getNearbyPlaces(buildNetwork({ ...network.document, nearbyPlaces }), 'AME');

  expect(places.map(({ id }) => id)).toEqual(['near', 'far']);
});
