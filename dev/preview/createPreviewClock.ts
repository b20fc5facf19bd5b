import { getLocalTime, getServiceDayStart, HOUR_MS } from '../../src/domain';
import type { Clock } from '../../src/services/clock/Clock';
import { createSystemClock } from '../../src/services/clock/createSystemClock';

const SESSION_KEY = 'preview.clockOffsetMs';

/** Returns the present during service hours, and 09:00 of the service day outside them. */
function getDefaultStart(): number {
  const { hour } = getLocalTime(Date.now());
  return hour >= 6 && hour < 22 ? Date.now() : getServiceDayStart(Date.now()) + 6 * HOUR_MS;
}

/** Creates a clock that runs on from `startAt`, also across a reload. */
export function createPreviewClock(startAt = getDefaultStart()): Clock {
  const offsetMs = Number(sessionStorage.getItem(SESSION_KEY) ?? startAt - Date.now());
  sessionStorage.setItem(SESSION_KEY, String(offsetMs));
  return { ...createSystemClock(), now: () => Date.now() + offsetMs };
}
