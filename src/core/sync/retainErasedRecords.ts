import type { VaultRecord } from '../../models/record';
import { createId } from '../vault/createId';
import type { Vault } from '../vault/Vault';

/**
 * Supersedes the tombstones in `incoming` that "Delete all data" wrote with the
 * vault's live records. Otherwise a phone that restores a backup after such a
 * deletion would lose everything on turning sync on. Each new revision follows
 * its tombstone by 1 ms, so that a later edit on any device still wins.
 */
export function retainErasedRecords(
  vault: Vault,
  incoming: VaultRecord[],
): void {
  const merged = incoming
    .filter(record => record.isDeleted && record.isErasure)
    .flatMap(({ type, id, updatedAt: erasedAt }) => {
      const record = vault.getRecord(type, id);
      const updatedAt = new Date(Date.parse(erasedAt) + 1).toISOString();
      return record ? [{ ...record, updatedAt, revisionId: createId() }] : [];
    });
  vault.commitChanges({ merged });
}
