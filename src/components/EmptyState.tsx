import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CardIllustration } from './CardIllustration';
import { Text } from './Text';

const MAX_COMPACT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Selects the gray illustration, for an error or a missing result. */
  icon?: LucideIcon;
}

/** An illustrated empty or error state. `children` are its buttons. */
export function EmptyState({
  title,
  message,
  icon,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const isCompact = useSafeAreaFrame().height <= MAX_COMPACT_WINDOW_HEIGHT;
  return (
    <View className='grow items-center justify-center px-3 pb-10'>
      <View className={clsx(isCompact ? '-my-15 scale-50' : 'scale-100')}>
        <CardIllustration icon={icon} />
      </View>
      <Text
        role='heading'
        variant='heading'
        className='mt-3 max-w-full text-center'>
        {title}
      </Text>
      <Text color='muted' className='mt-1 max-w-full text-center'>
        {message}
      </Text>
      {children ? (
        <View className='mt-6 gap-2.5 self-stretch'>{children}</View>
      ) : null}
    </View>
  );
}
