import type { Settings } from '../../models/settings';
import type { Cryptography } from '../../services/Cryptography';
import type { Services } from '../../services/Services';
import type { Runtime } from '../Runtime';
import { hashSyncSecret, SYNC_SECRET_BYTE_COUNT } from './syncKey';

type SetupServices = Pick<Services, 'cryptography' | 'syncedKeychain'>;

/** A null `lastSyncAt` shows "Sync pending" until the first run finishes. */
function buildEnabledSettings(
  cryptography: Cryptography,
  secret: Uint8Array,
): Partial<Settings> {
  const syncSecretHash = hashSyncSecret(cryptography, secret);
  return { syncOn: true, syncSecretHash, lastSyncAt: null };
}

/** Turns sync on if the synced keychain has a secret. Resolves whether it has. */
export async function enableSyncWithStoredSecret(
  { cryptography, syncedKeychain }: SetupServices,
  { settings }: Pick<Runtime, 'settings'>,
): Promise<boolean> {
  const secret = await syncedKeychain.readSyncSecret();
  if (secret === null) {
    return false;
  }
  await settings.updateSettings(buildEnabledSettings(cryptography, secret));
  return true;
}

/** Turns sync on, and creates a secret if the synced keychain has none. */
export async function enableSync(
  services: SetupServices,
  runtime: Pick<Runtime, 'settings' | 'sync'>,
): Promise<void> {
  if (!(await enableSyncWithStoredSecret(services, runtime))) {
    const secret = services.cryptography.getRandomBytes(SYNC_SECRET_BYTE_COUNT);
    await enableSyncWithSecret(services, runtime, secret);
  }
}

/** Turns sync on with `secret`, which replaces the synced keychain's. */
export async function enableSyncWithSecret(
  { cryptography, syncedKeychain }: SetupServices,
  { settings, sync }: Pick<Runtime, 'settings' | 'sync'>,
  secret: Uint8Array,
): Promise<void> {
  await syncedKeychain.writeSyncSecret(secret);
  sync.restartSession();
  await settings.updateSettings(buildEnabledSettings(cryptography, secret));
}
