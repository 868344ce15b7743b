import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className='h-1 bg-fill'>
      <View className='h-1 bg-tint' style={{ width: `${percent}%` }} />
    </View>
  );
}
