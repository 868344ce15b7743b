import type { ValueStore } from '../../src/core/events/ValueStore';
import type { Coordinates } from '../../src/models/coordinates';
import type { Geocoder } from '../../src/services/Geocoder';
import type { FakeSystem } from './FakeSystem';

export class FakeGeocoder implements Geocoder {
  readonly coordinatesByAddress: ValueStore<Record<string, Coordinates>>;

  constructor(private readonly system: FakeSystem) {
    this.coordinatesByAddress = system.disk.createStore('geocoder.results', {});
  }

  async geocodeAddress(address: string): Promise<Coordinates | null> {
    const { network } = this.system;
    network.requests.push('geocoder geocodeAddress');
    if (!network.isOnline.getValue()) {
      return null;
    }
    return this.coordinatesByAddress.getValue()[address] ?? null;
  }
}
