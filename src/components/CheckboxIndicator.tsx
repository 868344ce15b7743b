import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';

export function CheckboxIndicator({
  isChecked,
}: {
  isChecked: boolean;
}): ReactNode {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-small border-2',
        isChecked ? 'border-tint bg-tint' : 'border-muted bg-transparent',
      )}>
      {isChecked && (
        <Icon icon={Check} size={16} color='black' strokeWidth={3} />
      )}
    </View>
  );
}
