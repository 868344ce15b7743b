import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';

/** A surface that draws a divider between its direct children. */
export function Card({
  children,
  className,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      className={clsx('overflow-hidden rounded-card bg-surface', className)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className='h-px bg-fill' />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
