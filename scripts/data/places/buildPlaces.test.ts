import {
  appendRows,
  buildTestDocument,
  TEST_CURATED_INPUT,
} from '../../../test/fixtures/importerInput';

function buildPlaces(files, curatedPlaces = {}) {
  return buildTestDocument(files, { places: { ...TEST_CURATED_INPUT.places, ...curatedPlaces } })
    .places;
}

it('lists suburbs and the curated extra areas, but no other neighbourhood', () => {
  const files = appendRows(
    'areas.csv',
    'n1,suburb,Koti,,,,17.41,78.4',
    'n2,neighbourhood,Patny,,,,17.42,78.4',
    'n3,neighbourhood,Bank Colony,,,,17.43,78.4',
  );

  const places = buildPlaces(files, { extraAreaIds: ['n2'] });

  expect(places.map(({ name }) => name)).toEqual(['Koti', 'Patny']);
});

it('keeps the suburb nearest to the metro when a name repeats', () => {
  const files = appendRows(
    'areas.csv',
    'n1,suburb,Ram Nagar,,,,17.5,78.4',
    'n2,suburb,Ramnagar,,,,17.41,78.4',
  );

  expect(buildPlaces(files)).toMatchObject([{ id: 'n2' }]);
});

it('removes the city qualifier from a local name', () => {
  const files = appendRows(
    'areas.csv',
    'n1,suburb,Barkas,,"बारकस, हैदराबाद",بارکس، حیدرآباد,17.3,78.4',
  );

  expect(buildPlaces(files)).toMatchObject([{ nameHi: 'बारकस', nameUr: 'بارکس' }]);
});

it('gives an area the local names of the station with its name', () => {
  const { places } = buildTestDocument(
    appendRows('areas.csv', 'n1,suburb,Alpha,అల్ఫ,,,17.41,78.4'),
    {
      stationNames: { A: ['Alpha', 'ఆల్ఫా', 'अल्फ़ा', 'الفا'] },
    },
  );

  expect(places).toMatchObject([{ nameTe: 'ఆల్ఫా', nameHi: 'अल्फ़ा', nameUr: 'الفا' }]);
});

it('locates a curated landmark by its osm_id', () => {
  const places = buildPlaces(appendRows('landmarks.csv', 'w1,17.36,78.47'), {
    landmarks: { w1: ['Charminar', 'చార్మినార్', 'चारमीनार', 'چارمینار', 'Old City'] },
  });

  expect(places).toMatchObject([
    { name: 'Charminar', aliases: ['Old City'], lat: 17.36, lon: 78.47 },
  ]);
});

it('refuses a curated landmark that the map data lacks', () => {
  const landmarks = { w1: ['Charminar', 'చార్మినార్', 'चारमीनार', 'چارمینار'] };

  expect(() => buildPlaces({}, { landmarks })).toThrow('no row has osm_id "w1"');
});
