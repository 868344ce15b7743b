import { useRuntime } from '../../../hooks/useRuntime';
import { useStoreValue } from '../../../hooks/useStoreValue';

export function useIsFirstRun(): boolean {
  const { vault, vaultLock } = useRuntime();

  function getValue(): boolean {
    try {
      return vaultLock.isFirstRun();
    } catch {
      // The unlock attempt meets the same database error and reports it.
      return false;
    }
  }

  return useStoreValue({ getValue, subscribe: vault.subscribe });
}
