import { hex } from '@scure/base';

import type { KeychainItem } from '../../services/Keychain';
import type { Services } from '../../services/Services';
import { callWithRetry } from '../callWithRetry';
import { BlobCipher, KEY_BYTE_COUNT } from './BlobCipher';

const KEYCHAIN_ITEM: KeychainItem = {
  name: 'backgroundKey',
  protection: 'afterFirstUnlock',
};

/** The key of the data that must be readable without a prompt. */
export class BackgroundKey {
  private key: Uint8Array | null = null;
  /** True while a created key exists only in memory. */
  private isWritePending = false;

  constructor(
    private readonly services: Pick<Services, 'cryptography' | 'keychain'>,
  ) {}

  /** Reads the key from the keychain. After a failure it stays unavailable. */
  async loadKey(): Promise<void> {
    if (this.key !== null) {
      return;
    }
    const { keychain } = this.services;
    const storedKey = await callWithRetry(() =>
      keychain.readSecret(KEYCHAIN_ITEM),
    ).catch(() => null);
    this.key ??= storedKey;
  }

  /**
   * Replaces a key that is missing or stays unreadable. Call only when the
   * index can be rebuilt, which is during an unlock.
   */
  async loadOrCreateKey(): Promise<void> {
    await this.loadKey();
    if (this.key === null) {
      this.key = this.services.cryptography.getRandomBytes(KEY_BYTE_COUNT);
      this.isWritePending = true;
    }
    if (this.isWritePending) {
      await this.writeKey(this.key);
    }
  }

  async deleteKey(): Promise<void> {
    try {
      await this.services.keychain.deleteSecret(KEYCHAIN_ITEM.name);
    } finally {
      // Last, so that a concurrent `loadKey` cannot read the deleted key back.
      this.key = null;
    }
  }

  /** Throws when the key is unavailable. */
  createCipher(): BlobCipher {
    return new BlobCipher(this.services.cryptography, this.requireKey());
  }

  /** Identifies the key without disclosing it. Throws when it is unavailable. */
  computeHash(): string {
    return hex.encode(
      this.services.cryptography.computeSha256(this.requireKey()),
    );
  }

  private async writeKey(key: Uint8Array): Promise<void> {
    const { keychain } = this.services;
    try {
      await callWithRetry(() => keychain.writeSecret(KEYCHAIN_ITEM, key));
      this.isWritePending = false;
    } catch {
      // A failed write must not block the unlock. The next unlock retries.
    }
  }

  private requireKey(): Uint8Array {
    if (this.key === null) {
      throw new Error('backgroundKey is unavailable');
    }
    return this.key;
  }
}
