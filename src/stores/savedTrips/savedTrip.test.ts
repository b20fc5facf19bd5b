import { getLabelLength, normalizeLabel } from './savedTrip';

it.each([
  ['a family emoji', '👨‍👩‍👧‍👦', 1],
  ['a flag', '🇮🇳', 1],
  ['Telugu vowel signs', 'కాలేజీ', 3],
  ['Urdu', 'دفتر', 4],
  ['surrounding spaces', '  Work ', 4],
])('counts %s as a reader does', (_case, text, expectedLength) => {
  expect(getLabelLength(text)).toBe(expectedLength);
});

it('turns a pasted line break into a space', () => {
  expect(normalizeLabel('Mum’s\n  house')).toBe('Mum’s house');
});

it('treats blank text as no label', () => {
  expect(normalizeLabel('   ')).toBeUndefined();
});
