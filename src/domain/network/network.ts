import { groupBy, indexById } from './collections';
import { memoize, memoizeByKey } from './memoize';
import type { Line, NearbyPlace, NetworkDocument, Station } from './networkSchema';

export type OpenStation = Station & { status: 'open'; lat: number; lon: number };

export interface Network {
  document: NetworkDocument;
  stationsById: Map<string, Station>;
  linesById: Map<string, Line>;
  openStations: OpenStation[];
}

export interface StationOnLine {
  station: OpenStation;
  kmFromStart: number;
}

/** Wraps a valid document. Timetable, routing and search build their indexes on first use. */
export function buildNetwork(document: NetworkDocument): Network {
  return {
    document,
    stationsById: indexById(document.stations),
    linesById: indexById(document.lines),
    openStations: document.stations.filter(isOpenStation),
  };
}

export function isOpenStation(station: Station): station is OpenStation {
  return station.status === 'open' && station.lat !== null && station.lon !== null;
}

export function getStation(network: Network, stationId: string): Station {
  const station = network.stationsById.get(stationId);
  if (!station) {
    throw new Error(`stationId "${stationId}" matches no station`);
  }
  return station;
}

export function getLine(network: Network, lineId: string): Line {
  const line = network.linesById.get(lineId);
  if (!line) {
    throw new Error(`lineId "${lineId}" matches no line`);
  }
  return line;
}

/** Returns the lines that pass the station, in the document's order. */
export const getStationLines = memoizeByKey(({ document }: Network, stationId: string): Line[] => {
  const entries = document.lineStations.filter(entry => entry.stationId === stationId);
  return document.lines.filter(line => entries.some(entry => entry.lineId === line.id));
});

/** Returns the open stations of the line in `seq` order. */
export const getLineStations = memoizeByKey((network: Network, lineId: string): StationOnLine[] =>
  network.document.lineStations
    .filter(entry => entry.lineId === lineId)
    .sort((a, b) => a.seq - b.seq)
    .flatMap(({ stationId, kmFromStart }) => {
      const station = getStation(network, stationId);
      return isOpenStation(station) ? [{ station, kmFromStart }] : [];
    }),
);

export function getOpenLines({ document }: Network): Line[] {
  return document.lines.filter(line => line.status === 'open');
}

/** Returns the total length of the open lines. */
export function getOpenLengthKm(network: Network): number {
  const openLines = getOpenLines(network);
  return roundToMeters(openLines.reduce((totalKm, line) => totalKm + line.lengthKm, 0));
}

/** Removes the floating-point error from a sum of distances that are exact to the meter. */
export function roundToMeters(distanceKm: number): number {
  return Math.round(distanceKm * 1000) / 1000;
}

const getNearbyPlacesByStationId = memoize(({ document }: Network) =>
  groupBy(
    [...document.nearbyPlaces].sort((a, b) => a.distanceKm - b.distanceKm),
    place => place.stationId,
  ),
);

/** Returns the areas, landmarks and bus stops near the station, nearest first. */
export function getNearbyPlaces(network: Network, stationId: string): NearbyPlace[] {
  return getNearbyPlacesByStationId(network).get(stationId) ?? [];
}
