import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { useToastClearance } from '../hooks/useToastClearance';

const PADDING_ABOVE_KEYBOARD = 12;

interface ScreenFooterProps {
  /** Replaces the top border, for example with a progress bar. */
  divider?: ReactNode;
  /** Omits the fill and the divider, for a tinted screen. */
  isTransparent?: boolean;
}

/** Holds a screen's main buttons and stays above the keyboard. */
export function ScreenFooter({
  divider = <View className='h-px bg-border' />,
  isTransparent = false,
  children,
}: PropsWithChildren<ScreenFooterProps>): ReactNode {
  const bottomPadding = useBottomPadding();
  const handleLayout = useToastClearance();
  return (
    <KeyboardStickyView
      offset={{ opened: bottomPadding.paddingBottom - PADDING_ABOVE_KEYBOARD }}>
      <View
        className={isTransparent ? 'bg-transparent' : 'bg-surface'}
        style={bottomPadding}
        onLayout={handleLayout}>
        {!isTransparent && divider}
        <View className='gap-2 px-4 pt-3.5'>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
