import { ValueStore } from '../../src/core/events/ValueStore';
import type { ShareSheet } from '../../src/services/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly lastMessage = new ValueStore<string | null>(null);

  async shareText(message: string): Promise<void> {
    this.lastMessage.setValue(message);
  }
}
