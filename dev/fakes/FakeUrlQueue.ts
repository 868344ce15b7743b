import { UrlQueue } from '../../src/native/UrlQueue';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeAppLifecycle } from './FakeAppLifecycle';

/** A URL opens the app, and the listener ends with the app's process. */
export class FakeUrlQueue extends UrlQueue {
  constructor(private readonly appLifecycle: FakeAppLifecycle) {
    super();
  }

  override deliverUrl(url: string): void {
    this.appLifecycle.moveToForeground();
    super.deliverUrl(url);
  }

  override setListener(listener: (url: string) => void): Unsubscribe {
    return this.appLifecycle.bindToProcess(super.setListener(listener));
  }
}
