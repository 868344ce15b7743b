import type { GeofencingEvent } from '../../services/Geofencing';
import type { Services } from '../../services/Services';
import { RestartableTimer } from '../events/RestartableTimer';
import type { BackgroundIndex } from '../vault/BackgroundIndex';
import { isBoundaryId } from './boundaries';
import { buildReminder, REMINDER_TIMEOUT_MS } from './buildReminder';
import { isEligible } from './eligibility';
import { isRepeatedEntry } from './isRepeatedEntry';
import type { ReminderHistory } from './ReminderHistory';

export type Crossing = Extract<GeofencingEvent, { regionId: string }>;

/** Posts and removes each place's one notification, which has the place's id. */
export class ReminderNotifier {
  private readonly timeoutTimer: RestartableTimer;

  constructor(
    private readonly services: Pick<
      Services,
      'clock' | 'notifications' | 'permissions'
    >,
    private readonly backgroundIndex: BackgroundIndex,
    private readonly history: ReminderHistory,
  ) {
    this.timeoutTimer = new RestartableTimer(services.clock, () =>
      this.removeTimedOutReminders().catch(() => undefined),
    );
  }

  async handleCrossing({ type, regionId }: Crossing): Promise<void> {
    if (isBoundaryId(regionId)) {
      return;
    }
    return type === 'enter'
      ? this.handleEntry(regionId)
      : this.handleExit(regionId);
  }

  async removeReminders(isObsolete: (id: string) => boolean): Promise<void> {
    const { notifications } = this.services;
    const displayed = await notifications.listNotifications();
    const obsoleteIds = displayed.map(({ id }) => id).filter(isObsolete);
    if (obsoleteIds.length > 0) {
      await notifications.removeNotifications(obsoleteIds);
    }
  }

  /** iOS ignores `timeoutMs`, so the app applies it whenever it runs. */
  async removeTimedOutReminders(): Promise<void> {
    const { clock, notifications } = this.services;
    const displayed = await notifications.listNotifications();
    let nextTimeoutMs = Infinity;
    for (const { id, postedAt } of displayed) {
      const ageMs = Math.abs(clock.getTime() - postedAt);
      if (ageMs >= REMINDER_TIMEOUT_MS) {
        await notifications.removeNotifications([id]);
      } else {
        nextTimeoutMs = Math.min(nextTimeoutMs, REMINDER_TIMEOUT_MS - ageMs);
      }
    }

    if (nextTimeoutMs !== Infinity) {
      this.timeoutTimer.restartTimer(nextTimeoutMs);
    }
  }

  private async handleEntry(placeId: string): Promise<void> {
    const { clock, notifications, permissions } = this.services;
    const now = clock.getTime();
    const reminder = await this.backgroundIndex.readEntry(placeId).then(
      entry =>
        entry !== null && isEligible(entry, now)
          ? buildReminder(placeId, entry, now)
          : null,
      () => buildReminder(placeId, null, now),
    );
    if (reminder === null) {
      return;
    }

    const isSilent = await this.history.readEntry(placeId).then(
      history => isRepeatedEntry(history, now),
      () => false,
    );
    await notifications.postNotification({ ...reminder, isSilent });
    // Without the permission the system has discarded the notification.
    if ((await permissions.getStatus('notifications')) === 'granted') {
      await this.history.updateEntry(placeId, {
        lastReminderAt: now,
        lastExitAt: null,
      });
    }
  }

  private async handleExit(placeId: string): Promise<void> {
    const { clock, notifications } = this.services;
    await notifications.removeNotifications([placeId]);
    const { lastReminderAt } = await this.history.readEntry(placeId);
    if (lastReminderAt !== null) {
      await this.history.updateEntry(placeId, { lastExitAt: clock.getTime() });
    }
  }
}
