import type { LocationFix } from '../../models/coordinates';
import type { VaultRecord } from '../../models/record';
import type { GeofencingEvent } from '../../services/Geofencing';
import type { Services } from '../../services/Services';
import type { CoreState } from '../CoreState';
import { onReturnToForeground } from '../events/onReturnToForeground';
import { TaskQueue } from '../events/TaskQueue';
import { ValueStore } from '../events/ValueStore';
import type { VaultEvent } from '../vault/Vault';
import { RegionMonitor } from './RegionMonitor';
import { ReminderHistory } from './ReminderHistory';
import { ReminderNotifier } from './ReminderNotifier';

export type ReminderServices = Pick<
  Services,
  | 'appLifecycle'
  | 'clock'
  | 'database'
  | 'geofencing'
  | 'notifications'
  | 'permissions'
>;

/** `stopped`: no place has a pin. `failed`: the regions may be out of date. */
type MonitoringStatus = 'pending' | 'monitoring' | 'stopped' | 'failed';

function removesPin(record: VaultRecord): boolean {
  return record.type === 'place' && (record.isDeleted || record.lat === null);
}

/** Keeps regions and notifications consistent with the places and the position. */
export class ReminderEngine {
  readonly history: ReminderHistory;
  /** Set after every update of the regions, even to an equal value. */
  readonly status = new ValueStore<MonitoringStatus>('pending');
  private readonly notifier: ReminderNotifier;
  private readonly monitor: RegionMonitor;
  /** Fixes are awaited outside this queue, so an entry never waits for one. */
  private readonly queue = new TaskQueue();
  /**
   * The events that await a fix. When an event starts the process, the launch's
   * refresh can apply the fix first, and must then report the event's crossings.
   */
  private readonly pendingEvents = new Set<GeofencingEvent>();
  private pendingFix: Promise<LocationFix | null> | null = null;

  constructor(
    private readonly services: ReminderServices,
    private readonly state: CoreState,
  ) {
    const { backgroundIndex, backgroundKey } = state;
    this.history = new ReminderHistory(services.database, backgroundKey);
    this.notifier = new ReminderNotifier(
      services,
      backgroundIndex,
      this.history,
    );
    this.monitor = new RegionMonitor(services, backgroundIndex, this.notifier);
  }

  startListening(): void {
    const { appLifecycle, geofencing } = this.services;
    geofencing.setEventHandler(event => this.handleGeofencingEvent(event));
    this.state.vault.subscribe(event => this.handleVaultEvent(event));
    onReturnToForeground(appLifecycle, () => this.refreshRegions());
    this.refreshRegions();
  }

  /** Updates the regions at once, then from a fresh fix. It never rejects. */
  async refreshRegions(): Promise<void> {
    this.status.setValue('pending');
    if ((await this.applyIndex(null)) !== 'stopped') {
      await this.applyFreshFix();
    }
  }

  private async handleGeofencingEvent(event: GeofencingEvent): Promise<void> {
    if (event.type === 'availabilityChange') {
      return this.refreshRegions();
    }
    this.pendingEvents.add(event);
    if (event.type !== 'significantChange') {
      await this.queueTask(() => this.notifier.handleCrossing(event));
    }
    await this.applyFreshFix();
    this.pendingEvents.delete(event);
  }

  private handleVaultEvent(event: VaultEvent): void {
    // An unlock repeats a deletion that failed or was interrupted.
    if (
      event.type === 'unlocked' ||
      (event.type === 'committed' && event.records.some(removesPin))
    ) {
      this.queueTask(() => this.history.deleteOrphanedEntries());
    }

    if (event.type === 'unlocked') {
      this.refreshRegions();
    } else if (event.type === 'cleared') {
      // Reading the index here would recreate the deleted database.
      this.queueTask(() => this.monitor.stopMonitoring());
    } else if (event.type === 'committed' && event.placeIds.length > 0) {
      this.applyCommit(event.placeIds);
    }
  }

  private async applyCommit(placeIds: string[]): Promise<void> {
    this.queueTask(() =>
      this.notifier.removeReminders(id => placeIds.includes(id)),
    );
    const status = await this.applyIndex(null);
    if (
      status === 'failed' ||
      (status === 'monitoring' && this.monitor.isFixRequired())
    ) {
      await this.applyFreshFix();
    }
  }

  private async applyFreshFix(): Promise<void> {
    const fix = await this.requestFix();
    const movementEvents = Array.from(this.pendingEvents);
    await this.applyIndex(fix);
    await this.queueTask(() =>
      this.monitor.reportInferredCrossings(fix, movementEvents),
    );
    await this.queueTask(() => this.notifier.removeTimedOutReminders());
  }

  private requestFix(): Promise<LocationFix | null> {
    this.pendingFix ??= this.services.geofencing
      .getFreshFix()
      .catch(() => null)
      .then(fix => {
        this.pendingFix = null;
        if (fix !== null) {
          this.state.position.setValue(fix);
        }
        return fix;
      });
    return this.pendingFix;
  }

  private async applyIndex(fix: LocationFix | null): Promise<MonitoringStatus> {
    const status = await this.queue
      .runTask(() => this.monitor.applyIndex(fix))
      .catch(() => 'failed' as const);
    this.status.setValue(status);
    return status;
  }

  /** Drops a failure, so that the steps after the task still run. */
  private queueTask(task: () => Promise<void>): Promise<void> {
    return this.queue.runTask(task).catch(() => undefined);
  }
}
