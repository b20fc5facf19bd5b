import { buildNearbyPlaces } from './buildNearbyPlaces';

const STATION = { id: 'A', lat: 17.4, lon: 78.4 };
const NO_PLACES = { suburbs: [], neighbourhoods: [], landmarks: [] };
const KM_PER_DEGREE = 111.2;

function createPlace(name, distanceKm, kind = 'area') {
  return { name, kind, lat: STATION.lat + distanceKm / KM_PER_DEGREE, lon: STATION.lon };
}

function createBusStop(name, distanceKm, tripCount = 500, routes = ['1']) {
  return { ...createPlace(name, distanceKm), daily_trip_count: tripCount, route_numbers: routes };
}

function getNames(places, busStops = []) {
  return buildNearbyPlaces([STATION], { ...NO_PLACES, ...places }, busStops).map(
    ({ name }) => name,
  );
}

it('lists a suburb even when four neighbourhoods are nearer', () => {
  const neighbourhoods = ['N1', 'N2', 'N3', 'N4'].map((name, index) =>
    createPlace(name, index / 10),
  );

  expect(getNames({ suburbs: [createPlace('Suburb', 1)], neighbourhoods })).toEqual([
    'N1',
    'N2',
    'N3',
    'Suburb',
  ]);
});

it('lists an area once when a suburb and a neighbourhood share its name', () => {
  const places = {
    suburbs: [createPlace('Ram Nagar', 1)],
    neighbourhoods: [createPlace('Ramnagar', 0.2)],
  };

  expect(getNames(places)).toEqual(['Ram Nagar']);
});

it('omits a landmark beyond walking distance', () => {
  const landmarks = [createPlace('Far', 2, 'landmark'), createPlace('Near', 1, 'landmark')];

  expect(getNames({ landmarks })).toEqual(['Near']);
});

it.each([
  ['Rtc X Rd', 'RTC X Roads'],
  ['Vasanth Ngr Bus Stop', 'Vasanth Nagar'],
  ['Lb Nagar Metro Stn', 'L. B. Nagar Metro Station'],
  ['Mgbs Exit', 'MGBS'],
])('shows the bus stop "%s" as "%s"', (sourceName, expectedName) => {
  expect(getNames({}, [createBusStop(sourceName, 0.1)])).toEqual([expectedName]);
});

it('merges the spellings of a bus stop at the nearest one', () => {
  const busStops = [createBusStop('Jntu X Road', 0.3), createBusStop('Jntu X Rd', 0.2)];

  expect(buildNearbyPlaces([STATION], NO_PLACES, busStops)).toMatchObject([
    { name: 'JNTU X Roads', distanceKm: 0.2 },
  ]);
});

it('lists the six busiest routes of a merged bus stop', () => {
  const busStops = [
    createBusStop('Koti', 0.1, 300, ['9', '8']),
    createBusStop('Koti', 0.2, 1000, ['1', '2', '3', '4', '5', '6']),
  ];

  const [stop] = buildNearbyPlaces([STATION], NO_PLACES, busStops);

  expect(stop.routeNumbers).toEqual(['1', '2', '3', '9', '4', '5']);
});

it('omits a rarely served bus stop', () => {
  expect(getNames({}, [createBusStop('Rare', 0.1, 3), createBusStop('Busy', 0.5)])).toEqual([
    'Busy',
  ]);
});

it('lists a rarely served bus stop when there is no other', () => {
  expect(getNames({}, [createBusStop('Rare', 0.1, 3)])).toEqual(['Rare']);
});
