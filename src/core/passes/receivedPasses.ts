import type {
  PassLink,
  PassPayload,
  ReceivedPass,
} from '../../models/guestPass';
import { createId } from '../vault/createId';
import type { Vault } from '../vault/Vault';

function isSameLink(first: PassLink, second: PassLink): boolean {
  return (
    first.recordName === second.recordName && first.passKey === second.passKey
  );
}

export function findReceivedPass(
  vault: Vault,
  link: PassLink,
): ReceivedPass | undefined {
  return vault.listRecords('receivedPass').find(pass => isSameLink(pass, link));
}

/** Saves or refreshes the link of a pass, unless this phone created the pass. */
export function saveReceivedPass(
  vault: Vault,
  link: PassLink,
  { label, expiresAt }: PassPayload,
  now: number,
): void {
  if (vault.listRecords('guestPass').some(pass => isSameLink(pass, link))) {
    return;
  }
  const savedPass = findReceivedPass(vault, link);
  vault.commitChanges({
    saved: [
      {
        type: 'receivedPass',
        id: savedPass?.id ?? createId(),
        createdAt: savedPass?.createdAt ?? new Date(now).toISOString(),
        recordName: link.recordName,
        passKey: link.passKey,
        label,
        expiresAt,
        isAvailable: true,
      },
    ],
  });
}

export function markReceivedPassUnavailable(
  vault: Vault,
  link: PassLink,
): void {
  const pass = findReceivedPass(vault, link);
  if (pass?.isAvailable) {
    vault.commitChanges({ saved: [{ ...pass, isAvailable: false }] });
  }
}

export function deleteReceivedPass(vault: Vault, id: string): void {
  vault.commitChanges({ deleted: [{ type: 'receivedPass', id }] });
}
