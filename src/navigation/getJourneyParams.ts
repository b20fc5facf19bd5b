import type { PlannedJourney } from '../domain';
import type { JourneyParams } from './types';

/** Returns the parameters that pin `journey`. */
export function getJourneyParams(journey: PlannedJourney): Required<JourneyParams> {
  const { legs, departAt, routeIndex } = journey;
  const { originId } = legs[0];
  const { destinationId } = legs[legs.length - 1];
  return { originId, destinationId, departAt, routeIndex };
}
