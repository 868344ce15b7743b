import type { FakePhone } from './createFakePhone';

/** Restarts the phone, which loses its process, notifications and regions. */
export function rebootPhone({
  appLifecycle,
  geofencing,
  notifications,
}: Pick<FakePhone, 'appLifecycle' | 'geofencing' | 'notifications'>): void {
  appLifecycle.terminateProcess();
  notifications.removeNotifications(
    notifications.displayed.getValue().map(({ id }) => id),
  );
  geofencing.restartService();
}
