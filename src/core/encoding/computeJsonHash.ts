import { hex } from '@scure/base';

import type { Cryptography } from '../../services/Cryptography';
import { encodeUtf8 } from './utf8';

/** Returns the SHA-256 of the JSON of `value`, in hex. */
export function computeJsonHash(
  cryptography: Cryptography,
  value: unknown,
): string {
  const json = encodeUtf8(JSON.stringify(value));
  return hex.encode(cryptography.computeSha256(json));
}
