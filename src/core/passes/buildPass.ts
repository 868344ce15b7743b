import { base64urlnopad } from '@scure/base';

import type { GuestPass } from '../../models/guestPass';
import type { RecordDraft } from '../../models/record';
import type { Services } from '../../services/Services';
import { isExpired } from '../places/expiry';
import { KEY_BYTE_COUNT } from '../vault/BlobCipher';
import { createId } from '../vault/createId';
import type { Vault } from '../vault/Vault';
import { clampExpiryTime, hashCodeValues } from './passCodes';
import { encryptPassPayload, MAX_PASS_BYTE_COUNT } from './passPayload';

export interface PassRequest {
  placeId: string;
  codeIds: string[];
  label: string;
  /** In epoch milliseconds. */
  expiryTime: number;
}

/** A request that is refused before anything is written. */
export class PassRequestError extends Error {
  constructor(
    readonly reason: 'offline' | 'noCodes' | 'pastExpiry' | 'tooLarge',
  ) {
    super(`Cannot create pass: reason=${reason}`);
  }
}

/** Builds the vault record and the store record of a pass of unexpired codes. */
export function buildPass(
  { clock, cryptography }: Pick<Services, 'clock' | 'cryptography'>,
  vault: Vault,
  namespace: string,
  { placeId, codeIds, label, expiryTime }: PassRequest,
): { draft: RecordDraft<GuestPass>; blob: Uint8Array } {
  const now = clock.getTime();
  const codes = vault
    .listCodes(placeId)
    .filter(code => codeIds.includes(code.id) && !isExpired(code, now));
  if (codes.length === 0) {
    throw new PassRequestError('noCodes');
  }
  if (expiryTime <= now) {
    throw new PassRequestError('pastExpiry');
  }

  const draft: RecordDraft<GuestPass> = {
    type: 'guestPass',
    id: createId(),
    createdAt: new Date(now).toISOString(),
    recordName: `${namespace}.${createId()}`,
    passKey: base64urlnopad.encode(cryptography.getRandomBytes(KEY_BYTE_COUNT)),
    placeId,
    placeRevisionId:
      vault.getRevision({ type: 'place', id: placeId })?.revisionId ?? null,
    codeIds: codes.map(code => code.id),
    codeValuesHash: hashCodeValues(cryptography, codes),
    label,
    expiresAt: new Date(clampExpiryTime(expiryTime, codes)).toISOString(),
    revoked: false,
    storeState: 'unconfirmed',
  };
  const blob = encryptPassPayload(cryptography, draft, {
    label,
    codes: codes.map(code => ({ label: code.label, value: code.value })),
    expiresAt: draft.expiresAt,
  });
  if (blob.length > MAX_PASS_BYTE_COUNT) {
    throw new PassRequestError('tooLarge');
  }
  return { draft, blob };
}
