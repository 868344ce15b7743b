import { MAX_REGION_COUNT } from '../../src/constants/limits';
import type { ValueStore } from '../../src/core/events/ValueStore';
import { computeDistanceM } from '../../src/core/location/computeDistanceM';
import type { Coordinates, LocationFix } from '../../src/models/coordinates';
import type {
  Geofencing,
  GeofencingEvent,
  Region,
} from '../../src/services/Geofencing';
import { FakeEventDelivery } from './FakeEventDelivery';
import type { FakeLocation } from './FakeLocation';
import type { FakeSystem } from './FakeSystem';
import { measureOffset } from './offsetCoordinates';

const SIGNIFICANT_CHANGE_DISTANCE_M = 500;

function containsPoint(region: Region, point: Coordinates): boolean {
  const { eastM, northM } = measureOffset(region, point);
  return Math.hypot(eastM, northM) <= region.radiusM;
}

/**
 * Reports boundary crossings. It needs the location switch, precise location
 * and the background permission, and loses its regions without any of them.
 */
export class FakeGeofencing implements Geofencing {
  readonly regions: ValueStore<Region[]>;
  readonly isMonitoring: ValueStore<boolean>;
  readonly delivery: FakeEventDelivery;
  minSignificantChangeIntervalMs = 0;
  /** The center of the exit-only region that reports a significant change. */
  private readonly anchor: ValueStore<Coordinates | null>;
  private lastSignificantChangeAt = -Infinity;

  constructor(
    private readonly system: FakeSystem,
    private readonly location: FakeLocation,
  ) {
    const { disk } = system;
    this.regions = disk.createStore<Region[]>('geofencing.regions', []);
    this.isMonitoring = disk.createStore('geofencing.isMonitoring', false);
    this.anchor = disk.createStore<Coordinates | null>(
      'geofencing.anchor',
      null,
    );
    this.delivery = new FakeEventDelivery(system);
    location.onMovement((from, to) => {
      this.reportCrossings(from, to);
      this.reportSignificantChange(to);
    });
    location.onAvailabilityChange(() => this.restartService());
  }

  setEventHandler(handler: (event: GeofencingEvent) => Promise<void>): void {
    this.delivery.setHandler(handler);
  }

  async startMonitoring(): Promise<void> {
    if (this.system.permissions.isGranted('backgroundLocation')) {
      this.isMonitoring.setValue(true);
    }
  }

  async stopMonitoring(): Promise<void> {
    this.isMonitoring.setValue(false);
    this.clearRegions();
  }

  async listRegions(): Promise<Region[]> {
    return this.regions.getValue();
  }

  async addRegions(added: Region[]): Promise<void> {
    if (!this.isOperational()) {
      throw new Error('Geofencing is stopped or unavailable');
    }
    const regions = this.regions
      .getValue()
      .filter(({ id }) => !added.some(region => region.id === id))
      .concat(added);
    if (regions.length > MAX_REGION_COUNT) {
      throw new Error(
        `Too many regions: expected at most ${MAX_REGION_COUNT}, got ${regions.length}`,
      );
    }
    this.regions.setValue(regions);
  }

  async removeRegions(regionIds: string[]): Promise<void> {
    this.regions.setValue(
      this.regions.getValue().filter(({ id }) => !regionIds.includes(id)),
    );
  }

  async getFreshFix(): Promise<LocationFix | null> {
    if (!this.system.permissions.isGranted('backgroundLocation')) {
      return null;
    }
    const fix = await this.location.requestFix();
    if (fix !== null && this.isOperational()) {
      this.anchor.setValue(fix);
    }
    return fix;
  }

  /** Loses every region and delayed event, then reports `availabilityChange`. */
  restartService(): void {
    this.clearRegions();
    this.delivery.discardDelayedEvents();
    const { isRunning } = this.system.appLifecycle;
    if (this.isMonitoring.getValue() || isRunning.getValue()) {
      this.delivery.sendEvent({ type: 'availabilityChange' });
    }
  }

  private isOperational(): boolean {
    return this.isMonitoring.getValue() && this.location.canMonitorRegions();
  }

  private clearRegions(): void {
    this.regions.setValue([]);
    this.anchor.setValue(null);
  }

  private reportCrossings(from: Coordinates, to: Coordinates): void {
    for (const region of this.regions.getValue()) {
      const isInside = containsPoint(region, to);
      if (isInside !== containsPoint(region, from)) {
        const type = isInside ? 'enter' : 'exit';
        this.delivery.sendEvent({ type, regionId: region.id });
      }
    }
  }

  private reportSignificantChange(position: Coordinates): void {
    const anchor = this.anchor.getValue();
    const now = this.system.clock.getTime();
    const elapsedMs = Math.abs(now - this.lastSignificantChangeAt);
    if (
      anchor !== null &&
      elapsedMs >= this.minSignificantChangeIntervalMs &&
      computeDistanceM(anchor, position) >= SIGNIFICANT_CHANGE_DISTANCE_M
    ) {
      this.lastSignificantChangeAt = now;
      this.anchor.setValue(position);
      this.delivery.sendEvent({ type: 'significantChange' });
    }
  }
}
