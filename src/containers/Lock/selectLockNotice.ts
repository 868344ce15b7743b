import {
  isRecoveryFailure,
  type LockState,
  type RecoveryFailure,
  type UnlockFailure,
} from '../../reducers/lockReducer';

export type LockNoticeName =
  | Exclude<UnlockFailure, 'cancelled' | RecoveryFailure>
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
  if (failure && failure !== 'cancelled' && !isRecoveryFailure(failure)) {
    return failure;
  }
  if (authenticationMethod === 'passcode') {
    return 'passcodeOnly';
  }
  return isFirstRun ? 'firstRun' : null;
}
