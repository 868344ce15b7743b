import type { Services } from '../../services/Services';

export type LocationAccess =
  'undetermined' | 'denied' | 'blocked' | 'off' | 'approximate' | 'precise';

/** Resolves the first obstacle to a precise fix, or `precise` without one. */
export async function getLocationAccess({
  location,
  permissions,
}: Pick<Services, 'location' | 'permissions'>): Promise<LocationAccess> {
  // iOS reports every location permission as refused while the switch is off.
  if (!(await location.isEnabled())) {
    return 'off';
  }
  const status = await permissions.getStatus('location');
  if (status !== 'granted') {
    return status;
  }
  return (await permissions.isLocationPrecise()) ? 'precise' : 'approximate';
}
