import type { Journey, RideLeg } from '../routing';
import { SECOND_MS } from '../timetable';
import { getRideLegs, type Ride } from '../tracking';
import type { LeadStations } from './types';

const TRIGGER_DISTANCE_KM = 0.8;

/** A train covers about 200 m in this time after it leaves. */
const AFTER_DEPARTURE_MS = 25 * SECOND_MS;

/** Where and when the alert for one ride fires by the timetable. */
export interface AlertTrigger {
  leg: RideLeg;
  /** `leadStations` before the end of `leg`, or its origin when `isAfterDeparture`. */
  stationId: string;
  notifyAt: number;
  /** True when `leg` is no longer than the lead, so that the alert fires just after it starts. */
  isAfterDeparture: boolean;
  /** False for the last ride. */
  isTransfer: boolean;
}

function getTriggerIndex(leg: RideLeg, leadStations: LeadStations): number {
  return Math.max(0, leg.stops.length - 1 - leadStations);
}

export function getScheduledNotifyAt(leg: RideLeg, leadStations: LeadStations): number {
  const triggerIndex = getTriggerIndex(leg, leadStations);
  return triggerIndex === 0 ? leg.departAt + AFTER_DEPARTURE_MS : leg.stops[triggerIndex].arriveAt;
}

export function getAlertTriggers(journey: Journey, leadStations: LeadStations): AlertTrigger[] {
  const legs = getRideLegs(journey);
  return legs.map((leg, rideIndex) => {
    const triggerIndex = getTriggerIndex(leg, leadStations);
    return {
      leg,
      stationId: leg.stops[triggerIndex].stationId,
      notifyAt: getScheduledNotifyAt(leg, leadStations),
      isAfterDeparture: triggerIndex === 0,
      isTransfer: rideIndex < legs.length - 1,
    };
  });
}

/** Distance alone is not enough: many adjacent stations are less than 800 m apart. */
export function hasReachedTrigger(
  { leg, path }: Ride,
  distanceKm: number,
  leadStations: LeadStations,
): boolean {
  const triggerIndex = getTriggerIndex(leg, leadStations);
  const hasLeftPreviousStop = distanceKm > path.stopDistancesKm[Math.max(0, triggerIndex - 1)];
  return (
    hasLeftPreviousStop && distanceKm >= path.stopDistancesKm[triggerIndex] - TRIGGER_DISTANCE_KM
  );
}
