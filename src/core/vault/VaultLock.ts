import { AUTHENTICATION_MAX_AGE_MS } from '../../constants/durations';
import { i18n } from '../../i18n';
import { KeychainError } from '../../services/Keychain';
import type { Services } from '../../services/Services';
import type { BackgroundKey } from './BackgroundKey';
import { isCorruptionError } from './isCorruptionError';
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
  private pendingUnlock: Promise<void> | null = null;
  private pendingClearCount = 0;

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

  /** Concurrent calls share one attempt, so that only one can create a key. */
  unlockVault(): Promise<void> {
    this.pendingUnlock ??= this.promptAndLoadRecords().finally(() => {
      this.pendingUnlock = null;
    });
    return this.pendingUnlock;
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
  archiveVault(): Promise<void> {
    return this.clearVault(async () => {
      if (this.isArchiveRequired()) {
        await this.services.database.archiveFile();
      }
    });
  }

  /** Deletes every database file, then the keys that encrypted them. */
  deleteVault(): Promise<void> {
    const { database, keychain } = this.services;
    return this.clearVault(async () => {
      const keyCount = (await database.countArchivedFiles()) + 1;
      await database.deleteFiles();
      // A key that cannot be deleted has no ciphertext left to decrypt.
      await Promise.allSettled([
        this.backgroundKey.deleteKey(),
        ...Array.from({ length: keyCount }, (_, index) =>
          keychain.deleteSecret(getMasterKeyName(index + 1)),
        ),
      ]);
    });
  }

  private async promptAndLoadRecords(): Promise<void> {
    if (this.pendingClearCount > 0) {
      throw new KeychainError('cancelled');
    }
    // A failed attempt must leave no key loaded, since it can replace the key.
    if (this.vault.isUnlocked()) {
      this.lockVault();
    }
    migrateDatabase(this.services.database);
    const cipher = await readOrCreateMasterKey(
      this.services,
      i18n.t('lock.promptTitle'),
    );
    this.lastAuthenticatedAt = this.services.clock.getTime();
    await this.backgroundKey.loadOrCreateKey();
    // `lockVault` was called after the prompt succeeded.
    if (this.lastAuthenticatedAt === null) {
      throw new KeychainError('cancelled');
    }
    this.vault.loadRecords(cipher);
  }

  private isArchiveRequired(): boolean {
    const { database } = this.services;
    try {
      migrateDatabase(database);
      return hasStoredRecords(database);
    } catch (error) {
      if (isCorruptionError(error)) {
        return true;
      }
      throw error;
    }
  }

  /** Excludes unlocks, which would use a removed key for the next database. */
  private async clearVault(removeFiles: () => Promise<void>): Promise<void> {
    this.pendingClearCount += 1;
    try {
      await this.pendingUnlock?.catch(() => undefined);
      this.lockVault();
      await removeFiles();
      this.vault.dropRecords('cleared');
    } catch (error) {
      // The error can follow the removal of the current file.
      if (this.isFirstRun()) {
        this.vault.dropRecords('cleared');
      }
      throw error;
    } finally {
      this.pendingClearCount -= 1;
    }
  }
}
