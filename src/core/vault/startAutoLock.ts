import { AUTO_LOCK_TIMEOUT_MS } from '../../constants/durations';
import type { Services } from '../../services/Services';
import type { VaultLock } from './VaultLock';

/**
 * Locks when the app returns from `AUTO_LOCK_TIMEOUT_MS` or more in the
 * background. `inactive` does not count, because a biometric prompt causes it.
 */
export function startAutoLock(
  { appLifecycle, clock }: Pick<Services, 'appLifecycle' | 'clock'>,
  vaultLock: VaultLock,
): void {
  let backgroundStartedAt: number | null = null;

  function isLockRequired(elapsedMs: number): boolean {
    if (elapsedMs < 0) {
      return true;
    }
    // Android's passcode prompt runs with the app in the background.
    return (
      elapsedMs >= AUTO_LOCK_TIMEOUT_MS &&
      !vaultLock.wasAuthenticatedWithin(AUTO_LOCK_TIMEOUT_MS - 1)
    );
  }

  appLifecycle.onStateChange(state => {
    if (state === 'background') {
      backgroundStartedAt ??= clock.getTime();
    }
    if (state === 'active' && backgroundStartedAt !== null) {
      const elapsedMs = clock.getTime() - backgroundStartedAt;
      backgroundStartedAt = null;
      if (isLockRequired(elapsedMs)) {
        vaultLock.lockVault();
      }
    }
  });
}
