import { hex } from '@scure/base';

import type { KeychainItem } from '../../services/Keychain';
import type { Services } from '../../services/Services';
import { BlobCipher, KEY_BYTE_COUNT } from './BlobCipher';

const KEYCHAIN_ITEM: KeychainItem = {
  name: 'backgroundKey',
  protection: 'afterFirstUnlock',
};

/** The key of the data that must be readable without a prompt. */
export class BackgroundKey {
  private key: Uint8Array | null = null;

  constructor(
    private readonly services: Pick<Services, 'cryptography' | 'keychain'>,
  ) {}

  /** Reads the key from the keychain. After a failure it stays unavailable. */
  async loadKey(): Promise<void> {
    if (this.key !== null) {
      return;
    }
    const storedKey = await this.services.keychain
      .readSecret(KEYCHAIN_ITEM)
      .catch(() => null);
    this.key ??= storedKey;
  }

  /** Call only when the index can be rebuilt, which is during an unlock. */
  async loadOrCreateKey(): Promise<void> {
    await this.loadKey();
    if (this.key !== null) {
      return;
    }
    const key = this.services.cryptography.getRandomBytes(KEY_BYTE_COUNT);
    // A failed write must not block the unlock: the key serves this process,
    // and the first unlock of the next process creates another.
    await this.services.keychain
      .writeSecret(KEYCHAIN_ITEM, key)
      .catch(() => undefined);
    this.key = key;
  }

  async deleteKey(): Promise<void> {
    this.key = null;
    await this.services.keychain.deleteSecret(KEYCHAIN_ITEM.name);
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

  private requireKey(): Uint8Array {
    if (this.key === null) {
      throw new Error('backgroundKey is unavailable');
    }
    return this.key;
  }
}
