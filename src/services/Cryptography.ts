export interface AesGcmParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  additionalData: Uint8Array;
}

interface AesGcmOutput {
  ciphertext: Uint8Array;
  tag: Uint8Array;
}

export interface ScryptParameters {
  N: number;
  r: number;
  p: number;
}

/** Cryptographic primitives. Every derived key is 32 bytes long. */
export interface Cryptography {
  getRandomBytes(byteCount: number): Uint8Array;
  encryptAesGcm(
    parameters: AesGcmParameters,
    plaintext: Uint8Array,
  ): AesGcmOutput;
  /** Throws when authentication fails. */
  decryptAesGcm(parameters: AesGcmParameters, input: AesGcmOutput): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  /** HKDF-SHA-256 with an empty salt. */
  deriveHkdfKey(secret: Uint8Array, info: string): Uint8Array;
  deriveScryptKey(
    passphrase: Uint8Array,
    salt: Uint8Array,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
}
