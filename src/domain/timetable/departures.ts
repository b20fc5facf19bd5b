import { getLineStations, getStationLines, type Direction, type Network } from '../network';
import { memoizeByKey } from '../network/memoize';
import {
  findDepartureIndex,
  findOnLaterDay,
  getServiceDay,
  getTrainDepartures,
  toInstant,
  toServiceSeconds,
  type ServiceDay,
  type TrainDeparture,
} from './schedule';
import { getServiceDayNumber } from './time';
import { DIRECTIONS, getTripId } from './trainTrips';
import type { Departure, DirectionBoard, FirstAndLastTrain } from './types';

type LineDirection = Pick<DirectionBoard, 'lineId' | 'direction' | 'lineTerminusId'>;

/** Returns the end of the line in `direction`, which a short turn does not reach. */
export function getLineTerminusId(network: Network, lineId: string, direction: Direction): string {
  const stations = getLineStations(network, lineId);
  return stations[direction === 0 ? stations.length - 1 : 0].station.id;
}

/** Returns the lines and directions in which a train can leave the station. */
const getStationDirections = memoizeByKey((network: Network, stationId: string): LineDirection[] =>
  network.stationsById.get(stationId)?.status === 'open'
    ? getStationLines(network, stationId)
        .filter(line => line.status === 'open')
        .flatMap(({ id: lineId }) =>
          DIRECTIONS.map(direction => ({
            lineId,
            direction,
            lineTerminusId: getLineTerminusId(network, lineId, direction),
          })),
        )
        .filter(({ lineTerminusId }) => lineTerminusId !== stationId)
    : [],
);

export function toDeparture(
  network: Network,
  day: ServiceDay,
  { train, stopIndex, departSec }: TrainDeparture,
): Departure {
  const { lineId, direction, stationIds, platforms } = train.pattern;
  const terminusId = stationIds[stationIds.length - 1];
  return {
    departAt: toInstant(day, departSec),
    tripId: getTripId(day, train),
    lineId,
    direction,
    terminusId,
    isShortTurn: terminusId !== getLineTerminusId(network, lineId, direction),
    platform: platforms[stopIndex],
  };
}

function getRemainingDepartures(
  network: Network,
  stationId: string,
  { lineId, direction }: LineDirection,
  now: number,
  departureCount: number,
): Departure[] {
  const day = getServiceDay(network, getServiceDayNumber(now));
  const departures = getTrainDepartures(day, stationId, lineId, direction);
  const firstIndex = findDepartureIndex(departures, toServiceSeconds(day, now));
  return departures
    .slice(firstIndex, firstIndex + departureCount)
    .map(departure => toDeparture(network, day, departure));
}

function findNextFirstTrainAt(
  network: Network,
  stationId: string,
  { lineId, direction }: LineDirection,
  now: number,
): number | null {
  return findOnLaterDay(network, getServiceDayNumber(now), day => {
    const first = getTrainDepartures(day, stationId, lineId, direction).at(0);
    return first ? toInstant(day, first.departSec) : null;
  });
}

/** Returns the station's next departures of the current service day, all directions merged. */
export function getNextDepartures(
  network: Network,
  stationId: string,
  now: number,
  departureCount: number,
): Departure[] {
  return getStationDirections(network, stationId)
    .flatMap(lineDirection =>
      getRemainingDepartures(network, stationId, lineDirection, now, departureCount),
    )
    .sort((a, b) => a.departAt - b.departAt)
    .slice(0, departureCount);
}

/** Returns a board for each line and direction that leaves the station. */
export function getDirectionBoards(
  network: Network,
  stationId: string,
  now: number,
  departureCount: number,
): DirectionBoard[] {
  return getStationDirections(network, stationId).map(lineDirection => {
    const departures = getRemainingDepartures(
      network,
      stationId,
      lineDirection,
      now,
      departureCount,
    );
    const nextFirstTrainAt =
      departures.length === 0 ? findNextFirstTrainAt(network, stationId, lineDirection, now) : null;
    return { ...lineDirection, departures, nextFirstTrainAt };
  });
}

/** Covers the service day that contains `now`, and omits a direction with no train that day. */
export function getFirstAndLastTrains(
  network: Network,
  stationId: string,
  now: number,
): FirstAndLastTrain[] {
  const day = getServiceDay(network, getServiceDayNumber(now));
  return getStationDirections(network, stationId).flatMap(lineDirection => {
    const { lineId, direction } = lineDirection;
    const departures = getTrainDepartures(day, stationId, lineId, direction);
    if (departures.length === 0) {
      return [];
    }
    const firstAt = toInstant(day, departures[0].departSec);
    const lastAt = toInstant(day, departures[departures.length - 1].departSec);
    return [{ ...lineDirection, firstAt, lastAt }];
  });
}

/** Returns all departures of the service day that contains `instant`. */
export function getDayDepartures(
  network: Network,
  stationId: string,
  lineId: string,
  direction: Direction,
  instant: number,
): Departure[] {
  const day = getServiceDay(network, getServiceDayNumber(instant));
  return getTrainDepartures(day, stationId, lineId, direction).map(departure =>
    toDeparture(network, day, departure),
  );
}
