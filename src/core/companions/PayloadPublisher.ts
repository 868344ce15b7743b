import type { Services } from '../../services/Services';
import { computeJsonHash } from '../encoding/computeJsonHash';
import { RestartableTimer } from '../events/RestartableTimer';
import { TaskQueue } from '../events/TaskQueue';

export interface Companion<Payload> {
  /** Resolves undefined when the companion must keep what it has. */
  loadPayload(): Promise<Payload | undefined>;
  sendPayload(payload: Payload): Promise<void>;
}

/**
 * Sends a companion's payload when it changes. The first payload of a process
 * is always sent, which repairs an update that a crash interrupted.
 */
export class PayloadPublisher<Payload> {
  private readonly queue = new TaskQueue();
  private readonly timer: RestartableTimer;
  /** A hash, because a payload's codes must not outlive the vault's lock. */
  private sentHash: string | null = null;

  constructor(
    private readonly services: Pick<
      Services,
      'appLifecycle' | 'clock' | 'cryptography'
    >,
    private readonly companion: Companion<Payload>,
  ) {
    this.timer = new RestartableTimer(services.clock, () => this.queueUpdate());
  }

  /** Does no work in the caller's task, and merges a burst of calls. */
  scheduleUpdate(): void {
    // Timers do not fire in the background.
    if (this.services.appLifecycle.getState() === 'background') {
      this.timer.cancelTimer();
      this.queueUpdate();
    } else {
      this.timer.restartTimer(0);
    }
  }

  /** Sends the payload again, even when it has not changed. */
  scheduleResend(): void {
    this.sentHash = null;
    this.scheduleUpdate();
  }

  private queueUpdate(): void {
    this.queue
      .runTask(() => this.sendChangedPayload())
      .catch(() => {
        // The next update retries.
        this.sentHash = null;
      });
  }

  private async sendChangedPayload(): Promise<void> {
    const payload = await this.companion.loadPayload();
    if (payload === undefined) {
      return;
    }
    const hash = computeJsonHash(this.services.cryptography, payload);
    if (hash !== this.sentHash) {
      this.sentHash = hash;
      await this.companion.sendPayload(payload);
    }
  }
}
