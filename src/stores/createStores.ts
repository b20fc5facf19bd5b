import { createStore } from 'zustand/vanilla';
import { createI18n } from '../i18n';
import type { PlannerParams } from '../navigation/types';
import type { Services } from '../services/Services';
import { createAlertController } from './alert/createAlertController';
import { createLayoutDirectionController } from './layoutDirection/createLayoutDirectionController';
import { createLocationStore } from './location/createLocationStore';
import { createNetworkStore } from './network/createNetworkStore';
import { createNoticeStore } from './notices/createNoticeStore';
import { createRecentTripStore } from './recentTrips/createRecentTripStore';
import { createSavedTripStore } from './savedTrips/createSavedTripStore';
import { createSettingsStore } from './settings/createSettingsStore';
import type { TrackingSession } from './tracking/createTrackingSession';

export type Stores = ReturnType<typeof createStores>;

/** Creates the state that outlives a screen, and starts loading it. It needs no mounted screen. */
export function createStores(services: Services) {
  const settings = createSettingsStore(services);
  const i18n = createI18n(settings.getState().value.uiLanguage);
  settings.subscribe(({ value }) => {
    if (value.uiLanguage !== i18n.language) {
      void i18n.changeLanguage(value.uiLanguage);
    }
  });

  const network = createNetworkStore(services);
  const alert = createAlertController({ services, networkStore: network, settings, i18n });
  const notices = createNoticeStore(services, network);
  const recentTrips = createRecentTripStore(services.storage);
  const savedTrips = createSavedTripStore(services);
  const persistedStores = [settings, savedTrips, recentTrips, notices, alert.store];

  /** Reads what is unread and writes what is unwritten. Resolves to true when all succeeded. */
  async function synchronizeAll(): Promise<boolean> {
    const results = await Promise.all(persistedStores.map(store => store.synchronize()));
    return results.every(Boolean);
  }

  return {
    alert,
    i18n,
    layoutDirection: createLayoutDirectionController(services, settings, synchronizeAll),
    /** The session of the open Live tracking screen, whose progress a new alert takes over. */
    liveTracking: createStore<{ session: TrackingSession | null }>(() => ({ session: null })),
    location: createLocationStore(services),
    network,
    notices,
    plannerDraft: createStore<PlannerParams>(() => ({})),
    recentTrips,
    savedTrips,
    settings,
    persistedStores,
    synchronizeAll,
    /** Resolves when the stored state has been read, or has failed to be. */
    loaded: Promise.allSettled([synchronizeAll(), network.start(), notices.start(), alert.start()]),
  };
}
