import type { Backup } from '../../models/backup';
import type { Photo, PhotoData } from '../../models/photo';
import { parseVaultRecord } from '../../models/recordSchemas';
import { VaultLockedError, type Vault } from '../vault/Vault';
import { BackupError } from './BackupError';
import { MAX_BACKUP_BYTE_COUNT } from './backupSections';

interface Snapshot extends Backup {
  /** The records left out because they are unreadable or invalid. */
  omittedCount: number;
}

function readPhotoData(vault: Vault, photos: Photo[]): Map<string, PhotoData> {
  const photoData = new Map<string, PhotoData>();
  let byteCount = 0;
  for (const { id } of photos) {
    try {
      const image = vault.readPhotoBytes(id, 'image');
      const thumbnail = vault.readPhotoBytes(id, 'thumbnail');
      photoData.set(id, { image, thumbnail });
      byteCount += image.length + thumbnail.length;
    } catch {
      // One unreadable photo must not block the backup; `omittedCount` has it.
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
  const photos = arePhotosIncluded ? vault.listRecords('photo') : [];
  const photoData = readPhotoData(vault, photos);
  const liveRecords = [
    ...vault.listRecords('place'),
    ...vault.listRecords('code'),
    ...photos,
  ];
  const records = liveRecords
    .filter(record => record.type !== 'photo' || photoData.has(record.id))
    .filter(record => parseVaultRecord(record) !== null);

  return {
    createdAt: new Date(now).toISOString(),
    records,
    photoData,
    omittedCount:
      vault.countDamagedRecords() + liveRecords.length - records.length,
  };
}
