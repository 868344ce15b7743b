import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Decorative, along its parent's bottom edge; the status has the percentage. */
export function SyncProgressBar({ percent }: { percent: number }): ReactNode {
  return (
    <View
      aria-hidden
      className='absolute bottom-0 left-0 h-1 bg-tint'
      style={{ width: `${percent}%` }}
    />
  );
}
