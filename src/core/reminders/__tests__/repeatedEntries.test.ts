import { buildPin } from '../../../../test/support/buildPlace';
import {
  buildHome,
  createMonitoringPhone,
  dropExitEvents,
  listNotificationBodies,
  movePhone,
} from '../../../../test/support/reminderActions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../constants/durations';

async function reenterHome(phone, absenceMs) {
  await movePhone(phone, 800);
  await jest.advanceTimersByTimeAsync(absenceMs);
  await movePhone(phone, 1000);
}

it('alerts once for entries at 0, 2 and 8 minutes with restarts between', async () => {
  const phone = await createMonitoringPhone();
  dropExitEvents(phone);

  await movePhone(phone, 1000);
  phone.appLifecycle.terminateProcess();
  await reenterHome(phone, 2 * MINUTE_MS);
  phone.appLifecycle.terminateProcess();
  await reenterHome(phone, 6 * MINUTE_MS);

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  expect(phone.notifications.alertCount).toBe(1);
});

it('shows the code silently after driving past and walking back', async () => {
  const phone = await createMonitoringPhone();
  await movePhone(phone, 1000);

  await reenterHome(phone, 5 * MINUTE_MS);

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  expect(phone.notifications.alertCount).toBe(1);
});

it('alerts again 10 minutes after the exit', async () => {
  const phone = await createMonitoringPhone();
  await movePhone(phone, 1000);

  await reenterHome(phone, 10 * MINUTE_MS);

  expect(phone.notifications.alertCount).toBe(2);
});

it('measures the 10 minutes from an exit that starts the process', async () => {
  const phone = await createMonitoringPhone();
  await movePhone(phone, 1000);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  phone.appLifecycle.terminateProcess();

  await reenterHome(phone, MINUTE_MS);

  expect(phone.notifications.alertCount).toBe(1);
});

it('alerts on a first entry that directly follows an exit', async () => {
  const phone = await createMonitoringPhone([buildHome(buildPin(0))]);
  await movePhone(phone, 200);

  await movePhone(phone, 0);

  expect(phone.notifications.alertCount).toBe(1);
});

it('alerts on the next day after a lost exit', async () => {
  const phone = await createMonitoringPhone();
  dropExitEvents(phone);
  await movePhone(phone, 1000);

  await reenterHome(phone, DAY_MS);

  expect(phone.notifications.alertCount).toBe(2);
});

it('posts silently for a second entry within an hour and no exit', async () => {
  const phone = await createMonitoringPhone();
  dropExitEvents(phone);
  await movePhone(phone, 1000);

  await reenterHome(phone, 59 * MINUTE_MS);

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  expect(phone.notifications.alertCount).toBe(1);
});

it('alerts 10 minutes after a distant fix has replaced a lost exit', async () => {
  const phone = await createMonitoringPhone();
  dropExitEvents(phone);
  await movePhone(phone, 1000);
  await movePhone(phone, 0);

  await reenterHome(phone, 10 * MINUTE_MS);

  expect(phone.notifications.alertCount).toBe(2);
});

it('alerts after the clock has moved backwards', async () => {
  const phone = await createMonitoringPhone();
  await movePhone(phone, 1000);
  await movePhone(phone, 800);
  phone.clock.setTime(phone.clock.getTime() - DAY_MS);

  await movePhone(phone, 1000);

  expect(phone.notifications.alertCount).toBe(2);
});

it('shows the code when an exit is delivered after the re-entry', async () => {
  const phone = await createMonitoringPhone();
  phone.geofencing.delivery.getDelayMs = ({ type }) =>
    type === 'exit' ? MINUTE_MS : 0;
  await movePhone(phone, 1000);

  await reenterHome(phone, 20_000);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  expect(phone.notifications.alertCount).toBe(1);
});

it('alerts when the previous entry had no notification permission', async () => {
  const phone = await createMonitoringPhone();
  phone.permissions.setStatus('notifications', 'blocked');
  await movePhone(phone, 1000);
  phone.permissions.setStatus('notifications', 'granted');

  await reenterHome(phone, MINUTE_MS);

  expect(phone.notifications.alertCount).toBe(1);
});
