import { MINUTE_MS, SECOND_MS } from '../../constants/durations';
import type { Services } from '../../services/Services';
import { onReturnToForeground } from './onReturnToForeground';
import { RestartableTimer } from './RestartableTimer';

const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export type SchedulerServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'network'
>;

/**
 * Schedules the runs of a task that uses the network. None starts in the
 * background, so that an arrival causes no request.
 */
export class RunScheduler {
  private readonly timer: RestartableTimer;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    private readonly services: SchedulerServices,
    startRun: () => void,
  ) {
    this.timer = new RestartableTimer(services.clock, () => {
      if (services.appLifecycle.getState() !== 'background') {
        startRun();
      }
    });
  }

  /** Schedules a run on every return to the foreground and reconnection. */
  startListening(): void {
    const { appLifecycle, network } = this.services;
    onReturnToForeground(appLifecycle, () => this.scheduleRun());
    network.onConnectionChange(isConnected => {
      if (isConnected) {
        this.scheduleRun();
      }
    });
  }

  /** Replaces the run that was scheduled before. */
  scheduleRun(delayMs: number = 0): void {
    this.timer.restartTimer(delayMs);
  }

  /** Backs off exponentially. A run that is already scheduled is the retry. */
  scheduleRetry(): void {
    if (!this.timer.isPending()) {
      this.scheduleRun(this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  resetBackoff(): void {
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  cancelScheduledRun(): void {
    this.timer.cancelTimer();
  }
}
