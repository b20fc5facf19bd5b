import type { Network } from '../network';
import { roundToMeters } from '../network/network';
import { getMeanGapSec } from '../timetable/frequency';
import { findDepartureIndex, type ServiceDay, type TrainDeparture } from '../timetable/schedule';
import { toJourney } from './journey';
import { getRideSec, type Ride, type Route } from './routeGraph';
import { getRideDepartures, type Boarding, type TimedRoute } from './timedRoute';
import type { RouteOption } from './types';

/** The headway is the mean gap over this many departures on each side of the one taken. */
const HEADWAY_SAMPLE_COUNT = 2;

function getHeadwaySec(day: ServiceDay, ride: Ride, { departure }: Boarding): number {
  const departures = getRideDepartures(day, ride);
  const takenIndex = findDepartureIndex(departures, departure.departSec);
  const collectServingDepartures = (step: number) => {
    const serving: TrainDeparture[] = [];
    let index = takenIndex + step;
    for (; departures[index] && serving.length < HEADWAY_SAMPLE_COUNT; index += step) {
      if (departures[index].train.pattern.stationIds.includes(ride.to.stationId)) {
        serving.push(departures[index]);
      }
    }
    return serving;
  };
  const earlier = collectServingDepartures(-1).reverse();
  return getMeanGapSec(earlier.concat(departure, collectServingDepartures(1))) ?? 0;
}

function getTravelTimeParts({ route, day, boardings }: TimedRoute): RouteOption['travelTimeParts'] {
  let rideSec = 0;
  let transferSec = route.finalWalk?.transferSec ?? 0;
  let waitSec = 0;
  route.rides.forEach((ride, index) => {
    rideSec += getRideSec(ride.from, ride.to);
    transferSec += ride.transfer?.transferSec ?? 0;
    waitSec += getHeadwaySec(day, ride, boardings[index]) / 2;
  });
  return {
    rideMinutes: Math.round(rideSec / 60),
    transferMinutes: Math.round(transferSec / 60),
    waitMinutes: Math.round(waitSec / 60),
  };
}

/** Returns the distance ridden. A walk adds none. */
export function getRouteDistanceKm({ rides }: Route): number {
  return roundToMeters(
    rides.reduce(
      (totalKm, { from, to }) => totalKm + Math.abs(to.kmFromStart - from.kmFromStart),
      0,
    ),
  );
}

export function toRouteOption(network: Network, timedRoute: TimedRoute): RouteOption {
  const travelTimeParts = getTravelTimeParts(timedRoute);
  const { rideMinutes, transferMinutes, waitMinutes } = travelTimeParts;
  return {
    routeIndex: timedRoute.route.routeIndex,
    distanceKm: getRouteDistanceKm(timedRoute.route),
    travelMinutes: rideMinutes + transferMinutes + waitMinutes,
    travelTimeParts,
    journey: toJourney(network, timedRoute),
  };
}
