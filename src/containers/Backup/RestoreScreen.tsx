import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast } from '../../components/toast';
import { restoreBackup } from '../../core/backup/restoreBackup';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveWithUpgrade } from '../../hooks/useSaveWithUpgrade';
import type { ScreenProps } from '../../models/routes';
import { RestoreFlow, type RestoreRequest } from './components/RestoreFlow';

export default function RestoreScreen({
  navigation,
}: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const saveWithUpgrade = useSaveWithUpgrade();
  const restore = useMutation({
    async mutationFn({ backup, selectedKeys }: RestoreRequest) {
      const isSaved = await saveWithUpgrade(() =>
        restoreBackup(runtime, backup, selectedKeys),
      );
      if (isSaved) {
        navigation.popTo('Tabs', { screen: 'Places' });
        showSuccessToast(t('backup.restore.done'));
      }
    },
    onError: () => showErrorToast(t('backup.restore.failed')),
  });

  return <RestoreFlow onConfirm={restore.mutate} onClose={navigation.goBack} />;
}
