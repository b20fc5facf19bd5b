import type { LocationFix } from '../../src/domain';
import { createEmitter, type Emitter } from '../../src/services/createEmitter';
import type {
  LocationListener,
  LocationService,
} from '../../src/services/location/LocationService';

export interface FakeLocationService extends LocationService {
  emitFix(fix: LocationFix): void;
  setEnabled(isEnabled: boolean): void;
  getWatcherCounts(): { foreground: number; background: number };
}

/** Creates a location source that, like the phone's, gives a new listener the last fix. */
export function createFakeLocationService(initialFix?: LocationFix): FakeLocationService {
  const foregroundFixes = createEmitter<LocationFix>();
  const backgroundFixes = createEmitter<LocationFix>();
  let lastFix = initialFix;
  let isEnabled = true;

  function watchFixes(fixes: Emitter<LocationFix>, listener: LocationListener) {
    if (lastFix && isEnabled) {
      listener(lastFix);
    }
    return fixes.subscribe(listener);
  }

  return {
    watchInForeground: listener => watchFixes(foregroundFixes, listener),
    watchInBackground: listener => watchFixes(backgroundFixes, listener),
    isEnabled: async () => isEnabled,
    async openSettings() {
      isEnabled = true;
    },
    setEnabled(value) {
      isEnabled = value;
    },
    emitFix(fix) {
      lastFix = fix;
      foregroundFixes.emit(fix);
      backgroundFixes.emit(fix);
    },
    getWatcherCounts: () => ({
      foreground: foregroundFixes.getListenerCount(),
      background: backgroundFixes.getListenerCount(),
    }),
  };
}
