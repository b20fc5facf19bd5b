import {
  check,
  checkLocationAccuracy,
  openSettings,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import type { LocationPermission, PermissionService } from './PermissionService';

const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ALWAYS = 'ios.permission.LOCATION_ALWAYS';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_PURPOSE_KEY = 'ArrivalAlert';

export function createIosPermissionService(): PermissionService {
  return {
    getLocationPermission,
    requestLocationPermission,
    requestBackgroundLocationPermission,
    openAppSettings: () => openSettings(),
  };
}

async function getLocationPermission(): Promise<LocationPermission> {
  const status = await check(WHEN_IN_USE);
  if (status !== 'granted') {
    return status === 'denied' ? 'requestable' : 'blocked';
  }
  if ((await checkLocationAccuracy()) === 'reduced') {
    return 'approximate';
  }
  return (await check(ALWAYS)) === 'granted' ? 'background' : 'foreground';
}

async function requestLocationPermission(): Promise<LocationPermission> {
  await request(WHEN_IN_USE);
  return getLocationPermission();
}

/** Always comes last: requested first, iOS grants it provisionally and asks in the background. */
async function requestBackgroundLocationPermission(): Promise<LocationPermission> {
  if ((await requestLocationPermission()) === 'approximate') {
    // iOS rejects when it declines to show the dialog, which leaves the permission approximate.
    await requestLocationAccuracy({ purposeKey: PRECISE_PURPOSE_KEY }).catch(() => {});
  }
  if ((await getLocationPermission()) === 'foreground') {
    await request(ALWAYS);
  }
  return getLocationPermission();
}
