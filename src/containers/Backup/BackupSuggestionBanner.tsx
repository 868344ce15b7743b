import type { ReactNode } from 'react';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { isBackupSuggested } from '../../core/backup/backupSuggestion';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { useStoreValue } from '../../hooks/useStoreValue';

export function BackupSuggestionBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const { vault } = useRuntime();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const isSuggested = useStoreValue({
    getValue: () => isBackupSuggested(vault, settings, clock.getTime()),
    subscribe: vault.subscribe,
  });

  function dismissSuggestion(): void {
    updateSettings({
      backupSuggestionDismissedAt: new Date(clock.getTime()).toISOString(),
    });
  }

  if (!isSuggested) {
    return null;
  }
  return (
    <Banner
      tone='tint'
      icon={Archive}
      title={t(
        settings.lastBackupAt === null
          ? 'backup.suggestion.firstTitle'
          : 'backup.suggestion.outdatedTitle',
      )}
      message={t('backup.suggestion.message')}
      actions={[
        {
          label: t('backup.suggestion.action'),
          onPress: () => navigation.navigate('Backup'),
        },
        { label: t('common.notNow'), onPress: dismissSuggestion },
      ]}
    />
  );
}
