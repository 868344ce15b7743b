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
