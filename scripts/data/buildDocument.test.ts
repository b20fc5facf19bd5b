import {
  appendRows,
  buildTestDocument,
  INPUT_FILES,
  replaceInFile,
  TEST_CURATED_INPUT,
} from '../../test/fixtures/importerInput';

it("joins the feed's start date and the revision into dataVersion", () => {
  expect(buildTestDocument().dataVersion).toBe('2027-01-04.007');
});

it('adds the reverse of each transfer', () => {
  expect(buildTestDocument().interchanges).toContainEqual({
    stationId: 'D',
    toStationId: 'C',
    fromLineId: 'GREEN',
    toLineId: 'RED',
    transferMin: 5,
  });
});

it('refuses curated input that names a station which the feed lacks', () => {
  const transfers = [{ ...TEST_CURATED_INPUT.transfers[0], stationId: 'GONE' }];

  expect(() => buildTestDocument({}, { transfers })).toThrow(/invalid document.*GONE/s);
});

describe('lines', () => {
  it('counts distances from the first station of direction 0', () => {
    expect(buildTestDocument().lineStations.slice(0, 3)).toEqual([
      { lineId: 'RED', stationId: 'A', seq: 1, kmFromStart: 0 },
      { lineId: 'RED', stationId: 'B', seq: 2, kmFromStart: 1 },
      { lineId: 'RED', stationId: 'C', seq: 3, kmFromStart: 3 },
    ]);
  });

  it('trims the shape to the termini and drops collinear points', () => {
    expect(buildTestDocument().lines[0].geometry).toEqual([
      [78.4, 17.4],
      [78.43, 17.4],
    ]);
  });

  it('takes the length from the longest trip, not from a short turn', () => {
    const { lines } = buildTestDocument({
      ...appendRows('trips.txt', 'early,RED,WK,0,red'),
      ...appendRows(
        'stop_times.txt',
        'early,1,B1,05:00:00,05:00:00,2000',
        'early,2,C1,05:03:00,05:03:00,4000',
      ),
    });

    expect(lines[0].lengthKm).toBe(3);
  });

  it('refuses a route that has no curated line', () => {
    const lines = TEST_CURATED_INPUT.lines.slice(0, 1);

    expect(() => buildTestDocument({}, { lines })).toThrow(
      'trips.txt:4: route_id "GREEN" has no entry in LINES',
    );
  });

  it('refuses a trip that runs against its direction_id', () => {
    const files = replaceInFile('trips.txt', 'west,RED,WK,1', 'west,RED,WK,0');

    expect(() => buildTestDocument(files)).toThrow(
      'stop_times.txt:6: station "B" does not follow A B C',
    );
  });

  it('refuses distances in kilometres', () => {
    const files = { 'stop_times.txt': INPUT_FILES['stop_times.txt'].replace(/000$/gm, '') };

    expect(() => buildTestDocument(files)).toThrow(
      'stop_times.txt:4: shape_dist_traveled "4" is not in metres',
    );
  });
});

describe('stations', () => {
  it("prefers curated names to the feed's", () => {
    const stationNames = { A: ['Alfa', 'ఆల్ఫా', 'अल्फ़ा', 'الفا', 'Alpha'] };

    expect(buildTestDocument({}, { stationNames }).stations[0]).toMatchObject({
      nameEn: 'Alfa',
      nameTe: 'ఆల్ఫా',
      nameHi: 'अल्फ़ा',
      nameUr: 'الفا',
      aliases: ['Alpha'],
    });
  });

  it("gives a station without curated names the feed's name", () => {
    expect(buildTestDocument().stations[0]).toMatchObject({ nameEn: 'Alpha', nameTe: null });
  });

  it('keeps a last train after midnight in its service day', () => {
    expect(buildTestDocument().stations[1]).toMatchObject({
      firstTrain: '06:02',
      lastTrain: '24:01',
    });
  });

  it('does not count a train that ends at the station as its last train', () => {
    expect(buildTestDocument().stations[0].lastTrain).toBe('06:00');
  });

  it('measures a rail connection from the map data', () => {
    const { stations } = buildTestDocument(appendRows('mmts_stations.csv', 'n1,17.402,78.4'), {
      railConnections: { A: { osmId: 'n1', name: 'Alpha Junction', hasMainLineTrains: true } },
    });

    expect(stations[0]).toMatchObject({
      isSuburbanInterchange: true,
      railStation: { name: 'Alpha Junction', distanceKm: 0.22 },
    });
  });
});

describe('phases', () => {
  const route = { fromName: 'From', toName: 'To' };
  const phase = { isSanctioned: true, publishedKm: 5 };

  it("takes an open route's length and stations from its line", () => {
    const routes = [{ ...route, id: 'I', status: 'open', lineId: 'RED' }];

    const { phases } = buildTestDocument({}, { phases: [{ ...phase, number: 1, routes }] });

    expect(phases[0].routes[0]).toMatchObject({
      lengthKm: 3,
      stationCount: 3,
      stationIds: ['A', 'B', 'C'],
    });
  });

  it('lists a station of two future routes once, with the status of the first', () => {
    const routes = [
      { ...route, id: 'VI', status: 'construction', stationIds: ['NEW'] },
      { ...route, id: 'IV', status: 'planned', stationIds: ['NEW'] },
    ];

    const { stations } = buildTestDocument(
      {},
      {
        phases: [{ ...phase, number: 2, routes }],
        plannedStationNames: { NEW: ['New', 'న్యూ', 'न्यू', 'نیو'] },
      },
    );

    expect(stations.filter(({ id }) => id === 'NEW')).toMatchObject([
      { status: 'construction', phase: 2, lat: null, firstTrain: null },
    ]);
  });
});

describe('operator fares', () => {
  it('omits the pairs that the slabs price alike', () => {
    expect(buildTestDocument().operatorFares).toEqual([]);
  });

  it('lists a pair that the feed prices differently, in that direction only', () => {
    expect(buildTestDocument(appendRows('fare_rules.txt', 'F20,B,A')).operatorFares).toEqual([
      { originId: 'B', destinationId: 'A', fareInr: 20 },
    ]);
  });

  it('prices a zone without rules by its fallback zone', () => {
    const files = replaceInFile('fare_rules.txt', 'F20,A,C', 'F10,C,A');

    expect(buildTestDocument(files).operatorFares).toContainEqual({
      originId: 'D',
      destinationId: 'A',
      fareInr: 10,
    });
  });

  it('lists no fare for a walk', () => {
    expect(buildTestDocument(appendRows('fare_rules.txt', 'F10,C,C')).operatorFares).toEqual([]);
  });
});
