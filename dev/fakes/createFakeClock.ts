import type { Clock } from '../../src/services/clock/Clock';
import { createEmitter } from '../../src/services/createEmitter';

export interface FakeClock extends Clock {
  /** Moves the clock to `instant` and ticks once. */
  setTime(instant: number): void;
  advanceTime(durationMs: number): void;
  getListenerCount(): number;
}

/** Creates a clock that moves only when it is told to. */
export function createFakeClock(startAt: number): FakeClock {
  const ticks = createEmitter();
  let now = startAt;

  function setTime(instant: number) {
    now = instant;
    ticks.emit();
  }

  return {
    now: () => now,
    subscribe: ticks.subscribe,
    getListenerCount: ticks.getListenerCount,
    setTime,
    advanceTime: durationMs => setTime(now + durationMs),
  };
}
