import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Replaces Android's back action with `onPress` while `isEnabled`. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (isEnabled) {
      return backButton.interceptPress(() => handlePress());
    }
  }, [backButton, isEnabled]);
}
