import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { ValueStore } from '../core/events/ValueStore';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useStoreValue } from './useStoreValue';

const clearances = new ValueStore<{ height: number }[]>([]);

/**
 * Keeps toasts above a view at the bottom of the focused screen. Returns that
 * view's `onLayout`.
 */
export function useToastClearance(
  isEnabled = true,
): (event: LayoutChangeEvent) => void {
  const isActive = useIsScreenFocused() && isEnabled;
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isActive) {
      const clearance = { height };
      clearances.setValue([...clearances.getValue(), clearance]);
      return () =>
        clearances.setValue(
          clearances.getValue().filter(other => other !== clearance),
        );
    }
  }, [height, isActive]);

  return event => setHeight(event.nativeEvent.layout.height);
}

export function useMaxToastClearance(): number {
  return Math.max(0, ...useStoreValue(clearances).map(({ height }) => height));
}
