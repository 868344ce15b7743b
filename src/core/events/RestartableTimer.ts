import type { Clock } from '../../services/Clock';
import type { Unsubscribe } from '../../services/Unsubscribe';

/** A timer with at most one pending call of `callback`. */
export class RestartableTimer {
  private cancelPendingCall: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  isPending(): boolean {
    return this.cancelPendingCall !== null;
  }

  /** Replaces the pending call. */
  restartTimer(delayMs: number): void {
    this.cancelTimer();
    this.cancelPendingCall = this.clock.startTimer(delayMs, () => {
      this.cancelPendingCall = null;
      this.callback();
    });
  }

  cancelTimer(): void {
    this.cancelPendingCall?.();
    this.cancelPendingCall = null;
  }
}
