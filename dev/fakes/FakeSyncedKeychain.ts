import type { ValueStore } from '../../src/core/events/ValueStore';
import type { SyncedKeychain } from '../../src/services/SyncedKeychain';
import type { FakeCloud } from './FakeCloud';
import type { FakeSystem } from './FakeSystem';

/** Phones with the same cloud and `accountName` share the secret. */
export class FakeSyncedKeychain implements SyncedKeychain {
  /** Null when the phone is signed out. */
  readonly accountName: ValueStore<string | null>;

  constructor(
    { disk }: FakeSystem,
    private readonly cloud: FakeCloud,
  ) {
    this.accountName = disk.createStore<string | null>(
      'syncedKeychain.accountName',
      'Account A',
    );
  }

  async isCloudAvailable(): Promise<boolean> {
    return this.accountName.getValue() !== null;
  }

  async readSyncSecret(): Promise<Uint8Array | null> {
    return (await this.cloud.readValue<Uint8Array>(this.getCloudKey())) ?? null;
  }

  writeSyncSecret(secret: Uint8Array): Promise<void> {
    return this.cloud.writeValue(this.getCloudKey(), secret.slice());
  }

  private getCloudKey(): string {
    return `keychain/${this.accountName.getValue()}`;
  }
}
