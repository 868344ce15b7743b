import { MAX_REGION_COUNT } from '../../src/constants/limits';
import type { ValueStore } from '../../src/core/events/ValueStore';
import { computeDistanceM } from '../../src/core/location/computeDistanceM';
import type { Coordinates, LocationFix } from '../../src/models/coordinates';
import type {
  Geofencing,
  GeofencingEvent,
  Region,
} from '../../src/services/Geofencing';
import type { FakeLocation } from './FakeLocation';
import type { FakeSystem } from './FakeSystem';

function containsPoint(region: Region, point: Coordinates): boolean {
  return computeDistanceM(region, point) <= region.radiusM;
}

/** Reports boundary crossings, and starts the process to deliver them. */
export class FakeGeofencing implements Geofencing {
  readonly regions: ValueStore<Region[]>;
  private handler: ((event: GeofencingEvent) => Promise<void>) | null = null;

  constructor(
    private readonly system: FakeSystem,
    private readonly location: FakeLocation,
  ) {
    this.regions = system.disk.createStore<Region[]>('geofencing.regions', []);
    let previousPosition = location.position.getValue();
    location.position.subscribe(position => {
      this.reportCrossings(previousPosition, position);
      previousPosition = position;
    });
  }

  setEventHandler(handler: (event: GeofencingEvent) => Promise<void>): void {
    this.handler = handler;
  }

  async startMonitoring(): Promise<void> {}

  async stopMonitoring(): Promise<void> {
    this.regions.setValue([]);
  }

  async listRegions(): Promise<Region[]> {
    return this.regions.getValue();
  }

  async addRegions(regions: Region[]): Promise<void> {
    await this.removeRegions(regions.map(region => region.id));
    const allRegions = [...this.regions.getValue(), ...regions];
    if (allRegions.length > MAX_REGION_COUNT) {
      throw new Error(
        `Too many regions: expected at most ${MAX_REGION_COUNT}, got ${allRegions.length}`,
      );
    }
    this.regions.setValue(allRegions);
  }

  async removeRegions(regionIds: string[]): Promise<void> {
    this.regions.setValue(
      this.regions.getValue().filter(({ id }) => !regionIds.includes(id)),
    );
  }

  async getFreshFix(): Promise<LocationFix | null> {
    return this.location.measureFix();
  }

  private reportCrossings(from: Coordinates, to: Coordinates): void {
    if (!this.system.permissions.isGranted('backgroundLocation')) {
      return;
    }
    for (const region of this.regions.getValue()) {
      const isInside = containsPoint(region, to);
      if (isInside !== containsPoint(region, from)) {
        this.system.appLifecycle.startProcess();
        this.handler?.({
          type: isInside ? 'enter' : 'exit',
          regionId: region.id,
        });
      }
    }
  }
}
