import { Emitter } from '../../src/core/events/Emitter';
import type { ValueStore } from '../../src/core/events/ValueStore';
import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeDisk } from './FakeDisk';

const MAX_TIMEOUT_DELAY_MS = 2 ** 31 - 1;

/** The host's clock plus an offset. App timers stop in the background. */
export class FakeClock implements Clock {
  readonly offsetMs: ValueStore<number>;
  private skippedMs = 0;
  private readonly timerChecks = new Emitter();

  constructor(
    disk: FakeDisk,
    private readonly appLifecycle: FakeAppLifecycle,
  ) {
    this.offsetMs = disk.createStore('clock.offsetMs', 0);
  }

  getTime(): number {
    return Date.now() + this.offsetMs.getValue();
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    let cancelWait = this.startSystemTimer(delayMs, () => {
      if (this.appLifecycle.getState() !== 'background') {
        fireTimer();
        return;
      }
      cancelWait = this.appLifecycle.state.subscribe(state => {
        if (state === 'active') {
          fireTimer();
        }
      });
    });
    const cancelTimer = this.appLifecycle.bindToProcess(() => cancelWait());

    function fireTimer(): void {
      cancelTimer();
      callback();
    }
    return cancelTimer;
  }

  /** Starts a timer of the operating system, which runs without the app. */
  startSystemTimer(delayMs: number, callback: () => void): Unsubscribe {
    const dueTime = this.getMonotonicTime() + delayMs;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    const checkTimer = (): void => {
      const remainingMs = dueTime - this.getMonotonicTime();
      if (remainingMs > 0) {
        scheduleCheck(remainingMs);
      } else {
        cancelTimer();
        callback();
      }
    };
    function scheduleCheck(remainingMs: number): void {
      clearTimeout(timeout);
      timeout = setTimeout(
        checkTimer,
        Math.min(remainingMs, MAX_TIMEOUT_DELAY_MS),
      );
    }
    function cancelTimer(): void {
      clearTimeout(timeout);
      unsubscribe();
    }

    const unsubscribe = this.timerChecks.subscribe(checkTimer);
    scheduleCheck(delayMs);
    return cancelTimer;
  }

  /** Lets `durationMs` elapse at once and fires the timers that become due. */
  skipTime(durationMs: number): void {
    this.skippedMs += durationMs;
    this.setTime(this.getTime() + durationMs);
    this.timerChecks.emit();
  }

  /** Sets the wall clock, as a user can. Timers are unaffected. */
  setTime(time: number): void {
    this.offsetMs.setValue(time - Date.now());
  }

  private getMonotonicTime(): number {
    return Date.now() + this.skippedMs;
  }
}
