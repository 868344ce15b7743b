import type { PhotoData } from '../../models/photo';
import type { VaultRecord } from '../../models/record';
import { readPhotoData } from '../vault/readPhotoData';
import type { Vault } from '../vault/Vault';
import { isLivePhoto, type SyncPayload } from './syncPayload';

/** Reads what an upload of `record` sends, unless it must not be uploaded. */
export function readPayload(
  vault: Vault,
  record: VaultRecord,
): SyncPayload | 'superseded' | 'damaged' {
  if (vault.getRevision(record)?.revisionId !== record.revisionId) {
    return 'superseded';
  }
  if (!isLivePhoto(record)) {
    return { record };
  }
  const photoData = readPhotoData(vault, record.id);
  return photoData === null ? 'damaged' : { record, photoData };
}

/** Applies the payloads that are newer than the vault's, in one transaction. */
export function commitPayloads(vault: Vault, payloads: SyncPayload[]): void {
  const photoData = new Map<string, PhotoData>();
  for (const payload of payloads) {
    if (payload.photoData !== undefined) {
      photoData.set(payload.record.id, payload.photoData);
    }
  }
  const merged = payloads.map(payload => payload.record);
  vault.commitChanges({ merged, photoData }, 'sync');
}
