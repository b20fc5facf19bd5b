import type { Headway, NetworkDocument, Pattern, RunTime } from '../../src/domain';
import { groupBy, sortByKey } from './collections';
import { formatServiceTime } from './formatServiceTime';
import type { FeedTrip } from './gtfs/types';
import { roundTo } from './round';

type Timetable = Pick<NetworkDocument, 'patterns' | 'headways' | 'runTimes'>;

/** Stores the trips without loss: each is a pattern of stops, started at a time that a headway gives. */
export function buildTimetable(trips: FeedTrip[]): Timetable {
  const tripsByPattern = groupBy(trips, trip => JSON.stringify(createPattern(trip)));
  const patterns: Pattern[] = [];
  const headways: Headway[] = [];

  for (const [, patternTrips] of sortByKey([...tripsByPattern], ([key]) => key)) {
    const pattern = { id: `p${patterns.length}`, ...createPattern(patternTrips[0]) };
    patterns.push(pattern);
    headways.push(...createHeadways(pattern, patternTrips));
  }
  return { patterns, headways, runTimes: createRunTimes(trips) };
}

function createPattern({ routeId, direction, stopTimes }: FeedTrip): Omit<Pattern, 'id'> {
  const startSec = stopTimes[0].departureSec;
  return {
    lineId: routeId,
    direction,
    stationIds: stopTimes.map(stop => stop.station.id),
    arrivalOffsetsSec: stopTimes.map(stop => stop.arrivalSec - startSec),
    departureOffsetsSec: stopTimes.map(stop => stop.departureSec - startSec),
    platforms: stopTimes.map(stop => stop.platform),
  };
}

function createHeadways(pattern: Pattern, trips: FeedTrip[]): Headway[] {
  const tripsByService = groupBy(trips, trip => trip.serviceId);
  return sortByKey([...tripsByService], ([id]) => id).flatMap(([serviceId, serviceTrips]) => {
    const startTimes = new Set(serviceTrips.map(trip => trip.stopTimes[0].departureSec));
    return splitByInterval([...startTimes].sort((a, b) => a - b)).map(times => ({
      lineId: pattern.lineId,
      patternId: pattern.id,
      serviceId,
      fromTime: formatServiceTime(times[0]),
      toTime: formatServiceTime(times[times.length - 1]),
      // At 6 decimals, the error after 1,000 trains is 0.03 s, which rounding to seconds removes.
      minutes: times.length === 1 ? 0 : roundTo((times[1] - times[0]) / 60, 6),
    }));
  });
}

/** Splits ascending times into runs of evenly spaced times. */
function splitByInterval(times: number[]): number[][] {
  const runs: number[][] = [];
  for (const time of times) {
    const run = runs.at(-1);
    if (run && (run.length === 1 || time - run[run.length - 1] === run[1] - run[0])) {
      run.push(time);
    } else {
      runs.push([time]);
    }
  }
  return runs;
}

function createRunTimes(trips: FeedTrip[]): RunTime[] {
  const segments = trips.flatMap(({ routeId, stopTimes }) =>
    stopTimes.slice(1).map((to, index) => ({ lineId: routeId, from: stopTimes[index], to })),
  );
  const segmentsByPair = groupBy(
    segments,
    ({ lineId, from, to }) => `${lineId} ${from.station.id} ${to.station.id}`,
  );
  return sortByKey([...segmentsByPair], ([key]) => key).map(([, samples]) => ({
    lineId: samples[0].lineId,
    fromStationId: samples[0].from.station.id,
    toStationId: samples[0].to.station.id,
    minutes: roundTo(
      getMedian(samples.map(({ from, to }) => to.arrivalSec - from.departureSec)) / 60,
      3,
    ),
    dwellSec: getMedian(samples.map(({ to }) => to.departureSec - to.arrivalSec)),
  }));
}

/** The upper median, so that whole seconds stay whole. */
function getMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}
