import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeAppLifecycle } from './FakeAppLifecycle';

/** Opens the app with a URL, and holds the URL until the app listens. */
export class FakeUrlQueue {
  private readonly pendingUrls: string[] = [];
  private listener: ((url: string) => void) | null = null;

  constructor(private readonly appLifecycle: FakeAppLifecycle) {}

  deliverUrl(url: string): void {
    this.appLifecycle.moveToForeground();
    if (this.listener === null) {
      this.pendingUrls.push(url);
    } else {
      this.listener(url);
    }
  }

  setListener(listener: (url: string) => void): Unsubscribe {
    this.listener = listener;
    for (const url of this.pendingUrls.splice(0)) {
      listener(url);
    }
    return this.appLifecycle.bindToProcess(() => {
      if (this.listener === listener) {
        this.listener = null;
      }
    });
  }
}
