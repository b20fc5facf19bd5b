import type { Network, Place, Station } from '../network';
import { memoize } from '../network/memoize';
import { splitWords } from './normalize';

/** One name or alias. */
export interface SearchTerm {
  target: Station | Place;
  text: string;
  /** The words of `text`, normalized and joined without spaces. */
  key: string;
  /** The offset in `key` at which each word starts. */
  wordOffsets: number[];
}

function createTerm(target: Station | Place, text: string): SearchTerm {
  let key = '';
  const wordOffsets: number[] = [];
  for (const word of splitWords(text)) {
    wordOffsets.push(key.length);
    key += word;
  }
  return { target, text, key, wordOffsets };
}

function createTerms(target: Station | Place): SearchTerm[] {
  const nameEn = isPlace(target) ? target.name : target.nameEn;
  return [nameEn, target.nameTe, target.nameHi, target.nameUr, ...(target.aliases ?? [])].flatMap(
    text => (text ? [createTerm(target, text)] : []),
  );
}

export function isPlace(target: Station | Place): target is Place {
  return 'kind' in target;
}

export const getSearchTerms = memoize(({ document }: Network): SearchTerm[] =>
  [...document.stations, ...document.places].flatMap(createTerms),
);
