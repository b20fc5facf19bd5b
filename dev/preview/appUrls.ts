import { URL_PREFIX } from '../../src/navigation/links';
import type { JourneyParams } from '../../src/navigation/types';

/** Opens a `manzil://` link. In a browser, React Navigation listens only to the history. */
export function openAppUrl(url: string): void {
  window.history.pushState(null, '', url.replace(URL_PREFIX, '/'));
  window.dispatchEvent(new PopStateEvent('popstate'));
}

/** Returns the journey in the address, if a trip screen is open. */
export function getVisibleJourneyParams(): JourneyParams | undefined {
  const { pathname, searchParams } = new URL(window.location.href);
  const [, section, originId, destinationId] = pathname.split('/');
  if (section !== 'trip') {
    return undefined;
  }
  const departAt = Number(searchParams.get('departAt') ?? searchParams.get('leaveAt')) || undefined;
  return { originId, destinationId, departAt, routeIndex: Number(searchParams.get('routeIndex')) };
}
