import { MINUTE_MS, type LocationFix } from '../../src/domain';
import type { Clock } from '../../src/services/clock/Clock';
import {
  createFakeLocationService,
  type FakeLocationService,
} from '../fakes/createFakeLocationService';

/** Creates a fake location that, like a phone at rest, repeats its last position every minute. */
export function createScriptedLocation(
  clock: Clock,
  initialFix?: LocationFix,
): FakeLocationService {
  const location = createFakeLocationService(initialFix);
  let lastFix = initialFix;

  function emitFix(fix: LocationFix) {
    lastFix = fix;
    location.emitFix(fix);
  }

  clock.subscribe(() => {
    if (lastFix && clock.now() - lastFix.timestamp >= MINUTE_MS) {
      emitFix({ ...lastFix, timestamp: clock.now() });
    }
  });

  return { ...location, emitFix };
}
