import { AUTHENTICATION_MAX_AGE_MS } from '../../constants/durations';
import { i18n } from '../../i18n';
import type { Services } from '../../services/Services';
import type { BackgroundKey } from './BackgroundKey';
import {
  getMasterKeyName,
  readKeyVersion,
  readMasterKey,
  readOrCreateMasterKey,
} from './masterKey';
import { migrateDatabase } from './migrateDatabase';
import { hasStoredRecords } from './RecordStorage';
import type { Vault } from './Vault';

/** Controls access to the vault. A failed prompt rejects with `KeychainError`. */
export class VaultLock {
  private lastAuthenticatedAt: number | null = null;

  constructor(
    private readonly services: Pick<
      Services,
      'clock' | 'cryptography' | 'database' | 'keychain'
    >,
    private readonly vault: Vault,
    private readonly backgroundKey: BackgroundKey,
  ) {}

  isFirstRun(): boolean {
    migrateDatabase(this.services.database);
    return readKeyVersion(this.services) === null;
  }

  async unlockVault(): Promise<void> {
    migrateDatabase(this.services.database);
    const cipher = await readOrCreateMasterKey(
      this.services,
      i18n.t('lock.promptTitle'),
    );
    this.lastAuthenticatedAt = this.services.clock.getTime();
    await this.backgroundKey.loadOrCreateKey();
    this.vault.loadRecords(cipher);
  }

  lockVault(): void {
    this.lastAuthenticatedAt = null;
    this.vault.dropRecords('locked');
  }

  /** Always prompts. */
  async authenticateUser(promptTitle: string): Promise<void> {
    await readMasterKey(this.services, promptTitle);
    this.lastAuthenticatedAt = this.services.clock.getTime();
  }

  /** Prompts unless a prompt succeeded within `AUTHENTICATION_MAX_AGE_MS`. */
  async ensureRecentAuthentication(promptTitle: string): Promise<void> {
    if (!this.wasAuthenticatedWithin(AUTHENTICATION_MAX_AGE_MS)) {
      await this.authenticateUser(promptTitle);
    }
  }

  /** False when the clock has moved back past the last successful prompt. */
  wasAuthenticatedWithin(maxAgeMs: number): boolean {
    if (this.lastAuthenticatedAt === null) {
      return false;
    }
    const ageMs = this.services.clock.getTime() - this.lastAuthenticatedAt;
    return ageMs >= 0 && ageMs <= maxAgeMs;
  }

  /** Moves the ciphertext aside; the next unlock creates a new key version. */
  async archiveVault(): Promise<void> {
    const { database } = this.services;
    migrateDatabase(database);
    if (hasStoredRecords(database)) {
      await database.archiveFile();
      this.vault.dropRecords('cleared');
    }
  }

  /** Deletes every database file, then the keys that encrypted them. */
  async deleteVault(): Promise<void> {
    const { database, keychain } = this.services;
    const lastKeyVersion = (await database.countArchivedFiles()) + 1;
    this.lockVault();
    await database.deleteFiles();
    this.vault.dropRecords('cleared');

    await this.backgroundKey.deleteKey();
    for (let keyVersion = 1; keyVersion <= lastKeyVersion; keyVersion++) {
      await keychain.deleteSecret(getMasterKeyName(keyVersion));
    }
  }
}
