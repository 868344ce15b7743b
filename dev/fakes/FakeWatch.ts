import { encodeUtf8 } from '../../src/core/encoding/utf8';
import type { ValueStore } from '../../src/core/events/ValueStore';
import type { WatchPayload } from '../../src/models/companionPayloads';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { Watch, WatchStatus } from '../../src/services/Watch';
import type { FakeSystem } from './FakeSystem';

const MAX_PAYLOAD_BYTE_COUNT = 60_000;

export class FakeWatch implements Watch {
  readonly status: ValueStore<WatchStatus>;
  readonly payload: ValueStore<WatchPayload | null>;

  constructor(private readonly system: FakeSystem) {
    const { disk } = system;
    this.status = disk.createStore<WatchStatus>('watch.status', 'ready');
    this.payload = disk.createStore<WatchPayload | null>('watch.payload', null);
  }

  async getStatus(): Promise<WatchStatus> {
    return this.status.getValue();
  }

  async publishPayload(payload: WatchPayload): Promise<void> {
    const byteCount = encodeUtf8(JSON.stringify(payload)).length;
    if (byteCount > MAX_PAYLOAD_BYTE_COUNT) {
      throw new Error(
        `Payload too large: expected at most ${MAX_PAYLOAD_BYTE_COUNT} bytes, got ${byteCount}`,
      );
    }
    if (this.status.getValue() === 'ready') {
      this.payload.setValue(payload);
    }
  }

  async clearPayload(): Promise<void> {
    this.payload.setValue(null);
  }

  onStatusChange(listener: () => void): Unsubscribe {
    return this.system.appLifecycle.bindToProcess(
      this.status.subscribe(listener),
    );
  }
}
