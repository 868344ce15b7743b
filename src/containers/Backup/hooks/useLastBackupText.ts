import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { useSettings } from '../../../hooks/useSettings';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { lastBackupAt } = useSettings();
  if (lastBackupAt === null) {
    return t('backup.noBackup');
  }
  const time = formatter.formatDateTime(Date.parse(lastBackupAt));
  return t('backup.lastBackup', { time });
}
