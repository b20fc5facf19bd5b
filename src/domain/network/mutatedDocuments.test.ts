import fc from 'fast-check';
import { network as bundledNetwork, parseInstant } from '../../../test/fixtures/network';
import { closeStation, removeStation } from '../../../test/fixtures/networkEdits';
import { getLinePath, getNearestStations } from '../geo';
import { findLastConnection, getTripSummary, planTrip, timeJourney } from '../routing';
import { searchStations } from '../search';
import {
  getDayTypes,
  getDirectionBoards,
  getFirstAndLastTrains,
  getLineFrequencyMinutes,
  getTimetableDate,
  getTrainTrips,
  HOUR_MS,
} from '../timetable';
import { buildNetwork, getLineStations, parseNetworkDocument } from '.';

const NOW = parseInstant('2027-01-13T09:00');
const ERROR_WITH_PATH = /^[a-zA-Z]+(\[\d+\]|\.\w+)* \S/;
const REPLACEMENTS = [
  ...[null, undefined, true, [], {}, '', 'XYZ', 'AME', 'GREEN', 'planned'],
  ...[0, -1, 1, 0.0001, 1e9, '00:00', '03:00', '26:59', '29:59:59', '0001-01-01', '9999-12-31'],
];

/** The bundled document with fewer trains, places and points, so that a run takes milliseconds. */
function createBaseDocument() {
  const { document } = bundledNetwork;
  const headways = document.headways.filter(
    ({ serviceId, fromTime, toTime }) => serviceId === 'WK' && fromTime < '10' && toTime > '09',
  );
  return {
    ...document,
    headways,
    patterns: document.patterns.filter(({ id }) => headways.some(entry => entry.patternId === id)),
    lines: document.lines.map(line => ({
      ...line,
      geometry: getLineStations(bundledNetwork, line.id).map(({ station: { lon, lat } }) => [
        lon,
        lat,
      ]),
    })),
    nearbyPlaces: document.nearbyPlaces.slice(0, 5),
    places: document.places.slice(0, 5),
  };
}

const BASE_JSON = JSON.stringify(createBaseDocument());

/** Follows `choices` down the document and returns the last object or array with a key in it. */
function findSlot(parent, [choice, ...choices]) {
  const keys = Object.keys(parent);
  const key = keys[choice % keys.length];
  const hasChildren = Object.keys(
    typeof parent[key] === 'object' ? (parent[key] ?? {}) : {},
  ).length;
  return hasChildren && choices.length > 0 ? findSlot(parent[key], choices) : { parent, key };
}

const MUTATIONS = {
  replace: (parent, key, replacement) => (parent[key] = replacement),
  remove: (parent, key) => (Array.isArray(parent) ? parent.splice(key, 1) : delete parent[key]),
  duplicate: (parent, key) => Array.isArray(parent) && parent.push(parent[key]),
  reverse: (parent, key) => Array.isArray(parent[key]) && parent[key].reverse(),
  double: (parent, key) => typeof parent[key] === 'number' && (parent[key] *= 2),
};

const stationId = fc.constantFrom(...bundledNetwork.openStations.map(({ id }) => id));

const mutatedDocument = fc
  .record({
    editStation: fc.constantFrom(document => document, closeStation, removeStation),
    editedStationId: stationId,
    mutationName: fc.constantFrom(...Object.keys(MUTATIONS)),
    choices: fc.array(fc.noBias(fc.nat(9999)), { minLength: 1, maxLength: 5 }),
    replacement: fc.constantFrom(...REPLACEMENTS),
  })
  .map(({ editStation, editedStationId, mutationName, choices, replacement }) => {
    const document = editStation(JSON.parse(BASE_JSON), editedStationId);
    const { parent, key } = findSlot(document, choices);
    MUTATIONS[mutationName](parent, key, replacement);
    return document;
  });

function runQueries(network, pair) {
  const plan = planTrip(network, { ...pair, departAt: NOW });
  const legs = plan.routeOptions?.[0].journey.legs ?? [];
  return [
    plan,
    timeJourney(network, legs, NOW),
    legs
      .filter(leg => leg.kind === 'ride')
      .map(leg => getLinePath(network, leg.lineId, leg.originId, leg.destinationId)),
    findLastConnection(network, { ...pair, departAt: NOW }),
    ['leaveNow', 'arriveBy'].map(mode =>
      getTripSummary(network, { ...pair, timing: { mode, instant: NOW + HOUR_MS } }, NOW),
    ),
    network.document.stations.map(({ id }) => getDirectionBoards(network, id, NOW, 1)),
    network.document.lines.map(({ id }) => getLineFrequencyMinutes(network, id, 1, NOW)),
    getFirstAndLastTrains(network, pair.originId, NOW),
    getTrainTrips(network, NOW).length,
    getDayTypes(network, NOW),
    getTimetableDate(network),
    getNearestStations(network, { lat: 17.4, lon: 78.5 }, 1),
    searchStations(network, 'a'),
  ];
}

function findNonFiniteFields(results) {
  const fields = [];
  JSON.stringify(results, (field, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) {
      fields.push(field);
    }
    return value;
  });
  return fields;
}

it('rejects a mutated document with its path, or answers every query on it', () => {
  const pair = fc.record({ originId: stationId, destinationId: stationId });
  let acceptedCount = 0;

  fc.assert(
    fc.property(mutatedDocument, pair, (input, stationPair) => {
      let document;
      try {
        document = parseNetworkDocument(input);
      } catch (error) {
        expect(error.name).toBe('Error');
        expect(error.message).toMatch(ERROR_WITH_PATH);
        return;
      }
      acceptedCount++;
      expect(findNonFiniteFields(runQueries(buildNetwork(document), stationPair))).toEqual([]);
    }),
    { seed: 5, numRuns: 200 },
  );

  expect(acceptedCount).toBeGreaterThan(50);
});
