import { useTranslation } from 'react-i18next';

import {
  selectSyncStatus,
  type SyncStatus,
} from '../../../core/sync/syncStatus';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSettings } from '../../../hooks/useSettings';
import { useStoreValue } from '../../../hooks/useStoreValue';

/** Returns the current status and its one-line description. */
export function useSyncStatus(): SyncStatus & { label: string } {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sync } = useRuntime();
  const status = selectSyncStatus(
    useSettings(),
    useStoreValue(sync.activity),
    useStoreValue(sync.queue.changeCount),
  );

  function getLabel(): string {
    switch (status.phase) {
      case 'syncing':
        return status.progress.transferCount === 0
          ? t('sync.status.syncing')
          : t('sync.status.progress', { percent: status.progress.percent });
      case 'pending':
        return status.changeCount === 0
          ? t('sync.status.pending')
          : t('sync.status.pendingChanges', { count: status.changeCount });
      case 'synced':
        return t('sync.status.synced', {
          time: formatter.formatDateTime(Date.parse(status.lastSyncAt)),
        });
      default:
        return t(`sync.status.${status.phase}`);
    }
  }

  return { ...status, label: getLabel() };
}
