import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { useMaxToastClearance } from '../hooks/useToastClearance';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_MARGIN = 12;
/** Leaves room for a toast above a sheet that fills the screen. */
const MIN_TOP_DISTANCE = 160;

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});

interface ToastPillProps {
  icon: LucideIcon;
  message?: string;
}

function ToastPill({ icon, message }: ToastPillProps): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <View className='mx-4 min-h-11 flex-row items-center gap-2 rounded-sheet bg-foreground px-4.5 py-2.5'>
      <Icon icon={icon} size={17} color='background' />
      <Text variant='control' color='background' className='shrink'>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastPill icon={Check} message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastPill icon={CircleAlert} message={text1} />,
};

/** Shows toasts above the keyboard, the tab bar, a footer or a sheet. */
export function ToastHost(): ReactNode {
  const frame = useSafeAreaFrame();
  const { paddingBottom } = useBottomPadding();
  const clearance = useMaxToastClearance();
  // The library's own keyboard avoidance works on iOS only.
  const keyboardHeight = useKeyboardState(state => state.height);
  const bottom = clamp(
    keyboardHeight + clearance,
    paddingBottom,
    frame.height - MIN_TOP_DISTANCE,
  );

  // The library applies a changed `bottomOffset` only to the next toast.
  return (
    <View style={[styles.container, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        position='bottom'
        avoidKeyboard={false}
        bottomOffset={TOAST_MARGIN}
      />
    </View>
  );
}
