import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { showErrorToast } from '../../../components/toast';
import { enableSync } from '../../../core/sync/syncSetup';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';

/**
 * Asks before creating a secret, because a new one can replace a secret that
 * the synced keychain has not delivered yet.
 */
export function SyncSetupSheet({
  isOpen,
  onClose,
  onEnterKey,
}: SheetProps & { onEnterKey: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const runtime = useRuntime();
  const setup = useMutation({
    mutationFn: () => enableSync(services, runtime),
    onSuccess: () => onClose(),
    onError: () => showErrorToast(t('sync.enableFailed')),
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <IconTile icon={RefreshCw} tone='tint' />
      <ScreenIntro
        title={t('sync.setup.title')}
        message={t('sync.setup.message')}
      />
      <Button
        label={t('sync.setup.start')}
        isLoading={setup.isPending}
        onPress={setup.mutate}
      />
      <Button
        label={t('sync.join.title')}
        variant='secondary'
        onPress={onEnterKey}
      />
    </Sheet>
  );
}
