import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../src/constants/durations';
import { useStoreValue } from '../../src/hooks/useStoreValue';
import type { FakeClock } from '../fakes/FakeClock';

/** Returns the phone's wall-clock time, also while the app is not running. */
export function usePhoneTime(clock: FakeClock): number {
  const [hostTime, setHostTime] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setHostTime(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, []);
  return hostTime + useStoreValue(clock.offsetMs);
}
