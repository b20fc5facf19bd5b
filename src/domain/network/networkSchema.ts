import * as z from 'zod/mini';

/** Keeps the stored copy below 2 MB, above which Android cannot read a storage entry. */
export const MAX_DOCUMENT_BYTES = 1_000_000;

const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const name = z.string().check(z.minLength(1), z.maxLength(120));
const latitude = z.number().check(z.gte(-90), z.lte(90));
const longitude = z.number().check(z.gte(-180), z.lte(180));
const kilometers = z.number().check(z.gte(0), z.lte(1000));
const rupees = z.int().check(z.gte(0), z.lte(10_000));
const date = z.iso.date();
const status = z.enum(['open', 'construction', 'planned']);
const phaseNumber = z.int().check(z.gte(1), z.lte(3));

/** HH:mm or HH:mm:ss since midnight of the service date. The hour can pass 23. */
const serviceTime = z.string().check(z.regex(/^[0-2]\d:[0-5]\d(:[0-5]\d)?$/));

const lineSchema = z.object({
  id,
  /** The letter on the line's badge. */
  code: z.string().check(z.minLength(1), z.maxLength(2)),
  nameEn: name,
  nameTe: name,
  nameUr: name,
  colorHex: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  phase: phaseNumber,
  status,
  lengthKm: kilometers,
  /** English names of `places`, most prominent first. */
  coveredAreas: z.array(name),
  /** [lon, lat] points of the alignment, from the first station to the last. */
  geometry: z.array(z.tuple([longitude, latitude])),
});

const stationSchema = z.object({
  id,
  nameEn: name,
  nameTe: z.nullable(name),
  nameHi: z.nullable(name),
  nameUr: z.nullable(name),
  aliases: z.array(name),
  /** Coordinates and train times are null for a station that is not open. */
  lat: z.nullable(latitude),
  lon: z.nullable(longitude),
  firstTrain: z.nullable(serviceTime),
  lastTrain: z.nullable(serviceTime),
  status,
  phase: phaseNumber,
  isSuburbanInterchange: z.boolean(),
  railStation: z.optional(
    z.object({
      name,
      lat: latitude,
      lon: longitude,
      distanceKm: kilometers,
      hasMainLineTrains: z.boolean(),
    }),
  ),
});

const lineStationSchema = z.object({
  lineId: id,
  stationId: id,
  seq: z.int(),
  kmFromStart: kilometers,
});

const serviceSchema = z.object({
  id,
  /** 0 is Sunday, as in `Date.prototype.getDay`. */
  weekdays: z.array(z.int().check(z.gte(0), z.lte(6))),
  startDate: date,
  endDate: date,
  addedDates: z.array(date),
  removedDates: z.array(date),
});

/** The stops of a train as parallel arrays. Offsets count from its first departure. */
const patternSchema = z.object({
  id,
  lineId: id,
  /** 0 runs in ascending `LineStation.seq`, 1 in descending. */
  direction: z.literal([0, 1]),
  stationIds: z.array(id),
  arrivalOffsetsSec: z.array(z.int()),
  departureOffsetsSec: z.array(z.int()),
  /** An empty string where the feed names no platform. */
  platforms: z.array(z.string().check(z.maxLength(8))),
});

/** Trains that start every `minutes` from `fromTime` to `toTime`, both inclusive. */
const headwaySchema = z.object({
  lineId: id,
  patternId: id,
  serviceId: id,
  fromTime: serviceTime,
  toTime: serviceTime,
  minutes: z.number().check(z.gte(0)),
});

const runTimeSchema = z.object({
  lineId: id,
  fromStationId: id,
  toStationId: id,
  minutes: z.number().check(z.gt(0), z.lte(120)),
  /** Dwell at `toStationId`. */
  dwellSec: z.int().check(z.gte(0), z.lte(1800)),
});

const fareSlabSchema = z.object({ maxKm: kilometers, fareInr: rupees });

