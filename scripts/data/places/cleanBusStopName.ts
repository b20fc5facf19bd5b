import { ACRONYMS, BUS_STOP_NAMES, WORD_SPELLINGS } from '../curated/busStops';

/** Restores acronyms and unifies spellings: "Rtc X Rd Bus Stop" becomes "RTC X Roads". */
export function cleanBusStopName(sourceName: string): string {
  const name = sourceName
    .replace(/[A-Za-z]+/g, cleanWord)
    .replace(/ X Road\b/, ' X Roads')
    .replace(/ Bus Stop$/, '');
  return BUS_STOP_NAMES.get(name) ?? name;
}

function cleanWord(word: string): string {
  const upperCaseWord = word.toUpperCase();
  return ACRONYMS.has(upperCaseWord) ? upperCaseWord : (WORD_SPELLINGS.get(word) ?? word);
}
