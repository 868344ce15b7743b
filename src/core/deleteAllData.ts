import { DEFAULT_SETTINGS } from '../models/settings';
import type { Runtime } from './Runtime';
import { deleteSyncedRecords } from './sync/deleteSyncedRecords';

export type DeletionScope = 'thisPhone' | 'everyDevice';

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
  if (scope === 'everyDevice') {
    await deleteSyncedRecords(runtime);
  }
  await passes.revokeAllPasses();

  const { iconId, isPlus } = settings.getValue();
  await settings.updateSettings({ ...DEFAULT_SETTINGS, iconId, isPlus });
  await sync.queue.removeAllIds();
  await vaultLock.deleteVault();
}
