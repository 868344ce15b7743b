import type { Unsubscribe } from './Unsubscribe';

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** iOS can report `background` twice in a row. */
  onStateChange(listener: (state: LifecycleState) => void): Unsubscribe;
}
