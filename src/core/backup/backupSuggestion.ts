import { DAY_MS, MINUTE_MS } from '../../constants/durations';
import { BACKUP_RECORD_TYPES } from '../../models/backup';
import type { Revision } from '../../models/revision';
import type { Settings } from '../../models/settings';
import type { SettingsStore } from '../settings/SettingsStore';
import type { Vault } from '../vault/Vault';

/** A change within this time of a dismissal raises no new suggestion. */
const DISMISSAL_DURATION_MS = 30 * DAY_MS;

/** A timestamp further ahead of `now` than this comes from a wrong clock. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/**
 * True when sync is off and a record is newer than the last backup. It ignores
 * future timestamps, which would show or hide the suggestion permanently.
 */
export function isBackupSuggested(
  vault: Vault,
  { syncOn, lastBackupAt, backupSuggestionDismissedAt: dismissedAt }: Settings,
  now: number,
): boolean {
  if (syncOn) {
    return false;
  }
  const maxTimestamp = new Date(now + MAX_CLOCK_SKEW_MS).toISOString();
  function isPast(timestamp: string | null): timestamp is string {
    return timestamp !== null && timestamp <= maxTimestamp;
  }

  const cutoffTime = Math.max(
    isPast(lastBackupAt) ? Date.parse(lastBackupAt) : 0,
    isPast(dismissedAt) ? Date.parse(dismissedAt) + DISMISSAL_DURATION_MS : 0,
  );
  const cutoff = new Date(cutoffTime).toISOString();
  function needsBackup({ updatedAt }: Revision): boolean {
    return cutoffTime === 0 || (updatedAt > cutoff && isPast(updatedAt));
  }

  return BACKUP_RECORD_TYPES.some(type =>
    vault.listRecords(type).some(needsBackup),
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
