import * as z from 'zod/mini';
import { getLanguageForLocale, LANGUAGES, STATION_SCRIPTS } from '../../i18n/languages';
import type { Services } from '../../services/Services';
import { createPersistedStore, type PersistedStore } from '../persistence/createPersistedStore';
import { parseFields } from '../persistence/storedFormat';

export const MAP_LABEL_MODES = ['off', 'en', 'local', 'both'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  uiLanguage: z.enum(LANGUAGES),
  stationScript: z.enum(STATION_SCRIPTS),
  mapLabels: z.enum(MAP_LABEL_MODES),
  mapLayers: z.object({ rail: z.boolean(), areas: z.boolean(), busStops: z.boolean() }),
  appearance: z.enum(APPEARANCES),
  /** The station that Home shows when it has no nearest one. */
  chosenStationId: z.nullable(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends PersistedStore<Settings> {
  changeSettings(changes: Partial<Settings>): Promise<boolean>;
}

function getDefaultSettings(locale: string): Settings {
  const uiLanguage = getLanguageForLocale(locale);
  return {
    uiLanguage,
    stationScript: uiLanguage === 'te' ? 'te' : 'en',
    mapLabels: 'local',
    mapLayers: { rail: true, areas: true, busStops: false },
    appearance: 'system',
    chosenStationId: null,
  };
}

export function createSettingsStore({
  storage,
  device,
}: Pick<Services, 'storage' | 'device'>): SettingsStore {
  const defaultSettings = getDefaultSettings(device.getLocale());
  const store = createPersistedStore(
    storage,
    {
      key: 'manzil.settings',
      version: 1,
      parse: data => parseFields(settingsSchema, data, defaultSettings),
    },
    defaultSettings,
  );
  return {
    ...store,
    changeSettings: changes => store.update(settings => ({ ...settings, ...changes })),
  };
}
