import {
  checkMultiple,
  openSettings,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationPermission, PermissionService } from './PermissionService';

const PRECISE = 'android.permission.ACCESS_FINE_LOCATION';
const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';

type LocationStatuses = Record<typeof PRECISE | typeof APPROXIMATE, PermissionStatus>;

export function createAndroidPermissionService(): PermissionService {
  // Android reports `blocked` only as the result of a request. A check reports `denied` instead.
  let isBlocked = false;

  function toLocationPermission(statuses: LocationStatuses): LocationPermission {
    if (statuses[PRECISE] === 'granted') {
      return 'background';
    }
    if (statuses[APPROXIMATE] === 'granted') {
      return 'approximate';
    }
    return isBlocked ? 'blocked' : 'requestable';
  }

  async function requestLocationPermission() {
    const statuses = await requestMultiple([PRECISE, APPROXIMATE]);
    isBlocked = statuses[APPROXIMATE] === 'blocked';
    return toLocationPermission(statuses);
  }

  return {
    async getLocationPermission() {
      return toLocationPermission(await checkMultiple([PRECISE, APPROXIMATE]));
    },
    requestLocationPermission,
    requestBackgroundLocationPermission: requestLocationPermission,
    async openAppSettings() {
      // The rider may choose "Ask every time" there, which makes the permission requestable again.
      isBlocked = false;
      await openSettings();
    },
  };
}
