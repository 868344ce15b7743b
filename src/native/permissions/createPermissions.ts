import { Linking, Platform } from 'react-native';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { PermissionName, Permissions } from '../../services/Permissions';
import { AndroidPermissions } from './AndroidPermissions';
import { iosPermissions } from './iosPermissions';

export function createPermissions(storage: KeyValueStorage): Permissions {
  const platform =
    Platform.OS === 'ios' ? iosPermissions : new AndroidPermissions(storage);

  /** Until `location` is granted, `backgroundLocation` shares its status. */
  async function lacksPrerequisite(name: PermissionName): Promise<boolean> {
    return (
      name === 'backgroundLocation' &&
      (await platform.getStatus('location')) !== 'granted'
    );
  }

  return {
    getStatus: async name =>
      platform.getStatus((await lacksPrerequisite(name)) ? 'location' : name),
    requestPermission: async name =>
      (await lacksPrerequisite(name))
        ? platform.getStatus('location')
        : platform.requestPermission(name),
    isLocationPrecise: () => platform.isLocationPrecise(),
    openAppSettings: () => Linking.openSettings(),
  };
}
