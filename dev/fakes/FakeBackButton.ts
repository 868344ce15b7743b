import type { BackButton } from '../../src/services/BackButton';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeSystem } from './FakeSystem';

export class FakeBackButton implements BackButton {
  private handlers: (() => void)[] = [];

  constructor(private readonly system: FakeSystem) {}

  interceptPress(handler: () => void): Unsubscribe {
    this.handlers.push(handler);
    return () => {
      this.handlers = this.handlers.filter(other => other !== handler);
    };
  }

  exitApp(): void {
    this.system.appLifecycle.moveToBackground();
  }

  pressButton(): void {
    this.handlers.at(-1)?.();
  }
}
