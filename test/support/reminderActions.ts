import type { PlaceSeed } from '../../dev/sampleData/seedPlaces';
import { buildPin, buildPlace } from './buildPlace';
import { createUnlockedPhone, type TestPhone } from './createTestPhone';
import { runPendingTasks } from './runPendingTasks';

/** Builds the place `home`, 1,000 m north of the phone's initial position. */
export function buildHome(fields: Partial<PlaceSeed> = {}) {
  return buildPlace({ id: 'home', ...buildPin(1000), ...fields });
}

/** Builds `place-1`, `place-2` and so on, northward at intervals of `spacingM`. */
export function buildPlaceSeries(placeCount: number, spacingM: number) {
  return Array.from({ length: placeCount }, (_, index) =>
    buildPlace({
      id: `place-${index + 1}`,
      name: `Place ${index + 1}`,
      ...buildPin((index + 1) * spacingM),
    }),
  );
}

/** Creates an unlocked phone whose regions are registered. */
export async function createMonitoringPhone(places = [buildHome()]) {
  const phone = await createUnlockedPhone({
    places,
    hasReminderPermissions: true,
  });
  await runPendingTasks();
  return phone;
}

export async function movePhone(phone: TestPhone, northM: number) {
  phone.location.position.setValue(buildPin(northM));
  await runPendingTasks();
}

export function dropExitEvents(phone: TestPhone) {
  phone.geofencing.delivery.getDelayMs = ({ type }) =>
    type === 'exit' ? null : 0;
}

export function listNotificationBodies(phone: TestPhone) {
  return phone.notifications.displayed.getValue().map(({ body }) => body);
}

export function listRegionIds(phone: TestPhone) {
  return phone.geofencing.regions.getValue().map(({ id }) => id);
}
