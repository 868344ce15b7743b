import { nodeCryptography } from '../../../../dev/fakes/nodeCryptography';
import { BlobCipher } from '../BlobCipher';

const cipher = new BlobCipher(nodeCryptography, new Uint8Array(32).fill(7));

it('decrypts what it encrypted', () => {
  const blob = cipher.encryptJson({ value: '0070' }, 'code:a');

  expect(cipher.decryptJson(blob, 'code:a')).toEqual({ value: '0070' });
});

it('uses a new nonce for each write', () => {
  const firstNonce = cipher.encryptJson('4821', 'code:a').slice(2, 14);
  const secondNonce = cipher.encryptJson('4821', 'code:a').slice(2, 14);

  expect(secondNonce).not.toEqual(firstNonce);
});

it('rejects a change to any byte', () => {
  const blob = cipher.encryptJson('4821', 'code:a');

  for (const index of blob.keys()) {
    const changedBlob = blob.slice();
    changedBlob[index] += 1;
    expect(() => cipher.decryptJson(changedBlob, 'code:a')).toThrow();
  }
});

it('rejects a blob too short to hold a tag', () => {
  expect(() => cipher.decryptBytes(new Uint8Array(29), 'code:a')).toThrow(
    'Invalid blob length: expected at least 30 bytes, got 29',
  );
});

it('rejects the blob of another record', () => {
  const blob = cipher.encryptJson('4821', 'code:a');

  expect(() => cipher.decryptJson(blob, 'code:b')).toThrow();
});
