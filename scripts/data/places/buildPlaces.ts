import { getDistanceKm, type OpenStation, type Place } from '../../../src/domain';
import { dedupeByKey, sortByKey } from '../collections';
import type { CuratedPlaces, NamesAndAliases } from '../curated/types';
import { roundCoordinates } from '../round';
import { getNameKey } from './getNameKey';
import { getOsmRow, type AreaRow, type MapData } from './readMapData';

const SUBURB_KINDS = ['suburb', 'town'];

type PlaceNames = Pick<Place, 'name' | 'nameTe' | 'nameHi' | 'nameUr' | 'aliases'>;

export interface CityPlaces {
  suburbs: Place[];
  /** Too many and too small for search or the map. They appear only near a station. */
  neighbourhoods: Place[];
  landmarks: Place[];
}

export function buildPlaces(
  mapData: MapData,
  stations: OpenStation[],
  curated: CuratedPlaces,
): CityPlaces {
  const rows = [...mapData.areas.values()].filter(
    row => !curated.excludedAreaNames.includes(row.name),
  );
  const suburbs = [
    ...rows.filter(row => SUBURB_KINDS.includes(row.kind)),
    ...curated.extraAreaIds.map(osmId => getOsmRow(mapData.areas, osmId, 'areas.csv')),
  ].map(row => createArea(row, stations, curated));

  return {
    suburbs: dedupeSuburbs(suburbs, stations),
    neighbourhoods: rows
      .filter(row => row.kind === 'neighbourhood')
      .map(row => createArea(row, stations, curated)),
    landmarks: buildLandmarks(mapData, curated),
  };
}

/** Of the suburbs that share a name, keeps the one nearest to the metro. */
function dedupeSuburbs(suburbs: Place[], stations: OpenStation[]): Place[] {
  const nearestFirst = sortByKey(suburbs, suburb =>
    Math.min(...stations.map(station => getDistanceKm(station, suburb))),
  );
  return dedupeByKey(nearestFirst, suburb => getNameKey(suburb.name));
}

function createArea(row: AreaRow, stations: OpenStation[], curated: CuratedPlaces): Place {
  const names =
    row.name in curated.areaNames
      ? toPlaceNames(curated.areaNames[row.name])
      : getAreaNames(row, stations);
  return { id: row.osm_id, kind: 'area', ...names, ...roundCoordinates(row) };
}

/** An area takes the local names of the station that is named after it, so that the two agree. */
function getAreaNames(row: AreaRow, stations: OpenStation[]): PlaceNames {
  const station = stations.find(({ nameEn }) => nameEn === row.name);
  return {
    name: row.name,
    nameTe: station?.nameTe ?? cleanLocalName(row.name_te),
    nameHi: station?.nameHi ?? cleanLocalName(row.name_hi),
    nameUr: station?.nameUr ?? cleanLocalName(row.name_ur),
  };
}

/** Some local names are Wikipedia titles, with ", Hyderabad" after a Latin or Arabic comma. */
function cleanLocalName(name: string): string | undefined {
  return name.split(/[,،]/)[0] || undefined;
}

function buildLandmarks(mapData: MapData, curated: CuratedPlaces): Place[] {
  const points = new Map([...mapData.landmarks, ...mapData.railStations]);
  return Object.entries(curated.landmarks).map(([osmId, names]) => ({
    id: osmId,
    kind: 'landmark',
    ...toPlaceNames(names),
    ...roundCoordinates(getOsmRow(points, osmId, 'landmarks.csv or mmts_stations.csv')),
  }));
}

function toPlaceNames([name, nameTe, nameHi, nameUr, ...aliases]: NamesAndAliases): PlaceNames {
  return { name, nameTe, nameHi, nameUr, aliases: aliases.length > 0 ? aliases : undefined };
}
