import { getNearestStations } from '../geo';
import { isOpenStation, type Network, type Place, type Station } from '../network';
import { memoizeByKey } from '../network/memoize';
import {
  matchOneTypo,
  matchSubstring,
  matchTwoTypos,
  matchWords,
  type TermMatch,
} from './matchTerms';
import { getQueryVariants } from './normalize';
import { getSearchTerms, isPlace } from './searchIndex';

/** The limit of a name in the network document. */
const MAX_QUERY_LENGTH = 120;
const MAX_PLACE_MATCH_COUNT = 4;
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
  const variants = getQueryVariants(query);
  for (const match of [matchSubstring, matchWords, matchOneTypo, matchTwoTypos]) {
    for (const words of variants) {
      const matches = match(getSearchTerms(network), words);
      if (matches.length > 0) {
        return matches;
      }
    }
  }
  return [];
}

const findNearestStation = memoizeByKey(
  (network: Network, place: Place) => getNearestStations(network, place, 1)[0],
);

function toPlaceMatch(network: Network, place: Place, matchedText: string): StationMatch {
  const { station, distanceKm } = findNearestStation(network, place);
  const isBeyondReach = distanceKm > MAX_REACH_KM;
  return { station, matchedText, place: { place, distanceKm, isBeyondReach } };
}

/**
 * Returns each matching station once: open stations, then the stations nearest to matching places,
 * then stations that are not open. Each group has its best match first.
 */
export function searchStations(network: Network, query: string): StationMatch[] {
  if (query.trim().length > MAX_QUERY_LENGTH) {
    return [];
  }
  const terms = matchTerms(network, query.trim())
    .sort((a, b) => a.score - b.score || a.term.key.length - b.term.key.length)
    .map(({ term }) => term);
  const matchesByStation = new Map<Station, StationMatch>();
  for (const { target, text } of terms) {
    if (!isPlace(target) && !matchesByStation.has(target)) {
      matchesByStation.set(target, { station: target, matchedText: text });
    }
  }
  const maxMatchCount = matchesByStation.size + MAX_PLACE_MATCH_COUNT;
  for (const { target, text } of terms) {
    const hasRoom = matchesByStation.size < maxMatchCount;
    const match = isPlace(target) && hasRoom ? toPlaceMatch(network, target, text) : null;
    if (match && !matchesByStation.has(match.station)) {
      matchesByStation.set(match.station, match);
    }
  }
  const matches = [...matchesByStation.values()];
  return [
    ...matches.filter(({ station }) => isOpenStation(station)),
    ...matches.filter(({ station }) => !isOpenStation(station)),
  ];
}
