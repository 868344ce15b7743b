import { buildPin } from '../../../../test/support/buildPlace';
import {
  createCompanionPhone,
  relaunchInBackground,
  reportFix,
} from '../../../../test/support/companions';
import {
  createUnlockedPhone,
  getRuntime,
} from '../../../../test/support/createTestPhone';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { deletePlace } from '../../places/deletePlace';
import { updatePlace } from '../../places/updatePlace';

it('publishes the nearest place with no code and no coordinate', async () => {
  const phone = await createCompanionPhone();

  expect(phone.widget.payload.getValue()).toStrictEqual({
    tintColor: '#F7C645',
    place: { id: 'maple', name: 'Maple Court', url: 'doorpin://place/maple' },
  });
});

it('publishes the empty state on a fresh install', async () => {
  const phone = await createUnlockedPhone();

  await runPendingTasks();

  expect(phone.widget.payload.getValue()?.place).toBeNull();
});

it('follows the chosen tint', async () => {
  const phone = await createCompanionPhone();

  await getRuntime(phone).settings.updateSettings({ tintId: 6 });
  await runPendingTasks();

  expect(phone.widget.payload.getValue()?.tintColor).toBe('#7DBBFF');
});

it('follows an arrival while the app is closed', async () => {
  const phone = await createCompanionPhone();
  updatePlace(getRuntime(phone).vault, 'gym', { reminderOn: true });
  phone.permissions.grantReminderPermissions();
  await relaunchInBackground(phone);
  phone.appLifecycle.terminateProcess();

  phone.location.position.setValue(buildPin(2000));
  await runPendingTasks();

  expect(phone.widget.payload.getValue()?.place?.name).toBe('Gym');
});

it('keeps its place through a launch without a fix', async () => {
  const phone = await createCompanionPhone();
  await reportFix(phone, 1900);

  await relaunchInBackground(phone);

  expect(phone.widget.payload.getValue()?.place?.name).toBe('Gym');
});

it('keeps its place through a launch that cannot read the index', async () => {
  const phone = await createCompanionPhone();
  phone.keychain.isAfterFirstUnlock = false;

  await relaunchInBackground(phone);
  await reportFix(phone, 1900);

  expect(phone.widget.payload.getValue()?.place?.name).toBe('Maple Court');
});

it('moves to the next place after a delete', async () => {
  const phone = await createCompanionPhone();

  deletePlace(getRuntime(phone).vault, 'maple');
  await runPendingTasks();

  expect(phone.widget.payload.getValue()?.place?.name).toBe('Gym');
});

it('drops a place that was deleted just before a crash', async () => {
  const phone = await createCompanionPhone();

  deletePlace(getRuntime(phone).vault, 'maple');
  await relaunchInBackground(phone);

  expect(phone.widget.payload.getValue()?.place).toBeNull();
});

it('is emptied when the vault is deleted', async () => {
  const phone = await createCompanionPhone();

  await getRuntime(phone).vaultLock.deleteVault();
  await runPendingTasks();

  expect(phone.widget.payload.getValue()?.place).toBeNull();
});

it('publishes a burst of renames once', async () => {
  const phone = await createCompanionPhone();
  const publishPayload = jest.spyOn(phone.widget, 'publishPayload');

  updatePlace(getRuntime(phone).vault, 'maple', { name: 'Elm' });
  await Promise.resolve();
  updatePlace(getRuntime(phone).vault, 'maple', { name: 'Elm Court' });
  await runPendingTasks();

  expect(publishPayload).toHaveBeenCalledTimes(1);
});

it('publishes nothing after an edit that leaves the payload equal', async () => {
  const phone = await createCompanionPhone();
  const publishPayload = jest.spyOn(phone.widget, 'publishPayload');

  updatePlace(getRuntime(phone).vault, 'maple', { notes: 'Second floor' });
  await runPendingTasks();

  expect(publishPayload).not.toHaveBeenCalled();
});

it('retries a failed publish when the app goes to the background', async () => {
  const phone = await createCompanionPhone();
  jest
    .spyOn(phone.widget, 'publishPayload')
    .mockRejectedValueOnce(new Error('Keychain write failed'));
  await reportFix(phone, 1900);

  phone.appLifecycle.moveToBackground();
  await runPendingTasks();

  expect(phone.widget.payload.getValue()?.place?.name).toBe('Gym');
});
