import { useCallback, useSyncExternalStore } from 'react';

import type { LifecycleState } from '../services/AppLifecycle';
import { useServices } from './useServices';

export function useLifecycleState(): LifecycleState {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.onStateChange(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => appLifecycle.getState());
}
