import type { Direction } from '../network/networkSchema';

export interface LegStop {
  stationId: string;
  arriveAt: number;
  departAt: number;
}

interface LegBase {
  originId: string;
  destinationId: string;
  departAt: number;
  arriveAt: number;
}

export interface RideLeg extends LegBase {
  kind: 'ride';
  lineId: string;
  direction: Direction;
  tripId: string;
  terminusId: string;
  isShortTurn: boolean;
  platform: string;
  /** Minutes to reach this train from the previous one, walk included. 0 for the first ride. */
  transferMin: number;
  /** Every stop from `originId` to `destinationId`, both included. */
  stops: LegStop[];
}

export interface WalkLeg extends LegBase {
  kind: 'walk';
}

export type Leg = RideLeg | WalkLeg;

/** A rider's timed trip. Instants are epoch milliseconds. */
export interface Journey {
  departAt: number;
  arriveAt: number;
  legs: Leg[];
}

export interface RouteOption {
  distanceKm: number;
  /** The typical time in whole minutes: the sum of `travelTimeParts`. */
  travelMinutes: number;
  travelTimeParts: { rideMinutes: number; transferMinutes: number; waitMinutes: number };
  journey: Journey;
}

export interface TripRequest {
  originId: string;
  destinationId: string;
  departAt: number;
}

export interface PlannedTrip {
  status: 'planned';
  fareInr: number;
  /** The operator's listed price where it differs from `fareInr`. */
  operatorFareInr: number | null;
  routeOptions: RouteOption[];
}

export type UnplannedTrip =
  | { status: 'unknownStation' | 'stationNotOpen'; stationId: string }
  | { status: 'sameStation' | 'noRoute' | 'noService' };

export type TripPlan = PlannedTrip | UnplannedTrip;
