import { useEffect, useState } from 'react';

import { SECOND_MS } from '../constants/durations';
import { useServices } from './useServices';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the time in epoch milliseconds, updated every `intervalMs`. */
export function useCurrentTime(
  intervalMs: number = DEFAULT_INTERVAL_MS,
): number {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(() => {
    let cancelTimer = clock.startTimer(intervalMs, function updateTime() {
      setTime(clock.getTime());
      cancelTimer = clock.startTimer(intervalMs, updateTime);
    });
    return () => cancelTimer();
  }, [clock, intervalMs]);

  return time;
}
