import type { Coordinates, Direction, Service } from '../../../src/domain';

export interface FeedStation extends Coordinates {
  id: string;
  name: string;
}

export interface FeedStopTime {
  /** `path:line` of the row in stop_times.txt. */
  location: string;
  station: FeedStation;
  platform: string;
  zoneId: string;
  arrivalSec: number;
  departureSec: number;
  distanceMeters: number;
}

export interface ShapePoint extends Coordinates {
  distanceMeters: number;
}

export interface FeedTrip {
  /** `path:line` of the row in trips.txt. */
  location: string;
  id: string;
  routeId: string;
  serviceId: string;
  direction: Direction;
  shape: ShapePoint[];
  /** At least two, in travel order. */
  stopTimes: FeedStopTime[];
}

/** Prices in rupees by origin zone, then by destination zone. */
export type ZoneFares = Map<string, Map<string, number>>;

/** A GTFS feed with its references resolved. Lists are sorted by ID, whatever the row order. */
export interface Feed {
  startDate: string;
  services: Service[];
  trips: FeedTrip[];
  zoneFares: ZoneFares;
}
