import { base32crockford, hex } from '@scure/base';

import type { Cryptography } from '../../services/Cryptography';

export const SYNC_SECRET_BYTE_COUNT = 20;
export const SYNC_KEY_GROUP_COUNT = 9;

const GROUP_LENGTH = 4;
const KEY_LENGTH = SYNC_KEY_GROUP_COUNT * GROUP_LENGTH;
const SECRET_LENGTH = KEY_LENGTH - GROUP_LENGTH;
/** White space, the hyphen, and the dashes that keyboards substitute for it. */
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g;
const ALPHABET_PATTERN = /^[0-9A-HJKMNP-TV-Z]*$/;

type SyncKeyError = 'character' | 'tooShort' | 'tooLong' | 'checksum';

type ParsedSyncKey = { secret: Uint8Array } | { error: SyncKeyError };

export function hashSyncSecret(
  cryptography: Cryptography,
  secret: Uint8Array,
): string {
  return hex.encode(cryptography.computeSha256(secret));
}

/** Returns 8 groups of Crockford base32 and a checksum group. */
export function formatSyncKey(
  cryptography: Cryptography,
  secret: Uint8Array,
): string[] {
  const text =
    base32crockford.encode(secret) +
    base32crockford.encode(cryptography.computeSha256(secret));
  return Array.from({ length: SYNC_KEY_GROUP_COUNT }, (_, index) =>
    text.slice(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH),
  );
}

/** Ignores case and separators, and reads O as 0, and I and L as 1. */
export function parseSyncKey(
  cryptography: Cryptography,
  text: string,
): ParsedSyncKey {
  const key = text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

  if (!ALPHABET_PATTERN.test(key)) {
    return { error: 'character' };
  }
  if (key.length !== KEY_LENGTH) {
    return { error: key.length < KEY_LENGTH ? 'tooShort' : 'tooLong' };
  }
  const secret = base32crockford.decode(key.slice(0, SECRET_LENGTH));
  const isValid = formatSyncKey(cryptography, secret).join('') === key;
  return isValid ? { secret } : { error: 'checksum' };
}
