import { getDistanceKm, type LineStation, type OpenStation, type Station } from '../../src/domain';
import { dedupeByKey, groupBy } from './collections';
import type { CuratedInput, NamesAndAliases, RailConnection } from './curated/types';
import { formatServiceTime } from './formatServiceTime';
import type { FeedStation, FeedTrip } from './gtfs/types';
import { getOsmRow, type MapData } from './places/readMapData';
import { roundTo } from './round';

type StationNames = Pick<Station, 'nameEn' | 'nameTe' | 'nameHi' | 'nameUr' | 'aliases'>;

/** Returns the stations that the feed's trips serve, in line order. */
export function buildOpenStations(
  trips: FeedTrip[],
  lineStations: LineStation[],
  mapData: MapData,
  curated: CuratedInput,
): OpenStation[] {
  const stopTimes = trips.flatMap(trip =>
    trip.stopTimes.map((stop, index) => ({
      ...stop,
      isDeparture: index < trip.stopTimes.length - 1,
    })),
  );
  const stopTimesByStation = groupBy(stopTimes, stop => stop.station.id);

  return dedupeByKey(lineStations, entry => entry.stationId).map(({ stationId, lineId }) => {
    const stationStopTimes = stopTimesByStation.get(stationId) ?? [];
    const { station } = stationStopTimes[0];
    const departureTimes = stationStopTimes
      .filter(stop => stop.isDeparture)
      .map(stop => formatServiceTime(stop.departureSec).slice(0, 'HH:mm'.length))
      .sort();
    const railConnection: RailConnection | undefined = curated.railConnections[stationId];
    return {
      id: stationId,
      ...(stationId in curated.stationNames
        ? toStationNames(curated.stationNames[stationId])
        : { nameEn: station.name, nameTe: null, nameHi: null, nameUr: null, aliases: [] }),
      lat: station.lat,
      lon: station.lon,
      firstTrain: departureTimes.at(0) ?? null,
      lastTrain: departureTimes.at(-1) ?? null,
      status: 'open',
      phase: curated.lines.find(line => line.id === lineId)?.phase ?? 1,
      isSuburbanInterchange: railConnection !== undefined,
      railStation: railConnection && createRailStation(station, railConnection, mapData),
    };
  });
}

/** A station on two routes takes the status of the route that is listed first. */
export function buildPlannedStations({ phases, plannedStationNames }: CuratedInput): Station[] {
  const stations = phases.flatMap(phase =>
    phase.routes.flatMap(({ stationIds = [], status }) =>
      stationIds
        .filter(id => id in plannedStationNames)
        .map(id => ({
          id,
          ...toStationNames(plannedStationNames[id]),
          lat: null,
          lon: null,
          firstTrain: null,
          lastTrain: null,
          status,
          phase: phase.number,
          isSuburbanInterchange: false,
        })),
    ),
  );
  return dedupeByKey(stations, station => station.id);
}

function toStationNames(names: NamesAndAliases): StationNames {
  const [nameEn, nameTe, nameHi, nameUr, ...aliases] = names;
  return { nameEn, nameTe, nameHi, nameUr, aliases };
}

function createRailStation(
  station: FeedStation,
  { osmId, name, hasMainLineTrains }: RailConnection,
  mapData: MapData,
): Station['railStation'] {
  const { lat, lon } = getOsmRow(mapData.railStations, osmId, 'mmts_stations.csv');
  const distanceKm = roundTo(getDistanceKm(station, { lat, lon }), 2);
  return { name, lat, lon, distanceKm, hasMainLineTrains };
}
