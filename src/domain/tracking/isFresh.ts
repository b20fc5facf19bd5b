import { SECOND_MS } from '../timetable';

const MAX_POSITION_AGE_MS = 90 * SECOND_MS;

/** Returns whether a position from `timestamp` still counts as live at `now`. */
export function isFresh(timestamp: number | null, now: number): boolean {
  return timestamp !== null && Math.abs(now - timestamp) <= MAX_POSITION_AGE_MS;
}