/** A directed transfer. It is a walk when `toStationId` differs from `stationId`. */
const interchangeSchema = z.object({
  stationId: id,
  toStationId: id,
  fromLineId: id,
  toLineId: id,
  transferMin: z.int().check(z.gte(1), z.lte(60)),
});

const placeFields = {
  id,
  name,
  nameTe: z.optional(name),
  nameHi: z.optional(name),
  nameUr: z.optional(name),
  lat: latitude,
  lon: longitude,
};

const nearbyPlaceSchema = z.object({
  ...placeFields,
  stationId: id,
  kind: z.enum(['area', 'landmark', 'busStop']),
  distanceKm: kilometers,
  /** The main routes of a bus stop, busiest first. */
  routeNumbers: z.optional(z.array(name)),
});

/** A suburb or landmark anywhere in the city, for search and for the map's area labels. */
const placeSchema = z.object({
  ...placeFields,
  kind: z.enum(['area', 'landmark']),
  aliases: z.optional(z.array(name)),
});

const phaseRouteSchema = z.object({
  id,
  status,
  /** Set for a route that is one of `lines`. */
  lineId: z.optional(id),
  /** `toName` is null for a route with one name and no termini, such as a ring. */
  fromName: name,
  toName: z.nullable(name),
  /** Null where no figure is published. */
  lengthKm: z.nullable(kilometers),
  stationCount: z.nullable(z.int().check(z.gte(0))),
  stationIds: z.array(id),
  viaAreas: z.array(name),
  openings: z.array(z.object({ fromStationId: id, toStationId: id, openedOn: date })),
});

const phaseSchema = z.object({
  number: phaseNumber,
  /** False for a proposal that no government has sanctioned. */
  isSanctioned: z.boolean(),
  announcedOn: z.optional(date),
  /** The length that the operator or the government quotes. */
  publishedKm: kilometers,
  routes: z.array(phaseRouteSchema),
});

const sponsorBannerSchema = z.object({
  id,
  sponsorName: name,
  text: name,
  url: z.url({ protocol: /^https$/ }),
  expiresOn: date,
});

export const networkDocumentSchema = z.object({
  /** The feed's start date and the curated input's revision, as in 2026-10-05.001. Sorts by age. */
  dataVersion: z.string().check(z.regex(/^\d{4}-\d{2}-\d{2}\.\d{3}$/)),
  lines: z.array(lineSchema),
  stations: z.array(stationSchema),
  lineStations: z.array(lineStationSchema),
  services: z.array(serviceSchema),
  patterns: z.array(patternSchema),
  headways: z.array(headwaySchema),
  runTimes: z.array(runTimeSchema),
  fareSlabs: z.array(fareSlabSchema).check(z.minLength(1)),
  /** The directed station pairs that the operator's fare table prices unlike the slabs. */
  operatorFares: z.array(z.object({ originId: id, destinationId: id, fareInr: rupees })),
  interchanges: z.array(interchangeSchema),
  nearbyPlaces: z.array(nearbyPlaceSchema),
  places: z.array(placeSchema),
  phases: z.array(phaseSchema),
  /** The date of the newest source behind `phases`. */
  phasesAsOf: date,
  attributions: z.array(z.string().check(z.minLength(1), z.maxLength(300))),
  sponsorBanners: z.optional(z.array(sponsorBannerSchema)),
});

export type NetworkDocument = z.infer<typeof networkDocumentSchema>;
export type Line = z.infer<typeof lineSchema>;
export type Station = z.infer<typeof stationSchema>;
export type LineStation = z.infer<typeof lineStationSchema>;
export type Service = z.infer<typeof serviceSchema>;
export type Pattern = z.infer<typeof patternSchema>;
export type Headway = z.infer<typeof headwaySchema>;
export type RunTime = z.infer<typeof runTimeSchema>;
export type FareSlab = z.infer<typeof fareSlabSchema>;
export type Interchange = z.infer<typeof interchangeSchema>;
export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Phase = z.infer<typeof phaseSchema>;
export type PhaseRoute = z.infer<typeof phaseRouteSchema>;
export type BuildStatus = z.infer<typeof status>;
export type Direction = Pattern['direction'];
