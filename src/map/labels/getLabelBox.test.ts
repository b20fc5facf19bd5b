import { getLabelNames } from './getLabelBox';

const AMEERPET = { nameEn: 'Ameerpet', nameTe: 'అమీర్‌పేట్', nameHi: 'अमीरपेट' };

it.each([
  ['off', 'te', []],
  ['en', 'te', ['Ameerpet']],
  ['local', 'en', ['Ameerpet']],
  ['local', 'te', ['అమీర్‌పేట్']],
  ['local', 'hi', ['अमीरपेट']],
  ['both', 'hi', ['Ameerpet', 'अमीरपेट']],
  ['both', 'en', ['Ameerpet', 'అమీర్‌పేట్']],
])('in mode %s with script %s shows %j', (mapLabels, stationScript, expectedNames) => {
  expect(getLabelNames(AMEERPET, { mapLabels, stationScript })).toEqual(expectedNames);
});

it.each(['local', 'both'])(
  'shows English once in mode %s when the script is missing',
  mapLabels => {
    expect(getLabelNames({ nameEn: 'Koti' }, { mapLabels, stationScript: 'hi' })).toEqual(['Koti']);
  },
);
