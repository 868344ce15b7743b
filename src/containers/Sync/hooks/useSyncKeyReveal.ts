import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/toast';
import { REVEAL_TIMEOUT_MS } from '../../../constants/durations';
import { formatSyncKey } from '../../../core/sync/syncKey';
import { useAuthentication } from '../../../hooks/useAuthentication';
import { useRevealDeadline } from '../../../hooks/useRevealDeadline';
import { useServices } from '../../../hooks/useServices';

interface SyncKeyReveal {
  /** Null while the key is masked. */
  revealed: { groups: string[]; deadline: number } | null;
  revealKey: () => Promise<void>;
  hideKey: () => void;
}

export function useSyncKeyReveal(): SyncKeyReveal {
  const { t } = useTranslation();
  const { clock, cryptography, syncedKeychain } = useServices();
  const { authenticateUser } = useAuthentication();
  const [deadline, setDeadline] = useRevealDeadline();
  const [groups, setGroups] = useState<string[]>([]);

  useEffect(() => {
    if (deadline === null) {
      setGroups([]);
    }
  }, [deadline]);

  async function revealKey(): Promise<void> {
    if (!(await authenticateUser(t('sync.key.promptTitle')))) {
      return;
    }
    const secret = await syncedKeychain.readSyncSecret().catch(() => null);
    if (secret === null) {
      showErrorToast(t('sync.key.readFailed'));
      return;
    }
    setGroups(formatSyncKey(cryptography, secret));
    setDeadline(clock.getTime() + REVEAL_TIMEOUT_MS);
  }

  return {
    revealed: deadline === null ? null : { groups, deadline },
    revealKey,
    hideKey: () => setDeadline(null),
  };
}
