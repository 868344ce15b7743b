import { DAY_MS } from '../../constants/durations';
import type { GuestPass } from '../../models/guestPass';
import type { Vault } from '../vault/Vault';
import { listActivePasses } from './passStatus';

export const ENDED_PASS_RETENTION_MS = 7 * DAY_MS;

/** Changes the latest revision. Throws when the vault is locked or was erased. */
export function updateGuestPass(
  vault: Vault,
  passId: string,
  changes: Partial<GuestPass>,
): void {
  const pass = vault.getRecord('guestPass', passId);
  if (pass === undefined) {
    throw new Error(`Guest pass not found: passId=${passId}`);
  }
  vault.commitChanges({ saved: [{ ...pass, ...changes }] });
}

/** Requests the revocation of the active passes that match `predicate`. */
export function markPassesRevoked(
  vault: Vault,
  now: number,
  predicate: (pass: GuestPass) => boolean,
): void {
  const saved = listActivePasses(vault, now)
    .filter(predicate)
    .map(pass => ({ ...pass, revoked: true }));
  if (saved.length > 0) {
    vault.commitChanges({ saved });
  }
}

/** Whether the place or a code of `pass` was deleted after its creation. */
export function holdsDeletedRecord(vault: Vault, pass: GuestPass): boolean {
  const place = vault.getRevision({ type: 'place', id: pass.placeId });
  if (place?.isDeleted && place.revisionId !== pass.placeRevisionId) {
    return true;
  }
  return pass.codeIds.some(
    id => vault.getRevision({ type: 'code', id })?.isDeleted,
  );
}

/** Deletes the passes that ended over `ENDED_PASS_RETENTION_MS` ago. */
export function deleteEndedPasses(vault: Vault, now: number): void {
  function isPastRetention(endedAt: string): boolean {
    return now - Date.parse(endedAt) > ENDED_PASS_RETENTION_MS;
  }

  const deleted = [
    ...vault
      .listRecords('guestPass')
      .filter(
        pass =>
          pass.storeState === 'deleted' && isPastRetention(pass.updatedAt),
      ),
    ...vault
      .listRecords('receivedPass')
      .filter(pass =>
        isPastRetention(pass.isAvailable ? pass.expiresAt : pass.updatedAt),
      ),
  ];
  if (deleted.length > 0) {
    vault.commitChanges({ deleted });
  }
}
