import type { PermissionStatus } from '../../services/Permissions';
import type { Services } from '../../services/Services';

/** In the order in which they are requested. */
const REMINDER_PERMISSIONS = [
  'notifications',
  'location',
  'backgroundLocation',
] as const;

export type ReminderPermission = (typeof REMINDER_PERMISSIONS)[number];

export interface Preconditions extends Record<
  ReminderPermission,
  PermissionStatus
> {
  isLocationEnabled: boolean;
  isLocationPrecise: boolean;
}

export type ReminderProblem =
  ReminderPermission | 'locationSwitch' | 'preciseLocation' | 'registration';

export async function readPreconditions({
  location,
  permissions,
}: Pick<Services, 'location' | 'permissions'>): Promise<Preconditions> {
  return {
    notifications: await permissions.getStatus('notifications'),
    location: await permissions.getStatus('location'),
    backgroundLocation: await permissions.getStatus('backgroundLocation'),
    isLocationEnabled: await location.isEnabled(),
    isLocationPrecise: await permissions.isLocationPrecise(),
  };
}

/** Returns the first unmet precondition of background location, if any. */
export function findLocationProblem(
  preconditions: Preconditions,
): 'locationSwitch' | 'location' | 'backgroundLocation' | null {
  if (!preconditions.isLocationEnabled) {
    return 'locationSwitch';
  }
  if (preconditions.location !== 'granted') {
    return 'location';
  }
  return preconditions.backgroundLocation === 'granted'
    ? null
    : 'backgroundLocation';
}

export function canMonitorRegions(preconditions: Preconditions): boolean {
  return (
    findLocationProblem(preconditions) === null &&
    preconditions.isLocationPrecise
  );
}

/** Lists what prevents reminders, in the order in which to fix it. */
export function listProblems(
  preconditions: Preconditions,
  hasRegistrationFailed: boolean,
): ReminderProblem[] {
  const locationProblem = findLocationProblem(preconditions);
  const problems: ReminderProblem[] = locationProblem ? [locationProblem] : [];
  if (
    preconditions.location === 'granted' &&
    !preconditions.isLocationPrecise
  ) {
    problems.push('preciseLocation');
  }
  if (hasRegistrationFailed && canMonitorRegions(preconditions)) {
    problems.push('registration');
  }
  if (preconditions.notifications !== 'granted') {
    problems.push('notifications');
  }
  return problems;
}

/** Lists the missing permissions for which the system would show a prompt. */
export function listRequestablePermissions(
  preconditions: Preconditions,
): ReminderPermission[] {
  return REMINDER_PERMISSIONS.filter(
    name =>
      ['undetermined', 'denied'].includes(preconditions[name]) &&
      (name !== 'backgroundLocation' || preconditions.location === 'granted'),
  );
}
