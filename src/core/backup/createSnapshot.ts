import { BACKUP_RECORD_TYPES, type Backup } from '../../models/backup';
import type { Photo, PhotoData } from '../../models/photo';
import { parseVaultRecord } from '../../models/recordSchemas';
import { readPhotoData } from '../vault/readPhotoData';
import { VaultLockedError, type Vault } from '../vault/Vault';
import { BackupError } from './BackupError';
import { MAX_BACKUP_BYTE_COUNT } from './backupSections';

interface Snapshot extends Backup {
  /** The records left out because they are unreadable or invalid. */
  omittedCount: number;
}

/** A sync can add a photo to a place that is deleted and no longer listed. */
function isOrphaned(vault: Vault, { placeId }: Photo): boolean {
  const place = vault.getRevision({ type: 'place', id: placeId });
  return place?.isDeleted === true && vault.listCodes(placeId).length === 0;
}

/** Skips an unreadable photo, so that it does not block the backup. */
function readPhotos(vault: Vault, photos: Photo[]): Map<string, PhotoData> {
  const photoData = new Map<string, PhotoData>();
  let byteCount = 0;
  for (const { id } of photos) {
    const data = readPhotoData(vault, id);
    if (data !== null) {
      photoData.set(id, data);
      byteCount += data.image.length + data.thumbnail.length;
    }
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new BackupError('tooLarge');
    }
  }
  return photoData;
}

/**
 * Reads the live records synchronously, so that no edit or lock can intervene.
 * It applies the validation of a restore, so the result is always restorable.
 */
export function createSnapshot(
  vault: Vault,
  now: number,
  arePhotosIncluded: boolean = true,
): Snapshot {
  if (!vault.isUnlocked()) {
    throw new VaultLockedError();
  }
  const photos = arePhotosIncluded
    ? vault.listRecords('photo').filter(photo => !isOrphaned(vault, photo))
    : [];
  const photoData = readPhotos(vault, photos);
  const liveRecords = [
    ...vault.listRecords('place'),
    ...vault.listRecords('code'),
    ...photos,
  ];
  const records = liveRecords
    .filter(record => record.type !== 'photo' || photoData.has(record.id))
    .filter(record => parseVaultRecord(record) !== null);
  const damagedKeys = vault
    .listDamagedKeys()
    .filter(key => BACKUP_RECORD_TYPES.some(type => type === key.type));

  return {
    createdAt: new Date(now).toISOString(),
    records,
    photoData,
    omittedCount: damagedKeys.length + liveRecords.length - records.length,
  };
}
