import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/toast';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';

/** Returns the list props for pull to refresh; none while sync is off. */
export function useSyncRefresh(): {
  refreshing?: boolean;
  onRefresh?: () => void;
} {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const { syncOn } = useSettings();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshPlaces(): Promise<void> {
    setIsRefreshing(true);
    const result = await sync.runSync();
    setIsRefreshing(false);
    if (result.outcome === 'failed') {
      showErrorToast(t(`sync.failures.${result.failure}.title`));
    }
  }

  return syncOn ? { refreshing: isRefreshing, onRefresh: refreshPlaces } : {};
}
