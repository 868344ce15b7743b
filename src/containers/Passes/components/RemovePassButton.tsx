import { useState, type ReactNode } from 'react';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { saveOrShowError } from '../../../components/toast';
import { deleteReceivedPass } from '../../../core/passes/receivedPasses';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useRuntime';

interface RemovePassButtonProps {
  receivedPassId: string;
  label: string;
}

/** Deletes a received pass's link from this phone and closes the viewer. */
export function RemovePassButton({
  receivedPassId,
  label,
}: RemovePassButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { vault } = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmRemoval(): Promise<void> {
    if (
      await saveOrShowError(() => deleteReceivedPass(vault, receivedPassId))
    ) {
      setIsSheetOpen(false);
      navigation.goBack();
    }
  }

  return (
    <>
      <Button
        label={t('passes.viewer.removal.action')}
        variant='dangerPlain'
        size='medium'
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        isDestructive
        icon={Trash2}
        title={t('passes.viewer.removal.title', { label })}
        message={t('passes.viewer.removal.message')}
        confirmLabel={t('passes.viewer.removal.confirm')}
        cancelLabel={t('common.keepIt')}
        onConfirm={confirmRemoval}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
