import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** Fills a screen's body while its content loads. */
export function LoadingState({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View
      accessible
      aria-busy
      className='flex-1 items-center justify-center gap-3 px-4 pb-14'>
      <Spinner size='large' />
      <Text color='muted' className='text-center'>
        {message}
      </Text>
    </View>
  );
}
