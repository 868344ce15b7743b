import { useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { showErrorToast, showSuccessToast } from '../../components/toast';
import { restoreBackup } from '../../core/backup/restoreBackup';
import { startOver } from '../../core/startOver';
import { waitUntilUnlocked } from '../../core/vault/waitUntilUnlocked';
import { useBackButton } from '../../hooks/useBackButton';
import { useRuntime } from '../../hooks/useRuntime';
import { useLock } from '../../reducers/LockProvider';
import { useTheme } from '../../reducers/ThemeProvider';
import { RestoreFlow, type RestoreRequest } from './components/RestoreFlow';

/** Restores into a new vault. It renders while locked, outside the navigator. */
export default function KeyLossRestoreScreen({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const runtime = useRuntime();
  const { unlockApp } = useLock();
  const [request, setRequest] = useState<RestoreRequest | null>(null);

  // `startOver` unmounts this screen. The mutation continues, and after a
  // cancelled prompt it waits for an unlock from the lock screen.
  const restore = useMutation({
    async mutationFn({ backup, selectedKeys }: RestoreRequest) {
      await startOver(runtime);
      await unlockApp();
      await waitUntilUnlocked(runtime.vault);
      restoreBackup(runtime, backup, selectedKeys);
    },
    onSuccess: () => showSuccessToast(t('backup.restore.done')),
    onError: () => showErrorToast(t('backup.restore.failed')),
  });

  useBackButton(true, onClose);

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RestoreFlow onConfirm={setRequest} onClose={onClose} />
      <ConfirmationSheet
        isOpen={request !== null}
        isLoading={restore.isPending}
        icon={ArchiveRestore}
        title={t('backup.restore.keyLossTitle')}
        message={t('backup.restore.keyLossMessage')}
        confirmLabel={t('backup.restore.title')}
        cancelLabel={t('common.cancel')}
        onConfirm={() => request && restore.mutate(request)}
        onClose={() => setRequest(null)}
      />
    </>
  );
}
