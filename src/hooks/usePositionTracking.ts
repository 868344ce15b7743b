import { useEffect } from 'react';

import { useLock } from '../reducers/LockProvider';
import { useLifecycleState } from './useLifecycleState';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';
import { useServices } from './useServices';

/** Feeds `runtime.position` while the app is in use. It never prompts. */
export function usePositionTracking(isEnabled: boolean): void {
  const { location } = useServices();
  const { position } = useRuntime();
  const isGranted = usePermission('location').status === 'granted';
  const isForeground = useLifecycleState() !== 'background';
  const isUnlocked = useLock().status === 'unlocked';
  const isTracking = isEnabled && isGranted && isForeground && isUnlocked;

  useEffect(() => {
    if (isTracking) {
      return location.watchFixes(fix => position.setValue(fix));
    }
  }, [isTracking, location, position]);
}
