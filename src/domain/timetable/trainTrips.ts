import type { Direction, Network } from '../network';
import { getServiceDay, getTrains, toInstant, type ServiceDay, type Train } from './schedule';
import { formatCompactServiceTime, getServiceDayNumber, parseDayNumber } from './time';
import type { TrainStop, TrainTrip } from './types';

const TRIP_ID_PATTERN = /^([\w-]+)\.([01])\.(\d{4}-\d{2}-\d{2})\./;

export const DIRECTIONS: Direction[] = [0, 1];

/** Joins line, direction, service date, first station and start: RED.0.2027-01-13.MYP.090416. */
export function getTripId(day: ServiceDay, { pattern, startSec }: Train): string {
  const startTime = formatCompactServiceTime(startSec + pattern.departureOffsetsSec[0]);
  return `${pattern.lineId}.${pattern.direction}.${day.date}.${pattern.stationIds[0]}.${startTime}`;
}

/** Returns the train's stops from `firstIndex` to `lastIndex`, both included. */
export function getTrainStops(
  day: ServiceDay,
  { pattern, startSec }: Train,
  firstIndex: number,
  lastIndex: number,
): TrainStop[] {
  const stops: TrainStop[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    stops.push({
      stationId: pattern.stationIds[index],
      arriveAt: toInstant(day, startSec + pattern.arrivalOffsetsSec[index]),
      departAt: toInstant(day, startSec + pattern.departureOffsetsSec[index]),
    });
  }
  return stops;
}

function toTrainTrip(day: ServiceDay, train: Train): TrainTrip {
  const { lineId, direction, stationIds } = train.pattern;
  const stops = getTrainStops(day, train, 0, stationIds.length - 1);
  return { tripId: getTripId(day, train), lineId, direction, stops };
}

/** Returns null for an ID that is malformed or names no train of this timetable. */
export function getTrainTrip(network: Network, tripId: string): TrainTrip | null {
  const [, lineId, direction, date] = TRIP_ID_PATTERN.exec(tripId) ?? [];
  if (!network.linesById.has(lineId)) {
    return null;
  }
  const day = getServiceDay(network, parseDayNumber(date));
  const trains = getTrains(day, lineId, direction === '0' ? 0 : 1);
  const train = trains.find(candidate => getTripId(day, candidate) === tripId);
  return train ? toTrainTrip(day, train) : null;
}

/** Returns every train of the service day that contains `instant`. */
export function getTrainTrips(network: Network, instant: number): TrainTrip[] {
  const day = getServiceDay(network, getServiceDayNumber(instant));
  return network.document.lines
    .flatMap(line => DIRECTIONS.flatMap(direction => getTrains(day, line.id, direction)))
    .map(train => toTrainTrip(day, train));
}
