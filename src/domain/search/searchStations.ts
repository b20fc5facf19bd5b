import { getNearestStations } from '../geo';
import { isOpenStation, type Network, type Place, type Station } from '../network';
import { memoizeByKey } from '../network/memoize';
import { matchSubstring, matchWithTypos, matchWords, type TermMatch } from './matchTerms';
import { removeOptionalWords, splitWords } from './normalize';
import { getSearchTerms, isPlace } from './searchIndex';

/** The limit of a name in the network document. */
const MAX_QUERY_LENGTH = 120;
const MAX_PLACE_MATCH_COUNT = 8;
/** Beyond this distance from its nearest station, the metro does not go to a place. */
const MAX_REACH_KM = 3;

export interface StationMatch {
  station: Station;
  /** The name or alias that matched, of the station or of `place`. */
  matchedText: string;
  /** Set when the query matched a suburb or landmark, to which `station` is the nearest. */
  place?: { place: Place; distanceKm: number; isBeyondReach: boolean };
}

/** Tries ever looser matching, and stops at the first kind that finds a name. */
function matchTerms(network: Network, query: string): TermMatch[] {
  const allWords = splitWords(query);
  const requiredWords = removeOptionalWords(allWords);
  const isShortened = requiredWords.length > 0 && requiredWords.length < allWords.length;
  const wordLists = isShortened ? [allWords, requiredWords] : [allWords];
  for (const match of [matchSubstring, matchWords, matchWithTypos]) {
    for (const words of wordLists) {
      const matches = words.length > 0 ? match(getSearchTerms(network), words) : [];
      if (matches.length > 0) {
        return matches;
      }
    }
  }
  return [];
}

const findNearestStation = memoizeByKey((network: Network, place: Place) =>
  getNearestStations(network, place, 1).at(0),
);

function addIfNewStation(matches: StationMatch[], match: StationMatch): void {
  if (!matches.some(({ station }) => station === match.station)) {
    matches.push(match);
  }
}

/**
 * Returns each matching station once: open stations, then the stations nearest to matching places,
 * then stations that are not open. Each group has its best match first.
 */
export function searchStations(network: Network, query: string): StationMatch[] {
  const text = query.trim();
  if (text.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const terms = matchTerms(network, text)
    .sort((a, b) => a.score - b.score)
    .map(({ term }) => term);
  const openMatches: StationMatch[] = [];
  const notOpenMatches: StationMatch[] = [];
  for (const { target, text: matchedText } of terms) {
    if (!isPlace(target)) {
      addIfNewStation(isOpenStation(target) ? openMatches : notOpenMatches, {
        station: target,
        matchedText,
      });
    }
  }
  const maxOpenCount = openMatches.length + MAX_PLACE_MATCH_COUNT;
  for (const { target, text: matchedText } of terms) {
    const nearest =
      isPlace(target) && openMatches.length < maxOpenCount && findNearestStation(network, target);
    if (nearest) {
      const { station, distanceKm } = nearest;
      const place = { place: target, distanceKm, isBeyondReach: distanceKm > MAX_REACH_KM };
      addIfNewStation(openMatches, { station, matchedText, place });
    }
  }
  return [...openMatches, ...notOpenMatches];
}
