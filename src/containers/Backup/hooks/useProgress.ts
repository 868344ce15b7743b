import { useRef, useState } from 'react';

import type { ProgressListener } from '../../../core/backup/backupSections';
import { useServices } from '../../../hooks/useServices';

const PERCENT_STEP = 5;

interface Progress {
  percent: number;
  /** Waits for a timer whenever `percent` changes, so that React can render. */
  reportProgress: ProgressListener;
}

export function useProgress(): Progress {
  const { clock } = useServices();
  const [percent, setPercent] = useState(0);
  const lastPercent = useRef(0);

  async function reportProgress(fraction: number): Promise<void> {
    const nextPercent =
      Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP;
    if (fraction === 0 || nextPercent !== lastPercent.current) {
      lastPercent.current = nextPercent;
      setPercent(nextPercent);
      await new Promise<void>(resolve => clock.startTimer(0, resolve));
    }
  }

  return { percent, reportProgress };
}
