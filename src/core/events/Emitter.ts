import type { Unsubscribe } from '../../services/Unsubscribe';

/** A synchronous event emitter for one event type. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(event: Event): void {
    for (const listener of Array.from(this.listeners)) {
      listener(event);
    }
  }
}
