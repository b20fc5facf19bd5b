import type { Coordinates } from '../geo';

/** One record of the operator's vehicle feed. */
export interface VehiclePosition extends Coordinates {
  tripId: string;
  lineId: string;
  currentStationId: string;
  /** Epoch milliseconds. */
  timestamp: number;
}
