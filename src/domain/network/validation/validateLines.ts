import { getDistanceKm } from '../../geo/distance';
import { getLinePath } from '../../geo/linePath';
import { groupBy } from '../collections';
import { getLineStations, type Network } from '../network';
import type { Line, NetworkDocument } from '../networkSchema';
import { assertInRange, rejectValue } from './assertions';

const MAX_LINE_STATION_COUNT = 200;
const MAX_GEOMETRY_POINT_COUNT = 5000;
const MAX_STATION_OFFSET_KM = 1;

/** For each line ID, the `seq` of each of its station IDs. */
export type LineSequences = Map<string, Map<string, number>>;

export function getLineSequences({ lineStations }: NetworkDocument): LineSequences {
  return new Map(
    [...groupBy(lineStations, entry => entry.lineId)].map(([lineId, entries]) => [
      lineId,
      new Map(entries.map(({ stationId, seq }) => [stationId, seq])),
    ]),
  );
}

function validateStations({ stations, lineStations }: NetworkDocument): void {
  const lineStationIds = new Set(lineStations.map(({ stationId }) => stationId));
  stations.forEach((station, index) => {
    if (station.status !== 'open') {
      return;
    }
    for (const field of ['lat', 'lon'] as const) {
      if (station[field] === null) {
        rejectValue(`stations[${index}].${field}`, null, 'is not allowed for an open station');
      }
    }
    if (!lineStationIds.has(station.id)) {
      rejectValue(`stations[${index}].id`, station.id, 'is open but not in lineStations');
    }
  });
}

function validateDistances({ lineStations }: NetworkDocument): void {
  const previousKmByLineId = new Map<string, number>();
  for (const entry of [...lineStations].sort((a, b) => a.seq - b.seq)) {
    const previousKm = previousKmByLineId.get(entry.lineId);
    if (previousKm !== undefined && entry.kmFromStart <= previousKm) {
      const path = `lineStations[${lineStations.indexOf(entry)}].kmFromStart`;
      rejectValue(path, entry.kmFromStart, `does not exceed the previous station's ${previousKm}`);
    }
    previousKmByLineId.set(entry.lineId, entry.kmFromStart);
  }
}

function validateGeometry(network: Network, line: Line, path: string): void {
  assertInRange(`${path}.geometry.length`, line.geometry.length, 2, MAX_GEOMETRY_POINT_COUNT);
  const stations = getLineStations(network, line.id).map(({ station }) => station);
  if (stations.length === 0) {
    return;
  }
  const lastStation = stations[stations.length - 1];
  const linePath = getLinePath(network, line.id, stations[0].id, lastStation.id);
  stations.forEach((station, index) => {
    const point = linePath.points[linePath.stationPointIndexes[index]];
    if (getDistanceKm(station, point) > MAX_STATION_OFFSET_KM) {
      const reason = `does not pass within ${MAX_STATION_OFFSET_KM} km of "${station.id}" in order`;
      rejectValue(`${path}.geometry`, line.geometry, reason);
    }
  });
}

function validateLine(network: Network, line: Line, path: string, stationCount: number): void {
  if (stationCount < 2 || stationCount > MAX_LINE_STATION_COUNT) {
    const reason = `has ${stationCount} lineStations, not 2 to ${MAX_LINE_STATION_COUNT}`;
    rejectValue(`${path}.id`, line.id, reason);
  }
  if (line.status === 'open' && getLineStations(network, line.id).length < 2) {
    rejectValue(`${path}.id`, line.id, 'is open but has fewer than 2 open stations');
  }
  validateGeometry(network, line, path);
}

function validateInterchanges({ interchanges }: NetworkDocument, sequences: LineSequences): void {
  interchanges.forEach(({ stationId, toStationId, fromLineId, toLineId }, index) => {
    const path = `interchanges[${index}]`;
    if (fromLineId === toLineId) {
      rejectValue(`${path}.toLineId`, toLineId, 'equals fromLineId');
    }
    if (!sequences.get(fromLineId)?.has(stationId)) {
      rejectValue(`${path}.stationId`, stationId, `is not on line "${fromLineId}"`);
    }
    if (!sequences.get(toLineId)?.has(toStationId)) {
      rejectValue(`${path}.toStationId`, toStationId, `is not on line "${toLineId}"`);
    }
  });
}

/** Checks that stations, lines and interchanges form a network that can be drawn and routed on. */
export function validateLines(network: Network, sequences: LineSequences): void {
  const { document } = network;
  validateStations(document);
  if (!document.lines.some(line => line.status === 'open')) {
    rejectValue('lines[0].status', document.lines[0].status, 'leaves no line open');
  }
  validateDistances(document);
  document.lines.forEach((line, index) =>
    validateLine(network, line, `lines[${index}]`, sequences.get(line.id)?.size ?? 0),
  );
  validateInterchanges(document, sequences);
}
