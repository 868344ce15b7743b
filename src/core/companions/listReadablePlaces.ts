import type { Place } from '../../models/place';
import type { CoreState } from '../CoreState';

/**
 * Returns undefined while the lock hides the places. A deleted or archived
 * vault is also locked, but it is known to have none.
 */
export function listReadablePlaces({
  vault,
  vaultLock,
}: Pick<CoreState, 'vault' | 'vaultLock'>): Place[] | undefined {
  return vault.isUnlocked() || vaultLock.isFirstRun()
    ? vault.listRecords('place')
    : undefined;
}
