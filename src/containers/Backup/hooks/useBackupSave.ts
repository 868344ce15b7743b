import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  saveBackup,
  type SaveBackupOptions,
  type SavedBackup,
} from '../../../core/backup/saveBackup';
import { useAuthentication } from '../../../hooks/useAuthentication';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { useProgress } from './useProgress';

interface BackupSave {
  /** Prompts, encrypts the vault and opens the file picker. */
  startBackup: (options: SaveBackupOptions) => void;
  isPending: boolean;
  percent: number;
  error: Error | null;
}

export function useBackupSave(
  onSaved: (savedBackup: SavedBackup) => void,
): BackupSave {
  const { t } = useTranslation();
  const services = useServices();
  const runtime = useRuntime();
  const { authenticateUser } = useAuthentication();
  const { percent, reportProgress } = useProgress();

  const { mutate, isPending, error } = useMutation({
    async mutationFn(options: SaveBackupOptions) {
      if (!(await authenticateUser(t('backup.promptTitle')))) {
        return;
      }
      const savedBackup = await saveBackup(services, runtime, {
        ...options,
        onProgress: reportProgress,
      });
      if (savedBackup !== null) {
        onSaved(savedBackup);
      }
    },
  });

  return { startBackup: mutate, isPending, percent, error };
}
