import { array, object, string } from 'yup';

import type { Backup, BackupRecord } from '../../models/backup';
import type { PhotoData } from '../../models/photo';
import { parseVaultRecord } from '../../models/recordSchemas';
import type { Cryptography } from '../../services/Cryptography';
import { decodeUtf8, encodeUtf8 } from '../encoding/utf8';
import { BackupError } from './BackupError';
import {
  decryptSections,
  encryptSections,
  type PassphraseOptions,
} from './backupSections';

const manifestSchema = object({
  createdAt: string().datetime().required(),
  records: array().required(),
  photoIds: array(string().required()).required(),
}).strict();

/** Encodes a backup as a manifest, then each photo's image and thumbnail. */
export function encryptBackup(
  cryptography: Cryptography,
  { createdAt, records, photoData }: Backup,
  options: PassphraseOptions,
): Promise<Uint8Array> {
  const photoIds = Array.from(photoData.keys());
  const manifest = encodeUtf8(JSON.stringify({ createdAt, records, photoIds }));
  const jpegs = Array.from(photoData.values()).flatMap(data => [
    data.image,
    data.thumbnail,
  ]);
  return encryptSections(cryptography, [manifest, ...jpegs], options);
}

function parseBackupRecord(
  value: unknown,
  photoData: Map<string, PhotoData>,
): BackupRecord {
  const record = parseVaultRecord(value);
  if (
    record === null ||
    record.isDeleted ||
    (record.type === 'photo' && !photoData.has(record.id))
  ) {
    throw new BackupError('corrupted');
  }
  return record;
}

function parsePayloads([manifest, ...jpegs]: Uint8Array[]): Backup {
  const { createdAt, records, photoIds } = manifestSchema.validateSync(
    JSON.parse(decodeUtf8(manifest)),
  );
  if (jpegs.length !== photoIds.length * 2) {
    throw new BackupError('corrupted');
  }
  const photoData = new Map(
    photoIds.map((photoId, index) => [
      photoId,
      { image: jpegs[index * 2], thumbnail: jpegs[index * 2 + 1] },
    ]),
  );
  return {
    createdAt,
    records: records.map(record => parseBackupRecord(record, photoData)),
    photoData,
  };
}

/** Authenticates and validates the whole file, or throws `BackupError`. */
export async function decryptBackup(
  cryptography: Cryptography,
  file: Uint8Array,
  options: PassphraseOptions,
): Promise<Backup> {
  const payloads = await decryptSections(cryptography, file, options);
  try {
    return parsePayloads(payloads);
  } catch {
    // A JSON or yup error can quote a code, so it must not propagate.
    throw new BackupError('corrupted');
  }
}
