import type { ValueStore } from '../../src/core/events/ValueStore';
import type { Network } from '../../src/services/Network';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeDisk } from './FakeDisk';

export class FakeNetwork implements Network {
  readonly isOnline: ValueStore<boolean>;
  /** Every fake that would use the network describes its requests here. */
  readonly requests: string[] = [];

  constructor(
    disk: FakeDisk,
    private readonly appLifecycle: FakeAppLifecycle,
  ) {
    this.isOnline = disk.createStore('network.isOnline', true);
  }

  async isConnected(): Promise<boolean> {
    return this.isOnline.getValue();
  }

  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.appLifecycle.bindToProcess(this.isOnline.subscribe(listener));
  }
}
