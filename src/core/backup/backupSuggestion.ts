import { DAY_MS } from '../../constants/durations';
import { BACKUP_RECORD_TYPES } from '../../models/backup';
import type { Settings } from '../../models/settings';
import type { SettingsStore } from '../settings/SettingsStore';
import type { Vault } from '../vault/Vault';

/** A change within this time of a dismissal raises no new suggestion. */
const DISMISSAL_DURATION_MS = 30 * DAY_MS;

/** True when sync is off and a record is newer than the last backup. */
export function isBackupSuggested(
  vault: Vault,
  { syncOn, lastBackupAt, backupSuggestionDismissedAt: dismissedAt }: Settings,
): boolean {
  if (syncOn) {
    return false;
  }
  const cutoffTime = Math.max(
    lastBackupAt === null ? 0 : Date.parse(lastBackupAt),
    dismissedAt === null ? 0 : Date.parse(dismissedAt) + DISMISSAL_DURATION_MS,
  );
  const cutoff = new Date(cutoffTime).toISOString();
  return BACKUP_RECORD_TYPES.some(type =>
    vault.listRecords(type).some(record => record.updatedAt > cutoff),
  );
}

/** Never rejects: after a failed write, the suggestion merely stays visible. */
export async function recordBackupTime(
  settings: SettingsStore,
  lastBackupAt: string,
): Promise<void> {
  await settings
    .updateSettings({ lastBackupAt, backupSuggestionDismissedAt: null })
    .catch(() => undefined);
}
