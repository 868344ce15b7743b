import type { Coordinates, LocationFix } from '../models/coordinates';

export interface Region extends Coordinates {
  /** Opaque: the operating system stores it in plaintext. */
  id: string;
  radiusM: number;
}

export type GeofencingEvent =
  | { type: 'enter' | 'exit'; regionId: string }
  /**
   * The phone moved 500 m or more from the fix of the last `getFreshFix`, or
   * from the last `significantChange` when no fix followed it.
   */
  | { type: 'significantChange' }
  /** A reboot, or a change of the location switch or permission. */
  | { type: 'availabilityChange' };

/** Region monitoring that outlives the process. No method prompts. */
export interface Geofencing {
  /** The process stays awake until the promise of `handler` settles. */
  setEventHandler(handler: (event: GeofencingEvent) => Promise<void>): void;
  /** Idempotent. Does nothing without background location permission. */
  startMonitoring(): Promise<void>;
  /** Removes every region and all location data that the library stored. */
  stopMonitoring(): Promise<void>;
  /** It can list regions that the system is currently unable to monitor. */
  listRegions(): Promise<Region[]>;
  /** Replaces a region of the same id. Adding never reports an entry. */
  addRegions(regions: Region[]): Promise<void>;
  removeRegions(regionIds: string[]): Promise<void>;
  /** Resolves null without background location permission or without a fix. */
  getFreshFix(): Promise<LocationFix | null>;
}
