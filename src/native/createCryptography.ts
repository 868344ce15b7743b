import { KEY_BYTE_COUNT } from '../core/vault/BlobCipher';
import type { Cryptography, ScryptParameters } from '../services/Cryptography';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
/** scrypt needs about `128 * N * r` bytes; the limit allows twice that. */
const SCRYPT_MEMORY_FACTOR = 256;

interface GcmStream {
  setAAD(additionalData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The part of the `node:crypto` API that react-native-quick-crypto shares. */
interface CryptoLibrary {
  randomBytes(byteCount: number): Uint8Array;
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmStream & { setAuthTag(tag: Uint8Array): unknown };
  createHash(algorithm: 'sha256'): {
    update(data: Uint8Array): { digest(): Uint8Array };
  };
  hkdfSync(
    digest: 'sha256',
    secret: Uint8Array,
    salt: string,
    info: string,
    byteCount: number,
  ): ArrayBuffer | Uint8Array;
  scrypt(
    passphrase: Uint8Array,
    salt: Uint8Array,
    byteCount: number,
    options: ScryptParameters & { maxmem: number },
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
}

function assertLength(name: string, bytes: Uint8Array, expected: number): void {
  if (bytes.length !== expected) {
    throw new Error(
      `Invalid ${name} length: expected ${expected} bytes, got ${bytes.length}`,
    );
  }
}

/** Views a `Buffer` as a plain `Uint8Array`, without copying. */
function convertToPlainBytes(bytes: Uint8Array | ArrayBuffer): Uint8Array {
  return ArrayBuffer.isView(bytes)
    ? new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength)
    : new Uint8Array(bytes);
}

export function createCryptography(library: CryptoLibrary): Cryptography {
  return {
    getRandomBytes: byteCount =>
      convertToPlainBytes(library.randomBytes(byteCount)),

    // GCM is a stream mode: `update` returns every byte and `final` none.
    encryptAesGcm({ key, nonce, additionalData }, plaintext) {
      assertLength('nonce', nonce, NONCE_BYTE_COUNT);
      const cipher = library.createCipheriv(ALGORITHM, key, nonce);
      cipher.setAAD(additionalData);
      const ciphertext = convertToPlainBytes(cipher.update(plaintext));
      cipher.final();
      return { ciphertext, tag: convertToPlainBytes(cipher.getAuthTag()) };
    },

    decryptAesGcm({ key, nonce, additionalData }, { ciphertext, tag }) {
      assertLength('nonce', nonce, NONCE_BYTE_COUNT);
      // `setAuthTag` accepts truncated tags, which weaken authentication.
      assertLength('tag', tag, TAG_BYTE_COUNT);
      const decipher = library.createDecipheriv(ALGORITHM, key, nonce);
      decipher.setAAD(additionalData);
      decipher.setAuthTag(tag);
      const plaintext = convertToPlainBytes(decipher.update(ciphertext));
      decipher.final();
      return plaintext;
    },

    computeSha256: data =>
      convertToPlainBytes(library.createHash('sha256').update(data).digest()),

    deriveHkdfKey: (secret, info) =>
      convertToPlainBytes(
        library.hkdfSync('sha256', secret, '', info, KEY_BYTE_COUNT),
      ),

    deriveScryptKey(passphrase, salt, parameters) {
      const maxmem = SCRYPT_MEMORY_FACTOR * parameters.N * parameters.r;
      return new Promise((resolve, reject) =>
        library.scrypt(
          passphrase,
          salt,
          KEY_BYTE_COUNT,
          { ...parameters, maxmem },
          (error, key) =>
            key ? resolve(convertToPlainBytes(key)) : reject(error),
        ),
      );
    },
  };
}
