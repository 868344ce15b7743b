import type { GuestPass } from '../../models/guestPass';
import type { Services } from '../../services/Services';
import { isExpired } from '../places/expiry';
import type { Vault } from '../vault/Vault';
import { downloadPassRecord } from './downloadPassRecord';
import { updateGuestPass } from './localPasses';
import { clampExpiryTime, listLiveCodes } from './passCodes';
import { getNamespace, type PassNamespaces } from './PassNamespaces';
import { decryptPassPayload, encryptPassPayload } from './passPayload';
import { getGuestPassStatus } from './passStatus';

interface PassContext {
  services: Pick<Services, 'clock' | 'createRemoteStore' | 'cryptography'>;
  vault: Vault;
  namespaces: PassNamespaces;
}

/** Resolves whether the link has stopped working. */
async function deleteStoredRecord(
  { services, namespaces }: PassContext,
  pass: GuestPass,
): Promise<boolean> {
  const store = await namespaces.openStore(getNamespace(pass));
  if (store !== null) {
    await store.delete(pass.recordName);
    return true;
  }
  // The token was deleted with its namespace, or the keychain has lost it.
  return (
    isExpired(pass, services.clock.getTime()) ||
    (await downloadPassRecord(services, pass)) === null
  );
}

async function endPass(context: PassContext, pass: GuestPass): Promise<void> {
  if (!(await deleteStoredRecord(context, pass))) {
    return;
  }
  if (pass.storeState === 'unconfirmed') {
    context.vault.commitChanges({ deleted: [pass] });
  } else {
    updateGuestPass(context.vault, pass.id, {
      storeState: 'deleted',
      codeValuesHash: null,
    });
  }
}

/** Rewrites only the expiry, so that the pass keeps its original code values. */
async function shortenPass(
  { services: { cryptography }, vault, namespaces }: PassContext,
  pass: GuestPass,
  expiresAt: string,
): Promise<void> {
  const store = await namespaces.openStore(getNamespace(pass));
  const blob = await store?.get(pass.recordName);
  const payload = blob && decryptPassPayload(cryptography, pass, blob);
  if (store && payload) {
    await store.put(
      pass.recordName,
      encryptPassPayload(cryptography, pass, { ...payload, expiresAt }),
    );
    updateGuestPass(vault, pass.id, { expiresAt });
  }
}

/**
 * Makes the store match a pass: deletes its record unless it is active, and
 * shortens it when the expiry of one of its codes has been moved earlier.
 */
export async function reconcilePass(
  context: PassContext,
  passId: string,
): Promise<void> {
  const { services, vault } = context;
  const pass = vault.getRecord('guestPass', passId);
  if (pass === undefined || pass.storeState === 'deleted') {
    return;
  }
  const now = services.clock.getTime();
  const expiryTime = Date.parse(pass.expiresAt);
  const codes = listLiveCodes(vault, pass.codeIds);
  const clampedTime = clampExpiryTime(expiryTime, codes);
  if (getGuestPassStatus(pass, now) !== 'active' || clampedTime <= now) {
    await endPass(context, pass);
  } else if (clampedTime < expiryTime) {
    await shortenPass(context, pass, new Date(clampedTime).toISOString());
  }
}
