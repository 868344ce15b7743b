import { AppState } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../services/AppLifecycle';

/** A state that is not known yet counts as `inactive`, which never locks. */
function convertState(state: typeof AppState.currentState): LifecycleState {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getState: () => convertState(AppState.currentState),

  onStateChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(convertState(state)),
    );
    return () => subscription.remove();
  },
};
