import { ValueStore } from '../../src/core/events/ValueStore';
import type { Coordinates } from '../../src/models/coordinates';
import type { Links } from '../../src/services/Links';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeSystem } from './FakeSystem';
import { FakeUrlQueue } from './FakeUrlQueue';

export class FakeLinks implements Links {
  readonly lastDestination = new ValueStore<Coordinates | null>(null);
  private readonly urlQueue: FakeUrlQueue;

  constructor(private readonly system: FakeSystem) {
    this.urlQueue = new FakeUrlQueue(system.appLifecycle);
  }

  onUrl(listener: (url: string) => void): Unsubscribe {
    return this.urlQueue.setListener(listener);
  }

  async openDirections(destination: Coordinates): Promise<void> {
    this.lastDestination.setValue(destination);
    this.system.appLifecycle.moveToBackground();
  }

  /** Simulates a tap on a link in another app. */
  openUrl(url: string): void {
    this.urlQueue.deliverUrl(url);
  }
}
