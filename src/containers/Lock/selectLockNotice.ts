import type { LockState, UnlockFailure } from '../../reducers/lockReducer';

export type LockNoticeName =
  | Exclude<UnlockFailure, 'cancelled' | 'unavailable'>
  | 'noScreenLock'
  | 'passcodeOnly'
  | 'firstRun';

/** Selects the one explanation that the lock screen shows, if any. */
export function selectLockNotice(
  { authenticationMethod, failure }: LockState,
  isFirstRun: boolean,
): LockNoticeName | null {
  if (authenticationMethod === 'none') {
    return 'noScreenLock';
  }
  if (failure && failure !== 'cancelled' && failure !== 'unavailable') {
    return failure;
  }
  if (authenticationMethod === 'passcode') {
    return 'passcodeOnly';
  }
  return isFirstRun ? 'firstRun' : null;
}
