import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useReducer,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { isCorruptionError } from '../core/vault/isCorruptionError';
import { NewerDatabaseError } from '../core/vault/migrateDatabase';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useRuntime } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';
import { KeychainError } from '../services/Keychain';
import {
  INITIAL_LOCK_STATE,
  lockReducer,
  type LockState,
  type UnlockFailure,
} from './lockReducer';

interface Lock extends LockState {
  /** Never rejects; the result appears in `status` and `failure`. */
  unlockApp: () => Promise<void>;
}

const LockContext = createContext<Lock | null>(null);
LockContext.displayName = 'LockContext';

function classifyUnlockError(error: unknown): UnlockFailure {
  if (error instanceof KeychainError) {
    return error.reason;
  }
  if (isCorruptionError(error)) {
    return 'corruptDatabase';
  }
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'storage';
}

export function LockProvider({ children }: PropsWithChildren): ReactNode {
  const { appLifecycle, keychain } = useServices();
  const { vault, vaultLock } = useRuntime();
  const [state, dispatch] = useReducer(lockReducer, INITIAL_LOCK_STATE);

  useEffect(() => {
    const unsubscribe = vault.subscribe(event => {
      if (event.type !== 'committed') {
        dispatch(event);
      }
    });
    // Android can destroy the screens and keep the process.
    return () => {
      unsubscribe();
      vaultLock.lockVault();
    };
  }, [vault, vaultLock]);

  useEffect(() => {
    async function loadMethod(): Promise<void> {
      // After a failed query, the unlock attempt reports the actual error.
      const authenticationMethod = await keychain
        .getAuthenticationMethod()
        .catch(() => 'passcode' as const);
      dispatch({ type: 'methodLoaded', authenticationMethod });
    }

    loadMethod();
    return appLifecycle.onStateChange(lifecycleState => {
      if (lifecycleState === 'active') {
        loadMethod();
      }
    });
  }, [appLifecycle, keychain]);

  const unlockApp = useCallback(async () => {
    dispatch({ type: 'promptStarted' });
    try {
      await vaultLock.unlockVault();
    } catch (error) {
      dispatch({ type: 'unlockFailed', failure: classifyUnlockError(error) });
    }
  }, [vaultLock]);

  const lock = useMemo(() => ({ ...state, unlockApp }), [state, unlockApp]);

  return <LockContext.Provider value={lock}>{children}</LockContext.Provider>;
}

export function useLock(): Lock {
  return useRequiredContext(LockContext);
}
