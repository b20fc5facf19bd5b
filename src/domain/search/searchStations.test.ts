import { network } from '../../../test/fixtures/network';
import { searchStations } from '.';

function searchIds(query) {
  return searchStations(network, query).map(({ station }) => station.id);
}

it.each([
  ['lakdikapul', ['LKP']],
  ['LB Nagar', ['LBN']],
  ['sr nagar', ['SRN']],
  ['dilsukhnagar', ['DSN']],
  ['hitech', ['HTC']],
  ['punjagutta', ['PUN']],
  ['irrum manzil', ['IRM']],
  ['MGBS', ['MGB']],
  ['amerpet', ['AME']],
  ['parade', ['JBS', 'PRG']],
  ['hills', ['JCP', 'JR5']],
  ['మియాపూర్', ['MYP']],
  ['मियापुर', ['MYP']],
  ['امیر پیٹ', ['AME']],
  ['charminar', ['MGB']],
  ['ameerpet metro', ['AME']],
  ['gachibowli', ['RDG']],
  ['kukatpalli', ['KUK']],
  ['naogle', ['NAG']],
  ['west secunderabad', ['SCR']],
  ['Ameerpet Metro Station', ['AME']],
  ['ameerpet sta', ['AME']],
  ['ameerpetmetro', ['AME']],
  ['అమీర్పేట్ మెట్రో', ['AME']],
  ['यूसुफगुडा', ['YUG']],
  ['امير پيٹ', ['AME']],
  ['  (ameerpet* ', ['AME']],
])('puts the stations for %j first', (query, expectedIds) => {
  expect(searchIds(query).slice(0, expectedIds.length).sort()).toEqual(expectedIds);
});

it.each(['zzzzqq', '', '   ', '...', '🚇'])('finds nothing for %j', query => {
  expect(searchIds(query)).toEqual([]);
});

it('finds nothing for a query longer than any name', () => {
  expect(searchIds('ameerpet '.repeat(100_000))).toEqual([]);
});

it('finds every station first by its English name', () => {
  const missedStations = network.openStations.filter(
    ({ id, nameEn }) => searchIds(nameEn)[0] !== id,
  );

  expect(missedStations).toEqual([]);
});

it('reports the alias that matched', () => {
  expect(searchStations(network, 'imlibun')[0].matchedText).toBe('Imlibun');
});

it('gives the distance from a landmark to its nearest station', () => {
  expect(searchStations(network, 'charminar')[0].place).toMatchObject({
    place: { name: 'Charminar' },
    distanceKm: expect.closeTo(2.36),
    isBeyondReach: false,
  });
});

it.each(['airport', 'golconda fort'])('marks %s as beyond the reach of the metro', query => {
  expect(searchStations(network, query)[0].place.isBeyondReach).toBe(true);
});

it('lists open stations, then places, then stations that are not open', () => {
  const groups = searchStations(network, 'cha').map(({ station, place }) => {
    return station.status === 'open' ? (place ? 'place' : 'open') : 'notOpen';
  });

  expect(groups.filter((group, index) => group !== groups[index - 1])).toEqual([
    'open',
    'place',
    'notOpen',
  ]);
});

it('lists a station once when its name and a place near it both match', () => {
  expect(searchIds('kukatpally').filter(id => id === 'KUK')).toHaveLength(1);
});

it('lists at most four stations for places', () => {
  expect(searchStations(network, 'a').filter(({ place }) => place)).toHaveLength(4);
});
