import notifee from '@notifee/react-native';
import {
  check,
  checkNotifications,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/Permissions';
import { CHANNEL_ID } from '../notifications/channel';
import type { PlatformPermissions } from './PlatformPermissions';

type Refusal = 'denied' | 'blocked';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

const SYSTEM_PERMISSIONS = {
  location: 'android.permission.ACCESS_COARSE_LOCATION',
  backgroundLocation: 'android.permission.ACCESS_BACKGROUND_LOCATION',
  contacts: 'android.permission.READ_CONTACTS',
  camera: 'android.permission.CAMERA',
} as const;

async function checkSystemStatus(name: PermissionName): Promise<LibraryStatus> {
  return name === 'notifications'
    ? (await checkNotifications()).status
    : check(SYSTEM_PERMISSIONS[name]);
}

async function showSystemPrompt(name: PermissionName): Promise<LibraryStatus> {
  if (name === 'notifications') {
    return (await requestNotifications()).status;
  }
  const permission = SYSTEM_PERMISSIONS[name];
  // Android 12 ignores a request for precise location without approximate.
  return name === 'location'
    ? (await requestMultiple([permission, FINE_LOCATION]))[permission]
    : request(permission);
}

function buildStorageKey(name: PermissionName): string {
  return `permissionRefusal.${name}`;
}

/** Android reports a refusal only to the request, so the last one is stored. */
export class AndroidPermissions implements PlatformPermissions {
  constructor(private readonly storage: KeyValueStorage) {}

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    const refusal = await this.readRefusal(name);
    if ((await checkSystemStatus(name)) !== 'granted') {
      return refusal ?? 'undetermined';
    }
    if (refusal !== null) {
      await this.writeRefusal(name, null);
    }
    const isChannelBlocked =
      name === 'notifications' && (await notifee.isChannelBlocked(CHANNEL_ID));
    return isChannelBlocked ? 'blocked' : 'granted';
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await showSystemPrompt(name);
    if (status === 'granted') {
      return this.getStatus(name);
    }
    // The library also reports `blocked` when the first prompt is dismissed.
    const wasRefused = (await this.readRefusal(name)) !== null;
    const refusal = status === 'blocked' && wasRefused ? 'blocked' : 'denied';
    await this.writeRefusal(name, refusal);
    return refusal;
  }

  async isLocationPrecise(): Promise<boolean> {
    return (await check(FINE_LOCATION)) === 'granted';
  }

  private async readRefusal(name: PermissionName): Promise<Refusal | null> {
    const key = buildStorageKey(name);
    const value = await this.storage.getItem(key).catch(() => null);
    return value as Refusal | null;
  }

  /** A storage failure is ignored: it only costs one more request. */
  private async writeRefusal(
    name: PermissionName,
    refusal: Refusal | null,
  ): Promise<void> {
    const key = buildStorageKey(name);
    const write =
      refusal === null
        ? this.storage.removeItem(key)
        : this.storage.setItem(key, refusal);
    await write.catch(() => undefined);
  }
}
