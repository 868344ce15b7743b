import { useEffect, useRef, useState } from 'react';

import { TRANSITION_TIMING } from '../styles/motion';

interface FocusWithin {
  hasFocus: boolean;
  /** For each element of the group, or a view to which its events bubble. */
  focusHandlers: { onFocus: () => void; onBlur: () => void };
}

/**
 * Tracks whether a group of elements has focus. A blur applies after a delay,
 * so that `hasFocus` stays true while focus moves within the group.
 */
export function useFocusWithin(): FocusWithin {
  const [hasFocus, setHasFocus] = useState(false);
  const blurTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(blurTimeout.current), []);

  function handleFocus(): void {
    clearTimeout(blurTimeout.current);
    setHasFocus(true);
  }

  function handleBlur(): void {
    clearTimeout(blurTimeout.current);
    blurTimeout.current = setTimeout(
      () => setHasFocus(false),
      TRANSITION_TIMING.duration,
    );
  }

  return {
    hasFocus,
    focusHandlers: { onFocus: handleFocus, onBlur: handleBlur },
  };
}
