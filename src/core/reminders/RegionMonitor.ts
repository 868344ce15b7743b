import type { Coordinates, LocationFix } from '../../models/coordinates';
import type { GeofencingEvent, Region } from '../../services/Geofencing';
import type { Services } from '../../services/Services';
import type { BackgroundIndex } from '../vault/BackgroundIndex';
import { TEST_REMINDER_ID } from './buildReminder';
import { isEligible } from './eligibility';
import { inferCrossings } from './inferCrossings';
import { areRegionsEqual, buildRegion } from './regions';
import type { ReminderNotifier } from './ReminderNotifier';
import { selectNearestRegions, selectRegisteredRegions } from './selectRegions';
import { updateRegions } from './updateRegions';

/** Applies the background index and fixes. Its calls must not overlap. */
export class RegionMonitor {
  /** The regions of all eligible places. */
  private candidates: Region[] = [];
  /** The value of `candidates` when a fix last ranked them. */
  private rankedCandidates: Region[] | null = null;
  /** The regions that are selected for registration. */
  private regions: Region[] = [];
  /** The regions registered since the last `reportInferredCrossings`. */
  private readonly addedIds: string[] = [];

  constructor(
    private readonly services: Pick<
      Services,
      'clock' | 'geofencing' | 'notifications'
    >,
    private readonly backgroundIndex: BackgroundIndex,
    private readonly notifier: ReminderNotifier,
  ) {}

  /**
   * Makes the regions, notifications and history match the index. When the
   * index is unreadable it rejects and leaves the regions as they are.
   */
  async applyIndex(
    position: Coordinates | null,
  ): Promise<'monitoring' | 'stopped'> {
    const entries = await this.backgroundIndex.listEntries();
    if (entries.length === 0) {
      await this.stopMonitoring();
      return 'stopped';
    }

    const now = this.services.clock.getTime();
    this.candidates = entries
      .filter(entry => isEligible(entry, now))
      .map(buildRegion);
    await this.registerRegions(position);

    const retainedIds = [TEST_REMINDER_ID, ...this.regions.map(({ id }) => id)];
    await this.notifier.removeReminders(id => !retainedIds.includes(id));
    return 'monitoring';
  }

  /** Without `events`, as after a save or a launch, it reports nothing. */
  async reportInferredCrossings(
    fix: LocationFix | null,
    events: GeofencingEvent[],
  ): Promise<void> {
    const addedIds = this.addedIds.splice(0);
    if (fix === null || events.length === 0) {
      return;
    }
    const displayed = await this.services.notifications.listNotifications();
    const displayedIds = displayed.map(({ id }) => id);
    const movement = { events, fix, addedIds, displayedIds };
    await Promise.allSettled(
      inferCrossings(this.regions, movement).map(crossing =>
        this.notifier.handleCrossing(crossing),
      ),
    );
  }

  /** False when no region has changed since the last fix. */
  isFixRequired(): boolean {
    const { addedIds, candidates, rankedCandidates } = this;
    return (
      addedIds.length > 0 ||
      candidates.length !== rankedCandidates?.length ||
      candidates.some(
        (region, index) => !areRegionsEqual(region, rankedCandidates[index]),
      )
    );
  }

  async stopMonitoring(): Promise<void> {
    this.rankedCandidates = null;
    await Promise.all([
      this.notifier.removeReminders(() => true),
      this.services.geofencing.stopMonitoring(),
    ]);
  }

  private async registerRegions(position: Coordinates | null): Promise<void> {
    const { geofencing } = this.services;
    await geofencing.startMonitoring();
    const registered = await geofencing.listRegions();
    this.regions =
      position === null
        ? selectRegisteredRegions(this.candidates, registered)
        : selectNearestRegions(this.candidates, position);
    const added = await updateRegions(geofencing, registered, this.regions);
    this.addedIds.push(...added.map(({ id }) => id));
    if (position !== null) {
      this.rankedCandidates = this.candidates;
    }
  }
}
