import { Platform } from 'react-native';
import { createAndroidPermissionService } from './createAndroidPermissionService';
import { createIosPermissionService } from './createIosPermissionService';
import type { PermissionService } from './PermissionService';

export function createPhonePermissionService(): PermissionService {
  return Platform.OS === 'android'
    ? createAndroidPermissionService()
    : createIosPermissionService();
}
