import { Emitter } from '../../src/core/events/Emitter';
import { ValueStore } from '../../src/core/events/ValueStore';
import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/services/AppLifecycle';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

/** The app's process: whether it runs, and whether it is in the foreground. */
export class FakeAppLifecycle implements AppLifecycle {
  readonly state = new ValueStore<LifecycleState>('background');
  readonly isRunning = new ValueStore(false);
  processId = 0;
  private readonly terminations = new Emitter();

  getState(): LifecycleState {
    return this.state.getValue();
  }

  onStateChange(listener: (state: LifecycleState) => void): Unsubscribe {
    return this.bindToProcess(this.state.subscribe(listener));
  }

  /** Makes a subscription end when the process terminates. */
  bindToProcess(unsubscribe: Unsubscribe): Unsubscribe {
    function endSubscription(): void {
      unsubscribe();
      unbind();
    }
    const unbind = this.terminations.subscribe(endSubscription);
    return endSubscription;
  }

  /** Starts the process in the background unless it is running. */
  startProcess(): void {
    if (!this.isRunning.getValue()) {
      this.processId += 1;
      this.isRunning.setValue(true);
    }
  }

  terminateProcess(): void {
    this.terminations.emit();
    this.state.setValue('background');
    this.isRunning.setValue(false);
  }

  relaunchApp(): void {
    this.terminateProcess();
    this.moveToForeground();
  }

  moveToForeground(): void {
    this.startProcess();
    this.state.setValue('active');
  }

  moveToBackground(): void {
    this.state.setValue('inactive');
    this.state.setValue('background');
  }
}
