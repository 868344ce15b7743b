import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { clsx } from 'clsx';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldGroupProps {
  label: string;
  error?: string;
  className?: string;
}

/** A label and an error around controls that are not a text input. */
export function FieldGroup({
  label,
  error,
  className,
  children,
}: PropsWithChildren<FieldGroupProps>): ReactNode {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant='label' color='muted'>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}
