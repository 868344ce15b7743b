import { useRef } from 'react';
import type { ViewProps } from 'react-native';

import { SECOND_MS } from '../../../constants/durations';
import { useServices } from '../../../hooks/useServices';

const INTERACTION_TIMEOUT_MS = 3 * SECOND_MS;

interface ListInteraction {
  /** True during a touch, and for 3 s after a touch or a scroll event. */
  isInteracting: () => boolean;
  touchHandlers: ViewProps;
  handleScroll: () => void;
}

export function useListInteraction(): ListInteraction {
  const { clock } = useServices();
  const isTouching = useRef(false);
  const lastInteractionAt = useRef(-Infinity);

  function recordInteraction(isTouchActive: boolean): void {
    isTouching.current = isTouchActive;
    lastInteractionAt.current = clock.getTime();
  }

  function isInteracting(): boolean {
    const idleMs = Math.abs(clock.getTime() - lastInteractionAt.current);
    return isTouching.current || idleMs < INTERACTION_TIMEOUT_MS;
  }

  return {
    isInteracting,
    touchHandlers: {
      onTouchStart: () => recordInteraction(true),
      onTouchEnd: () => recordInteraction(false),
      onTouchCancel: () => recordInteraction(false),
    },
    handleScroll: () => recordInteraction(isTouching.current),
  };
}
