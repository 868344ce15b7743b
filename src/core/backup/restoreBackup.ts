import type { Backup, BackupRecord } from '../../models/backup';
import { enforceFreeLimit } from '../billing/freeLimit';
import type { CoreState } from '../CoreState';
import { recordBackupTime } from './backupSuggestion';
import { planRestore } from './planRestore';

/**
 * Writes the selected items of `planRestore` in one transaction. It plans
 * again, so a record that changed since the preview is not overwritten. Throws
 * `FreeLimitError` only when the vault is not empty.
 */
export function restoreBackup(
  state: Pick<CoreState, 'settings' | 'vault'>,
  backup: Backup,
  selectedKeys: ReadonlySet<string>,
): void {
  const { settings, vault } = state;
  const merged: BackupRecord[] = [];
  const saved: BackupRecord[] = [];
  for (const { key, status, records } of planRestore(vault, backup)) {
    if (selectedKeys.has(key)) {
      // Only a new revision supersedes a tombstone, on synced devices too.
      (status === 'deleted' ? saved : merged).push(...records);
    }
  }

  const isVaultEmpty =
    vault.listRecords('place').length === 0 &&
    vault.listRecords('code').length === 0;
  if (!isVaultEmpty) {
    const addedCodes = [...merged, ...saved].filter(
      ({ type, id }) => type === 'code' && !vault.getRecord(type, id),
    );
    enforceFreeLimit(state, addedCodes.length);
  }

  vault.commitChanges({ merged, saved, photoData: backup.photoData });
  if (isVaultEmpty) {
    recordBackupTime(settings, backup.createdAt);
  }
}
