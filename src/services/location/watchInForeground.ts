import { type GeolocationPosition, LocationManager } from '@maplibre/maplibre-react-native';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../types';
import type { LocationListener } from './LocationService';
import { toLocationFix } from './toLocationFix';

const MS_PER_TIMESTAMP_UNIT = Platform.OS === 'ios' ? 1000 : 1;

/**
 * MapLibre on iOS stops asynchronously and ignores a start that arrives in the meantime, as when one
 * screen replaces another. The delay keeps it running across that change.
 */
const IOS_STOP_DELAY_MS = 1000;

/** Watches MapLibre's location source, which gives a new listener its cached position first. */
export function watchInForeground(listener: LocationListener): Unsubscribe {
  let isSubscribed = true;
  let lastTimestamp: number | undefined;

  // On iOS every compass update repeats the last position, which is null before the first fix.
  function handlePosition(position: GeolocationPosition | null) {
    if (!isSubscribed || !position || position.timestamp === lastTimestamp) {
      return;
    }
    lastTimestamp = position.timestamp;
    const fix = toLocationFix(position.coords, position.timestamp * MS_PER_TIMESTAMP_UNIT);
    if (fix) {
      listener(fix);
    }
  }

  LocationManager.addListener(handlePosition);

  return () => {
    isSubscribed = false;
    if (Platform.OS === 'ios') {
      setTimeout(() => LocationManager.removeListener(handlePosition), IOS_STOP_DELAY_MS);
    } else {
      LocationManager.removeListener(handlePosition);
    }
  };
}
