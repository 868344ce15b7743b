import {
  relaunchAndUnlock,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import {
  createOwnerWithPass,
  createPass,
  listPasses,
} from '../../../../test/support/guestPasses';
import { failRequests } from '../../../../test/support/interceptRequests';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { listStoredRecords } from '../../../../test/support/storedRecords';
import { DAY_MS } from '../../../constants/durations';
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
