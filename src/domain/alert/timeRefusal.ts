import { MINUTE_MS } from '../timetable';
import { getExpectedArrivalAt, type Progress } from '../tracking';
import { ALERT_LIFETIME_MS } from './alert';

export type TimeRefusal =
  | { reason: 'journeyEnded'; arriveAt: number }
  | { reason: 'journeyTooFarAhead'; earliestStartAt: number };

/** Returns why an alert cannot start at `now`, or null if it can. */
export function getTimeRefusal({ rides }: Progress, now: number): TimeRefusal | null {
  const arriveAt = getExpectedArrivalAt(rides[rides.length - 1]);
  if (arriveAt <= now) {
    return { reason: 'journeyEnded', arriveAt };
  }
  const earliestStartAt = Math.ceil((arriveAt - ALERT_LIFETIME_MS) / MINUTE_MS) * MINUTE_MS;
  return now < earliestStartAt ? { reason: 'journeyTooFarAhead', earliestStartAt } : null;
}
