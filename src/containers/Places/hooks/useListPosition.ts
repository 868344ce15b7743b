import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

import { SECOND_MS } from '../../../constants/durations';
import { selectListPosition } from '../../../core/location/selectListPosition';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import type { Coordinates } from '../../../models/coordinates';

/** How long after a touch or a scroll the list keeps its order. */
const INTERACTION_TIMEOUT_MS = 3 * SECOND_MS;

interface ListPosition {
  position: Coordinates | null;
  touchHandlers: ViewProps;
  handleScroll: () => void;
}

/** Follows the phone's position, except while the user touches the list. */
export function useListPosition(): ListPosition {
  const { clock } = useServices();
  const { position: latestFix } = useRuntime();
  const [position, setPosition] = useState(() =>
    selectListPosition(null, latestFix.getValue(), clock.getTime()),
  );
  const isTouching = useRef(false);
  const lastInteractionAt = useRef(-Infinity);

  useEffect(
    () =>
      latestFix.subscribe(fix => {
        const now = clock.getTime();
        const idleMs = Math.abs(now - lastInteractionAt.current);
        if (!isTouching.current && idleMs >= INTERACTION_TIMEOUT_MS) {
          setPosition(current => selectListPosition(current, fix, now));
        }
      }),
    [clock, latestFix],
  );

  function recordInteraction(isTouchActive: boolean): void {
    isTouching.current = isTouchActive;
    lastInteractionAt.current = clock.getTime();
  }

  return {
    position,
    touchHandlers: {
      onTouchStart: () => recordInteraction(true),
      onTouchEnd: () => recordInteraction(false),
      onTouchCancel: () => recordInteraction(false),
    },
    handleScroll: () => recordInteraction(isTouching.current),
  };
}
