import { getLineStations, type Direction, type Network } from '../network';
import {
  findDepartureIndex,
  getServiceDay,
  getTrainDepartures,
  toServiceSeconds,
  type TrainDeparture,
} from './schedule';
import { getServiceDayNumber } from './time';

/** A line runs at `now` if a train leaves its middle station within this time of it. */
const FREQUENCY_WINDOW_SEC = 30 * 60;

/** Returns the mean gap between departures in time order, or null for fewer than two. */
export function getMeanGapSec(departures: TrainDeparture[]): number | null {
  const gapCount = departures.length - 1;
  return gapCount < 1
    ? null
    : (departures[gapCount].departSec - departures[0].departSec) / gapCount;
}

/**
 * Returns the mean gap between trains at the line's middle station in the hour around `now`, in
 * whole minutes, or null outside service hours.
 */
export function getLineFrequencyMinutes(
  network: Network,
  lineId: string,
  direction: Direction,
  now: number,
): number | null {
  const stations = getLineStations(network, lineId);
  if (stations.length < 2) {
    return null;
  }
  // Adding `direction` keeps a line of two stations from picking its terminus.
  const { station } = stations[Math.floor((stations.length - 1 + direction) / 2)];
  const day = getServiceDay(network, getServiceDayNumber(now));
  const nowSec = toServiceSeconds(day, now);
  const departures = getTrainDepartures(day, station.id, lineId, direction);
  const gapSec = getMeanGapSec(
    departures.slice(
      findDepartureIndex(departures, nowSec - FREQUENCY_WINDOW_SEC),
      findDepartureIndex(departures, nowSec + FREQUENCY_WINDOW_SEC),
    ),
  );
  return gapSec === null ? null : Math.max(1, Math.round(gapSec / 60));
}
