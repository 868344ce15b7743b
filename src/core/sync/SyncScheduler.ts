import { MINUTE_MS, SECOND_MS } from '../../constants/durations';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { onReturnToForeground } from '../events/onReturnToForeground';

const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export type SchedulerServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'network' | 'pushGateway'
>;

/**
 * Decides when a run starts without the user asking. None starts in the
 * background, so that an arrival causes no network request.
 */
export class SyncScheduler {
  private subscriptions: (Unsubscribe | undefined)[] = [];
  private cancelTimer: Unsubscribe | null = null;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    private readonly services: SchedulerServices,
    private readonly startRun: () => void,
  ) {}

  startScheduling(): void {
    const { appLifecycle, network, pushGateway } = this.services;
    this.subscriptions = [
      onReturnToForeground(appLifecycle, () => this.scheduleRun()),
      network.onConnectionChange(isConnected => {
        if (isConnected) {
          this.scheduleRun();
        }
      }),
      pushGateway?.onMessage(() => this.scheduleRun()),
    ];
    // A message only makes a run start sooner, so sync works without any.
    pushGateway?.register().catch(() => undefined);
    this.scheduleRun();
  }

  stopScheduling(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe?.());
    this.cancelScheduledRun();
    this.resetBackoff();
  }

  /** Replaces the run that was scheduled before. */
  scheduleRun(delayMs: number = 0): void {
    const { appLifecycle, clock } = this.services;
    this.cancelScheduledRun();
    this.cancelTimer = clock.startTimer(delayMs, () => {
      this.cancelTimer = null;
      if (appLifecycle.getState() !== 'background') {
        this.startRun();
      }
    });
  }

  /** Backs off exponentially. A run that is already scheduled is the retry. */
  scheduleRetry(): void {
    if (this.cancelTimer === null) {
      this.scheduleRun(this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  resetBackoff(): void {
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  cancelScheduledRun(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
