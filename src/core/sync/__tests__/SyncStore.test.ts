import { Buffer } from 'node:buffer';
import { createDecipheriv, hkdfSync } from 'node:crypto';

import { createTestPhone } from '../../../../test/support/createTestPhone';
import { listStoredRecords } from '../../../../test/support/storedRecords';
import { SyncStore } from '../SyncStore';

const SECRET = Uint8Array.from({ length: 20 }, (_, index) => index);
const RECORD_NAME =
  'c891f3b08f832a3cb2c8a9d2a78a10b5.photo-aaaaaaaaaaaaaaaaaaaaa-bbbbbbbbbbbbbbbbbbbbb';
const PAYLOAD = {
  record: {
    type: 'photo',
    id: 'aaaaaaaaaaaaaaaaaaaaa',
    revisionId: 'bbbbbbbbbbbbbbbbbbbbb',
    placeId: 'ccccccccccccccccccccc',
    createdAt: '2027-01-08T09:41:00.000Z',
    updatedAt: '2027-01-08T09:41:00.000Z',
    isDeleted: false,
  },
  photoData: { thumbnail: Uint8Array.of(7), image: Uint8Array.of(8, 9) },
} as const;

/** Follows docs/sync.md with `node:crypto` alone. */
function decryptBlob(blob: Uint8Array) {
  const key = hkdfSync('sha256', SECRET, '', 'doorpin sync encryption key', 32);
  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(key),
    blob.subarray(2, 14),
  );
  decipher.setAAD(Buffer.from(RECORD_NAME)).setAuthTag(blob.subarray(-16));
  return Buffer.concat([
    decipher.update(blob.subarray(14, -16)),
    decipher.final(),
  ]);
}

async function uploadPayload() {
  const phone = await createTestPhone();
  const store = new SyncStore(phone, SECRET);
  await store.uploadRevision(PAYLOAD);
  const [[cloudKey, { bytes }]] = listStoredRecords(phone.cloud);
  return { store, cloudKey, bytes };
}

it('names a record by namespace, type, id and revisionId', async () => {
  const { cloudKey } = await uploadPayload();

  expect(cloudKey).toBe(`records/${RECORD_NAME}`);
});

it('encrypts three length-prefixed sections, padded to 512 bytes', async () => {
  const json = Buffer.from(JSON.stringify(PAYLOAD.record));
  const sections = [
    Buffer.of(0, 0, 0, json.length),
    json,
    Buffer.of(0, 0, 0, 1, 7),
    Buffer.of(0, 0, 0, 2, 8, 9),
  ];

  const { bytes } = await uploadPayload();

  expect(decryptBlob(bytes)).toEqual(Buffer.concat(sections, 512));
});

it('downloads the payload that it uploaded', async () => {
  const { store } = await uploadPayload();

  expect(await store.downloadRevision(PAYLOAD.record)).toEqual(PAYLOAD);
});
