import { useState } from 'react';

import { SECOND_MS } from '../constants/durations';
import { useInterval } from './useInterval';
import { useServices } from './useServices';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the time in epoch milliseconds, updated every `intervalMs`. */
export function useCurrentTime(
  intervalMs: number = DEFAULT_INTERVAL_MS,
): number {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());

  useInterval(intervalMs, () => setTime(clock.getTime()));

  return time;
}
