import type { Coordinates, LocationFix } from '../../models/coordinates';
import type { GeofencingEvent, Region } from '../../services/Geofencing';
import type { Services } from '../../services/Services';
import type { BackgroundIndex } from '../vault/BackgroundIndex';
import { TEST_REMINDER_ID } from './buildReminder';
import { isEligible } from './eligibility';
import { buildRegion, containsFix } from './regions';
import type { ReminderHistory } from './ReminderHistory';
import type { ReminderNotifier } from './ReminderNotifier';
import { updateRegions } from './updateRegions';

/** Applies the background index and fixes. Its calls must not overlap. */
export class RegionMonitor {
  private regions: Region[] = [];
  /** The regions registered since the last `reportInferredEntries`. */
  private readonly addedIds: string[] = [];

  constructor(
    private readonly services: Pick<Services, 'clock' | 'geofencing'>,
    private readonly backgroundIndex: BackgroundIndex,
    private readonly history: ReminderHistory,
    private readonly notifier: ReminderNotifier,
  ) {}

  /**
   * Makes the regions, notifications and history match the index. When the
   * index is unreadable it rejects and leaves the regions as they are.
   */
  async applyIndex(
    position: Coordinates | null,
  ): Promise<'monitoring' | 'stopped'> {
    const { clock, geofencing } = this.services;
    const entries = await this.backgroundIndex.listEntries();
    this.history.deleteOrphanedEntries();
    if (entries.length === 0) {
      await this.stopMonitoring();
      return 'stopped';
    }

    const now = clock.getTime();
    const candidates = entries
      .filter(entry => isEligible(entry, now))
      .map(buildRegion);
    const update = await updateRegions(geofencing, candidates, position);
    this.regions = update.regions;
    this.addedIds.push(...update.addedIds);

    const retainedIds = [TEST_REMINDER_ID, ...this.regions.map(({ id }) => id)];
    await this.notifier.removeReminders(id => !retainedIds.includes(id));
    return 'monitoring';
  }

  /**
   * Reports the entries that the system will not: `fix` is in a region that
   * movement has just registered, or in one whose exit came late or was false.
   */
  async reportInferredEntries(
    fix: LocationFix | null,
    movementEvents: GeofencingEvent[],
  ): Promise<void> {
    const addedIds = this.addedIds.splice(0);
    if (fix === null || movementEvents.length === 0) {
      return;
    }
    const exitedIds = movementEvents.flatMap(event =>
      event.type === 'exit' ? event.regionId : [],
    );
    await Promise.allSettled(
      this.regions
        .filter(({ id }) => addedIds.includes(id) || exitedIds.includes(id))
        .filter(region => containsFix(region, fix))
        .map(({ id }) => this.notifier.handleInferredEntry(id)),
    );
  }

  async stopMonitoring(): Promise<void> {
    await Promise.all([
      this.notifier.removeReminders(() => true),
      this.services.geofencing.stopMonitoring(),
    ]);
  }
}
