import { getTrainTrip, type Network, type VehiclePosition } from '../../src/domain';
import {
  buildRidePath,
  getPathCoordinates,
  getPathLengthKm,
} from '../../src/domain/tracking/ridePath';

/**
 * Returns the record that a punctual train would send at `instant`, or null for an unknown trip.
 * Outside its run the train stands at its first or last station.
 */
export function getScheduledPosition(
  network: Network,
  tripId: string,
  instant: number,
): VehiclePosition | null {
  const trip = getTrainTrip(network, tripId);
  if (!trip) {
    return null;
  }
  const { lineId, stops } = trip;
  const departedCount = stops.slice(1, -1).filter(stop => stop.departAt <= instant).length;
  const [from, to] = stops.slice(departedCount);
  const fraction = Math.max(0, instant - from.departAt) / (to.arriveAt - from.departAt);
  const path = buildRidePath(network, lineId, [from, to]);
  return {
    tripId,
    lineId,
    ...getPathCoordinates(path, fraction * getPathLengthKm(path)),
    currentStationId: fraction >= 1 ? to.stationId : from.stationId,
    timestamp: instant,
  };
}
