import type { WatchPayload } from '../models/companionPayloads';
import type { Unsubscribe } from './Unsubscribe';

/**
 * `notPaired`: no watch. `notSetUp`: the watch app has not supplied its key,
 * because it is not installed or was never opened.
 */
export type WatchStatus = 'notPaired' | 'notSetUp' | 'ready';

/** The latest publish or clear is delivered when the watch is next in range. */
export interface Watch {
  getStatus(): Promise<WatchStatus>;
  /** Encrypts the payload for the watch. Does nothing unless `ready`. */
  publishPayload(payload: WatchPayload): Promise<void>;
  /** Makes the watch delete its payload. */
  clearPayload(): Promise<void>;
  /** Reports a new status or key, after which the payload must be republished. */
  onStatusChange(listener: () => void): Unsubscribe;
}
