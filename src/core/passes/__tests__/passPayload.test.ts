import fc from 'fast-check';

import { nodeCryptography } from '../../../../dev/fakes/nodeCryptography';
import { encodeUtf8 } from '../../encoding/utf8';
import { BLOB_OVERHEAD_BYTE_COUNT, BlobCipher } from '../../vault/BlobCipher';
import { decryptPassPayload, encryptPassPayload } from '../passPayload';

const LINK = { recordName: 'namespace.id', passKey: 'A'.repeat(43) };
const PAYLOAD = {
  label: 'Léa 東京',
  codes: [{ label: '', value: '0070' }],
  expiresAt: '2027-01-09T09:41:00.000Z',
};
const BLOB = encryptPassPayload(nodeCryptography, LINK, PAYLOAD);
const PROPERTY_OPTIONS = { seed: 4821, numRuns: 1000 };

/** Encrypts `text` with the link's key and decrypts it as a payload. */
function parsePlaintext(text: string) {
  const cipher = new BlobCipher(nodeCryptography, new Uint8Array(32));
  const blob = cipher.encryptBytes(encodeUtf8(text), LINK.recordName);
  return decryptPassPayload(nodeCryptography, LINK, blob);
}

it('decrypts what it encrypted', () => {
  expect(decryptPassPayload(nodeCryptography, LINK, BLOB)).toEqual(PAYLOAD);
});

it.each(['1', '1'.repeat(64)])('hides the length of the code %s', value => {
  const payload = { ...PAYLOAD, codes: [{ label: '', value }] };

  expect(encryptPassPayload(nodeCryptography, LINK, payload)).toHaveLength(542);
});

it.each([
  ['another key', { passKey: 'Q'.repeat(43) }],
  ['a key that is not base64url', { passKey: 'B'.repeat(43) }],
  ['another record name', { recordName: 'namespace.other' }],
])('returns null for a link with %s', (_, changes) => {
  const link = { ...LINK, ...changes };

  expect(decryptPassPayload(nodeCryptography, link, BLOB)).toBeNull();
});

it.each([
  ['no codes', { codes: [] }],
  ['a null code', { codes: [null] }],
  ['a numeric code', { codes: [{ label: '', value: 70 }] }],
  [
    'a code of 65 characters',
    { codes: [{ label: '', value: '1'.repeat(65) }] },
  ],
  ['a label of 41 characters', { label: 'a'.repeat(41) }],
  ['no expiry', { expiresAt: null }],
  ['an impossible expiry', { expiresAt: '2027-13-45T09:41:00.000Z' }],
])('returns null for a payload with %s', (_, changes) => {
  expect(parsePlaintext(JSON.stringify({ ...PAYLOAD, ...changes }))).toBeNull();
});

it.each([
  { result: 'accepts', byteCount: 64_000, expected: PAYLOAD },
  { result: 'refuses', byteCount: 64_001, expected: null },
])('$result a record of $byteCount bytes', ({ byteCount, expected }) => {
  const json = JSON.stringify(PAYLOAD);
  const paddingLength =
    byteCount - BLOB_OVERHEAD_BYTE_COUNT - encodeUtf8(json).length;

  expect(parsePlaintext(json + ' '.repeat(paddingLength))).toEqual(expected);
});

it('does not throw for any plaintext', () => {
  const alteredPayload = fc
    .dictionary(fc.constantFrom('label', 'codes', 'expiresAt'), fc.jsonValue())
    .map(changes => JSON.stringify({ ...PAYLOAD, ...changes }));

  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.json(), alteredPayload),
      text => {
        expect(() => parsePlaintext(text)).not.toThrow();
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('returns null for any bytes and key text', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ size: 'medium' }),
      fc.string(),
      (blob, passKey) => {
        const link = { ...LINK, passKey: passKey || LINK.passKey };
        expect(decryptPassPayload(nodeCryptography, link, blob)).toBeNull();
      },
    ),
    PROPERTY_OPTIONS,
  );
});
