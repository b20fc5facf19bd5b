import { getLine, getLineStations, type Direction, type Network, type Pattern } from '../network';
import { findPartitionIndex, groupBy, indexById } from '../network/collections';
import { memoize, memoizeByKey } from '../network/memoize';
import { getActiveServices } from './calendar';
import { getStartTimesSec } from './headway';
import { formatDayNumber, getMidnight, SECOND_MS } from './time';

/** How many days ahead the next train or journey is looked for. */
const MAX_LOOKAHEAD_DAYS = 7;

/** One run of a pattern. Times in this module are seconds since midnight of the service date. */
export interface Train {
  pattern: Pattern;
  startSec: number;
}

export interface TrainDeparture {
  train: Train;
  stopIndex: number;
  departSec: number;
}

/** A set of services. All days that run the same set share one instance and its indexes. */
interface Schedule {
  network: Network;
  serviceIds: string[];
}

export interface ServiceDay {
  /** yyyy-MM-dd. */
  date: string;
  midnight: number;
  schedule: Schedule;
}

interface LineSchedule {
  trains: Train[];
}

const getSchedule = memoizeByKey((network: Network, joinedServiceIds: string): Schedule => ({
  network,
  serviceIds: joinedServiceIds.split(','),
}));

export const getServiceDay = memoizeByKey((network: Network, dayNumber: number): ServiceDay => {
  const serviceIds = getActiveServices(network, dayNumber).map(({ id }) => id);
  return {
    date: formatDayNumber(dayNumber),
    midnight: getMidnight(dayNumber),
    schedule: getSchedule(network, serviceIds.join(',')),
  };
});

/** Returns the first non-null result of `find` in the week after `dayNumber`. */
export function findOnLaterDay<Result>(
  network: Network,
  dayNumber: number,
  find: (day: ServiceDay) => Result | null,
): Result | null {
  for (let offset = 1; offset <= MAX_LOOKAHEAD_DAYS; offset++) {
    const result = find(getServiceDay(network, dayNumber + offset));
    if (result !== null) {
      return result;
    }
  }
  return null;
}

export function toInstant(day: ServiceDay, timeSec: number): number {
  return day.midnight + timeSec * SECOND_MS;
}

export function toServiceSeconds(day: ServiceDay, instant: number): number {
  return (instant - day.midnight) / SECOND_MS;
}

/** Trains run through a station that is not open, so it is no stop. */
function removeClosedStops(pattern: Pattern, closedStationIds: string[]): Pattern {
  if (!closedStationIds.some(stationId => pattern.stationIds.includes(stationId))) {
    return pattern;
  }
  const isOpen = (_: unknown, index: number) =>
    !closedStationIds.includes(pattern.stationIds[index]);
  return {
    ...pattern,
    stationIds: pattern.stationIds.filter(isOpen),
    arrivalOffsetsSec: pattern.arrivalOffsetsSec.filter(isOpen),
    departureOffsetsSec: pattern.departureOffsetsSec.filter(isOpen),
    platforms: pattern.platforms.filter(isOpen),
  };
}

const getPatternsById = memoizeByKey((network: Network, lineId: string) => {
  const { lineStations, patterns } = network.document;
  const openStationIds = getLineStations(network, lineId).map(({ station }) => station.id);
  const closedStationIds = lineStations
    .filter(entry => entry.lineId === lineId && !openStationIds.includes(entry.stationId))
    .map(({ stationId }) => stationId);
  return indexById(
    patterns
      .filter(pattern => pattern.lineId === lineId)
      .map(pattern => removeClosedStops(pattern, closedStationIds))
      .filter(pattern => pattern.stationIds.length >= 2),
  );
});

const getHeadwaysByLineId = memoize(({ document }: Network) =>
  groupBy(document.headways, headway => headway.lineId),
);

function expandHeadways({ network, serviceIds }: Schedule, lineId: string): Train[] {
  if (getLine(network, lineId).status !== 'open') {
    return [];
  }
  const patternsById = getPatternsById(network, lineId);
  return (getHeadwaysByLineId(network).get(lineId) ?? []).flatMap(headway => {
    const pattern = patternsById.get(headway.patternId);
    return pattern && serviceIds.includes(headway.serviceId)
      ? getStartTimesSec(headway).map(startSec => ({ pattern, startSec }))
      : [];
  });
}

/** Returns one schedule for each `Direction`. */
const getLineSchedules = memoizeByKey((schedule: Schedule, lineId: string): LineSchedule[] => {
  const trains = expandHeadways(schedule, lineId);
  return [0, 1].map(direction => ({
    trains: trains.filter(({ pattern }) => pattern.direction === direction),
  }));
});

export function getTrains(day: ServiceDay, lineId: string, direction: Direction): Train[] {
  return getLineSchedules(day.schedule, lineId)[direction].trains;
}

const getStationDepartures = memoizeByKey(({ trains }: LineSchedule, stationId: string) => {
  const departures: TrainDeparture[] = [];
  for (const train of trains) {
    const { stationIds, departureOffsetsSec } = train.pattern;
    const stopIndex = stationIds.indexOf(stationId);
    if (stopIndex !== -1 && stopIndex < stationIds.length - 1) {
      const departSec = train.startSec + departureOffsetsSec[stopIndex];
      departures.push({ train, stopIndex, departSec });
    }
  }
  return departures.sort((a, b) => a.departSec - b.departSec);
});

/** Returns the day's departures in time order. A train that ends at the station is not one. */
export function getTrainDepartures(
  day: ServiceDay,
  stationId: string,
  lineId: string,
  direction: Direction,
): TrainDeparture[] {
  return getStationDepartures(getLineSchedules(day.schedule, lineId)[direction], stationId);
}

/** Returns the index of the first departure at or after `timeSec`, or `departures.length`. */
export function findDepartureIndex(departures: TrainDeparture[], timeSec: number): number {
  return findPartitionIndex(departures, ({ departSec }) => departSec >= timeSec);
}
