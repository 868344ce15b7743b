import { gcm } from '@noble/ciphers/aes.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { scrypt } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';

import { encodeUtf8 } from '../../src/core/encoding/utf8';
import { KEY_BYTE_COUNT } from '../../src/core/vault/BlobCipher';
import type { Cryptography } from '../../src/services/Cryptography';

/** Real cryptography in JavaScript, for the browser. */
export const nobleCryptography: Cryptography = {
  getRandomBytes: randomBytes,

  encryptAesGcm({ key, nonce, additionalData }, plaintext) {
    const output = gcm(key, nonce, additionalData).encrypt(plaintext);
    return {
      ciphertext: output.subarray(0, -gcm.tagLength),
      tag: output.subarray(-gcm.tagLength),
    };
  },

  decryptAesGcm: ({ key, nonce, additionalData }, { ciphertext, tag }) =>
    gcm(key, nonce, additionalData).decrypt(concatBytes(ciphertext, tag)),

  computeSha256: sha256,

  deriveHkdfKey: (secret, info) =>
    hkdf(sha256, secret, undefined, encodeUtf8(info), KEY_BYTE_COUNT),

  deriveScryptKey: async (passphrase, salt, parameters) =>
    scrypt(passphrase, salt, { ...parameters, dkLen: KEY_BYTE_COUNT }),
};
