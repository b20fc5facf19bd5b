import type { Network, UnplannedTrip } from '../../domain';

/** Returns what is wrong with the trip ends that are set so far, or null. */
export function findUnplannedReason(
  network: Network,
  originId: string | undefined,
  destinationId: string | undefined,
): UnplannedTrip | null {
  for (const stationId of [originId, destinationId].filter(id => id !== undefined)) {
    const station = network.stationsById.get(stationId);
    if (station?.status !== 'open') {
      return { status: station ? 'stationNotOpen' : 'unknownStation', stationId };
    }
  }
  return originId && originId === destinationId ? { status: 'sameStation' } : null;
}
