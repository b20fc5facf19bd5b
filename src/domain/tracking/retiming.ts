import type { Network } from '../network';
import { type LegStop, type RideLeg, timeJourney } from '../routing';
import { MINUTE_MS } from '../timetable';
import { fitDelay, getExpectedArrivalAt, type TimeRange } from './schedule';
import type { Ride } from './types';

/** How early a train may run and still be recognised. */
const MAX_EARLY_MS = 2 * MINUTE_MS;

/** Returns null when no train is left today, or a data update has changed the stops of `leg`. */
function findNextLeg(network: Network, leg: RideLeg, readyAt: number): RideLeg | null {
  const nextLeg = timeJourney(network, [leg], readyAt)?.legs[0];
  const getStopIds = ({ stops }: RideLeg) => stops.map(stop => stop.stationId).join();
  return nextLeg?.kind === 'ride' && getStopIds(nextLeg) === getStopIds(leg)
    ? { ...nextLeg, transferMin: leg.transferMin }
    : null;
}

/** Returns `ride` on the first train from `readyAt`, or delayed until then if no train is left. */
export function takeNextTrain(network: Network, ride: Ride, readyAt: number): Ride {
  const leg = findNextLeg(network, ride.leg, readyAt);
  return leg
    ? { ...ride, leg, delayMs: 0 }
    : { ...ride, delayMs: Math.max(0, readyAt - ride.leg.departAt) };
}

/** Returns `ride` with the delay that puts its train within the scheduled range at `observedAt`. */
export function delayTrain(
  ride: Ride,
  getRange: (stops: LegStop[]) => TimeRange,
  observedAt: number,
): Ride {
  return { ...ride, delayMs: fitDelay(ride.delayMs, getRange(ride.leg.stops), observedAt) };
}

/** As `delayTrain`, but changes to another train whose timetable fits the observation better. */
export function matchTrain(
  network: Network,
  ride: Ride,
  getRange: (stops: LegStop[]) => TimeRange,
  observedAt: number,
): Ride {
  const delayedRide = delayTrain(ride, getRange, observedAt);
  const departedAt = ride.leg.departAt + delayedRide.delayMs;
  const leg = findNextLeg(network, ride.leg, departedAt - MAX_EARLY_MS);
  if (!leg) {
    return delayedRide;
  }
  const otherRide = delayTrain({ ...ride, leg, delayMs: 0 }, getRange, observedAt);
  const fitsBetter = Math.abs(otherRide.delayMs) < Math.abs(delayedRide.delayMs - ride.delayMs);
  return fitsBetter ? otherRide : delayedRide;
}

/** Replaces `rides[rideIndex]` and moves each later ride to the first train that still connects. */
export function replaceRide(
  network: Network,
  rides: Ride[],
  rideIndex: number,
  ride: Ride,
): Ride[] {
  const newRides = [...rides];
  newRides[rideIndex] = ride;
  for (let index = rideIndex + 1; index < rides.length; index += 1) {
    const arriveAt = getExpectedArrivalAt(newRides[index - 1]);
    if (arriveAt !== getExpectedArrivalAt(rides[index - 1])) {
      const readyAt = arriveAt + rides[index].leg.transferMin * MINUTE_MS;
      newRides[index] = takeNextTrain(network, rides[index], readyAt);
    }
  }
  return newRides;
}
