import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../../constants/durations';
import type { SyncProgress } from '../../../core/sync/syncStatus';
import { useServices } from '../../../hooks/useServices';

const MIN_TRANSFER_COUNT = 10;
const MIN_DURATION_MS = SECOND_MS;

/** False for the run that follows an ordinary edit, however slow the network. */
export function useIsLongRun(progress: SyncProgress | null): boolean {
  const { clock } = useServices();
  const [hasLasted, setHasLasted] = useState(false);
  const isLarge = (progress?.transferCount ?? 0) >= MIN_TRANSFER_COUNT;

  useEffect(() => {
    if (isLarge) {
      return clock.startTimer(MIN_DURATION_MS, () => setHasLasted(true));
    }
    setHasLasted(false);
  }, [clock, isLarge]);

  return isLarge && hasLasted;
}
