/** Latin accents, the Devanagari nukta and Arabic vowel marks, which riders rarely type. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u093c\u0640\u064b-\u065f\u0670]/g;
/** Apostrophes, zero-width joiners and direction marks, none of which ends a word. */
const IN_WORD_CHARACTERS = /['\u2019\u200b-\u200f]/g;
/** ASCII and Arabic punctuation, the danda, spaces, general symbols and emoji. */
const SEPARATORS =
  /[\s!-/:-@[-`{-\u00bf\u060c\u061b\u061f\u06d4\u0964\u0965\u2000-\u2bff\ud800-\udfff\ufe0f]+/;
const VARIANT_LETTERS = /[\u0643\u0647\u0649\u064a\u06be]/g;

/** Arabic keyboards type these letters in place of the Urdu ones. */
const URDU_LETTERS: Record<string, string> = {
  '\u0643': '\u06a9',
  '\u0647': '\u06c1',
  '\u06be': '\u06c1',
  '\u0649': '\u06cc',
  '\u064a': '\u06cc',
};

/** Splits text into lower-case words without punctuation, joiners or optional marks. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(IN_WORD_CHARACTERS, '')
    .replace(VARIANT_LETTERS, letter => URDU_LETTERS[letter])
    .split(SEPARATORS)
    .filter(word => word !== '');
}

const OPTIONAL_WORDS = splitWords('metro station stn మెట్రో స్టేషన్ मेट्रो स्टेशन میٹرو اسٹیشن سٹیشن');

const OPTIONAL_SUFFIX = new RegExp(`(${OPTIONAL_WORDS.join('|')}){1,2}$`);

/**
 * Returns the word lists to search for, in order: the query without the words "metro" and
 * "station", then also without one that is half typed or joined to the last word.
 */
export function getQueryVariants(query: string): string[][] {
  const allWords = splitWords(query);
  const words = allWords.filter(word => !OPTIONAL_WORDS.includes(word));
  if (words.length === 0) {
    return allWords.length > 0 ? [allWords] : [];
  }
  const lastWord = words[words.length - 1];
  const isHalfTyped = OPTIONAL_WORDS.some(word => word.startsWith(lastWord));
  const lastStem = isHalfTyped ? '' : lastWord.replace(OPTIONAL_SUFFIX, '');
  const shortenedWords = [...words.slice(0, -1), lastStem].filter(word => word !== '');
  return lastStem !== lastWord && shortenedWords.length > 0 ? [words, shortenedWords] : [words];
}
