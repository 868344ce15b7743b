import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { pickBackupFile } from '../../../core/backup/pickBackupFile';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import type { FileContent } from '../../../services/Files';
import { describeFileError } from '../backupText';

interface FileStepProps {
  /** Receives null when the user cancels the picker. */
  onPicked: (file: FileContent | null) => void;
}

export function FileStep({ onPicked }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onPicked(await pickBackupFile(files)),
  });
  const errorMessage = error ? describeFileError(error) : undefined;
  useAnnouncement(errorMessage);

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={error ? FileX : undefined}
          title={t(error ? 'backup.errors.title' : 'backup.restore.introTitle')}
          message={errorMessage ?? t('backup.restore.introMessage')}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('backup.restore.chooseFile')}
          icon={FolderOpen}
          isLoading={isPending}
          onPress={mutate}
        />
      </ScreenFooter>
    </>
  );
}
