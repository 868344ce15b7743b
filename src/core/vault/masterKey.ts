import { hex } from '@scure/base';

import { KeychainError, type KeychainItem } from '../../services/Keychain';
import type { Services } from '../../services/Services';
import { BlobCipher, KEY_BYTE_COUNT } from './BlobCipher';
import { readMetadata, writeMetadata } from './metadataTable';
import { hasStoredRecords } from './RecordStorage';

type KeyServices = Pick<Services, 'cryptography' | 'database' | 'keychain'>;

export function getMasterKeyName(keyVersion: number): string {
  return `masterKey.${keyVersion}`;
}

function buildKeychainItem(
  keyVersion: number,
  promptTitle: string,
): KeychainItem {
  const name = getMasterKeyName(keyVersion);
  return { name, protection: 'userPresence', promptTitle };
}

/** Returns null until a key has been created for this database. */
export function readKeyVersion({
  database,
}: Pick<Services, 'database'>): number | null {
  const value = readMetadata(database, 'master_key_version');
  return value === null ? null : Number(value);
}

/** Prompts the user and reads the existing key, or rejects. */
export async function readMasterKey(
  services: KeyServices,
  promptTitle: string,
): Promise<BlobCipher> {
  const keyVersion = readKeyVersion(services);
  if (keyVersion === null) {
    throw new KeychainError('unavailable');
  }
  const item = buildKeychainItem(keyVersion, promptTitle);
  const key = await services.keychain.readSecret(item);
  if (key === null) {
    throw new KeychainError('unavailable');
  }
  return new BlobCipher(services.cryptography, key, keyVersion);
}

function isUnavailableError(error: unknown): boolean {
  return error instanceof KeychainError && error.reason === 'unavailable';
}

/**
 * Reads the key. Creates one only when the database holds no ciphertext, and
 * rejects with the reason `unavailable` only when it holds some.
 */
export async function readOrCreateMasterKey(
  services: KeyServices,
  promptTitle: string,
): Promise<BlobCipher> {
  try {
    return await readMasterKey(services, promptTitle);
  } catch (error) {
    if (!isUnavailableError(error) || hasStoredRecords(services.database)) {
      throw error;
    }
  }
  return createMasterKey(services, promptTitle).catch(error => {
    throw isUnavailableError(error)
      ? new Error('masterKey creation failed: reason=unavailable')
      : error;
  });
}

async function createMasterKey(
  { cryptography, database, keychain }: KeyServices,
  promptTitle: string,
): Promise<BlobCipher> {
  // Each archived file keeps its own key version, so its key is not replaced.
  const keyVersion = (await database.countArchivedFiles()) + 1;
  const item = buildKeychainItem(keyVersion, promptTitle);
  const key = cryptography.getRandomBytes(KEY_BYTE_COUNT);

  await keychain.writeSecret(item, key);
  const storedKey = await keychain.readSecret(item);
  if (storedKey === null || hex.encode(storedKey) !== hex.encode(key)) {
    throw new Error(`masterKey verification failed: keyVersion=${keyVersion}`);
  }

  writeMetadata(database, 'master_key_version', String(keyVersion));
  return new BlobCipher(cryptography, key, keyVersion);
}
