import type { RecordKey } from '../../models/record';
import type { Runtime } from '../Runtime';
import { SYNCED_TYPES } from './remoteId';
import { listSkippedRevisions } from './syncStatus';

/** One run to pull, one to upload tombstones, and two for concurrent edits. */
const MAX_RUN_COUNT = 4;

export class UnfinishedSyncError extends Error {
  /** With `hasDeletedRecords`, later runs upload the remaining tombstones. */
  constructor(readonly hasDeletedRecords: boolean) {
    super(`Sync did not finish: hasDeletedRecords=${hasDeletedRecords}`);
  }
}

/**
 * Replaces every record in the vault and in the store with a tombstone, or
 * rejects with `UnfinishedSyncError`. It pulls first, so that each tombstone is
 * newer than the store's revision and nothing is deleted while offline.
 */
export async function deleteSyncedRecords({
  sync,
  vault,
}: Pick<Runtime, 'sync' | 'vault'>): Promise<void> {
  for (let runIndex = 0; runIndex < MAX_RUN_COUNT; runIndex++) {
    const result = await sync.runSync();
    if (result.outcome !== 'finished' || !vault.isUnlocked()) {
      throw new UnfinishedSyncError(runIndex > 0);
    }
    const skippedRevisions = listSkippedRevisions(result.report);
    const deleted: RecordKey[] = [
      ...SYNCED_TYPES.flatMap(type => vault.listRecords(type)),
      ...skippedRevisions,
    ];
    if (deleted.length === 0) {
      return;
    }
    vault.commitChanges({ deleted, isErasure: true });
    sync.discardRevisions(skippedRevisions);
  }
  throw new UnfinishedSyncError(true);
}
