import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from '../../../../components/Spinner';
import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';

export function LoadingMessage({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View className='flex-1 items-center justify-center gap-3 px-4 pb-20'>
      <Spinner size='large' color='muted' />
      <Text color='muted' className='text-center'>
        {message}
      </Text>
    </View>
  );
}
