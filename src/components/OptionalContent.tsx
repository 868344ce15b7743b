import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 220;

/** Nonessential content, omitted when enlarged text needs its space. */
export function OptionalContent({ children }: PropsWithChildren): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_SCALED_WINDOW_WIDTH) {
    return null;
  }
  return <View testID='optional-content'>{children}</View>;
}
