import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { Icon } from './Icon';
import { Text } from './Text';

/** Keeps a toast above the tab bar and above a footer's button. */
const FOOTER_CLEARANCE = 80;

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

export function ToastHost(): ReactNode {
  const { paddingBottom } = useBottomPadding();
  // The library's own keyboard avoidance works on iOS only.
  const keyboardHeight = useKeyboardState(state => state.height);
  return (
    <Toast
      config={TOAST_CONFIG}
      position='bottom'
      avoidKeyboard={false}
      bottomOffset={Math.max(paddingBottom, keyboardHeight) + FOOTER_CLEARANCE}
    />
  );
}
