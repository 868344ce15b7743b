import type { LocationFix } from '../models/coordinates';
import type { Unsubscribe } from './Unsubscribe';

/** Foreground location. No method prompts for a permission. */
export interface Location {
  /** Whether the phone's location switch is on. */
  isEnabled(): Promise<boolean>;
  /** Opens the system screen closest to the phone's location switch. */
  openLocationSettings(): Promise<void>;
  /** Reports high-accuracy fixes; reports none without permission. */
  watchFixes(listener: (fix: LocationFix) => void): Unsubscribe;
}
