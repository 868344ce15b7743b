import { hex } from '@scure/base';

import { nobleCryptography } from '../../dev/fakes/nobleCryptography';
import { nodeCryptography } from '../../dev/fakes/nodeCryptography';
import { encodeUtf8 } from '../../src/core/encoding/utf8';

/** McGrew and Viega, "The Galois/Counter Mode of Operation", appendix B. */
const GCM_VECTORS = [
  {
    name: 'test case 13',
    key: '00'.repeat(32),
    nonce: '00'.repeat(12),
    additionalData: '',
    plaintext: '',
    ciphertext: '',
    tag: '530f8afbc74536b9a963b4f1c4cb738b',
  },
  {
    name: 'test case 14',
    key: '00'.repeat(32),
    nonce: '00'.repeat(12),
    additionalData: '',
    plaintext: '00'.repeat(16),
    ciphertext: 'cea7403d4d606b6e074ec5d3baf39d18',
    tag: 'd0d1c8a799996bf0265b98b5d48ab919',
  },
  {
    name: 'test case 16',
    key: 'feffe9928665731c6d6a8f9467308308'.repeat(2),
    nonce: 'cafebabefacedbaddecaf888',
    additionalData: 'feedfacedeadbeeffeedfacedeadbeefabaddad2',
    plaintext:
      'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
    ciphertext:
      '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662',
    tag: '76fc6ece0f4e1768cddf8853bb2d551b',
  },
];

function decodeParameters(vector) {
  return {
    key: hex.decode(vector.key),
    nonce: hex.decode(vector.nonce),
    additionalData: hex.decode(vector.additionalData),
  };
}

describe.each([
  ['the native adapter on node:crypto', nodeCryptography],
  ['the preview implementation', nobleCryptography],
])('%s', (_name, cryptography) => {
  function decryptVector(vector) {
    return cryptography.decryptAesGcm(decodeParameters(vector), {
      ciphertext: hex.decode(vector.ciphertext),
      tag: hex.decode(vector.tag),
    });
  }

  it.each(GCM_VECTORS)('encrypts AES-GCM $name', vector => {
    const { ciphertext, tag } = cryptography.encryptAesGcm(
      decodeParameters(vector),
      hex.decode(vector.plaintext),
    );

    expect(hex.encode(ciphertext) + hex.encode(tag)).toBe(
      vector.ciphertext + vector.tag,
    );
  });

  it.each(GCM_VECTORS)('decrypts AES-GCM $name', vector => {
    expect(hex.encode(decryptVector(vector))).toBe(vector.plaintext);
  });

  it('rejects a correct tag that is truncated to 12 bytes', () => {
    const vector = { ...GCM_VECTORS[2], tag: '76fc6ece0f4e1768cddf8853' };

    expect(() => decryptVector(vector)).toThrow();
  });

  it('computes the SHA-256 example of FIPS 180', () => {
    expect(hex.encode(cryptography.computeSha256(encodeUtf8('abc')))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('derives the HKDF key of RFC 5869 test case 3', () => {
    const key = cryptography.deriveHkdfKey(hex.decode('0b'.repeat(22)), '');

    expect(hex.encode(key)).toBe(
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d',
    );
  });

  it('derives the second scrypt key of RFC 7914', async () => {
    const key = await cryptography.deriveScryptKey(
      encodeUtf8('password'),
      encodeUtf8('NaCl'),
      { N: 1024, r: 8, p: 16 },
    );

    expect(hex.encode(key)).toBe(
      'fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162',
    );
  });
});
