import type { GuestPass } from '../../models/guestPass';
import type { LiveRecord } from '../../models/record';
import type { Cryptography } from '../../services/Cryptography';
import { compareByCreation } from '../vault/recordOrder';
import type { Vault } from '../vault/Vault';
import { hashCodeValues, listLiveCodes } from './passCodes';
import {
  getGuestPassStatus,
  getReceivedPassStatus,
  type PassStatus,
} from './passStatus';

/** A pass as the screens see it. It holds no link. */
export interface PassSummary {
  id: string;
  label: string;
  expiresAt: string;
  status: PassStatus;
}

export interface GuestPassSummary extends PassSummary {
  placeId: string;
  /** Undefined once the place is deleted. */
  placeName: string | undefined;
  codeCount: number;
  /** A code's value was edited after the pass was created. */
  hasOldCode: boolean;
}

function compareNewestFirst(first: LiveRecord, second: LiveRecord): number {
  return compareByCreation(second, first);
}

/** Lists the passes whose upload succeeded, newest first. */
export function listGuestPassSummaries(
  cryptography: Cryptography,
  vault: Vault,
  now: number,
): GuestPassSummary[] {
  function hasOldCode({ codeIds, codeValuesHash }: GuestPass): boolean {
    const codes = listLiveCodes(vault, codeIds);
    return (
      codeValuesHash !== null &&
      codes.length === codeIds.length &&
      hashCodeValues(cryptography, codes) !== codeValuesHash
    );
  }

  return vault
    .listRecords('guestPass')
    .filter(pass => pass.storeState !== 'unconfirmed')
    .sort(compareNewestFirst)
    .map(pass => ({
      id: pass.id,
      label: pass.label,
      expiresAt: pass.expiresAt,
      status: getGuestPassStatus(pass, now),
      placeId: pass.placeId,
      placeName: vault.getRecord('place', pass.placeId)?.name,
      codeCount: pass.codeIds.length,
      hasOldCode: hasOldCode(pass),
    }));
}

/** Lists the passes that this phone opened, newest first. */
export function listReceivedPassSummaries(
  vault: Vault,
  now: number,
): PassSummary[] {
  return vault
    .listRecords('receivedPass')
    .sort(compareNewestFirst)
    .map(pass => ({
      id: pass.id,
      label: pass.label,
      expiresAt: pass.expiresAt,
      status: getReceivedPassStatus(pass, now),
    }));
}
