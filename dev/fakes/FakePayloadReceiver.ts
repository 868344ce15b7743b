import type { ValueStore } from '../../src/core/events/ValueStore';
import type { FakeSystem } from './FakeSystem';

/** Keeps the last payload of the widget or of the shortcuts. */
export class FakePayloadReceiver<Payload> {
  readonly payload: ValueStore<Payload | null>;

  constructor({ disk }: FakeSystem, name: string) {
    this.payload = disk.createStore<Payload | null>(`${name}.payload`, null);
  }

  async publishPayload(payload: Payload): Promise<void> {
    this.payload.setValue(payload);
  }
}
