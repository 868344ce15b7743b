import type { Unsubscribe } from './Unsubscribe';

export interface PushGateway {
  register(): Promise<void>;
  onMessage(listener: () => void): Unsubscribe;
}
