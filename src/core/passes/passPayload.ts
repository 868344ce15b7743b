import { base64urlnopad } from '@scure/base';

import {
  passPayloadSchema,
  type PassLink,
  type PassPayload,
} from '../../models/guestPass';
import type { Cryptography } from '../../services/Cryptography';
import { computePaddedByteCount } from '../encoding/computePaddedByteCount';
import { encodeUtf8 } from '../encoding/utf8';
import { BlobCipher } from '../vault/BlobCipher';

export const MAX_PASS_BYTE_COUNT = 64_000;

/** A space, which a JSON parser ignores. */
const PADDING_BYTE = 0x20;

function createCipher(cryptography: Cryptography, link: PassLink): BlobCipher {
  return new BlobCipher(cryptography, base64urlnopad.decode(link.passKey));
}

export function encryptPassPayload(
  cryptography: Cryptography,
  link: PassLink,
  payload: PassPayload,
): Uint8Array {
  const json = encodeUtf8(JSON.stringify(payload));
  const bytes = new Uint8Array(computePaddedByteCount(json.length));
  bytes.fill(PADDING_BYTE).set(json);
  return createCipher(cryptography, link).encryptBytes(bytes, link.recordName);
}

/** Returns null for a blob that is oversized, unauthentic or not a payload. */
export function decryptPassPayload(
  cryptography: Cryptography,
  link: PassLink,
  blob: Uint8Array,
): PassPayload | null {
  if (blob.length > MAX_PASS_BYTE_COUNT) {
    return null;
  }
  try {
    return passPayloadSchema.validateSync(
      createCipher(cryptography, link).decryptJson(blob, link.recordName),
      { strict: true },
    );
  } catch {
    return null;
  }
}
