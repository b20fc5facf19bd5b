import { formatInstant, formatLegs, network, parseInstant } from '../../../test/fixtures/network';
import { getFareInr } from './fare';
import { planTrip } from '.';

function planAt(originId, destinationId, localTime = '2027-01-13T09:01') {
  return planTrip(network, { originId, destinationId, departAt: parseInstant(localTime) });
}

it.each([
  {
    name: 'five stops on one line',
    request: ['MYP', 'MSP', '2027-01-13T09:00'],
    expected: {
      legs: 'RED MYP>MSP',
      distanceKm: 6.85,
      fareInr: 40,
      arriveAt: '2027-01-13T09:14:20',
    },
  },
  {
    name: 'one transfer',
    request: ['KUK', 'HTC', '2027-01-13T09:01'],
    expected: {
      legs: 'RED KUK>AME | BLUE AME>HTC',
      distanceKm: 15.096,
      fareInr: 60,
      arriveAt: '2027-01-13T09:37:36',
    },
  },
  {
    name: 'one stop',
    request: ['OMC', 'MGB', '2027-01-13T12:00'],
    expected: {
      legs: 'RED OMC>MGB',
      distanceKm: 0.551,
      fareInr: 12,
      arriveAt: '2027-01-13T12:01:32',
    },
  },
  {
    name: 'the longest line',
    request: ['MYP', 'LBN', '2027-01-17T12:00'],
    expected: {
      legs: 'RED MYP>LBN',
      distanceKm: 27.956,
      fareInr: 75,
      arriveAt: '2027-01-17T12:48:45',
    },
  },
  {
    name: 'a transfer at MGBS',
    request: ['NAM', 'NAR', '2027-01-16T18:00'],
    expected: {
      legs: 'RED NAM>MGB | GREEN MGB>NAR',
      distanceKm: 4.463,
      fareInr: 30,
      arriveAt: '2027-01-16T18:15:22',
    },
  },
  {
    name: 'a walk between two rides',
    request: ['UPL', 'RTC', '2027-01-13T10:00'],
    expected: {
      legs: 'BLUE UPL>PRG | WALK PRG>JBS | GREEN JBS>RTC',
      distanceKm: 14.085,
      fareInr: 55,
      arriveAt: '2027-01-13T10:37:25',
    },
  },
  {
    name: 'a walk alone',
    request: ['PRG', 'JBS', '2027-01-13T10:00'],
    expected: { legs: 'WALK PRG>JBS', distanceKm: 0, fareInr: 0, arriveAt: '2027-01-13T10:05:00' },
  },
  {
    name: 'a walk before the ride',
    request: ['PRG', 'MSH', '2027-01-13T10:00'],
    expected: {
      legs: 'WALK PRG>JBS | GREEN JBS>MSH',
      distanceKm: 3.459,
      fareInr: 18,
      arriveAt: '2027-01-13T10:11:30',
    },
  },
  {
    name: 'a walk after the ride',
    request: ['RDG', 'JBS', '2027-01-13T10:00'],
    expected: {
      legs: 'BLUE RDG>PRG | WALK PRG>JBS',
      distanceKm: 16.338,
      fareInr: 60,
      arriveAt: '2027-01-13T10:36:22',
    },
  },
  {
    name: 'a ride whose next train is a short turn',
    request: ['RDG', 'NAG', '2027-01-13T09:03'],
    expected: {
      legs: 'BLUE RDG>NAG',
      distanceKm: 26.741,
      fareInr: 75,
      arriveAt: '2027-01-13T09:53:22',
    },
  },
  {
    name: 'a trip that is faster round the loop',
    request: ['PAR', 'MKL', '2027-01-13T09:00'],
    expected: {
      legs: 'BLUE PAR>PRG | WALK PRG>JBS | GREEN JBS>MGB | RED MGB>MKL',
      distanceKm: 10.548,
      fareInr: 50,
      arriveAt: '2027-01-13T09:36:41',
    },
  },
  {
    name: 'the last connection',
    request: ['RDG', 'LBN', '2027-01-13T22:50'],
    expected: {
      legs: 'BLUE RDG>AME | RED AME>LBN',
      distanceKm: 26.547,
      fareInr: 75,
      arriveAt: '2027-01-13T23:47:00',
    },
  },
  {
    name: 'a trip just after the last connection',
    request: ['RDG', 'LBN', '2027-01-13T22:55'],
    expected: {
      legs: 'BLUE RDG>AME | RED AME>LBN',
      distanceKm: 26.547,
      fareInr: 75,
      arriveAt: '2027-01-14T06:57:40',
    },
  },
  {
    name: 'a trip from Saturday night to Sunday',
    request: ['MYP', 'NAG', '2027-01-16T23:30'],
    expected: {
      legs: 'RED MYP>AME | BLUE AME>NAG',
      distanceKm: 28.15,
      fareInr: 75,
      arriveAt: '2027-01-17T06:56:46',
    },
  },
  {
    name: 'a ride past midnight',
    request: ['MGB', 'JBS', '2027-01-15T23:45'],
    expected: {
      legs: 'GREEN MGB>JBS',
      distanceKm: 8.44,
      fareInr: 40,
      arriveAt: '2027-01-16T00:03:40',
    },
  },
])('plans $name', ({ request, expected }) => {
  const { fareInr, routeOptions } = planAt(...request);

  expect({
    legs: formatLegs(routeOptions[0].journey),
    distanceKm: routeOptions[0].distanceKm,
    fareInr,
    arriveAt: formatInstant(routeOptions.at(-1).journey.arriveAt),
  }).toEqual(expected);
});

