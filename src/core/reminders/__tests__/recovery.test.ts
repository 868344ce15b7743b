import { rebootPhone } from '../../../../dev/fakes/rebootPhone';
import { buildPin } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  relaunchAndUnlock,
} from '../../../../test/support/createTestPhone';
import {
  buildHome,
  createMonitoringPhone,
  listNotificationBodies,
  listRegionIds,
  movePhone,
} from '../../../../test/support/reminderActions';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { updatePlace } from '../../places/updatePlace';

async function setLocationSwitch(phone, isSwitchedOn) {
  phone.appLifecycle.terminateProcess();
  phone.location.isSwitchedOn.setValue(isSwitchedOn);
  await runPendingTasks();
}

it('posts one notification after a reboot without the app being opened', async () => {
  const phone = await createMonitoringPhone();
  rebootPhone(phone);
  await runPendingTasks();

  await movePhone(phone, 1000);

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  expect(phone.notifications.alertCount).toBe(1);
});

it('posts nothing for a reboot inside a region', async () => {
  const phone = await createMonitoringPhone([buildHome(buildPin(0))]);

  rebootPhone(phone);
  await runPendingTasks();

  expect(listNotificationBodies(phone)).toEqual([]);
});

it('has no region while location is switched off', async () => {
  const phone = await createMonitoringPhone();

  await setLocationSwitch(phone, false);

  expect(listRegionIds(phone)).toEqual([]);
});

it('posts one notification after location is switched off and on', async () => {
  const phone = await createMonitoringPhone();
  await setLocationSwitch(phone, false);
  await setLocationSwitch(phone, true);

  await movePhone(phone, 1000);

  expect(listRegionIds(phone)).toEqual(['home']);
  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
});

it('registers the regions when the permission is granted later', async () => {
  const phone = await createUnlockedPhone({ places: [buildHome()] });
  await runPendingTasks();

  phone.permissions.grantReminderPermissions();
  await runPendingTasks();

  expect(listRegionIds(phone)).toEqual(['home']);
});

it('registers a silently lost region on return to the foreground', async () => {
  const phone = await createMonitoringPhone();
  phone.appLifecycle.moveToBackground();
  await phone.geofencing.removeRegions(['home']);

  phone.appLifecycle.moveToForeground();
  await runPendingTasks();

  expect(listRegionIds(phone)).toEqual(['home']);
});

it('retries a failed registration at the next significant change', async () => {
  const phone = await createMonitoringPhone([buildHome({ reminderOn: false })]);
  const addRegions = jest.spyOn(phone.geofencing, 'addRegions');
  addRegions.mockRejectedValue(new Error('Registration failed'));
  updatePlace(getRuntime(phone).vault, 'home', { reminderOn: true });
  await runPendingTasks();
  addRegions.mockRestore();
  phone.appLifecycle.terminateProcess();

  await movePhone(phone, 1000);

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
});

it('posts the code when the disk is full', async () => {
  const phone = await createMonitoringPhone();
  phone.database.isDiskFull.setValue(true);

  await movePhone(phone, 1000);

  expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
});

describe('an unreadable index', () => {
  it('asks to unlock and keeps the regions before the first unlock', async () => {
    const phone = await createMonitoringPhone();
    phone.appLifecycle.terminateProcess();
    phone.keychain.isAfterFirstUnlock = false;

    await movePhone(phone, 1000);

    expect(listNotificationBodies(phone)).toEqual(['Unlock to view the code']);
    expect(listRegionIds(phone)).toEqual(['home']);
  });

  it('recovers by movement when a reboot event preceded the first unlock', async () => {
    const phone = await createMonitoringPhone();
    phone.keychain.isAfterFirstUnlock = false;
    rebootPhone(phone);
    await runPendingTasks();
    phone.keychain.isAfterFirstUnlock = true;

    await movePhone(phone, 1000);

    expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  });

  it('posts the code again once an unlock has replaced a lost key', async () => {
    const phone = await createMonitoringPhone();
    await movePhone(phone, 1000);
    await movePhone(phone, 0);
    await phone.keychain.deleteSecret('backgroundKey');
    await relaunchAndUnlock(phone);

    await movePhone(phone, 1000);

    expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  });
});
