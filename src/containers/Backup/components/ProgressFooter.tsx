import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';

interface ProgressFooterProps extends Pick<
  ButtonProps,
  'label' | 'isDisabled' | 'onPress'
> {
  pendingLabel: string;
  isPending: boolean;
  percent: number;
}

/** A footer whose button starts a task, with a progress bar while it runs. */
export function ProgressFooter({
  label,
  pendingLabel,
  isPending,
  percent,
  ...buttonProps
}: ProgressFooterProps): ReactNode {
  const progressBar = (
    <View
      accessible
      role='progressbar'
      aria-label={pendingLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className='h-1 bg-fill'>
      <View className='h-1 bg-tint' style={{ width: `${percent}%` }} />
    </View>
  );

  return (
    <ScreenFooter divider={isPending ? progressBar : undefined}>
      <Button
        label={isPending ? pendingLabel : label}
        isLoading={isPending}
        {...buttonProps}
      />
    </ScreenFooter>
  );
}
