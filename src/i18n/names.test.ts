import { getStationName } from './names';

it('falls back to English where a station lacks the script', () => {
  expect(getStationName({ nameEn: 'Stadium', nameTe: 'స్టేడియం', nameHi: null }, 'hi')).toBe(
    'Stadium',
  );
});
