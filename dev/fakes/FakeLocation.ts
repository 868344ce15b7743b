import { SECOND_MS } from '../../src/constants/durations';
import type { ValueStore } from '../../src/core/events/ValueStore';
import type { Coordinates, LocationFix } from '../../src/models/coordinates';
import type { Location } from '../../src/services/Location';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeSystem } from './FakeSystem';

export const DEFAULT_POSITION: Coordinates = { lat: 51.5462, lng: -0.1031 };

const APPROXIMATE_ACCURACY_M = 2000;

export class FakeLocation implements Location {
  /** Where the phone really is. */
  readonly position: ValueStore<Coordinates>;
  readonly accuracyM: ValueStore<number>;
  readonly isSwitchedOn: ValueStore<boolean>;
  /** Decides how long each `requestFix` takes. */
  getFixDelayMs: () => number = () => 0;

  constructor(private readonly system: FakeSystem) {
    const { disk } = system;
    this.position = disk.createStore('location.position', DEFAULT_POSITION);
    this.accuracyM = disk.createStore('location.accuracyM', 8);
    this.isSwitchedOn = disk.createStore('location.isSwitchedOn', true);
  }

  async isEnabled(): Promise<boolean> {
    return this.isSwitchedOn.getValue();
  }

  async openLocationSettings(): Promise<void> {
    this.system.appLifecycle.moveToBackground();
  }

  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
    const { clock } = this.system;
    const reportFix = (): void => {
      cancelTimer = clock.startTimer(SECOND_MS, reportFix);
      const fix = this.measureFix();
      if (fix !== null) {
        listener(fix);
      }
    };
    let cancelTimer = clock.startTimer(0, reportFix);
    return () => cancelTimer();
  }

  /** A delayed request never settles when the process terminates first. */
  async requestFix(): Promise<LocationFix | null> {
    const { appLifecycle, clock } = this.system;
    const delayMs = this.getFixDelayMs();
    if (delayMs > 0) {
      await new Promise<void>(resolve => {
        const unbindTimer = appLifecycle.bindToProcess(
          clock.startSystemTimer(delayMs, () => {
            unbindTimer();
            resolve();
          }),
        );
      });
    }
    return this.measureFix();
  }

  canMonitorRegions(): boolean {
    const { permissions } = this.system;
    return (
      this.isSwitchedOn.getValue() &&
      permissions.isPrecise.getValue() &&
      permissions.isGranted('backgroundLocation')
    );
  }

  /** Reports each change of `canMonitorRegions`. */
  onAvailabilityChange(listener: () => void): void {
    const { isPrecise, statuses } = this.system.permissions;
    let wasAvailable = this.canMonitorRegions();
    for (const store of [this.isSwitchedOn, isPrecise, statuses]) {
      store.subscribe(() => {
        if (this.canMonitorRegions() !== wasAvailable) {
          wasAvailable = !wasAvailable;
          listener();
        }
      });
    }
  }

  onMovement(listener: (from: Coordinates, to: Coordinates) => void): void {
    let previousPosition = this.position.getValue();
    this.position.subscribe(position => {
      listener(previousPosition, position);
      previousPosition = position;
    });
  }

  /** Returns null without permission or with location switched off. */
  measureFix(): LocationFix | null {
    const { clock, permissions } = this.system;
    if (!this.isSwitchedOn.getValue() || !permissions.isGranted('location')) {
      return null;
    }
    return {
      ...this.position.getValue(),
      accuracyM: permissions.isPrecise.getValue()
        ? this.accuracyM.getValue()
        : APPROXIMATE_ACCURACY_M,
      timestamp: clock.getTime(),
    };
  }
}
