import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  iconSize?: number;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  iconSize,
  className,
}: IconButtonProps): ReactNode {
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  return (
    <Pressable
      role='button'
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'h-11.5 w-11.5 items-center justify-center rounded-full active:opacity-60',
        variantClassName,
        className,
      )}>
      <Icon icon={icon} color={color} size={iconSize} />
    </Pressable>
  );
}
