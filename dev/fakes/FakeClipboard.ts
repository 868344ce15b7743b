import { ValueStore } from '../../src/core/events/ValueStore';
import type { Clipboard } from '../../src/services/Clipboard';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeSystem } from './FakeSystem';

/** Models the native module, whose expiry runs without the app's timers. */
export class FakeClipboard implements Clipboard {
  readonly text = new ValueStore('');
  private cancelExpiry: Unsubscribe | null = null;

  constructor(private readonly system: FakeSystem) {}

  async copySecret(text: string, timeoutMs: number): Promise<void> {
    this.cancelExpiry?.();
    this.text.setValue(text);
    this.cancelExpiry = this.system.clock.startSystemTimer(timeoutMs, () => {
      if (!this.isReadable() || this.text.getValue() === text) {
        this.text.setValue('');
      }
    });
  }

  async readText(): Promise<string> {
    return this.isReadable() ? this.text.getValue() : '';
  }

  private isReadable(): boolean {
    return this.system.appLifecycle.getState() !== 'background';
  }
}
