import { bundledDocument } from '../../src/data/bundledNetwork';
import { buildNetwork, type Network, type VehiclePosition } from '../../src/domain';
import type { Clock } from '../../src/services/clock/Clock';
import { createEmitter } from '../../src/services/createEmitter';
import type { Unsubscribe } from '../../src/services/types';
import type { PositionListener, VehicleFeed } from '../../src/services/vehicleFeed/VehicleFeed';
import { getScheduledPosition } from '../operatorServer/getScheduledPosition';

const REPORT_INTERVAL_MS = 5_000;
const STALE_AGE_MS = 120_000;

/** `live` reports as the clock runs, `stale` reports two minutes late, `silent` not at all. */
export type FakeVehicleFeedMode = 'live' | 'silent' | 'stale';

export interface FakeVehicleFeed extends VehicleFeed {
  /** Delivers `position` to the listeners of its trip, whatever the mode. */
  emitPosition(position: VehiclePosition): void;
  setMode(mode: FakeVehicleFeedMode): void;
  getListenerCount(): number;
}

/**
 * Creates a feed that replays `script`, oldest record first, as `clock` reaches each timestamp.
 * Without a script every train follows the bundled timetable.
 */
export function createFakeVehicleFeed(
  clock: Clock,
  initialMode: FakeVehicleFeedMode = 'silent',
  script?: VehiclePosition[],
): FakeVehicleFeed {
  const emittedPositions = createEmitter<VehiclePosition>();
  let mode = initialMode;
  let network: Network | undefined;

  function getPosition(tripId: string, instant: number) {
    if (script) {
      return script.filter(item => item.tripId === tripId && item.timestamp <= instant).pop();
    }
    network ??= buildNetwork(bundledDocument);
    return getScheduledPosition(network, tripId, instant - (instant % REPORT_INTERVAL_MS));
  }

  function followClock(tripId: string, listener: PositionListener): Unsubscribe {
    let lastTimestamp: number | undefined;
    function reportPosition() {
      const instant = clock.now() - (mode === 'stale' ? STALE_AGE_MS : 0);
      const position = mode === 'silent' ? null : getPosition(tripId, instant);
      if (position && position.timestamp !== lastTimestamp) {
        lastTimestamp = position.timestamp;
        listener(position);
      }
    }
    reportPosition();
    return clock.subscribe(reportPosition);
  }

  return {
    emitPosition: emittedPositions.emit,
    getListenerCount: emittedPositions.getListenerCount,
    setMode(value) {
      mode = value;
    },
    subscribe(tripId, listener) {
      const unsubscribeFromClock = followClock(tripId, listener);
      const unsubscribeFromEmitter = emittedPositions.subscribe(position => {
        if (position.tripId === tripId) {
          listener(position);
        }
      });
      return () => {
        unsubscribeFromClock();
        unsubscribeFromEmitter();
      };
    },
  };
}
