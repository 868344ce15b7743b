import { ValueStore } from '../../src/core/events/ValueStore';
import type { Billing, PurchaseResult } from '../../src/services/Billing';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeSystem } from './FakeSystem';

type StoreAvailability = 'available' | 'failing' | 'unresponsive';

export class FakeBilling implements Billing {
  /** Whether the store account owns Plus. A change is reported to the app. */
  readonly isOwned: ValueStore<boolean>;
  readonly availability = new ValueStore<StoreAvailability>('available');
  readonly purchaseResult = new ValueStore<PurchaseResult | 'failed'>(
    'purchased',
  );

  constructor(private readonly system: FakeSystem) {
    this.isOwned = system.disk.createStore('billing.isOwned', false);
  }

  async getPrice(): Promise<string> {
    await this.sendRequest('getPrice');
    return '$9.99';
  }

  async buy(): Promise<PurchaseResult> {
    await this.sendRequest('buy');
    const result = this.purchaseResult.getValue();
    if (result === 'failed') {
      throw new Error('Purchase failed: purchaseResult=failed');
    }
    if (result === 'purchased') {
      this.isOwned.setValue(true);
    }
    return result;
  }

  async restore(): Promise<boolean> {
    await this.sendRequest('restore');
    return this.isOwned.getValue();
  }

  async queryEntitlement(): Promise<boolean> {
    await this.sendRequest('queryEntitlement');
    return this.isOwned.getValue();
  }

  onEntitlementChange(listener: () => void): Unsubscribe {
    return this.system.appLifecycle.bindToProcess(
      this.isOwned.subscribe(listener),
    );
  }

  private async sendRequest(methodName: string): Promise<void> {
    const { network } = this.system;
    const availability = this.availability.getValue();
    network.requests.push(`billing ${methodName}`);
    if (availability === 'unresponsive') {
      await new Promise(resolve => this.availability.subscribe(resolve));
    }
    if (availability === 'failing' || !network.isOnline.getValue()) {
      throw new Error(`Store unavailable: method=${methodName}`);
    }
  }
}
