import type { PhotoData, PhotoVariant } from '../../models/photo';
import type { RecordKey, VaultRecord } from '../../models/record';
import type { Database } from '../../services/Database';
import type { BlobCipher } from './BlobCipher';

const PHOTO_VARIANTS: PhotoVariant[] = ['thumbnail', 'image'];

interface StoredRecords {
  records: VaultRecord[];
  /** The rows that failed authentication. They stay in the database. */
  damagedKeys: RecordKey[];
}

export function hasStoredRecords(database: Database): boolean {
  return database.execute('SELECT 1 FROM records LIMIT 1').length > 0;
}

/** Reads and writes the tables that `masterKey` encrypts. */
export class RecordStorage {
  constructor(
    private readonly database: Database,
    private readonly cipher: BlobCipher,
  ) {}

  readRecords(): StoredRecords {
    const rows = this.database.execute<{ key: string; blob: Uint8Array }>(
      "SELECT type || ':' || id AS key, blob FROM records",
    );
    const records: VaultRecord[] = [];
    const damagedKeys: RecordKey[] = [];
    for (const { key, blob } of rows) {
      try {
        records.push(this.cipher.decryptJson(blob, key) as VaultRecord);
      } catch {
        const [type, id] = key.split(':');
        damagedKeys.push({ type, id } as RecordKey);
      }
    }
    return { records, damagedKeys };
  }

  /** Decrypts every record, so call it only after an error. */
  hasRevisions(records: VaultRecord[]): boolean {
    const storedRevisionIds = new Set(
      this.readRecords().records.map(record => record.revisionId),
    );
    return records.every(record => storedRevisionIds.has(record.revisionId));
  }

  /** A photo's tombstone also deletes the photo's data. */
  writeRecord(record: VaultRecord): void {
    const { type, id } = record;
    this.database.execute(
      'REPLACE INTO records (type, id, blob) VALUES (?, ?, ?)',
      [type, id, this.cipher.encryptJson(record, `${type}:${id}`)],
    );
    if (type === 'photo' && record.isDeleted) {
      this.database.execute('DELETE FROM photo_data WHERE photo_id = ?', [id]);
    }
  }

  /** Throws when the row is missing or fails authentication. */
  readPhotoBytes(photoId: string, variant: PhotoVariant): Uint8Array {
    const rows = this.database.execute<{ blob: Uint8Array }>(
      'SELECT blob FROM photo_data WHERE photo_id = ? AND variant = ?',
      [photoId, variant],
    );
    if (rows.length === 0) {
      throw new Error(
        `Missing photo data: photoId=${photoId}, variant=${variant}`,
      );
    }
    return this.cipher.decryptBytes(rows[0].blob, `${variant}:${photoId}`);
  }

  writePhotoData(photoId: string, data: PhotoData): void {
    for (const variant of PHOTO_VARIANTS) {
      const blob = this.cipher.encryptBytes(
        data[variant],
        `${variant}:${photoId}`,
      );
      this.database.execute(
        'REPLACE INTO photo_data (photo_id, variant, blob) VALUES (?, ?, ?)',
        [photoId, variant, blob],
      );
    }
  }
}
