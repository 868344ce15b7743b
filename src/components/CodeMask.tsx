import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A mask is always four dots, so that it does not disclose a code's length. */
export const MASK_DOT_INDEXES = [0, 1, 2, 3];

export function CodeMask(): ReactNode {
  return (
    <View aria-hidden className='flex-row gap-1'>
      {MASK_DOT_INDEXES.map(index => (
        <View key={index} className='h-2 w-2 rounded-full bg-muted' />
      ))}
    </View>
  );
}
