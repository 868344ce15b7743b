import type { Unsubscribe } from './Unsubscribe';

export interface LocalNotification {
  /** A notification replaces a displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Delivered to `onPress`; null only opens the app. */
  url: string | null;
  /** Suppresses sound, vibration and the banner. */
  isSilent: boolean;
  /** Android removes the notification after this duration; iOS ignores it. */
  timeoutMs: number;
}

export interface DisplayedNotification {
  id: string;
  /** Epoch milliseconds. */
  postedAt: number;
}

export interface Notifications {
  postNotification(notification: LocalNotification): Promise<void>;
  listNotifications(): Promise<DisplayedNotification[]>;
  removeNotifications(ids: string[]): Promise<void>;
  /** Delivers each tap once, including the tap that started the app. */
  onPress(listener: (url: string) => void): Unsubscribe;
}
