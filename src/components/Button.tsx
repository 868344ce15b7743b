import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactNode {
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  const isLarge = size === 'large';

  return (
    <Pressable
      role='button'
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        isLarge ? 'min-h-13.5 px-6' : 'min-h-11.5 px-4',
        isDisabled && 'opacity-40',
        variantClassName,
        className,
      )}>
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <Text
        variant={isLarge ? 'rowTitle' : 'control'}
        color={color}
        className='shrink text-center'>
        {label}
      </Text>
    </Pressable>
  );
}
