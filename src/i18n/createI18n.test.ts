import { createI18n } from './createI18n';
import { getMessages } from './getMessages';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const getPlaceholders = text => [...new Set(text.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    listMessages(getMessages(language)).map(([key, text]) => [key, getPlaceholders(text)]),
  );
}

it.each(['te', 'ur'])('uses the English placeholders in every %s message', language => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it('isolates English names in Urdu and points the arrow at the destination', () => {
  expect(createI18n('ur').t('common.fromTo', { from: 'Miyapur', to: 'L. B. Nagar' })).toBe(
    '\u200f\u2068Miyapur\u2069 ← \u2068L. B. Nagar\u2069',
  );
});

it('isolates an Urdu label in English', () => {
  expect(createI18n('en').t('saved.deleted', { trip: 'دفتر' })).toBe(
    '\u200e“\u2068دفتر\u2069” deleted',
  );
});

it.each(['<b>Tom & Co</b>', '{{trip}}', '$t(common.back)', '$& $1'])(
  'keeps the label %s as text',
  label => {
    expect(createI18n('en').t('saved.deleted', { trip: label })).toBe(`“${label}” deleted`);
  },
);

it('selects the Telugu plural', () => {
  expect(createI18n('te').t('trip.stationsBetween', { count: 2 })).toBe('మధ్యలో 2 స్టేషన్లు');
});
