import { ValueStore } from '../../src/core/events/ValueStore';
import {
  KeychainError,
  type AuthenticationMethod,
  type Keychain,
  type KeychainErrorReason,
  type KeychainItem,
} from '../../src/services/Keychain';
import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeDisk } from './FakeDisk';
import { deleteEntry, setEntry } from './storeEntries';

type PromptResult = 'success' | KeychainErrorReason;

interface StoredItem {
  secret: Uint8Array;
  protection: KeychainItem['protection'];
}

export class FakeKeychain implements Keychain {
  readonly items: ValueStore<Record<string, StoredItem>>;
  readonly authenticationMethod: ValueStore<AuthenticationMethod>;
  /** Resets to `success` after each prompt. */
  readonly nextPromptResult = new ValueStore<PromptResult>('success');
  /** False between a reboot and the first unlock of the phone. */
  isAfterFirstUnlock = true;
  promptCount = 0;

  constructor(
    disk: FakeDisk,
    private readonly appLifecycle: FakeAppLifecycle,
  ) {
    this.items = disk.createStore('keychain.items', {});
    this.authenticationMethod = disk.createStore<AuthenticationMethod>(
      'keychain.authenticationMethod',
      'face',
    );
  }

  async getAuthenticationMethod(): Promise<AuthenticationMethod> {
    return this.authenticationMethod.getValue();
  }

  async readSecret({ name }: KeychainItem): Promise<Uint8Array | null> {
    this.assertAccessible('afterFirstUnlock');
    const storedItem = this.items.getValue()[name];
    if (storedItem === undefined) {
      return null;
    }
    this.assertAccessible(storedItem.protection);
    if (storedItem.protection === 'userPresence') {
      await this.showPrompt();
    }
    return storedItem.secret.slice();
  }

  async writeSecret(
    { name, protection }: KeychainItem,
    secret: Uint8Array,
  ): Promise<void> {
    this.assertAccessible(protection);
    setEntry(this.items, name, { secret: secret.slice(), protection });
  }

  async deleteSecret(name: string): Promise<void> {
    deleteEntry(this.items, name);
  }

  private assertAccessible(protection: KeychainItem['protection']): void {
    const canPrompt =
      this.appLifecycle.getState() !== 'background' &&
      this.authenticationMethod.getValue() !== 'none';
    if (
      !this.isAfterFirstUnlock ||
      (protection === 'userPresence' && !canPrompt)
    ) {
      throw new KeychainError('unavailable');
    }
  }

  private async showPrompt(): Promise<void> {
    const result = this.nextPromptResult.getValue();
    this.nextPromptResult.setValue('success');
    this.promptCount += 1;

    this.appLifecycle.state.setValue('inactive');
    await Promise.resolve();
    this.appLifecycle.state.setValue('active');
    if (result !== 'success') {
      throw new KeychainError(result);
    }
  }
}
