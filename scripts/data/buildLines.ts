import { getDistanceKm, type Line, type LineStation } from '../../src/domain';
import { buildGeometry } from './buildGeometry';
import { sortByKey } from './collections';
import type { CuratedLine } from './curated/types';
import type { FeedStopTime, FeedTrip } from './gtfs/types';
import { InputError } from './InputError';
import { createRowError } from './readCsv';
import { roundTo } from './round';

/** Track is never this many times longer or shorter than the straight line between its termini. */
const MAX_LENGTH_RATIO = 3;

/** Takes each line's stations, distances and alignment from its longest trip in direction 0. */
export function buildLines(
  trips: FeedTrip[],
  curatedLines: CuratedLine[],
): { lines: Line[]; lineStations: LineStation[] } {
  const unknownTrip = trips.find(trip => !curatedLines.some(line => line.id === trip.routeId));
  if (unknownTrip) {
    const problem = 'has no entry in LINES (scripts/data/curated/network.ts)';
    throw createRowError(unknownTrip, 'route_id', unknownTrip.routeId, problem);
  }
  const results = curatedLines.map(line =>
    buildLine(
      line,
      trips.filter(trip => trip.routeId === line.id),
    ),
  );
  return {
    lines: results.map(result => result.line),
    lineStations: results.flatMap(result => result.lineStations),
  };
}

function buildLine(
  curatedLine: CuratedLine,
  trips: FeedTrip[],
): { line: Line; lineStations: LineStation[] } {
  const fullTrip = findLongestTrip(curatedLine.id, trips);
  trips.forEach(trip => checkStationOrder(trip, fullTrip));

  const first = fullTrip.stopTimes[0];
  const last = fullTrip.stopTimes[fullTrip.stopTimes.length - 1];
  checkDistanceUnit(first, last);
  return {
    line: {
      ...curatedLine,
      status: 'open',
      lengthKm: getTrackKm(first, last),
      geometry: buildGeometry(fullTrip.shape, first.distanceMeters, last.distanceMeters),
    },
    lineStations: fullTrip.stopTimes.map((stop, index) => ({
      lineId: curatedLine.id,
      stationId: stop.station.id,
      seq: index + 1,
      kmFromStart: getTrackKm(first, stop),
    })),
  };
}

function findLongestTrip(lineId: string, trips: FeedTrip[]): FeedTrip {
  const forwardTrips = trips.filter(trip => trip.direction === 0);
  if (forwardTrips.length === 0) {
    throw new InputError(`trips.txt: route_id "${lineId}" has no trip with direction_id 0`);
  }
  return sortByKey(forwardTrips, trip => -trip.stopTimes.length)[0];
}

/** A line has no branches or loops, so each trip must follow the stations of `fullTrip`. */
function checkStationOrder(trip: FeedTrip, fullTrip: FeedTrip): void {
  const stationIds = fullTrip.stopTimes.map(stop => stop.station.id);
  if (trip.direction === 1) {
    stationIds.reverse();
  }
  let previousIndex = -1;
  for (const stop of trip.stopTimes) {
    const index = stationIds.indexOf(stop.station.id);
    if (index <= previousIndex) {
      const problem = `does not follow ${stationIds.join(' ')}, the order of direction_id ${trip.direction}`;
      throw createRowError(stop, 'station', stop.station.id, problem);
    }
    previousIndex = index;
  }
}

/** GTFS leaves the unit of shape_dist_traveled to the publisher, and fares depend on it. */
function checkDistanceUnit(first: FeedStopTime, last: FeedStopTime): void {
  const ratio = getTrackKm(first, last) / getDistanceKm(first.station, last.station);
  if (ratio > MAX_LENGTH_RATIO || ratio < 1 / MAX_LENGTH_RATIO) {
    throw createRowError(last, 'shape_dist_traveled', last.distanceMeters, 'is not in metres');
  }
}

function getTrackKm(from: FeedStopTime, to: FeedStopTime): number {
  return roundTo((to.distanceMeters - from.distanceMeters) / 1000, 3);
}
