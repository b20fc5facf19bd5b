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

/** The values of each parameter that selects a fake. The first is the default. */
export const FAKE_OPTIONS = {
  location: ['granted', 'ask', 'denied', 'approximate', 'foregroundOnly', 'off', 'locating'],
  notifications: ['granted', 'ask', 'denied', 'inexact'],
  vehicleFeed: ['live', 'silent', 'stale'],
  storage: ['working', 'full'],
  notice: ['hidden', 'shown'],
  ads: ['shown', 'hidden'],
} as const;

/** The parameters that change the rider's stored settings. */
const settingsShape = {
  language: z.enum(LANGUAGES),
  stationScript: z.enum(STATION_SCRIPTS),
  mapLabels: z.enum(MAP_LABEL_MODES),
  theme: z.enum(APPEARANCES),
};

const scenarioSchema = z.partial(
  z.object({
    now: instant,
    lat: z.coerce.number(),
    lon: z.coerce.number(),
    location: z.enum(FAKE_OPTIONS.location),
    notifications: z.enum(FAKE_OPTIONS.notifications),
    vehicleFeed: z.enum(FAKE_OPTIONS.vehicleFeed),
    storage: z.enum(FAKE_OPTIONS.storage),
    notice: z.enum(FAKE_OPTIONS.notice),
    ads: z.enum(FAKE_OPTIONS.ads),
    fontScale: z.coerce.number().check(z.positive()),
    ...settingsShape,
  }),
);

export type Scenario = z.infer<typeof scenarioSchema>;
export type ScenarioQuery = { [Key in keyof Scenario]?: string };

function readStoredQuery(): ScenarioQuery {
  return JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? '{}');
}

/** Throws an error that names the first invalid parameter and its value. */
function parseScenario(query: ScenarioQuery): Scenario {
  const result = scenarioSchema.safeParse(query);
  if (!result.success) {
    const key = result.error.issues[0].path[0] as keyof Scenario;
    throw new Error(`${key}=${query[key]} is not a valid scenario. See docs/development.md.`);
  }
  return result.data;
}

/**
 * Takes the scenario out of the address, which then belongs to the app's navigation. A reload in
 * the same tab continues that scenario, as a restart of the app would, with `isNew` false.
 */
export function readScenario(): { scenario: Scenario; isNew: boolean } {
  const url = new URL(window.location.href);
  const entries = [...url.searchParams].filter(([key]) => key in scenarioSchema.shape);
  if (entries.length === 0) {
    return { scenario: parseScenario(readStoredQuery()), isNew: false };
  }
  const query = Object.fromEntries(entries);
  const scenario = parseScenario(query);
  sessionStorage.clear();
  storeScenario(query);
  entries.forEach(([key]) => url.searchParams.delete(key));
  window.history.replaceState(null, '', url);
  return { scenario, isNew: true };
}

/** Adds `changes` to the scenario that the next reload continues. */
export function storeScenario(changes: ScenarioQuery): void {
  sessionStorage.setItem(SESSION_KEY, JSON.stringify({ ...readStoredQuery(), ...changes }));
}

/** Reloads the current screen with `changes`. Settings that the rider has changed since stay. */
export function reloadScenario(changes: ScenarioQuery): void {
  const url = new URL(window.location.href);
  const keptEntries = Object.entries(readStoredQuery()).filter(([key]) => !(key in settingsShape));
  for (const [key, value] of [...keptEntries, ...Object.entries(changes)]) {
    url.searchParams.set(key, value);
  }
  window.location.replace(url);
}
