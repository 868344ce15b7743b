import { useEffect } from 'react';

import { useLifecycleState } from '../../../hooks/useLifecycleState';
import { useLock } from '../../../reducers/LockProvider';

/** Starts the prompt once per lock, as soon as the app is active. */
export function useAutoPrompt(isFirstRun: boolean): void {
  const { authenticationMethod, isAutoPromptAllowed, unlockApp } = useLock();
  const isActive = useLifecycleState() === 'active';
  const canPrompt =
    authenticationMethod !== null && authenticationMethod !== 'none';
  const shouldPrompt =
    isAutoPromptAllowed && isActive && canPrompt && !isFirstRun;

  useEffect(() => {
    if (shouldPrompt) {
      unlockApp();
    }
  }, [shouldPrompt, unlockApp]);
}
