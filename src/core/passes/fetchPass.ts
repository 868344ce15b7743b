import type { PassLink, PassPayload } from '../../models/guestPass';
import { RemoteStoreError } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';
import { isExpired } from '../places/expiry';
import type { Vault } from '../vault/Vault';
import { downloadPassRecord } from './downloadPassRecord';
import { decryptPassPayload } from './passPayload';
import {
  findReceivedPass,
  markReceivedPassUnavailable,
  saveReceivedPass,
} from './receivedPasses';

/** Code values are read on demand, so that they stay out of React state. */
export interface AvailablePass {
  status: 'available';
  label: string;
  expiresAt: string;
  codeLabels: string[];
  readCodeValue: (codeIndex: number) => string | undefined;
  /** Undefined for this phone's own pass, and when saving the link failed. */
  receivedPassId: string | undefined;
}

/**
 * `unavailable`: expired, revoked or refused by the store.
 * `invalid`: the record is not a payload encrypted with the link's key.
 */
export type FetchedPass = AvailablePass | { status: 'unavailable' | 'invalid' };

function convertRefusalToNull(error: unknown): null {
  if (error instanceof RemoteStoreError && error.reason === 'refused') {
    return null;
  }
  throw error;
}

function saveResult(
  vault: Vault,
  link: PassLink,
  payload: PassPayload | null,
  now: number,
): void {
  try {
    if (payload === null) {
      markReceivedPassUnavailable(vault, link);
    } else {
      saveReceivedPass(vault, link, payload, now);
    }
  } catch {
    // A full disk must not keep the code from a guest at the door.
  }
}

/**
 * Asks the store for a pass and updates its entry under "Shared with you".
 * Rejects when the store is unreachable.
 */
export async function fetchPass(
  services: Pick<Services, 'clock' | 'createRemoteStore' | 'cryptography'>,
  vault: Vault,
  link: PassLink,
): Promise<FetchedPass> {
  const { clock, cryptography } = services;
  const blob = await downloadPassRecord(services, link).catch(
    convertRefusalToNull,
  );
  const payload = blob && decryptPassPayload(cryptography, link, blob);
  if (blob !== null && payload === null) {
    return { status: 'invalid' };
  }

  const now = clock.getTime();
  if (payload === null || isExpired(payload, now)) {
    saveResult(vault, link, null, now);
    return { status: 'unavailable' };
  }
  saveResult(vault, link, payload, now);
  return {
    status: 'available',
    label: payload.label,
    expiresAt: payload.expiresAt,
    codeLabels: payload.codes.map(code => code.label),
    readCodeValue: codeIndex => payload.codes[codeIndex]?.value,
    receivedPassId: findReceivedPass(vault, link)?.id,
  };
}
