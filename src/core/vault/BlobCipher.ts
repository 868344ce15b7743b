import type { Cryptography } from '../../services/Cryptography';
import { decodeUtf8, encodeUtf8 } from '../encoding/utf8';

export const KEY_BYTE_COUNT = 32;

const KEY_VERSION_BYTE_COUNT = 2;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const HEADER_BYTE_COUNT = KEY_VERSION_BYTE_COUNT + NONCE_BYTE_COUNT;

/** The size of a blob minus the size of its plaintext. */
export const BLOB_OVERHEAD_BYTE_COUNT = HEADER_BYTE_COUNT + TAG_BYTE_COUNT;

/**
 * AES-256-GCM under one key. A blob is `keyVersion` (2 bytes, big-endian), a
 * random nonce (12 bytes), the ciphertext and the tag (16 bytes).
 */
export class BlobCipher {
  constructor(
    private readonly cryptography: Cryptography,
    private readonly key: Uint8Array,
    private readonly keyVersion: number = 1,
  ) {
    if (key.length !== KEY_BYTE_COUNT) {
      throw new Error(
        `Invalid key length: expected ${KEY_BYTE_COUNT} bytes, got ${key.length}`,
      );
    }
  }

  encryptBytes(plaintext: Uint8Array, additionalData: string): Uint8Array {
    const nonce = this.cryptography.getRandomBytes(NONCE_BYTE_COUNT);
    const { ciphertext, tag } = this.cryptography.encryptAesGcm(
      { key: this.key, nonce, additionalData: encodeUtf8(additionalData) },
      plaintext,
    );

    const blob = new Uint8Array(BLOB_OVERHEAD_BYTE_COUNT + ciphertext.length);
    new DataView(blob.buffer).setUint16(0, this.keyVersion);
    blob.set(nonce, KEY_VERSION_BYTE_COUNT);
    blob.set(ciphertext, HEADER_BYTE_COUNT);
    blob.set(tag, HEADER_BYTE_COUNT + ciphertext.length);
    return blob;
  }

  /** Throws unless `blob` was encrypted with this key and `additionalData`. */
  decryptBytes(blob: Uint8Array, additionalData: string): Uint8Array {
    if (blob.length < BLOB_OVERHEAD_BYTE_COUNT) {
      throw new Error(
        `Invalid blob length: expected at least ${BLOB_OVERHEAD_BYTE_COUNT} bytes, got ${blob.length}`,
      );
    }
    const keyVersion = new DataView(blob.buffer, blob.byteOffset).getUint16(0);
    if (keyVersion !== this.keyVersion) {
      throw new Error(
        `Invalid keyVersion: expected ${this.keyVersion}, got ${keyVersion}`,
      );
    }

    return this.cryptography.decryptAesGcm(
      {
        key: this.key,
        nonce: blob.subarray(KEY_VERSION_BYTE_COUNT, HEADER_BYTE_COUNT),
        additionalData: encodeUtf8(additionalData),
      },
      {
        ciphertext: blob.subarray(HEADER_BYTE_COUNT, -TAG_BYTE_COUNT),
        tag: blob.subarray(-TAG_BYTE_COUNT),
      },
    );
  }

  encryptJson(value: unknown, additionalData: string): Uint8Array {
    return this.encryptBytes(encodeUtf8(JSON.stringify(value)), additionalData);
  }

  decryptJson(blob: Uint8Array, additionalData: string): unknown {
    return JSON.parse(decodeUtf8(this.decryptBytes(blob, additionalData)));
  }
}
