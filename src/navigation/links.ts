import type { JourneyParams } from './types';

export const URL_PREFIX = 'manzil://';

export const SETTINGS_URL = `${URL_PREFIX}settings`;

/** Returns the link to Trip result for one journey. IDs hold no character that needs encoding. */
export function getTripUrl({
  originId,
  destinationId,
  departAt,
  routeIndex,
}: Required<JourneyParams>): string {
  return `${URL_PREFIX}trip/${originId}/${destinationId}?departAt=${departAt}&routeIndex=${routeIndex}`;
}
