import { distance as getEditDistance } from 'fastest-levenshtein';
import type { SearchTerm } from './searchIndex';

/** Shorter queries match only at the start of a word, since they occur inside most names. */
const MIN_INFIX_LENGTH = 3;
const MIN_ONE_TYPO_LENGTH = 4;
const MIN_TWO_TYPOS_LENGTH = 6;

const SCORES = { exact: 0, prefix: 1, wordPrefix: 2, infix: 3 };

export interface TermMatch {
  term: SearchTerm;
  /** Lower is better. */
  score: number;
}

function filterContaining(terms: SearchTerm[], text: string): SearchTerm[] {
  return terms.filter(term => term.key.includes(text));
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
  for (const term of filterContaining(terms, query)) {
    const score = getSubstringScore(term, query);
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
  return filterContaining(terms, words[0])
    .filter(({ key, wordOffsets }) =>
      words.every(word => wordOffsets.some(offset => key.startsWith(word, offset))),
    )
    .map(term => ({ term, score: SCORES.wordPrefix }));
}

/** Returns the fewest edits that turn `query` into a prefix of `text`, if within `maxEditCount`. */
function getPrefixEditCount(query: string, text: string, maxEditCount: number): number {
  let editCount = getEditDistance(query, text.slice(0, query.length));
  // Each character by which the prefix is longer or shorter saves at most one edit.
  for (let shift = 1; shift <= maxEditCount && editCount <= 2 * maxEditCount; shift++) {
    editCount = Math.min(
      editCount,
      getEditDistance(query, text.slice(0, query.length - shift)),
      getEditDistance(query, text.slice(0, query.length + shift)),
    );
  }
  return editCount;
}

/** Matches the query, with up to `maxEditCount` edits, at the start of any word of a name. */
function matchWithinEdits(terms: SearchTerm[], query: string, maxEditCount: number): TermMatch[] {
  // Edit distance is slow. Of `maxEditCount + 1` parts of the query, a match leaves one unedited.
  const partLength = query.length / (maxEditCount + 1);
  const matches: TermMatch[] = [];
  for (let partIndex = 0; partIndex <= maxEditCount; partIndex++) {
    const partOffset = Math.floor(partIndex * partLength);
    const part = query.slice(partOffset, Math.floor((partIndex + 1) * partLength));
    for (const term of filterContaining(terms, part)) {
      const { key, wordOffsets } = term;
      const matchOffset = wordOffsets.find(offset => {
        const expectedOffset = offset + partOffset;
        const foundOffset = key.indexOf(part, expectedOffset - maxEditCount);
        return (
          foundOffset !== -1 &&
          foundOffset <= expectedOffset + maxEditCount &&
          getPrefixEditCount(query, key.slice(offset), maxEditCount) <= maxEditCount
        );
      });
      if (matchOffset !== undefined) {
        matches.push({ term, score: matchOffset === 0 ? SCORES.prefix : SCORES.wordPrefix });
      }
    }
  }
  return matches;
}

export function matchOneTypo(terms: SearchTerm[], words: string[]): TermMatch[] {
  const query = words.join('');
  return query.length >= MIN_ONE_TYPO_LENGTH ? matchWithinEdits(terms, query, 1) : [];
}

export function matchTwoTypos(terms: SearchTerm[], words: string[]): TermMatch[] {
  const query = words.join('');
  return query.length >= MIN_TWO_TYPOS_LENGTH ? matchWithinEdits(terms, query, 2) : [];
}
