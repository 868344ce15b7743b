import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;

/** Returns the style that keeps content above the home indicator. */
export function useBottomPadding(): { paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  return { paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) };
}
