import { selectAreas, selectLines, selectStreets } from './selectFeatures';

function createLine(kind, lat) {
  const coordinates = [
    [78.45, lat],
    [78.4501, lat],
  ];
  return { geometry: { type: 'LineString', coordinates }, properties: { kind } };
}

it('shows a large lake from a lower zoom than a pond', () => {
  const features = [4_400_000, 1000].map(area => ({ properties: { kind: 'lake', area_m2: area } }));

  expect(selectAreas(features).map(({ minZoom }) => minZoom)).toEqual([7, 13]);
});

it('drops the kinds of line that are not listed', () => {
  const features = [createLine('river', 17.4), createLine('drain', 17.5)];

  expect(selectLines(features, { river: 8 }).map(({ geometry }) => geometry.coordinates)).toEqual([
    [features[0].geometry.coordinates],
  ]);
});

it('keeps the streets within 2 km of a station, with their band of distance', () => {
  const streets = [17.401, 17.41, 17.42].map(lat => createLine('minor', lat));

  const selected = selectStreets(streets, [{ lat: 17.4, lon: 78.45 }]);

  expect(selected.map(({ properties }) => properties.distanceMeters)).toEqual([0, 1000]);
});
