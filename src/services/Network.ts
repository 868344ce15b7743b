import type { Unsubscribe } from './Unsubscribe';

export interface Network {
  isConnected(): Promise<boolean>;
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
