import type { VehiclePosition } from '../../domain';
import type { Unsubscribe } from '../types';

export type PositionListener = (position: VehiclePosition) => void;

/** The operator's live train positions. */
export interface VehicleFeed {
  /**
   * Emits the positions of one train, oldest first. A cached position can arrive before this
   * returns, and can be stale. A feed that fails stays silent.
   */
  subscribe(tripId: string, listener: PositionListener): Unsubscribe;
}
