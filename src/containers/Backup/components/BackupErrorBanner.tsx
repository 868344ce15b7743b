import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { getErrorReason, MAX_BACKUP_MEGABYTE_COUNT } from '../backupText';

interface BackupErrorBannerProps {
  error: Error;
  onSaveWithoutPhotos: () => void;
}

export function BackupErrorBanner({
  error,
  onSaveWithoutPhotos,
}: BackupErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (getErrorReason(error) !== 'tooLarge') {
    return (
      <Banner
        tone='danger'
        title={t('backup.failedTitle')}
        message={t('backup.failedMessage')}
      />
    );
  }
  return (
    <Banner
      tone='danger'
      title={t('backup.tooLargeTitle')}
      message={t('backup.tooLargeMessage', {
        megabyteCount: MAX_BACKUP_MEGABYTE_COUNT,
      })}
      actions={[
        { label: t('backup.saveWithoutPhotos'), onPress: onSaveWithoutPhotos },
      ]}
    />
  );
}
