import type { Coordinates } from '../geo';
import type { Station } from '../network';
import type { Journey, RideLeg } from '../routing';

/** One record of the operator's vehicle feed. */
export interface VehiclePosition extends Coordinates {
  tripId: string;
  lineId: string;
  currentStationId: string;
  /** Epoch milliseconds. */
  timestamp: number;
}

export type ProgressSource = 'vehicleFeed' | 'location' | 'timetable';

export type StationNames = Pick<Station, 'id' | 'nameEn' | 'nameTe' | 'nameHi' | 'nameUr'>;

export interface PathPoint extends Coordinates {
  /** Distance along the path from its first point. */
  distanceKm: number;
}

/** The alignment between two stations, in travel order. */
export interface RidePath {
  points: PathPoint[];
  /** The `distanceKm` of each stop. */
  stopDistancesKm: number[];
}

/** One train of a journey. */
export interface Ride {
  /** The train that the rider is on or is expected to take, with its scheduled times. */
  leg: RideLeg;
  /** Negative when the train is early. */
  delayMs: number;
  path: RidePath;
}

/** A point of a journey. `distanceKm` is 0 until the train of `rideIndex` has left. */
export interface RoutePosition {
  rideIndex: number;
  distanceKm: number;
}

/** Consecutive location fixes that agree with each other but not with the progress so far. */
export interface UnconfirmedFixes {
  count: number;
  /** Distances along the whole journey. */
  firstKm: number;
  lastKm: number;
  lastAt: number;
}

/**
 * What is known of a rider's progress. It is plain data that includes the alignment and the station
 * names, so that it outlives the network document from which it was created.
 */
export interface Progress {
  /** The journey as the rider chose it. `rides` holds the trains as they are now. */
  journey: Journey;
  rides: Ride[];
  stations: StationNames[];
  /** The furthest observed position. It decreases only when the rider has missed the feed's train. */
  position: RoutePosition;
  /** When the rider was at `position`. */
  positionAt: number;
  lastFixAt: number | null;
  lastVehiclePosition: VehiclePosition | null;
  unconfirmedFixes: UnconfirmedFixes | null;
}
