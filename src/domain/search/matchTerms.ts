import { distance as getEditDistance } from 'fastest-levenshtein';
import type { SearchTerm } from './searchIndex';

/** Shorter queries match only at the start of a word, since they occur inside most names. */
const MIN_INFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
const MIN_TWO_TYPOS_LENGTH = 6;

const SCORES = { exact: 0, prefix: 1, wordPrefix: 2, infix: 3 };

export interface TermMatch {
  term: SearchTerm;
  /** Lower is better. */
  score: number;
}

function getSubstringScore({ key, wordOffsets }: SearchTerm, query: string): number | null {
  if (key.startsWith(query)) {
    return key === query ? SCORES.exact : SCORES.prefix;
  }
  if (wordOffsets.some(offset => key.startsWith(query, offset))) {
    return SCORES.wordPrefix;
  }
  return query.length >= MIN_INFIX_LENGTH ? SCORES.infix : null;
}

/** Matches the words joined together, so that spaces in the query or the name do not matter. */
export function matchSubstring(terms: SearchTerm[], words: string[]): TermMatch[] {
  const query = words.join('');
  const matches: TermMatch[] = [];
  for (const term of terms) {
    const score = term.key.includes(query) ? getSubstringScore(term, query) : null;
    if (score !== null) {
      matches.push({ term, score });
    }
  }
  return matches;
}

/** Matches names in which every word of the query starts a word, in any order. */
export function matchWords(terms: SearchTerm[], words: string[]): TermMatch[] {
  if (words.length < 2) {
    return [];
  }
  return terms
    .filter(({ key }) => key.includes(words[0]))
    .filter(({ key, wordOffsets }) =>
      words.every(word => wordOffsets.some(offset => key.startsWith(word, offset))),
    )
    .map(term => ({ term, score: SCORES.wordPrefix }));
}

/** Returns the fewest edits that turn `query` into a prefix of `text`, if within `maxEditCount`. */
function getPrefixEditCount(query: string, text: string, maxEditCount: number): number {
  let editCount = getEditDistance(query, text.slice(0, query.length));
  // A prefix that is one character longer or shorter is at most one edit closer.
  for (let shift = 1; shift <= maxEditCount && editCount <= 2 * maxEditCount; shift++) {
    editCount = Math.min(
      editCount,
      getEditDistance(query, text.slice(0, query.length - shift)),
      getEditDistance(query, text.slice(0, query.length + shift)),
    );
  }
  return editCount;
}

/** Matches names with a word from which the query differs by one typo, or two in a long query. */
export function matchWithTypos(terms: SearchTerm[], words: string[]): TermMatch[] {
  const query = words.join('');
  if (query.length < MIN_TYPO_LENGTH) {
    return [];
  }
  const maxEditCount = query.length < MIN_TWO_TYPOS_LENGTH ? 1 : 2;
  const [firstLetter, secondLetter] = query;
  const matches: TermMatch[] = [];
  for (const term of terms) {
    const { key, wordOffsets } = term;
    for (const offset of wordOffsets) {
      // Edit distance is slow, so it runs only where one of the first two letters is right.
      const isCandidate =
        key.length - offset >= query.length - maxEditCount &&
        (key[offset] === firstLetter ||
          key[offset] === secondLetter ||
          key[offset + 1] === secondLetter ||
          key[offset + 1] === firstLetter);
      const editCount = isCandidate
        ? getPrefixEditCount(query, key.slice(offset), maxEditCount)
        : Infinity;
      if (editCount <= maxEditCount) {
        matches.push({ term, score: offset === 0 ? editCount : editCount + 0.5 });
      }
    }
  }
  return matches;
}
