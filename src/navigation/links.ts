import type { JourneyParams } from './types';

export const URL_PREFIX = 'manzil://';

export const SETTINGS_URL = `${URL_PREFIX}settings`;

/** Station IDs hold no character that needs encoding. */
function getJourneyUrl(params: Required<JourneyParams>, subpath: string): string {
  const { originId, destinationId, departAt, routeIndex } = params;
  const query = `departAt=${departAt}&routeIndex=${routeIndex}`;
  return `${URL_PREFIX}trip/${originId}/${destinationId}${subpath}?${query}`;
}

export function getTripUrl(params: Required<JourneyParams>): string {
  return getJourneyUrl(params, '');
}

export function getTrackingUrl(params: Required<JourneyParams>): string {
  return getJourneyUrl(params, '/live');
}
