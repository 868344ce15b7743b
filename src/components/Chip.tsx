import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  isSelected?: boolean;
}

/** Its vertical padding completes the 44 pt target, so rows need no gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected = false,
}: ChipProps): ReactNode {
  const color = isSelected ? 'background' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className='max-w-full py-1 active:opacity-60'>
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected
            ? 'border-foreground bg-foreground'
            : 'border-border bg-surface',
        )}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant='label' color={color} className='shrink'>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
