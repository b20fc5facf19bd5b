import type { Network } from '../network';
import type { LegStop } from '../routing';
import { SECOND_MS } from '../timetable';
import { moveProgress } from './moveProgress';
import { matchTrain } from './retiming';
import type { Progress } from './types';

/** Puts a rider who names the next station just past the previous one. */
const NAMED_STATION_OFFSET_KM = 0.001;

/** Keeps the named station the next one for a moment, even when its train is running late. */
const MIN_APPROACH_MS = 30 * SECOND_MS;

/** Returns the stations that the rider can name as the next one: those not observed as passed. */
export function getNameableStationIds({ rides, position }: Progress): string[] {
  return rides.flatMap(({ leg, path }, rideIndex) => {
    if (rideIndex < position.rideIndex) {
      return [];
    }
    const passedKm = rideIndex === position.rideIndex ? position.distanceKm : 0;
    const stops = leg.stops.filter((_, stopIndex) => path.stopDistancesKm[stopIndex] > passedKm);
    return stops.map(stop => stop.stationId);
  });
}

export function applyNextStation(
  network: Network,
  progress: Progress,
  stationId: string,
  now: number,
): Progress {
  if (!getNameableStationIds(progress).includes(stationId)) {
    return progress;
  }
  const findStopIndex = (stops: LegStop[]) => stops.findIndex(stop => stop.stationId === stationId);
  const rideIndex = progress.rides.findIndex(({ leg }) => findStopIndex(leg.stops) > 0);
  const ride = progress.rides[rideIndex];
  const stopIndex = findStopIndex(ride.leg.stops);
  const getRange = (stops: LegStop[]) => ({
    startAt: stops[stopIndex - 1].departAt,
    endAt: stops[stopIndex].arriveAt - MIN_APPROACH_MS,
  });
  const distanceKm = ride.path.stopDistancesKm[stopIndex - 1] + NAMED_STATION_OFFSET_KM;
  const matchedRide = matchTrain(network, ride, getRange, now);
  return moveProgress(network, progress, matchedRide, { rideIndex, distanceKm }, now);
}
