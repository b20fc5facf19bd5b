import {
  getDistanceKm,
  type Coordinates,
  type NearbyPlace,
  type OpenStation,
} from '../../../src/domain';
import { dedupeByKey, groupBy, sortByKey } from '../collections';
import { roundCoordinates, roundTo } from '../round';
import type { CityPlaces } from './buildPlaces';
import { cleanBusStopName } from './cleanBusStopName';
import { getNameKey } from './getNameKey';
import type { BusStopRow } from './readMapData';

const MAX_COUNT_PER_KIND = 4;
const MAX_SUBURB_COUNT = 2;
const MAX_ROUTE_COUNT = 6;
const AREA_RADIUS_KM = 1.5;
const LANDMARK_RADIUS_KM = 1.3;
const BUS_STOP_RADIUS_KM = 0.8;
/** About one bus every 5 minutes, over both directions. */
const MIN_DAILY_TRIP_COUNT = 200;

type WithDistance<Item> = Item & { distanceKm: number };
type Candidate = Omit<NearbyPlace, 'id' | 'stationId'>;

/** Selects each station's areas, landmarks and bus stops, nearest first within each kind. */
export function buildNearbyPlaces(
  stations: OpenStation[],
  places: CityPlaces,
  busStops: BusStopRow[],
): NearbyPlace[] {
  return stations.flatMap(station => {
    const candidates: Candidate[] = [
      ...selectAreas(station, places),
      ...findWithin(station, places.landmarks, LANDMARK_RADIUS_KM).slice(0, MAX_COUNT_PER_KIND),
      ...selectBusStops(station, busStops),
    ];
    return candidates.map((place, index) => ({
      id: `${station.id}-${index + 1}`,
      stationId: station.id,
      kind: place.kind,
      name: place.name,
      nameTe: place.nameTe,
      nameHi: place.nameHi,
      nameUr: place.nameUr,
      ...roundCoordinates(place),
      distanceKm: roundTo(place.distanceKm, 2),
      routeNumbers: place.routeNumbers,
    }));
  });
}

/** Suburbs are better known than neighbourhoods, so the nearest of them are always listed. */
function selectAreas(station: Coordinates, { suburbs, neighbourhoods }: CityPlaces): Candidate[] {
  const candidates: Candidate[] = [
    ...findWithin(station, suburbs, AREA_RADIUS_KM).slice(0, MAX_SUBURB_COUNT),
    ...findWithin(station, [...suburbs, ...neighbourhoods], AREA_RADIUS_KM),
  ];
  const areas = dedupeByKey(candidates, area => getNameKey(area.name)).slice(0, MAX_COUNT_PER_KIND);
  return sortByKey(areas, area => area.distanceKm);
}

/** Merges the rows of one name, which are the sides of a road, into a stop at the nearest row. */
function selectBusStops(station: Coordinates, busStops: BusStopRow[]): Candidate[] {
  const rows = findWithin(station, busStops, BUS_STOP_RADIUS_KM).map(row => ({
    ...row,
    name: cleanBusStopName(row.name),
  }));
  const stops = [...groupBy(rows, row => getNameKey(row.name)).values()];
  const busyStops = stops.filter(stopRows => countTrips(stopRows) >= MIN_DAILY_TRIP_COUNT);

  return (busyStops.length > 0 ? busyStops : stops).slice(0, MAX_COUNT_PER_KIND).map(stopRows => {
    const [{ name, lat, lon, distanceKm }] = stopRows;
    return { kind: 'busStop', name, lat, lon, distanceKm, routeNumbers: getMainRoutes(stopRows) };
  });
}

function countTrips(rows: BusStopRow[]): number {
  return rows.reduce((sum, row) => sum + row.daily_trip_count, 0);
}

/** A row ranks its routes but has one trip count, so the route at rank n scores count / n. */
function getMainRoutes(rows: BusStopRow[]): string[] {
  const scores = new Map<string, number>();
  for (const row of rows) {
    row.route_numbers.forEach((route, index) => {
      scores.set(route, (scores.get(route) ?? 0) + row.daily_trip_count / (index + 1));
    });
  }
  return sortByKey([...scores], ([, score]) => -score)
    .slice(0, MAX_ROUTE_COUNT)
    .map(([route]) => route);
}

/** Returns the items within `radiusKm` of `center`, nearest first. */
function findWithin<Item extends Coordinates>(
  center: Coordinates,
  items: Item[],
  radiusKm: number,
): WithDistance<Item>[] {
  const nearbyItems = items
    .filter(item => getDistanceKm(center, item) <= radiusKm)
    .map(item => ({ ...item, distanceKm: getDistanceKm(center, item) }));
  return sortByKey(nearbyItems, item => item.distanceKm);
}
