import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FILL_CLASSES = {
  background: 'bg-background',
  surface: 'bg-surface',
  tint: 'bg-tint',
  black: 'bg-black',
};

/** The root of a screen. Its footer or scroll view adds the bottom inset. */
export function Screen({
  fill = 'background',
  children,
}: PropsWithChildren<{ fill?: keyof typeof FILL_CLASSES }>): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className={clsx('flex-1 overflow-hidden', FILL_CLASSES[fill])}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}
