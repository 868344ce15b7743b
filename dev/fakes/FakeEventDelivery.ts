import type { GeofencingEvent } from '../../src/services/Geofencing';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeSystem } from './FakeSystem';

type EventHandler = (event: GeofencingEvent) => Promise<void>;

/** Delivers geofencing events to the app, and starts its process to do so. */
export class FakeEventDelivery {
  /** Decides each event's delay. Null loses the event. */
  getDelayMs: (event: GeofencingEvent) => number | null = () => 0;
  private handler: EventHandler | null = null;
  private readonly timerCancellations = new Set<Unsubscribe>();

  constructor(private readonly system: FakeSystem) {}

  setHandler(handler: EventHandler): void {
    this.handler = handler;
    this.system.appLifecycle.bindToProcess(() => {
      this.handler = null;
    });
  }

  sendEvent(event: GeofencingEvent): void {
    const delayMs = this.getDelayMs(event);
    if (delayMs === 0) {
      this.callHandler(event);
    } else if (delayMs !== null) {
      const cancelTimer = this.system.clock.startSystemTimer(delayMs, () => {
        this.timerCancellations.delete(cancelTimer);
        this.callHandler(event);
      });
      this.timerCancellations.add(cancelTimer);
    }
  }

  discardDelayedEvents(): void {
    this.timerCancellations.forEach(cancelTimer => cancelTimer());
    this.timerCancellations.clear();
  }

  private callHandler(event: GeofencingEvent): void {
    this.system.appLifecycle.startProcess();
    this.handler?.(event);
  }
}
