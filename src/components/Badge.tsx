import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';

import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View className={clsx('max-w-full rounded-full px-2.5 py-1', className)}>
      <Text variant='badge' color={color}>
        {label}
      </Text>
    </View>
  );
}
