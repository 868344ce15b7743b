import type { PhotoData } from '../../models/photo';
import type { RecordDraft, RecordKey, VaultRecord } from '../../models/record';
import type { Revision } from '../../models/revision';
import { createId } from './createId';
import { isNewerRevision } from './recordOrder';
import { RecordSet } from './RecordSet';

/** The content of one transaction, applied in the order of the fields. */
export interface VaultChanges {
  /** Revisions from a sync or a backup. Each applies only if it is newer. */
  merged?: VaultRecord[];
  /** Local edits. Each becomes a new revision. */
  saved?: RecordDraft[];
  /** Local deletes. Each becomes a tombstone. */
  deleted?: RecordKey[];
  /** Sets `isErasure` on those tombstones. */
  isErasure?: true;
  /**
   * By photo id; required for each photo that the vault does not hold. For a
   * merged photo that it does hold, the data repairs the stored bytes.
   */
  photoData?: ReadonlyMap<string, PhotoData>;
}

/** Computes the revisions that `changes` writes over `current` at time `now`. */
export function resolveChanges(
  current: RecordSet,
  { merged = [], saved = [], deleted = [], isErasure, photoData }: VaultChanges,
  now: number,
): RecordSet {
  const pending = new RecordSet();

  function getLatestRecord(key: RecordKey): VaultRecord | undefined {
    return pending.getRecord(key) ?? current.getRecord(key);
  }

  // `updatedAt` always increases, so that a slow clock cannot lose an edit.
  function createRevision(key: RecordKey): Revision {
    const previous = getLatestRecord(key);
    const minTime = previous ? Date.parse(previous.updatedAt) + 1 : now;
    return {
      id: key.id,
      updatedAt: new Date(Math.max(now, minTime)).toISOString(),
      revisionId: createId(),
    };
  }

  for (const record of merged) {
    const latest = getLatestRecord(record);
    if (isNewerRevision(record, latest)) {
      pending.setRecord(record);
    } else if (latest?.isDeleted === false && photoData?.has(record.id)) {
      pending.setRecord(latest);
    }
  }
  for (const draft of saved) {
    pending.setRecord({ ...draft, ...createRevision(draft), isDeleted: false });
  }
  for (const key of deleted) {
    pending.setRecord({
      type: key.type,
      ...createRevision(key),
      isDeleted: true,
      ...(isErasure && { isErasure }),
    });
  }
  return pending;
}
