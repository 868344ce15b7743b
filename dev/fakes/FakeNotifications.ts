import { Emitter } from '../../src/core/events/Emitter';
import type { ValueStore } from '../../src/core/events/ValueStore';
import type {
  DisplayedNotification,
  LocalNotification,
  Notifications,
} from '../../src/services/Notifications';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { FakeSystem } from './FakeSystem';
import { FakeUrlQueue } from './FakeUrlQueue';

type PostedNotification = LocalNotification & DisplayedNotification;

export class FakeNotifications implements Notifications {
  /** Newest first. */
  readonly displayed: ValueStore<PostedNotification[]>;
  /** The number of posts that were not silent. */
  alertCount = 0;
  readonly alerts = new Emitter<LocalNotification>();
  /** True on Android. iOS ignores `timeoutMs`. */
  isTimeoutSupported = true;
  private readonly urlQueue: FakeUrlQueue;
  private readonly timerCancellations = new Map<string, Unsubscribe>();

  constructor(private readonly system: FakeSystem) {
    this.displayed = system.disk.createStore<PostedNotification[]>(
      'notifications.displayed',
      [],
    );
    this.urlQueue = new FakeUrlQueue(system.appLifecycle);
  }

  async postNotification(notification: LocalNotification): Promise<void> {
    if (!this.system.permissions.isGranted('notifications')) {
      return;
    }
    if (!notification.isSilent) {
      this.alertCount += 1;
      this.alerts.emit(notification);
    }
    this.displayed.setValue([
      { ...notification, postedAt: this.system.clock.getTime() },
      ...this.displayed.getValue().filter(({ id }) => id !== notification.id),
    ]);
    this.restartTimeout(notification);
  }

  async listNotifications(): Promise<DisplayedNotification[]> {
    return this.displayed
      .getValue()
      .map(({ id, postedAt }) => ({ id, postedAt }));
  }

  async removeNotifications(ids: string[]): Promise<void> {
    ids.forEach(id => this.timerCancellations.get(id)?.());
    this.displayed.setValue(
      this.displayed.getValue().filter(({ id }) => !ids.includes(id)),
    );
  }

  onPress(listener: (url: string) => void): Unsubscribe {
    return this.urlQueue.setListener(listener);
  }

  pressNotification({ id, url }: LocalNotification): void {
    this.removeNotifications([id]);
    if (url === null) {
      this.system.appLifecycle.moveToForeground();
    } else {
      this.urlQueue.deliverUrl(url);
    }
  }

  private restartTimeout({ id, timeoutMs }: LocalNotification): void {
    this.timerCancellations.get(id)?.();
    if (this.isTimeoutSupported) {
      const cancelTimer = this.system.clock.startSystemTimer(timeoutMs, () =>
        this.removeNotifications([id]),
      );
      this.timerCancellations.set(id, cancelTimer);
    }
  }
}
