import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

export function useInterval(intervalMs: number, onTick: () => void): void {
  const { clock } = useServices();
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    let cancelTimer = clock.startTimer(intervalMs, function runTick() {
      cancelTimer = clock.startTimer(intervalMs, runTick);
      handleTick();
    });
    return () => cancelTimer();
  }, [clock, intervalMs]);
}
