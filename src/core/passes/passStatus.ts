import type { GuestPass, ReceivedPass } from '../../models/guestPass';
import { isExpired } from '../places/expiry';
import type { Vault } from '../vault/Vault';

export type PassStatus =
  'active' | 'revoking' | 'revoked' | 'expired' | 'unavailable';

export function getGuestPassStatus(pass: GuestPass, now: number): PassStatus {
  if (pass.storeState === 'unconfirmed') {
    return 'unavailable';
  }
  if (pass.storeState === 'deleted') {
    return pass.revoked ? 'revoked' : 'expired';
  }
  if (isExpired(pass, now)) {
    return 'expired';
  }
  return pass.revoked ? 'revoking' : 'active';
}

export function getReceivedPassStatus(
  pass: ReceivedPass,
  now: number,
): PassStatus {
  if (isExpired(pass, now)) {
    return 'expired';
  }
  return pass.isAvailable ? 'active' : 'unavailable';
}

/** A pass that is being revoked has not ended: its link still works. */
export function hasEnded({ status }: { status: PassStatus }): boolean {
  return status !== 'active' && status !== 'revoking';
}

export function listActivePasses(vault: Vault, now: number): GuestPass[] {
  return vault
    .listRecords('guestPass')
    .filter(pass => getGuestPassStatus(pass, now) === 'active');
}
