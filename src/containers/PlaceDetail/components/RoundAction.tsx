import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '../../../components/Icon';
import { Text, type TextColor } from '../../../components/Text';

interface RoundActionProps {
  icon: LucideIcon;
  label: string;
  color?: TextColor;
  onPress: () => void;
}

export function RoundAction({
  icon,
  label,
  color,
  onPress,
}: RoundActionProps): ReactNode {
  return (
    <Pressable
      role='button'
      onPress={() => onPress()}
      className='min-w-16 items-center gap-1 active:opacity-60'>
      <View className='h-12 w-12 items-center justify-center rounded-full bg-surface'>
        <Icon icon={icon} color={color} />
      </View>
      <Text variant='badge' color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
