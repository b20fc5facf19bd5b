import * as z from 'zod/mini';
import { LANGUAGES, STATION_SCRIPTS } from '../../src/i18n/languages';
import { APPEARANCES, MAP_LABEL_MODES } from '../../src/stores/settings/createSettingsStore';

const SESSION_KEY = 'preview.scenario';

/** A query string decodes the plus sign of an offset as a space. */
const instant = z.pipe(
  z.pipe(
    z.string(),
    z.transform(text => Date.parse(text.replace(' ', '+'))),
  ),
  z.number(),
);

const scenarioSchema = z.partial(
  z.object({
    now: instant,
    lat: z.coerce.number(),
    lon: z.coerce.number(),
    location: z.enum([
      'granted',
      'ask',
      'denied',
      'approximate',
      'foregroundOnly',
      'off',
      'locating',
    ]),
    notifications: z.enum(['granted', 'ask', 'denied', 'inexact']),
    vehicleFeed: z.enum(['live', 'silent', 'stale']),
    storage: z.enum(['working', 'full']),
    notice: z.enum(['shown', 'hidden']),
    ads: z.enum(['shown', 'hidden']),
    fontScale: z.coerce.number(),
    language: z.enum(LANGUAGES),
    stationScript: z.enum(STATION_SCRIPTS),
    mapLabels: z.enum(MAP_LABEL_MODES),
    theme: z.enum(APPEARANCES),
  }),
);

export type Scenario = z.infer<typeof scenarioSchema>;

/**
 * Takes the scenario out of the address, which then belongs to the app's navigation. A reload in
 * the same tab continues that scenario, as a restart of the app would, with `isNew` false.
 */
export function readScenario(): { scenario: Scenario; isNew: boolean } {
  const url = new URL(window.location.href);
  const entries = [...url.searchParams].filter(([key]) => key in scenarioSchema.shape);
  const isNew = entries.length > 0;
  if (isNew) {
    sessionStorage.clear();
    sessionStorage.setItem(SESSION_KEY, JSON.stringify(Object.fromEntries(entries)));
    entries.forEach(([key]) => url.searchParams.delete(key));
    window.history.replaceState(null, '', url);
  }
  const scenario = scenarioSchema.parse(JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? '{}'));
  return { scenario, isNew };
}
