import type { PhotoData } from '../../models/photo';
import type { VaultRecord } from '../../models/record';
import { parseVaultRecord } from '../../models/recordSchemas';
import {
  ByteReader,
  ByteWriter,
  LENGTH_BYTE_COUNT,
} from '../encoding/byteSections';
import { computePaddedByteCount } from '../encoding/computePaddedByteCount';
import { decodeUtf8, encodeUtf8 } from '../encoding/utf8';

const EMPTY_SECTION = new Uint8Array(0);

/** The plaintext of a remote record. Only a live photo has `photoData`. */
export interface SyncPayload {
  record: VaultRecord;
  photoData?: PhotoData;
}

export function isLivePhoto(record: VaultRecord): boolean {
  return record.type === 'photo' && !record.isDeleted;
}

/** Writes the JSON, the thumbnail and the image, each after its length. */
export function encodePayload({ record, photoData }: SyncPayload): Uint8Array {
  const sections = [
    encodeUtf8(JSON.stringify(record)),
    photoData?.thumbnail ?? EMPTY_SECTION,
    photoData?.image ?? EMPTY_SECTION,
  ];
  const byteCount = sections.reduce(
    (sum, section) => sum + LENGTH_BYTE_COUNT + section.length,
    0,
  );
  const writer = new ByteWriter(computePaddedByteCount(byteCount));
  sections.forEach(section => writer.writeSection(section));
  return writer.bytes;
}

/** Throws unless `bytes` hold a valid record. */
export function decodePayload(bytes: Uint8Array): SyncPayload {
  const reader = new ByteReader(bytes);
  const json = reader.readSection();
  const thumbnail = reader.readSection();
  const image = reader.readSection();
  const record = parseVaultRecord(JSON.parse(decodeUtf8(json)));
  if (record === null) {
    throw new Error('Invalid sync payload: the record failed validation');
  }
  return isLivePhoto(record)
    ? { record, photoData: { thumbnail, image } }
    : { record };
}
