import { network } from '../../../test/fixtures/network';
import { CURATED_INPUT } from '.';

const { document, openStations } = network;

function getNearbyNames(stationId, kind) {
  return document.nearbyPlaces
    .filter(place => place.stationId === stationId && place.kind === kind)
    .map(place => place.name);
}

it('has every name in its own script', () => {
  const { stationNames, plannedStationNames, places } = CURATED_INPUT;
  const allNames = [stationNames, plannedStationNames, places.landmarks, places.areaNames].flatMap(
    Object.values,
  );
  const scripts = ['Latin', 'Telugu', 'Devanagari', 'Arabic'].map(
    script => new RegExp(`^[\\p{Script=${script}}\\p{Script=Common}\\p{Script=Inherited}]+$`, 'u'),
  );

  expect(
    allNames.filter(names => scripts.some((script, index) => !script.test(names[index]))),
  ).toEqual([]);
});

describe('the bundled document', () => {
  it('is built from the current revision', () => {
    expect(Number(document.dataVersion.split('.')[1])).toBe(CURATED_INPUT.revision);
  });

  it('has every curated station', () => {
    const curatedIds = Object.keys({
      ...CURATED_INPUT.stationNames,
      ...CURATED_INPUT.plannedStationNames,
    });

    expect(document.stations.map(({ id }) => id).sort()).toEqual(curatedIds.sort());
  });

  it.each(['area', 'busStop'])('has a nearby %s for every open station', kind => {
    expect(openStations.filter(({ id }) => getNearbyNames(id, kind).length === 0)).toEqual([]);
  });

  it('covers only areas that are places', () => {
    const placeNames = document.places.map(({ name }) => name);
    const coveredAreas = document.lines.flatMap(line => line.coveredAreas);

    expect(coveredAreas.filter(name => !placeNames.includes(name))).toEqual([]);
  });

  it('has Phase 2 routes that add up to the published 162.5 km', () => {
    const totalKm = document.phases[1].routes.reduce((sum, route) => sum + route.lengthKm, 0);

    expect(totalKm).toBeCloseTo(162.5);
  });
});
