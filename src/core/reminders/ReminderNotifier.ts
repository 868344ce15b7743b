import { MINUTE_MS } from '../../constants/durations';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { BackgroundIndex } from '../vault/BackgroundIndex';
import { buildReminder, REMINDER_TIMEOUT_MS } from './buildReminder';
import { isEligible } from './eligibility';
import type { HistoryEntry, ReminderHistory } from './ReminderHistory';

const SILENT_INTERVAL_MS = 10 * MINUTE_MS;

/** False before a first reminder, and when the clock has moved backwards. */
function isRepeatedEntry(history: HistoryEntry, now: number): boolean {
  if (history.lastReminderAt === null || history.lastCrossingAt === null) {
    return false;
  }
  const elapsedMs = now - history.lastCrossingAt;
  return elapsedMs >= 0 && elapsedMs < SILENT_INTERVAL_MS;
}

/** Posts and removes each place's one notification, which has the place's id. */
export class ReminderNotifier {
  private cancelTimeoutTimer: Unsubscribe | null = null;

  constructor(
    private readonly services: Pick<
      Services,
      'clock' | 'notifications' | 'permissions'
    >,
    private readonly backgroundIndex: BackgroundIndex,
    private readonly history: ReminderHistory,
  ) {}

  async handleEntry(placeId: string): Promise<void> {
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
        lastCrossingAt: now,
        lastReminderAt: now,
      });
    }
  }

  /** Handles an entry that a fix shows, unless an event has already done so. */
  async handleInferredEntry(placeId: string): Promise<void> {
    const displayed = await this.services.notifications.listNotifications();
    if (!displayed.some(({ id }) => id === placeId)) {
      await this.handleEntry(placeId);
    }
  }

  async handleExit(placeId: string): Promise<void> {
    const { clock, notifications } = this.services;
    const lastCrossingAt = clock.getTime();
    await notifications.removeNotifications([placeId]);
    await this.history.updateEntry(placeId, { lastCrossingAt });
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

    this.cancelTimeoutTimer?.();
    if (nextTimeoutMs !== Infinity) {
      this.cancelTimeoutTimer = clock.startTimer(nextTimeoutMs, () =>
        this.removeTimedOutReminders().catch(() => undefined),
      );
    }
  }
}
