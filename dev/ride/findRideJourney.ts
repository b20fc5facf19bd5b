import { isAlertActive, type PlannedJourney } from '../../src/domain';
import type { JourneyParams } from '../../src/navigation/types';
import { findJourney } from '../../src/screens/tracking/findJourney';
import type { Stores } from '../../src/stores/createStores';

/** Kukatpally to HITEC City, with a transfer at Ameerpet. */
const SAMPLE_TRIP = { originId: 'KUK', destinationId: 'HTC' };

/** Returns the journey of the active alert, else of `visibleParams`, else of the sample trip. */
export function findRideJourney(
  stores: Stores,
  visibleParams: JourneyParams | undefined,
  now: number,
): PlannedJourney | null {
  const { alert } = stores.alert.state.getState();
  if (alert && isAlertActive(alert)) {
    return { ...alert.progress.journey, routeIndex: alert.routeIndex };
  }
  const { network } = stores.network.getState();
  const result = findJourney(network, null, visibleParams ?? SAMPLE_TRIP, now);
  return result.status === 'planned' ? result.journey : null;
}
