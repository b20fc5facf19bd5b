import * as z from 'zod/mini';
import type { VehiclePosition } from '../../domain';

/** How far the operator's clock may run ahead of the phone's. */
const MAX_CLOCK_SKEW_MS = 5_000;

const positionSchema = z.object({
  tripId: z.string(),
  lineId: z.string(),
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  currentStationId: z.string(),
  timestamp: z.int().check(z.positive()),
});

/**
 * Returns the newest record of `tripId` that is well-formed and not dated in the future. Throws
 * when `responseBody` is not an array.
 */
export function findNewestPosition(
  responseBody: unknown,
  tripId: string,
  now: number,
): VehiclePosition | null {
  const positions = z
    .array(z.unknown())
    .parse(responseBody)
    .flatMap(record => positionSchema.safeParse(record).data ?? [])
    .filter(position => position.tripId === tripId)
    .filter(position => position.timestamp <= now + MAX_CLOCK_SKEW_MS)
    .sort((first, second) => second.timestamp - first.timestamp);
  return positions[0] ?? null;
}
