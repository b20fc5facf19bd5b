import { formatLegs, formatTimes, network, parseInstant } from '../../../test/fixtures/network';
import { createDocument } from '../../../test/fixtures/networkBuilder';
import { closeStation, removeStation } from '../../../test/fixtures/networkEdits';
import { buildNetwork } from '../network';
import { planTrip } from '.';

function planOn(document, originId, destinationId) {
  const departAt = parseInstant('2027-01-13T09:00');
  return planTrip(buildNetwork(document), { originId, destinationId, departAt });
}

function getFirstJourney(...request) {
  return planOn(...request).routeOptions[0].journey;
}

it('takes a later train that overtakes the first', () => {
  const document = createDocument({ X: ['A', 'B'] });
  const slowOffsetsSec = [0, 20 * 60];
  document.patterns.push({
    ...document.patterns[0],
    id: 'slow',
    arrivalOffsetsSec: slowOffsetsSec,
    departureOffsetsSec: slowOffsetsSec,
  });
  document.headways[0].fromTime = '09:05';
  document.headways.push({ ...document.headways[0], patternId: 'slow', fromTime: '09:00' });

  expect(formatTimes(getFirstJourney(document, 'A', 'B'))).toBe('09:05:00-09:07:00');
});

it('breaks a tie between routes in favour of fewer transfers', () => {
  const document = createDocument({ X: ['A', 'B'], Y: ['B', 'E'], Z: ['A', 'C', 'D', 'E'] });

  expect(formatLegs(getFirstJourney(document, 'A', 'E'))).toBe('Z A>E');
});

it('leaves a line for a shortcut and rejoins it', () => {
  const document = createDocument({ X: [...'ABCDEFGHI'], Y: ['B', 'H'] });

  expect(formatLegs(getFirstJourney(document, 'A', 'I'))).toBe('X A>B | Y B>H | X H>I');
});

it('finds the shortest route across a grid of 20 lines', () => {
  const indexes = [...'0123456789'];
  const lines = indexes.flatMap(index => [
    [`ROW${index}`, indexes.map(column => `S${index}${column}`)],
    [`COLUMN${index}`, indexes.map(row => `S${row}${index}`)],
  ]);

  const [option] = planOn(createDocument(Object.fromEntries(lines)), 'S00', 'S99').routeOptions;

  expect(option.travelTimeParts).toMatchObject({ rideMinutes: 36, transferMinutes: 2 });
});

it('counts only the trains that reach the end of the leg in the average wait', () => {
  const document = createDocument({ X: ['A', 'B', 'C'] });
  document.patterns.push({ ...removeStation(document, 'C').patterns[0], id: 'short' });
  document.headways.push({ ...document.headways[0], patternId: 'short', minutes: 2 });

  expect(planOn(document, 'A', 'C').routeOptions[0].travelTimeParts.waitMinutes).toBe(5);
});

it('finds no route between lines that do not meet', () => {
  const document = createDocument({ X: ['A', 'B'], Y: ['C', 'D'] });

  expect(planOn(document, 'A', 'D')).toEqual({ status: 'noRoute' });
});

it('finds no service on a line without trains', () => {
  const document = { ...createDocument({ X: ['A', 'B'] }), headways: [] };

  expect(planOn(document, 'A', 'B')).toEqual({ status: 'noService' });
});

it.each([
  ['closed', closeStation],
  ['removed', removeStation],
])('rides through a %s station without a stop', (_, editDocument) => {
  const [{ stops }] = getFirstJourney(editDocument(network.document, 'HTC'), 'DGC', 'RDG').legs;

  expect(stops.map(({ stationId }) => stationId)).toEqual(['DGC', 'RDG']);
});

it('goes round the loop when the interchange is closed', () => {
  expect(formatLegs(getFirstJourney(closeStation(network.document, 'AME'), 'KUK', 'HTC'))).toBe(
    'RED KUK>MGB | GREEN MGB>JBS | WALK JBS>PRG | BLUE PRG>HTC',
  );
});

it('takes the other route when the shortest has no trains', () => {
  const headways = network.document.headways.filter(({ lineId }) => lineId !== 'GREEN');

  expect(formatLegs(getFirstJourney({ ...network.document, headways }, 'PAR', 'MKL'))).toBe(
    'BLUE PAR>AME | RED AME>MKL',
  );
});
