import type { Line, Place, Station } from '../domain';
import type { Language, StationScript } from './languages';

type LocalNames = Partial<Pick<Station, 'nameTe' | 'nameHi'>>;

function getLocalName(names: LocalNames, script: StationScript) {
  return { en: null, te: names.nameTe, hi: names.nameHi }[script];
}

/** Returns the name in `script`, or the English name where the station lacks that script. */
export function getStationName(
  station: LocalNames & Pick<Station, 'nameEn'>,
  script: StationScript,
): string {
  return getLocalName(station, script) ?? station.nameEn;
}

export function getPlaceName(
  place: LocalNames & Pick<Place, 'name'>,
  script: StationScript,
): string {
  return getLocalName(place, script) ?? place.name;
}

export function getLineName(line: Line, language: Language): string {
  return { en: line.nameEn, te: line.nameTe, ur: line.nameUr }[language];
}
