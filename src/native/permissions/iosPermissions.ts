import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';

import type {
  PermissionName,
  PermissionStatus,
} from '../../services/Permissions';
import type { PlatformPermissions } from './PlatformPermissions';

const SYSTEM_PERMISSIONS = {
  location: 'ios.permission.LOCATION_WHEN_IN_USE',
  backgroundLocation: 'ios.permission.LOCATION_ALWAYS',
  contacts: 'ios.permission.CONTACTS',
  camera: 'ios.permission.CAMERA',
} as const;

/** iOS prompts once, so the library's `denied` means "not requested yet". */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'granted',
  blocked: 'blocked',
  unavailable: 'blocked',
};

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const status =
    name === 'notifications'
      ? (await checkNotifications()).status
      : await check(SYSTEM_PERMISSIONS[name]);
  return STATUSES[status];
}

export const iosPermissions: PlatformPermissions = {
  getStatus,

  async requestPermission(name) {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'sound'])).status
        : await request(SYSTEM_PERMISSIONS[name]);
    return STATUSES[status];
  },

  // `checkLocationAccuracy` rejects unless location is granted.
  isLocationPrecise: async () =>
    (await getStatus('location')) === 'granted' &&
    (await checkLocationAccuracy()) === 'full',
};
