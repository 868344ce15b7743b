import type {
  AuthenticationMethod,
  KeychainErrorReason,
} from '../services/Keychain';

export type UnlockFailure =
  KeychainErrorReason | 'corruptDatabase' | 'newerDatabase' | 'storage';

export type RecoveryFailure = 'unavailable' | 'corruptDatabase';

export interface LockState {
  status: 'locked' | 'prompting' | 'unlocked';
  failure: UnlockFailure | null;
  /** Null until the keychain has been queried. */
  authenticationMethod: AuthenticationMethod | null;
  /** The prompt starts by itself once per lock. */
  isAutoPromptAllowed: boolean;
  /** Screens mount at the first unlock and stay mounted through later locks. */
  areScreensMounted: boolean;
}

type LockAction =
  | { type: 'methodLoaded'; authenticationMethod: AuthenticationMethod }
  | { type: 'promptStarted' }
  | { type: 'unlockFailed'; failure: UnlockFailure }
  | { type: 'unlocked' }
  | { type: 'locked' }
  | { type: 'cleared' };

export const INITIAL_LOCK_STATE: LockState = {
  status: 'locked',
  failure: null,
  authenticationMethod: null,
  isAutoPromptAllowed: true,
  areScreensMounted: false,
};

/** These failures lead to the recovery screen instead of a notice. */
export function isRecoveryFailure(
  failure: UnlockFailure | null,
): failure is RecoveryFailure {
  return failure === 'unavailable' || failure === 'corruptDatabase';
}

export function lockReducer(state: LockState, action: LockAction): LockState {
  switch (action.type) {
    case 'methodLoaded':
      return { ...state, authenticationMethod: action.authenticationMethod };
    case 'promptStarted':
      return { ...state, status: 'prompting', isAutoPromptAllowed: false };
    case 'unlockFailed':
      return { ...state, status: 'locked', failure: action.failure };
    case 'unlocked':
      return {
        ...state,
        status: 'unlocked',
        failure: null,
        areScreensMounted: true,
      };
    case 'locked':
      return state.status === 'unlocked'
        ? { ...state, status: 'locked', isAutoPromptAllowed: true }
        : state;
    case 'cleared':
      return {
        ...state,
        status: 'locked',
        failure: null,
        isAutoPromptAllowed: false,
        areScreensMounted: false,
      };
  }
}
