import type { Permissions } from '../../services/Permissions';

/** One platform's permissions, each independent of the others. */
export type PlatformPermissions = Omit<Permissions, 'openAppSettings'>;
