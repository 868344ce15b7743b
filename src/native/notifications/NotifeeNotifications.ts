import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import { createId } from '../../core/vault/createId';
import type {
  DisplayedNotification,
  LocalNotification,
  Notifications,
} from '../../services/Notifications';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { UrlQueue } from '../UrlQueue';
import { buildNotificationContent } from './buildNotificationContent';
import { createChannel } from './channel';

/** Create it at module scope: it registers Notifee's background handler. */
export class NotifeeNotifications implements Notifications {
  private readonly urlQueue = new UrlQueue();
  /** Android reports one tap both as an event and as the launch intent. */
  private readonly pressedPostIds = new Set<unknown>();

  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async postNotification(notification: LocalNotification): Promise<void> {
    const { id, url } = notification;
    await createChannel();
    await notifee.displayNotification({
      id,
      data: url === null ? {} : { url, postId: createId() },
      ...buildNotificationContent(notification),
    });
  }

  async listNotifications(): Promise<DisplayedNotification[]> {
    const displayed = await notifee.getDisplayedNotifications();
    // `date` is epoch milliseconds: a string on Android, a number on iOS.
    return displayed.flatMap(({ id, date }) =>
      id === undefined ? [] : [{ id, postedAt: Number(date) }],
    );
  }

  removeNotifications(ids: string[]): Promise<void> {
    return notifee.cancelDisplayedNotifications(ids);
  }

  onPress(listener: (url: string) => void): Unsubscribe {
    return this.urlQueue.setListener(listener);
  }

  /** Android only: delivers the tap that started the current Activity. */
  async deliverLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification().catch(() => null);
    this.deliverPress(launch?.notification);
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.deliverPress(detail.notification);
    }
  }

  private deliverPress(notification: Notification | undefined): void {
    const { url, postId } = notification?.data ?? {};
    if (typeof url === 'string' && !this.pressedPostIds.has(postId)) {
      this.pressedPostIds.add(postId);
      this.urlQueue.deliverUrl(url);
    }
  }
}
