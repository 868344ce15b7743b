import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/toast';
import { KeychainError } from '../services/Keychain';
import { useRuntime } from './useRuntime';

/** Each function resolves whether it succeeded, and explains a failure. */
interface Authentication {
  /** Always prompts. */
  authenticateUser: (promptTitle: string) => Promise<boolean>;
  /** Prompts only when the last successful prompt is over 60 s old. */
  ensureRecentAuthentication: (promptTitle: string) => Promise<boolean>;
}

export function useAuthentication(): Authentication {
  const { t } = useTranslation();
  const { vaultLock } = useRuntime();

  return useMemo(() => {
    async function reportResult(attempt: Promise<void>): Promise<boolean> {
      try {
        await attempt;
        return true;
      } catch (error) {
        const reason =
          error instanceof KeychainError ? error.reason : 'unavailable';
        if (reason !== 'cancelled') {
          showErrorToast(t(`lock.promptErrors.${reason}`));
        }
        return false;
      }
    }

    return {
      authenticateUser: promptTitle =>
        reportResult(vaultLock.authenticateUser(promptTitle)),
      ensureRecentAuthentication: promptTitle =>
        reportResult(vaultLock.ensureRecentAuthentication(promptTitle)),
    };
  }, [t, vaultLock]);
}
