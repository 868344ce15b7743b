import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can move it backwards. */
  getTime(): number;
  /** Calls `callback` once. Timers do not fire while the app is suspended. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}
