import type { ReactNode } from 'react';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import type { DeletionScope } from '../../../core/deleteAllData';
import { UnfinishedSyncError } from '../../../core/sync/deleteSyncedRecords';
import { useSettings } from '../../../hooks/useSettings';

interface DeleteAllSheetProps extends SheetProps {
  scope: DeletionScope;
  isDeleting: boolean;
  error: Error | null;
  onConfirm: () => void;
}

function classifyError(error: Error): 'notStarted' | 'notUploaded' | 'storage' {
  if (error instanceof UnfinishedSyncError) {
    return error.hasDeletedRecords ? 'notUploaded' : 'notStarted';
  }
  return 'storage';
}

export function DeleteAllSheet({
  isOpen,
  onClose,
  scope,
  isDeleting,
  error,
  onConfirm,
}: DeleteAllSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isPlus, lastSyncAt, syncOn } = useSettings();
  const variant = syncOn || lastSyncAt !== null ? scope : 'neverSynced';
  const message = t(`deleteAll.confirmation.${variant}.message`);
  const confirmLabel = t(`deleteAll.confirmation.${variant}.confirm`);
  const failure = error && classifyError(error);

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <IconTile icon={Trash2} tone='danger' />
      <ScreenIntro
        title={t(`deleteAll.confirmation.${variant}.title`)}
        message={isPlus ? `${message} ${t('deleteAll.plusRemains')}` : message}
      />
      {failure && (
        <Banner
          tone='danger'
          title={t(`deleteAll.failures.${failure}.title`)}
          message={t(`deleteAll.failures.${failure}.message`)}
        />
      )}
      <Button
        label={isDeleting ? t('deleteAll.deleting') : confirmLabel}
        variant='danger'
        isLoading={isDeleting}
        onPress={onConfirm}
      />
      <Button
        label={t(failure ? 'common.close' : 'deleteAll.cancel')}
        variant='secondary'
        isDisabled={isDeleting}
        onPress={onClose}
      />
    </Sheet>
  );
}
