import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({ pageCount, pageIndex }: PageDotsProps): ReactNode {
  if (pageCount < 2) {
    return null;
  }
  return (
    <View aria-hidden className='flex-row flex-wrap justify-center gap-1.5'>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-2 w-2 rounded-full',
            index === pageIndex ? 'bg-black' : 'bg-black/25',
          )}
        />
      ))}
    </View>
  );
}
