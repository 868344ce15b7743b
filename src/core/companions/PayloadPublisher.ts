import { hex } from '@scure/base';

import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { encodeUtf8 } from '../encoding/utf8';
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
  private cancelTimer: Unsubscribe | null = null;
  /** A hash, because a payload's codes must not outlive the vault's lock. */
  private sentHash: string | null = null;

  constructor(
    private readonly services: Pick<
      Services,
      'appLifecycle' | 'clock' | 'cryptography'
    >,
    private readonly companion: Companion<Payload>,
  ) {}

  /** Does no work in the caller's task, and merges a burst of calls. */
  scheduleUpdate(): void {
    const { appLifecycle, clock } = this.services;
    this.cancelTimer?.();
    // Timers do not fire in the background.
    if (appLifecycle.getState() === 'background') {
      this.queueUpdate();
    } else {
      this.cancelTimer = clock.startTimer(0, () => this.queueUpdate());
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
    const bytes = encodeUtf8(JSON.stringify(payload));
    const hash = hex.encode(this.services.cryptography.computeSha256(bytes));
    if (hash !== this.sentHash) {
      this.sentHash = hash;
      await this.companion.sendPayload(payload);
    }
  }
}
