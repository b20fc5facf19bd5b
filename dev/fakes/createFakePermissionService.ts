import type {
  LocationPermission,
  PermissionService,
} from '../../src/services/permissions/PermissionService';

export interface FakePermissionService extends PermissionService {
  setLocationPermission(permission: LocationPermission): void;
  getOpenedSettingsCount(): number;
}

/** `requestResult` is what the rider chooses when the permission is `requestable`. */
export function createFakePermissionService(
  initialPermission: LocationPermission = 'background',
  requestResult: LocationPermission = 'background',
): FakePermissionService {
  let permission = initialPermission;
  let openedSettingsCount = 0;

  async function requestPermission() {
    if (permission === 'requestable') {
      permission = requestResult;
    }
    return permission;
  }

  return {
    getLocationPermission: async () => permission,
    requestLocationPermission: requestPermission,
    requestBackgroundLocationPermission: requestPermission,
    async openAppSettings() {
      openedSettingsCount += 1;
    },
    setLocationPermission(value) {
      permission = value;
    },
    getOpenedSettingsCount: () => openedSettingsCount,
  };
}