it('lists the four stations between two that are five stops apart', () => {
  const [{ stops }] = planAt('MYP', 'MSP').routeOptions[0].journey.legs;

  expect(stops.slice(1, -1).map(({ stationId }) => stationId)).toEqual([
    'JNT',
    'KPH',
    'KUK',
    'BLR',
  ]);
});

it('names the transfer time and the connecting train', () => {
  const { legs } = planAt('KUK', 'HTC').routeOptions[0].journey;

  expect(legs[1]).toMatchObject({ transferMin: 3, terminusId: 'RDG', platform: '3' });
  expect(formatInstant(legs[1].departAt)).toMatch('T09:20:');
});

it('adds ride, transfer and average wait to the typical time', () => {
  expect(planAt('KUK', 'HTC').routeOptions[0]).toMatchObject({
    travelMinutes: 34,
    travelTimeParts: { rideMinutes: 28, transferMinutes: 3, waitMinutes: 3 },
  });
});

it('counts the walk in the transfer time of the ride after it', () => {
  const { legs } = planAt('UPL', 'RTC').routeOptions[0].journey;

  expect(legs.map(leg => leg.transferMin)).toEqual([0, undefined, 5]);
});

it('starts an initial walk as late as its train allows', () => {
  const [walk, ride] = planAt('PRG', 'MSH', '2027-01-13T10:00').routeOptions[0].journey.legs;

  expect([walk.departAt, walk.arriveAt, ride.departAt].map(formatInstant)).toEqual([
    '2027-01-13T10:00:32',
    '2027-01-13T10:05:32',
    '2027-01-13T10:05:32',
  ]);
});

it('offers the other way round the loop when it gains a minute', () => {
  const { routeOptions } = planAt('PAR', 'MKL', '2027-01-13T09:00');

  expect(formatLegs(routeOptions[1].journey)).toBe('BLUE PAR>AME | RED AME>MKL');
});

it('offers the other way round the loop when it is no later with fewer transfers', () => {
  const { routeOptions } = planAt('OMC', 'NAG', '2027-01-13T09:00');

  expect(
    routeOptions.map(({ journey }) => [journey.legs.length, formatInstant(journey.arriveAt)]),
  ).toEqual([
    [4, '2027-01-13T09:53:22'],
    [2, '2027-01-13T09:53:22'],
  ]);
});

it('offers one route when the other gains nothing', () => {
  expect(planAt('KUK', 'HTC').routeOptions).toHaveLength(1);
});

it.each([
  ['MYP', 'HSG', 70],
  ['KUK', 'HTC', null],
])(
  "gives the operator's differing fare from %s to %s as %s",
  (originId, destinationId, expectedInr) => {
    expect(planAt(originId, destinationId).operatorFareInr).toBe(expectedInr);
  },
);

it.each([
  [2, 12],
  [2.001, 18],
  [40, 18],
])('prices %d km at %d rupees on slabs that end at 2 and 4 km', (distanceKm, expectedInr) => {
  const fareSlabs = [
    { maxKm: 2, fareInr: 12 },
    { maxKm: 4, fareInr: 18 },
  ];

  expect(getFareInr(fareSlabs, distanceKm)).toBe(expectedInr);
});

it.each([
  ['AME', 'AME', { status: 'sameStation' }],
  ['XYZ', 'AME', { status: 'unknownStation', stationId: 'XYZ' }],
  ['AME', 'CHARMINAR', { status: 'stationNotOpen', stationId: 'CHARMINAR' }],
])('says why there is no plan from %s to %s', (originId, destinationId, expectedPlan) => {
  expect(planAt(originId, destinationId)).toEqual(expectedPlan);
});

it.each([NaN, Infinity, 1e30])('finds no service at the invalid instant %d', departAt => {
  expect(planTrip(network, { originId: 'KUK', destinationId: 'HTC', departAt })).toEqual({
    status: 'noService',
  });
});
