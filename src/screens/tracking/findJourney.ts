import {
  getPinnedJourney,
  planTrip,
  type ArrivalAlert,
  type Network,
  type PlannedJourney,
  type UnplannedTrip,
} from '../../domain';
import type { JourneyParams } from '../../navigation/types';

type JourneyResult = { status: 'planned'; journey: PlannedJourney } | UnplannedTrip;

/**
 * Returns the journey that `params` pin, or the next one. The journey of `alert` comes first,
 * because a data update may have removed it from `network`.
 */
export function findJourney(
  network: Network,
  alert: ArrivalAlert | null,
  params: JourneyParams,
  now: number,
): JourneyResult {
  const { originId, destinationId, departAt = now, routeIndex = 0 } = params;
  const isAlertJourney =
    alert?.originId === originId &&
    alert.destinationId === destinationId &&
    alert.progress.journey.departAt === departAt &&
    alert.routeIndex === routeIndex;
  if (isAlertJourney) {
    return { status: 'planned', journey: { ...alert.progress.journey, routeIndex } };
  }
  const request = { originId, destinationId, departAt, routeIndex };
  const plan = planTrip(network, request);
  if (plan.status !== 'planned') {
    return plan;
  }
  const journey = getPinnedJourney(network, request) ?? plan.routeOptions[0].journey;
  return { status: 'planned', journey };
}
