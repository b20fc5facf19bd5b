import { searchStations, type Network, type StationMatch } from '../../domain';
import { getStationName, type StationScript } from '../../i18n';

type Section = 'allStations' | 'stations' | 'places' | 'notOpen';

export type SearchItem =
  | { kind: 'header'; section: Section }
  | { kind: 'result'; match: StationMatch; isFirst: boolean; isLast: boolean };

function getSection({ station, place }: StationMatch): Section {
  if (station.status !== 'open') {
    return 'notOpen';
  }
  return place ? 'places' : 'stations';
}

function createSectionItems(section: Section, matches: StationMatch[]): SearchItem[] {
  const results = matches.map((match, index): SearchItem => ({
    kind: 'result',
    match,
    isFirst: index === 0,
    isLast: index === matches.length - 1,
  }));
  return [{ kind: 'header', section }, ...results];
}

function listOpenStations(network: Network, script: StationScript): StationMatch[] {
  const getSortKey = ({ matchedText }: StationMatch) => matchedText.toLowerCase();
  return network.openStations
    .map(station => ({ station, matchedText: getStationName(station, script) }))
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}

/** Returns the rows of the search list: the matches by section, best section first. */
export function getSearchItems(
  network: Network,
  query: string,
  script: StationScript,
): SearchItem[] {
  if (query === '') {
    return createSectionItems('allStations', listOpenStations(network, script));
  }
  const matches = searchStations(network, query);
  return [...new Set(matches.map(getSection))].flatMap(section =>
    createSectionItems(
      section,
      matches.filter(match => getSection(match) === section),
    ),
  );
}
