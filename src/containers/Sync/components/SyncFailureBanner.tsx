import type { ReactNode } from 'react';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { showErrorToast } from '../../../components/toast';
import { enableSyncWithStoredSecret } from '../../../core/sync/syncSetup';
import type { SyncFailure } from '../../../core/sync/syncStatus';
import { useAuthentication } from '../../../hooks/useAuthentication';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';

export function SyncFailureBanner({
  failure,
}: {
  failure: SyncFailure;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const runtime = useRuntime();
  const { authenticateUser } = useAuthentication();
  const acceptLabel = t('sync.failures.changedKey.action');

  async function acceptChangedKey(): Promise<void> {
    if (await authenticateUser(acceptLabel)) {
      await enableSyncWithStoredSecret(services, runtime).catch(() =>
        showErrorToast(t('sync.enableFailed')),
      );
    }
  }

  return (
    <Banner
      tone={failure === 'offline' ? 'neutral' : 'warning'}
      icon={failure === 'offline' ? CloudOff : undefined}
      title={t(`sync.failures.${failure}.title`)}
      message={t(`sync.failures.${failure}.message`)}
      actions={
        failure === 'changedKey'
          ? [{ label: acceptLabel, onPress: acceptChangedKey }]
          : []
      }
    />
  );
}
