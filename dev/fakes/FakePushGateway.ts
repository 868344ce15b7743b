import { Emitter } from '../../src/core/events/Emitter';
import type { PushGateway } from '../../src/services/PushGateway';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export class FakePushGateway implements PushGateway {
  isRegistrationFailing = false;
  private isRegistered = false;
  private readonly messages = new Emitter();

  async register(): Promise<void> {
    if (this.isRegistrationFailing) {
      throw new Error('Push registration failed: isRegistrationFailing=true');
    }
    this.isRegistered = true;
  }

  onMessage(listener: () => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  emitMessage(): void {
    if (this.isRegistered) {
      this.messages.emit();
    }
  }
}
