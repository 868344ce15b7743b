import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ScreenIntroProps {
  title: string;
  message?: string;
}

/** A heading and its supporting sentence, at the top of a screen or sheet. */
export function ScreenIntro({ title, message }: ScreenIntroProps): ReactNode {
  return (
    <View className='gap-1 pb-1'>
      <Text role='heading' variant='heading' className='text-left'>
        {title}
      </Text>
      {message ? <Text color='muted'>{message}</Text> : null}
    </View>
  );
}
