import { seedPlaces } from '../../../../dev/sampleData/seedPlaces';
import {
  getRuntime,
  relaunchAndUnlock,
} from '../../../../test/support/createTestPhone';
import {
  createOwnerPhone,
  createOwnerWithPass,
  createPass,
  listPasses,
  PASS_PLACE,
} from '../../../../test/support/guestPasses';
import {
  countRequests,
  delayRequests,
} from '../../../../test/support/interceptRequests';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { listStoredRecords } from '../../../../test/support/storedRecords';
import { deleteAllData } from '../../deleteAllData';
import { startOver } from '../../startOver';

async function deleteAllDataOffline() {
  const { owner } = await createOwnerWithPass();
  owner.network.isOnline.setValue(false);
  await deleteAllData(getRuntime(owner), 'thisPhone');
  return owner;
}

it('deletes the records of a vault that cannot be unlocked', async () => {
  const { owner } = await createOwnerWithPass();
  await createPass(owner);
  owner.appLifecycle.relaunchApp();

  await startOver(getRuntime(owner));
  await runPendingTasks();

  expect(listStoredRecords(owner.cloud)).toHaveLength(0);
});

it('keeps the access token until the store confirms', async () => {
  const owner = await deleteAllDataOffline();
  expect(Object.keys(owner.keychain.items.getValue())).toEqual([
    expect.stringMatching(/^passAccessToken\./),
  ]);

  owner.appLifecycle.relaunchApp();
  owner.network.isOnline.setValue(true);
  await runPendingTasks();

  expect(Object.keys(owner.keychain.items.getValue())).toEqual([]);
});

it('keeps a pass that is created while the revocation is queued', async () => {
  const owner = await deleteAllDataOffline();
  const { vault } = await relaunchAndUnlock(owner);
  seedPlaces(vault, [PASS_PLACE], owner.clock.getTime());
  owner.network.isOnline.setValue(true);

  const laterPass = await createPass(owner);
  await runPendingTasks();

  expect(listStoredRecords(owner.cloud).map(([key]) => key)).toEqual([
    `records/${laterPass.recordName}`,
  ]);
});

it('makes no request until a background launch reaches the foreground', async () => {
  const owner = await deleteAllDataOffline();
  owner.appLifecycle.terminateProcess();
  const requestCounts = countRequests(owner);
  // Timers do fire while a background task runs.
  owner.clock.startTimer = owner.clock.startSystemTimer;
  owner.appLifecycle.startProcess();
  owner.network.isOnline.setValue(true);
  await runPendingTasks();
  expect(requestCounts).toMatchObject({ list: 0, delete: 0 });

  owner.appLifecycle.moveToForeground();
  await runPendingTasks();

  expect(requestCounts).toMatchObject({ list: 1, delete: 1 });
});

it('deletes a record whose upload was in flight', async () => {
  const owner = await createOwnerPhone();
  const releaseUpload = delayRequests(owner, ({ method }) => method === 'put');
  createPass(owner);
  await runPendingTasks();

  await deleteAllData(getRuntime(owner), 'thisPhone');
  await runPendingTasks();
  releaseUpload();
  await runPendingTasks();

  expect(listStoredRecords(owner.cloud)).toHaveLength(0);
});

it('marks the passes revoked when the erase does not follow', async () => {
  const { owner, passes, vaultLock } = await createOwnerWithPass();
  vaultLock.lockVault();
  await passes.revokeAllPasses();
  await runPendingTasks();

  await relaunchAndUnlock(owner);
  await runPendingTasks();

  expect(listPasses(owner)).toMatchObject([{ status: 'revoked' }]);
});
