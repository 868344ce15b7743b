import { useEffect, useState } from 'react';

import { REVEAL_TIMEOUT_MS } from '../constants/durations';
import { useServices } from './useServices';

/**
 * Holds the time at which revealed codes are masked. It becomes null at that
 * time, and when the app goes to the background.
 */
export function useRevealDeadline(
  initialDeadline: number | null = null,
): [number | null, (deadline: number | null) => void] {
  const { appLifecycle, clock } = useServices();
  const [deadline, setDeadline] = useState(initialDeadline);

  useEffect(() => {
    if (deadline === null) {
      return;
    }
    const delayMs = Math.min(deadline - clock.getTime(), REVEAL_TIMEOUT_MS);
    const cancelTimer = clock.startTimer(delayMs, () => setDeadline(null));
    const unsubscribe = appLifecycle.onStateChange(state => {
      if (state === 'background') {
        setDeadline(null);
      }
    });
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appLifecycle, clock, deadline]);

  return [deadline, setDeadline];
}
