import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';

import { TabList } from './TabList';
import { Text } from './Text';

const TRACK_CLASS_NAME = 'flex-row flex-wrap rounded-sheet';

interface SegmentedControlProps<Value> {
  /** Tabs are drawn on a white screen, and radios on a gray one. */
  role: 'tab' | 'radio';
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  role,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const segments = values.map(value => {
    const isSelected = value === selectedValue;
    return (
      <Pressable
        key={value}
        role={role}
        aria-selected={role === 'tab' ? isSelected : undefined}
        aria-checked={role === 'radio' ? isSelected : undefined}
        onPress={() => onSelect(value)}
        className='grow p-1 active:opacity-60'>
        <View
          className={clsx(
            'min-h-10 items-center justify-center rounded-full px-2',
            isSelected ? 'bg-tint' : 'bg-transparent',
          )}>
          <Text variant='control' color={isSelected ? 'black' : 'foreground'}>
            {getLabel(value)}
          </Text>
        </View>
      </Pressable>
    );
  });

  return role === 'tab' ? (
    <TabList className={clsx(TRACK_CLASS_NAME, 'bg-field')}>{segments}</TabList>
  ) : (
    <View role='radiogroup' className={clsx(TRACK_CLASS_NAME, 'bg-surface')}>
      {segments}
    </View>
  );
}
