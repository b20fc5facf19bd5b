import { DAY_MS, getLocalTime, getServiceDayStart, HOUR_MS } from '../../src/domain';
import type { Clock } from '../../src/services/clock/Clock';
import { createSystemClock } from '../../src/services/clock/createSystemClock';
import { createEmitter } from '../../src/services/createEmitter';

export interface OffsetClock extends Clock {
  /** Moves the clock to `instant`, from where it runs on, and ticks once. */
  setTime(instant: number): void;
  /** Returns how far the clock is ahead of the system's. */
  getOffsetMs(): number;
}

/** Returns the present during service hours, and the next 09:00 in Hyderabad outside them. */
function getDefaultStart(): number {
  const now = Date.now();
  const { hour } = getLocalTime(now);
  if (hour >= 6 && hour < 22) {
    return now;
  }
  const morningAt = getServiceDayStart(now) + 6 * HOUR_MS;
  return morningAt > now ? morningAt : morningAt + DAY_MS;
}

/** Creates a clock that runs at the system clock's rate from `startAt`. */
export function createOffsetClock(startAt = getDefaultStart()): OffsetClock {
  const systemClock = createSystemClock();
  const ticks = createEmitter<void>(systemClock.subscribe);
  let offsetMs = startAt - systemClock.now();

  return {
    now: () => systemClock.now() + offsetMs,
    subscribe: ticks.subscribe,
    getOffsetMs: () => offsetMs,
    setTime(instant) {
      offsetMs = instant - systemClock.now();
      ticks.emit();
    },
  };
}
