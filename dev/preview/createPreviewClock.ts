import { createOffsetClock, type OffsetClock } from '../ride/createOffsetClock';

const SESSION_KEY = 'preview.clockOffsetMs';

/** Creates a clock that runs on from `startAt`, also across a reload. */
export function createPreviewClock(startAt?: number): OffsetClock {
  const storedOffsetMs = sessionStorage.getItem(SESSION_KEY);
  const clock = createOffsetClock(storedOffsetMs ? Date.now() + Number(storedOffsetMs) : startAt);
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(SESSION_KEY, String(clock.getOffsetMs())),
  );
  return clock;
}
