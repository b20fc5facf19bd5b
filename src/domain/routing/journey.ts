import type { Network } from '../network';
import { toDeparture } from '../timetable/departures';
import { toInstant, type ServiceDay } from '../timetable/schedule';
import { SECOND_MS } from '../timetable/time';
import { getTrainStops } from '../timetable/trainTrips';
import { isWalk, type Ride, type Transfer } from './routeGraph';
import type { Boarding, TimedRoute } from './timedRoute';
import type { Leg, PlannedJourney, RideLeg, WalkLeg } from './types';

function createWalkLeg({ from, to, transferSec }: Transfer, departAt: number): WalkLeg {
  return {
    kind: 'walk',
    originId: from.stationId,
    destinationId: to.stationId,
    departAt,
    arriveAt: departAt + transferSec * SECOND_MS,
  };
}

function createRideLeg(
  network: Network,
  day: ServiceDay,
  { from, to }: Ride,
  { departure, alightIndex, arriveSec }: Boarding,
  transferSec: number,
): RideLeg {
  return {
    ...toDeparture(network, day, departure),
    kind: 'ride',
    originId: from.stationId,
    destinationId: to.stationId,
    arriveAt: toInstant(day, arriveSec),
    transferMin: transferSec / 60,
    stops: getTrainStops(day, departure.train, departure.stopIndex, alightIndex),
  };
}

export function toJourney(network: Network, timedRoute: TimedRoute): PlannedJourney {
  const { route, day, boardings, departAt, arriveAt } = timedRoute;
  const legs: Leg[] = [];
  const addWalk = (walk: Transfer) =>
    legs.push(createWalkLeg(walk, legs.at(-1)?.arriveAt ?? departAt));
  route.rides.forEach((ride, index) => {
    const { transfer } = ride;
    if (transfer && isWalk(transfer)) {
      addWalk(transfer);
    }
    const transferSec = transfer && index > 0 ? transfer.transferSec : 0;
    legs.push(createRideLeg(network, day, ride, boardings[index], transferSec));
  });
  if (route.finalWalk) {
    addWalk(route.finalWalk);
  }
  return { departAt, arriveAt, legs, routeIndex: route.routeIndex };
}
