import { DEFAULT_SETTINGS } from '../models/settings';
import type { Runtime } from './Runtime';
import { deleteSyncedRecords } from './sync/deleteSyncedRecords';
import { SYNCED_TYPES } from './sync/remoteId';

export type DeletionScope = 'thisPhone' | 'everyDevice';

/** True after an attempt that uploaded its tombstones and turned sync off. */
function areSyncedRecordsDeleted({
  settings,
  vault,
}: Pick<Runtime, 'settings' | 'vault'>): boolean {
  return (
    !settings.getValue().syncOn &&
    vault.isUnlocked() &&
    SYNCED_TYPES.every(type => vault.listRecords(type).length === 0)
  );
}

/**
 * Erases this phone, except for Plus and the app icon. Reminders and companions
 * follow from the vault's `cleared` event. The vault goes last, so that the
 * user can repeat a deletion that failed or was interrupted.
 */
export async function deleteAllData(
  runtime: Pick<
    Runtime,
    'passes' | 'settings' | 'sync' | 'vault' | 'vaultLock'
  >,
  scope: DeletionScope,
): Promise<void> {
  const { passes, settings, sync, vaultLock } = runtime;
  if (scope === 'everyDevice' && !areSyncedRecordsDeleted(runtime)) {
    await deleteSyncedRecords(runtime);
  }
  await passes.revokeAllPasses();

  const { iconId, isPlus } = settings.getValue();
  await settings.updateSettings({ ...DEFAULT_SETTINGS, iconId, isPlus });
  await sync.queue.removeAllIds();
  await vaultLock.deleteVault();
}
