import type { VehiclePosition } from '../../domain';
import type { Clock } from '../clock/Clock';
import { createEmitter } from '../createEmitter';
import { fetchText } from '../http/fetchText';
import { startPolling } from '../http/startPolling';
import type { Unsubscribe } from '../types';
import { findNewestPosition } from './findNewestPosition';
import type { PositionListener, VehicleFeed } from './VehicleFeed';

const MAX_RESPONSE_BYTES = 100_000;
const DEFAULT_TIMING = { intervalMs: 5_000, maxIntervalMs: 60_000, timeoutMs: 10_000 };

type TripSubscriber = (listener: PositionListener) => Unsubscribe;

/** Creates a feed that polls `url` once per trip, for as long as that trip has a listener. */
export function createHttpVehicleFeed(
  url: string,
  clock: Clock,
  timing = DEFAULT_TIMING,
): VehicleFeed {
  const subscribersByTripId = new Map<string, TripSubscriber>();

  async function fetchPosition(tripId: string) {
    const tripUrl = `${url}${url.includes('?') ? '&' : '?'}tripId=${encodeURIComponent(tripId)}`;
    const limits = { timeoutMs: timing.timeoutMs, maxBytes: MAX_RESPONSE_BYTES };
    const text = await fetchText(tripUrl, limits);
    return findNewestPosition(JSON.parse(text), tripId, clock.now());
  }

  function createTripSubscriber(tripId: string): TripSubscriber {
    let lastPosition: VehiclePosition | null = null;
    const positions = createEmitter<VehiclePosition>(emit =>
      startPolling(
        () => fetchPosition(tripId),
        position => {
          if (position && position.timestamp > (lastPosition?.timestamp ?? 0)) {
            lastPosition = position;
            emit(position);
          }
        },
        timing,
      ),
    );
    return listener => {
      if (lastPosition) {
        listener(lastPosition);
      }
      return positions.subscribe(listener);
    };
  }

  return {
    subscribe(tripId, listener) {
      const subscribeToTrip = subscribersByTripId.get(tripId) ?? createTripSubscriber(tripId);
      subscribersByTripId.set(tripId, subscribeToTrip);
      return subscribeToTrip(listener);
    },
  };
}
