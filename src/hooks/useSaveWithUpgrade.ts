import { FreeLimitError } from '../core/billing/freeLimit';
import { waitUntilUnlocked } from '../core/vault/waitUntilUnlocked';
import { useAppNavigation } from './useAppNavigation';
import { useRuntime } from './useRuntime';

/**
 * Runs `saveChanges`. On `FreeLimitError` it opens Upgrade, and runs it again
 * after a purchase. Resolves whether it saved; other errors reject.
 */
type SaveWithUpgrade = (
  saveChanges: () => void,
  onUpgradeOpen?: () => void,
) => Promise<boolean>;

export function useSaveWithUpgrade(): SaveWithUpgrade {
  const navigation = useAppNavigation();
  const { settings, vault } = useRuntime();

  function showUpgradeUntilClosed(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate('Upgrade', { hasPendingSave: true });
    });
  }

  return async (saveChanges, onUpgradeOpen) => {
    try {
      saveChanges();
      return true;
    } catch (error) {
      if (!(error instanceof FreeLimitError)) {
        throw error;
      }
    }

    onUpgradeOpen?.();
    await showUpgradeUntilClosed();
    if (!settings.getValue().isPlus) {
      return false;
    }
    await waitUntilUnlocked(vault);
    saveChanges();
    return true;
  };
}
