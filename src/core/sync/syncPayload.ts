import type { PhotoData } from '../../models/photo';
import type { VaultRecord } from '../../models/record';
import { parseVaultRecord } from '../../models/recordSchemas';
import { decodeUtf8, encodeUtf8 } from '../encoding/utf8';

const SECTION_COUNT = 3;
const LENGTH_BYTE_COUNT = 4;
/** Padding to a multiple of this hides a code's length from the store. */
const BLOCK_BYTE_COUNT = 512;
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
  const blockCount = Math.ceil(byteCount / BLOCK_BYTE_COUNT);
  const bytes = new Uint8Array(blockCount * BLOCK_BYTE_COUNT);
  const view = new DataView(bytes.buffer);

  let offset = 0;
  for (const section of sections) {
    view.setUint32(offset, section.length);
    bytes.set(section, offset + LENGTH_BYTE_COUNT);
    offset += LENGTH_BYTE_COUNT + section.length;
  }
  return bytes;
}

function splitSections(bytes: Uint8Array): Uint8Array[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sections: Uint8Array[] = [];
  let offset = 0;
  while (sections.length < SECTION_COUNT) {
    const start = offset + LENGTH_BYTE_COUNT;
    offset = start + view.getUint32(offset);
    sections.push(bytes.subarray(start, offset));
  }
  return sections;
}

/** Throws unless `bytes` hold a valid record. */
export function decodePayload(bytes: Uint8Array): SyncPayload {
  const [json, thumbnail, image] = splitSections(bytes);
  const record = parseVaultRecord(JSON.parse(decodeUtf8(json)));
  if (record === null) {
    throw new Error('Invalid sync payload: the record failed validation');
  }
  return isLivePhoto(record)
    ? { record, photoData: { thumbnail, image } }
    : { record };
}
