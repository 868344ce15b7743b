import { RemoteStoreError } from '../../services/RemoteStore';
import type { Services } from '../../services/Services';

const RETRY_DELAYS_MS = [500, 1000, 2000, 4000];
const MAX_FAILURE_COUNT = 6;

type Request = () => Promise<void>;

/**
 * Sends the requests of one run with bounded concurrency. No new request starts
 * while one awaits a retry, which slows the run to the store's rate limit. A
 * request that keeps failing is skipped, until `MAX_FAILURE_COUNT` have failed.
 */
export class RequestPool {
  private readonly errors: unknown[] = [];
  private readonly retries = new Set<Promise<unknown>>();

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
    const requests = items.map(item => () => sendRequest(item)).reverse();
    const workerCount = Math.min(concurrency, requests.length);
    await Promise.all(
      Array.from({ length: workerCount }, () => this.runWorker(requests)),
    );
  }

  throwFirstError(): void {
    if (this.errors.length > 0) {
      throw this.errors[0];
    }
  }

  private isStopped(): boolean {
    return this.signal.aborted || this.errors.length >= MAX_FAILURE_COUNT;
  }

  /** Takes requests from the end of `requests`, which the workers share. */
  private async runWorker(requests: Request[]): Promise<void> {
    while (!this.isStopped()) {
      const request = requests.pop();
      if (request === undefined) {
        return;
      }
      await request().catch(error => this.startRetry(request, error));
      while (this.retries.size > 0) {
        await Promise.all(Array.from(this.retries));
      }
    }
  }

  private startRetry(request: Request, error: unknown): void {
    const retry: Promise<unknown> = this.retryRequest(request, error, 0)
      .catch(lastError => this.errors.push(lastError))
      .then(() => this.retries.delete(retry));
    this.retries.add(retry);
  }

  private async retryRequest(
    request: Request,
    error: unknown,
    retryIndex: number,
  ): Promise<void> {
    const { clock, network } = this.services;
    const canRetry =
      retryIndex < RETRY_DELAYS_MS.length &&
      error instanceof RemoteStoreError &&
      error.reason === 'unreachable' &&
      (await network.isConnected());
    if (canRetry) {
      await new Promise<void>(resolve =>
        clock.startTimer(RETRY_DELAYS_MS[retryIndex], resolve),
      );
    }
    if (!canRetry || this.isStopped()) {
      throw error;
    }
    await request().catch(nextError =>
      this.retryRequest(request, nextError, retryIndex + 1),
    );
  }
}
