import type { Vault } from '../vault/Vault';
import type { PassNamespaces } from './PassNamespaces';

/**
 * Revokes the passes whose rows fail authentication, which the user can neither
 * see nor revoke. Their record names are unknown, so it deletes every record
 * that no readable pass names. No upload may run at the same time.
 */
export async function revokeDamagedPasses(
  vault: Vault,
  namespaces: PassNamespaces,
): Promise<void> {
  const damagedKeys = vault
    .listDamagedKeys()
    .filter(key => key.type === 'guestPass');
  if (damagedKeys.length === 0) {
    return;
  }
  const retainedNames = vault
    .listRecords('guestPass')
    .map(pass => pass.recordName);

  const { active } = await namespaces.readLists();
  const results = await Promise.all(
    active.map(namespace => namespaces.deleteRecords(namespace, retainedNames)),
  );
  if (!results.includes('missingToken')) {
    vault.commitChanges({ deleted: damagedKeys });
  }
}
