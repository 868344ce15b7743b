import { RemoteStoreError } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';

const RETRY_DELAYS_MS = [500, 1000, 2000, 4000];
const MAX_FAILURE_COUNT = 6;

/**
 * Sends the requests of one run with bounded concurrency. Backing off before a
 * retry slows the run to the store's rate limit. A request that still fails
 * does not stop the others until `MAX_FAILURE_COUNT` have failed.
 */
export class RequestPool {
  private readonly errors: unknown[] = [];

  constructor(
    private readonly services: Pick<Services, 'clock' | 'network'>,
    private readonly signal: AbortSignal,
  ) {}

  /** Never rejects; `throwFirstError` reports a failure. */
  async sendRequests<Item>(
    items: Item[],
    concurrency: number,
    sendRequest: (item: Item) => Promise<void>,
  ): Promise<void> {
    let nextIndex = 0;
    const runWorker = async (): Promise<void> => {
      while (nextIndex < items.length && !this.isStopped()) {
        const item = items[nextIndex++];
        await this.sendWithRetries(() => sendRequest(item)).catch(error =>
          this.errors.push(error),
        );
      }
    };
    const workerCount = Math.min(concurrency, items.length);
    await Promise.all(Array.from({ length: workerCount }, runWorker));
  }

  throwFirstError(): void {
    if (this.errors.length > 0) {
      throw this.errors[0];
    }
  }

  private isStopped(): boolean {
    return this.signal.aborted || this.errors.length >= MAX_FAILURE_COUNT;
  }

  private async sendWithRetries(
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await sendRequest();
      } catch (error) {
        if (!(await this.isRetryable(error))) {
          throw error;
        }
      }
      await new Promise<void>(resolve =>
        this.services.clock.startTimer(delayMs, resolve),
      );
      if (this.isStopped()) {
        return;
      }
    }
    return sendRequest();
  }

  private async isRetryable(error: unknown): Promise<boolean> {
    return (
      error instanceof RemoteStoreError &&
      error.reason === 'unreachable' &&
      this.services.network.isConnected()
    );
  }
}
