import * as z from 'zod/mini';
import type { ArrivalAlert } from '../../domain';
import type { StoredFormat } from '../persistence/storedFormat';

const index = z.int().check(z.gte(0));
const times = { departAt: z.number(), arriveAt: z.number() };
const coordinates = { lat: z.number(), lon: z.number() };
const legFields = { ...times, originId: z.string(), destinationId: z.string() };

const rideLegSchema = z.object({
  ...legFields,
  kind: z.literal('ride'),
  lineId: z.string(),
  direction: z.literal([0, 1]),
  tripId: z.string(),
  terminusId: z.string(),
  isShortTurn: z.boolean(),
  platform: z.string(),
  transferMin: z.number(),
  stops: z.array(z.object({ ...times, stationId: z.string() })).check(z.minLength(2)),
});

const walkLegSchema = z.object({ ...legFields, kind: z.literal('walk') });

const rideSchema = z.object({
  leg: rideLegSchema,
  delayMs: z.number(),
  path: z.object({
    points: z.array(z.object({ ...coordinates, distanceKm: z.number() })).check(z.minLength(2)),
    stopDistancesKm: z.array(z.number()),
  }),
});

const optionalName = z.nullable(z.string());

const progressSchema = z.object({
  journey: z.object({ ...times, legs: z.array(z.union([rideLegSchema, walkLegSchema])) }),
  rides: z.array(rideSchema),
  stations: z.array(
    z.object({
      id: z.string(),
      nameEn: z.string(),
      nameTe: optionalName,
      nameHi: optionalName,
      nameUr: optionalName,
    }),
  ),
  position: z.object({ rideIndex: index, distanceKm: z.number().check(z.gte(0)) }),
  positionAt: z.number(),
  lastFixAt: z.nullable(z.number()),
  lastVehiclePosition: z.nullable(
    z.object({
      ...coordinates,
      tripId: z.string(),
      lineId: z.string(),
      currentStationId: z.string(),
      timestamp: z.number(),
    }),
  ),
  unconfirmedFixes: z.nullable(
    z.object({ count: index, firstKm: z.number(), lastKm: z.number(), lastAt: z.number() }),
  ),
});

const alertSchema = z.object({
  id: z.string(),
  originId: z.string(),
  destinationId: z.string(),
  leadStations: z.literal([1, 2]),
  state: z.enum(['idle', 'armed', 'approaching', 'fired', 'cancelled', 'expired']),
  startedAt: z.iso.datetime(),
  routeIndex: index,
  progress: progressSchema,
  rideAlerts: z.array(
    z.object({
      status: z.enum(['pending', 'due', 'fired', 'skipped']),
      notifyAt: z.nullable(z.number()),
      isEstimate: z.boolean(),
    }),
  ),
});

/** Checks the indexes and references that the reducer relies on. */
function isConsistent({ destinationId, progress, rideAlerts }: ArrivalAlert): boolean {
  const { journey, rides, position, stations } = progress;
  const stopIds = rides.flatMap(({ leg }) => leg.stops.map(stop => stop.stationId));
  return (
    rideAlerts.length === rides.length &&
    journey.legs.filter(leg => leg.kind === 'ride').length === rides.length &&
    rides.every(({ leg, path }) => leg.stops.length === path.stopDistancesKm.length) &&
    position.distanceKm <= (rides[position.rideIndex]?.path.stopDistancesKm.at(-1) ?? -1) &&
    [destinationId, ...stopIds].every(stationId => stations.some(({ id }) => id === stationId))
  );
}

export const ALERT_FORMAT: StoredFormat<ArrivalAlert | null> = {
  key: 'manzil.alert',
  version: 1,
  parse(data) {
    const value = z.nullable(alertSchema).parse(data);
    if (value && !isConsistent(value)) {
      throw new Error(`The stored alert with id "${value.id}" has inconsistent rides`);
    }
    return { value, invalidRecords: [] };
  },
};
