import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';

const SHAPE_CLASSES = {
  // Yoga's rounding can wrap the last of five cells of exactly 20%.
  circle: { cell: 'w-[19.9%] p-1', outline: 'rounded-full' },
  square: { cell: 'w-1/4 p-0.5', outline: 'rounded-code-card' },
};

interface SwatchProps {
  label: string;
  shape: keyof typeof SHAPE_CLASSES;
  isSelected: boolean;
  /** Not called while the swatch is selected. */
  onSelect: () => void;
}

export function SwatchGrid({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className='flex-row flex-wrap rounded-card bg-surface p-2.5'>
      {children}
    </View>
  );
}

/** A radio button that outlines `children` while it is selected. */
export function Swatch({
  label,
  shape,
  isSelected,
  onSelect,
  children,
}: PropsWithChildren<SwatchProps>): ReactNode {
  const classes = SHAPE_CLASSES[shape];
  return (
    <Pressable
      role='radio'
      aria-label={label}
      aria-checked={isSelected}
      onPress={isSelected ? undefined : onSelect}
      className={clsx('aspect-square active:opacity-60', classes.cell)}>
      <View
        className={clsx(
          'flex-1 border-2 p-1',
          classes.outline,
          isSelected ? 'border-foreground' : 'border-transparent',
        )}>
        {children}
      </View>
    </Pressable>
  );
}
