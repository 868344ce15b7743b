import type { ReactNode } from 'react';
import type { LucideIcon } from 'lucide-react-native';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { ScreenIntro } from './ScreenIntro';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends SheetProps {
  icon: LucideIcon;
  title: string;
  /** For a destructive action, names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'tint'} />
      <ScreenIntro title={title} message={message} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant='secondary' onPress={onClose} />
    </Sheet>
  );
}
