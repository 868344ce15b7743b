import { formatISO } from 'date-fns/formatISO';

import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';
import { waitUntilUnlocked } from '../vault/waitUntilUnlocked';
import { encryptBackup } from './backupFile';
import type { PassphraseOptions } from './backupSections';
import { recordBackupTime } from './backupSuggestion';
import { countRecords, type RecordCounts } from './countRecords';
import { createSnapshot } from './createSnapshot';

export interface SaveBackupOptions extends PassphraseOptions {
  arePhotosIncluded?: boolean;
}

export interface SavedBackup {
  counts: RecordCounts;
  omittedCount: number;
}

/** Encrypts the vault and opens the file picker. Resolves null on cancel. */
export async function saveBackup(
  {
    clock,
    cryptography,
    files,
  }: Pick<Services, 'clock' | 'cryptography' | 'files'>,
  { settings, vault }: Pick<CoreState, 'settings' | 'vault'>,
  options: SaveBackupOptions,
): Promise<SavedBackup | null> {
  await options.onProgress?.(0);
  await waitUntilUnlocked(vault);
  const now = clock.getTime();
  const snapshot = createSnapshot(vault, now, options.arePhotosIncluded);

  const result = await files.saveFile({
    name: `backup-${formatISO(now, { representation: 'date' })}.doorpin`,
    bytes: await encryptBackup(cryptography, snapshot, options),
  });
  if (result === 'cancelled') {
    return null;
  }
  await recordBackupTime(settings, snapshot.createdAt);
  return {
    counts: countRecords(snapshot.records),
    omittedCount: snapshot.omittedCount,
  };
}
