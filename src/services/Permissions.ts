export type PermissionName =
  'location' | 'backgroundLocation' | 'notifications' | 'contacts' | 'camera';

/**
 * `undetermined`: never requested. `denied`: refused, and the system would
 * prompt again. `blocked`: only the system settings can grant it.
 */
export type PermissionStatus =
  'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** `backgroundLocation` can be granted only after `location`. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** False when `location` is not granted or is approximate only. */
  isLocationPrecise(): Promise<boolean>;
  openAppSettings(): Promise<void>;
}
