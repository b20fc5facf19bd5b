import type { Direction } from '../network/networkSchema';

/** One train at one station. Instants are epoch milliseconds. */
export interface Departure {
  departAt: number;
  tripId: string;
  lineId: string;
  direction: Direction;
  /** Where this train ends, which for a short turn is before the end of the line. */
  terminusId: string;
  isShortTurn: boolean;
  platform: string;
}

/** The trains that leave a station on one line in one direction. */
export interface DirectionBoard {
  lineId: string;
  direction: Direction;
  lineTerminusId: string;
  /** Empty when this direction has no train left in the current service day. */
  departures: Departure[];
  /** The first departure of a later service day. Set only when `departures` is empty. */
  nextFirstTrainAt: number | null;
}

export interface FirstAndLastTrain {
  lineId: string;
  direction: Direction;
  lineTerminusId: string;
  firstAt: number;
  lastAt: number;
}

export interface TrainStop {
  stationId: string;
  arriveAt: number;
  departAt: number;
}

/** One train's whole run on one service day. */
export interface TrainTrip {
  tripId: string;
  lineId: string;
  direction: Direction;
  stops: TrainStop[];
}
