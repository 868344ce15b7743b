import type { Unsubscribe } from '../services/Unsubscribe';

/** Delivers each URL once, and holds it while there is no listener. */
export class UrlQueue {
  private readonly pendingUrls: string[] = [];
  private listener: ((url: string) => void) | null = null;

  deliverUrl(url: string): void {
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
    return () => {
      if (this.listener === listener) {
        this.listener = null;
      }
    };
  }
}
