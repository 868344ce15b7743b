import type { AppLifecycle } from '../../services/AppLifecycle';
import type { Unsubscribe } from '../../services/Unsubscribe';

/** Reports `active` after `background`, and not after a biometric prompt. */
export function onReturnToForeground(
  appLifecycle: AppLifecycle,
  listener: () => void,
): Unsubscribe {
  let wasInBackground = appLifecycle.getState() === 'background';
  return appLifecycle.onStateChange(state => {
    if (state === 'background') {
      wasInBackground = true;
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      listener();
    }
  });
}
