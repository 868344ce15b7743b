import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  badge?: ReactNode;
  actions?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({
  title,
  badge,
  actions,
}: TabHeaderProps): ReactNode {
  return (
    <View className='min-h-15 flex-row flex-wrap content-center items-center gap-x-2 px-4 py-1'>
      <Text role='heading' variant='display'>
        {title}
      </Text>
      {badge}
      <View className='grow flex-row justify-end gap-2'>{actions}</View>
    </View>
  );
}
