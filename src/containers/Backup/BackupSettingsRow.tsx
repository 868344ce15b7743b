import type { ReactNode } from 'react';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';

export function BackupSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { lastBackupAt } = useSettings();
  const time =
    lastBackupAt && formatter.formatDateTime(Date.parse(lastBackupAt));

  return (
    <ListRow
      icon={Archive}
      title={t('backup.title')}
      subtitle={time ? t('backup.lastBackup', { time }) : t('backup.noBackup')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
