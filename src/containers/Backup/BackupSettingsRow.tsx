import type { ReactNode } from 'react';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLastBackupText } from './hooks/useLastBackupText';

export function BackupSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastBackupText = useLastBackupText();
  return (
    <ListRow
      icon={Archive}
      title={t('backup.title')}
      subtitle={lastBackupText}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
