import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';

export interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list whose rows together look like a `Card`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<CardSegmentProps>): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden border-fill bg-surface',
        isFirst ? 'rounded-t-card' : 'border-t',
        isLast && 'rounded-b-card',
      )}>
      {children}
    </View>
  );
}
