import type { Direction } from '../network/networkSchema';
import type { TrainStop } from '../timetable/types';

export type LegStop = TrainStop;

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

/** A leg without its times. Every `Leg` is one. */
export type Segment = Pick<LegBase, 'originId' | 'destinationId'> &
  ({ kind: 'ride'; lineId: string } | { kind: 'walk' });

/** A rider's timed trip. Instants are epoch milliseconds. */
export interface Journey {
  departAt: number;
  arriveAt: number;
  legs: Leg[];
}

/** Identifies one journey between two stations, as in a link. */
export interface JourneySelection {
  departAt: number;
  /** The route's rank by run and transfer time, which is the same at every time of day. */
  routeIndex: number;
}

export interface PlannedJourney extends Journey, JourneySelection {}

export interface RouteOption {
  routeIndex: number;
  distanceKm: number;
  /** The typical time in whole minutes: the sum of `travelTimeParts`. */
  travelMinutes: number;
  travelTimeParts: { rideMinutes: number; transferMinutes: number; waitMinutes: number };
  journey: PlannedJourney;
}

export interface StationPair {
  originId: string;
  destinationId: string;
}

export interface TripRequest extends StationPair {
  departAt: number;
}

export interface TripFare {
  fareInr: number;
  /** The operator's listed price where it differs from `fareInr`. */
  operatorFareInr: number | null;
}

export interface PlannedTrip extends TripFare {
  status: 'planned';
  routeOptions: RouteOption[];
}

export type UnplannedTrip =
  | { status: 'unknownStation' | 'stationNotOpen'; stationId: string }
  | { status: 'sameStation' | 'noRoute' | 'noService' };

export type TripPlan = PlannedTrip | UnplannedTrip;

export type TripTiming = { mode: 'leaveNow' } | { mode: 'leaveAt' | 'arriveBy'; instant: number };

export interface TripSummaryRequest extends StationPair {
  timing: TripTiming;
  /** The journey that the rider picked. Ignored if the timetable has no such journey. */
  selection?: JourneySelection;
}

export interface AlternativeRoute {
  option: RouteOption;
  /** Minutes by which it arrives before the selected journey, rounded down. Negative if later. */
  gainMinutes: number;
  /** A station that tells it from the selected route. */
  viaStationId: string;
}

export interface PlannedTripSummary extends TripFare {
  status: 'planned';
  selected: RouteOption;
  /** Up to three journeys of the selected route, by departure. */
  journeys: PlannedJourney[];
  /** For `leaveNow`: the selection if it has left, else the last to leave in the past 5 minutes. */
  departedJourney: PlannedJourney | null;
  /** A route that gains time, or the shortest route while another one is selected. */
  alternative: AlternativeRoute | null;
  /** The last journey of the requested service day. Set from 21:00 and when none is left. */
  lastConnection: PlannedJourney | null;
  /** No route has a journey left on the requested service day. */
  isNextServiceDay: boolean;
  missesArriveBy: boolean;
}

export type TripSummary = PlannedTripSummary | UnplannedTrip;
