import { useEffect, useEffectEvent, useState } from 'react';

import { SECOND_MS } from '../../../constants/durations';
import { isFixUsable } from '../../../core/location/isFixUsable';
import { useLifecycleState } from '../../../hooks/useLifecycleState';
import { useServices } from '../../../hooks/useServices';
import type { LocationFix } from '../../../models/coordinates';

const SEARCH_TIMEOUT_MS = 15 * SECOND_MS;
/** The system can start a watch with a cached fix from another location. */
const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const ANY_FIX = { maxAgeMs: MAX_FIX_AGE_MS, maxAccuracyM: Infinity };
const PRECISE_FIX = { maxAgeMs: MAX_FIX_AGE_MS, maxAccuracyM: 20 };

type SearchStatus = 'idle' | 'searching' | 'timedOut';

interface FixSearchOptions {
  shouldStartOnMount: boolean;
  /** A started search waits, with its timeout, until this is true. */
  canLocate: boolean;
  /** Called with each fix that is more accurate than the previous ones. */
  onFix: (fix: LocationFix, isPrecise: boolean) => void;
}

export interface FixSearch {
  status: SearchStatus;
  /** The most accurate fix of the latest search. */
  bestFix: LocationFix | null;
  startSearch: () => void;
  stopSearch: () => void;
}

/** Watches the location until a precise fix, a timeout or `stopSearch`. */
export function useFixSearch({
  shouldStartOnMount,
  canLocate,
  onFix,
}: FixSearchOptions): FixSearch {
  const { clock, location } = useServices();
  const isForeground = useLifecycleState() !== 'background';
  const [bestFix, setBestFix] = useState<LocationFix | null>(null);
  const [status, setStatus] = useState<SearchStatus>(
    shouldStartOnMount ? 'searching' : 'idle',
  );
  const isWatching = status === 'searching' && canLocate && isForeground;

  const handleFix = useEffectEvent((fix: LocationFix) => {
    const now = clock.getTime();
    const isBetter = bestFix === null || fix.accuracyM < bestFix.accuracyM;
    if (!isWatching || !isBetter || !isFixUsable(fix, ANY_FIX, now)) {
      return;
    }
    const isPrecise = isFixUsable(fix, PRECISE_FIX, now);
    setBestFix(fix);
    if (isPrecise) {
      setStatus('idle');
    }
    onFix(fix, isPrecise);
  });

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    const stopWatching = location.watchFixes(fix => handleFix(fix));
    const cancelTimer = clock.startTimer(SEARCH_TIMEOUT_MS, () =>
      setStatus('timedOut'),
    );
    return () => {
      stopWatching();
      cancelTimer();
    };
  }, [clock, isWatching, location]);

  return {
    status: canLocate ? status : 'idle',
    bestFix,
    startSearch: () => {
      setBestFix(null);
      setStatus('searching');
    },
    stopSearch: () => setStatus('idle'),
  };
}
