import { useState, type ReactNode } from 'react';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../../components/ConfirmationSheet';
import { IconButton } from '../../../../components/IconButton';

interface RemoveCodeButtonProps {
  codeName: string;
  /** Removing a stored code needs a confirmation. */
  isStored: boolean;
  onRemove: () => void;
}

export function RemoveCodeButton({
  codeName,
  isStored,
  onRemove,
}: RemoveCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash2}
        iconSize={18}
        label={t('placeForm.codes.removal.button', { codeName })}
        variant='plain'
        onPress={isStored ? () => setIsSheetOpen(true) : onRemove}
        className='-mr-3'
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        isDestructive
        icon={Trash2}
        title={t('placeForm.codes.removal.title', { codeName })}
        message={t('placeForm.codes.removal.message')}
        confirmLabel={t('placeForm.codes.removal.confirm')}
        cancelLabel={t('common.keepIt')}
        onConfirm={onRemove}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
