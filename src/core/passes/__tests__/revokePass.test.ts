import { seedPlaces } from '../../../../dev/sampleData/seedPlaces';
import {
  getRuntime,
  relaunchAndUnlock,
  type TestPhone,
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
  failRequests,
} from '../../../../test/support/interceptRequests';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { listStoredRecords } from '../../../../test/support/storedRecords';
import { DAY_MS } from '../../../constants/durations';
import { deleteAllData } from '../../deleteAllData';
import { startOver } from '../../startOver';
import { getNamespace } from '../PassNamespaces';

describe('revoking one pass', () => {
  it('deletes its record', async () => {
    const { owner, pass, passes } = await createOwnerWithPass();

    passes.revokePass(pass.id);
    await runPendingTasks();

    expect(listStoredRecords(owner.cloud)).toHaveLength(0);
    expect(listPasses(owner)).toMatchObject([{ status: 'revoked' }]);
  });

  it.each(['timeout', 'serverError', 'refusal'] as const)(
    'stays pending after a %s, and is retried',
    async behavior => {
      const { owner, pass, passes } = await createOwnerWithPass();
      owner.storeConnection.behavior.setValue(behavior);
      passes.revokePass(pass.id);
      await jest.advanceTimersByTimeAsync(11_000);
      expect(listPasses(owner)).toMatchObject([{ status: 'revoking' }]);

      owner.storeConnection.behavior.setValue('normal');
      await jest.advanceTimersByTimeAsync(30_000);

      expect(listPasses(owner)).toMatchObject([{ status: 'revoked' }]);
    },
  );

  it('completes when the connection returns after a restart', async () => {
    const { owner, pass, passes } = await createOwnerWithPass();
    owner.network.isOnline.setValue(false);
    passes.revokePass(pass.id);
    await relaunchAndUnlock(owner);
    await runPendingTasks();
    expect(listStoredRecords(owner.cloud)).toHaveLength(1);

    owner.network.isOnline.setValue(true);
    await runPendingTasks();

    expect(listStoredRecords(owner.cloud)).toHaveLength(0);
  });

  it('is not blocked by the refusal of another', async () => {
    const { owner, pass, passes } = await createOwnerWithPass();
    const laterPass = await createPass(owner);
    failRequests(
      owner,
      'refused',
      ({ recordName }) => recordName === pass.recordName,
    );

    passes.revokePass(pass.id);
    passes.revokePass(laterPass.id);
    await runPendingTasks();

    expect(listPasses(owner)).toMatchObject([
      { status: 'revoked' },
      { status: 'revoking' },
    ]);
  });

  it('stays pending when the access token is lost', async () => {
    const { owner, pass, passes } = await createOwnerWithPass();
    await owner.keychain.deleteSecret(`passAccessToken.${getNamespace(pass)}`);

    passes.revokePass(pass.id);
    await runPendingTasks();

    expect(listPasses(owner)).toMatchObject([{ status: 'revoking' }]);
  });
});

describe('revoking all passes', () => {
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
    const releaseUpload = delayRequests(
      owner,
      ({ method }) => method === 'put',
    );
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
});

describe('an expired pass', () => {
  async function reopenAppAfter(owner: TestPhone, dayCount: number) {
    owner.clock.skipTime(dayCount * DAY_MS);
    await relaunchAndUnlock(owner);
    await runPendingTasks();
  }

  it('has its record deleted when the app next opens', async () => {
    const { owner } = await createOwnerWithPass();

    await reopenAppAfter(owner, 30);

    expect(listStoredRecords(owner.cloud)).toHaveLength(0);
    expect(listPasses(owner)).toMatchObject([{ status: 'expired' }]);
  });

  it('is deleted from the vault after 7 more days', async () => {
    const { owner } = await createOwnerWithPass();
    await reopenAppAfter(owner, 2);

    await reopenAppAfter(owner, 8);

    expect(listPasses(owner)).toEqual([]);
  });
});
