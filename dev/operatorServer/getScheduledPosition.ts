import {
  getDistanceKm,
  getLinePath,
  getTrainTrip,
  type Coordinates,
  type Network,
  type VehiclePosition,
} from '../../src/domain';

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
  const fraction = (instant - from.departAt) / (to.arriveAt - from.departAt);
  const { points } = getLinePath(network, lineId, from.stationId, to.stationId);
  const currentStationId = fraction >= 1 ? to.stationId : from.stationId;
  return { tripId, lineId, ...interpolate(points, fraction), currentStationId, timestamp: instant };
}

function interpolate(points: Coordinates[], fraction: number): Coordinates {
  const lengthsKm = points.slice(1).map((point, index) => getDistanceKm(points[index], point));
  let remainingKm = Math.max(0, fraction) * lengthsKm.reduce((sum, lengthKm) => sum + lengthKm);
  for (const [index, lengthKm] of lengthsKm.entries()) {
    if (remainingKm < lengthKm) {
      const [start, end] = points.slice(index);
      const ratio = remainingKm / lengthKm;
      return {
        lat: start.lat + (end.lat - start.lat) * ratio,
        lon: start.lon + (end.lon - start.lon) * ratio,
      };
    }
    remainingKm -= lengthKm;
  }
  return points[points.length - 1];
}
