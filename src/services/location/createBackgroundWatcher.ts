import Geolocation, {
  type GeolocationConfiguration,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationFix } from '../../domain';
import { createEmitter } from '../createEmitter';
import type { Unsubscribe } from '../types';
import type { LocationListener, LocationService } from './LocationService';
import { toLocationFix } from './toLocationFix';

const CONFIGURATION: GeolocationConfiguration =
  Platform.OS === 'ios'
    ? // The library enables background updates only as part of its own request for Always.
      { skipPermissionRequests: false, authorizationLevel: 'always' }
    : // The Play services provider starts asynchronously, and keeps running if stopped before then.
      { skipPermissionRequests: true, locationProvider: 'android' };

/** The default `distanceFilter` of 100 m would make a train at a platform look like a lost signal. */
const WATCH_OPTIONS: GeolocationOptions = { enableHighAccuracy: true, distanceFilter: 0 };

const ANDROID_RETRY_DELAY_MS = 10_000;

/** Creates `watchInBackground`. Its listeners share one native watch. */
export function createBackgroundWatcher(): LocationService['watchInBackground'] {
  let lastFix: LocationFix | undefined;

  const fixes = createEmitter<LocationFix>(emit => {
    const stopWatch = startWatch(fix => {
      lastFix = fix;
      emit(fix);
    });
    return () => {
      stopWatch();
      lastFix = undefined;
    };
  });

  return listener => {
    const unsubscribe = fixes.subscribe(listener);
    if (lastFix) {
      listener(lastFix);
    }
    return unsubscribe;
  };
}

function startWatch(listener: LocationListener): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handlePosition({ coords, timestamp }: GeolocationResponse) {
    const fix = toLocationFix(coords, timestamp);
    if (fix) {
      listener(fix);
    }
  }

  // iOS recovers by itself. Android gives up on a watch that started with location switched off.
  function handleError() {
    if (Platform.OS === 'android') {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(restartWatch, ANDROID_RETRY_DELAY_MS);
    }
  }

  function restartWatch() {
    Geolocation.clearWatch(watchId);
    watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  Geolocation.setRNConfiguration(CONFIGURATION);
  let watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);

  return () => {
    clearTimeout(retryTimer);
    Geolocation.clearWatch(watchId);
  };
}
