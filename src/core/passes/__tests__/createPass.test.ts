import {
  getRuntime,
  relaunchAndUnlock,
  createUnlockedPhone,
} from '../../../../test/support/createTestPhone';
import {
  createOwnerPhone,
  createOwnerWithPass,
  createPass,
  editCode,
  listPasses,
  PASS_PLACE,
} from '../../../../test/support/guestPasses';
import {
  delayRequests,
  interceptRequests,
} from '../../../../test/support/interceptRequests';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import {
  findStoredRecord,
  listStoredRecords,
} from '../../../../test/support/storedRecords';
import { RemoteStoreError } from '../../../services/RemoteStore';
import { decryptPassPayload } from '../passPayload';

it('uploads only the label, the chosen codes and the expiry', async () => {
  const { owner, pass } = await createOwnerWithPass({ codeIds: ['gate'] });

  const { bytes } = findStoredRecord(owner.cloud, pass.recordName);

  expect(decryptPassPayload(owner.cryptography, pass, bytes)).toEqual({
    label: 'Weekend visit',
    codes: [{ label: 'Inner gate', value: '0070' }],
    expiresAt: '2027-01-09T09:41:00.000Z',
  });
});

it('sends the store no code, label, place name, coordinate or passKey', async () => {
  const owner = await createOwnerPhone();
  const createStore = jest.spyOn(owner, 'createRemoteStore');
  const pass = await createPass(owner);

  const receivedBytes = Buffer.concat([
    Buffer.from([createStore.mock.calls, owner.network.requests].join()),
    findStoredRecord(owner.cloud, pass.recordName).bytes,
  ]);

  const candidates = [
    pass.recordName,
    '4821#',
    'Street door',
    'Weekend visit',
    'Maple Court',
    String(PASS_PLACE.lat).slice(0, 7),
    String(PASS_PLACE.lng).slice(0, 7),
    pass.passKey,
    Buffer.from(pass.passKey, 'base64url'),
  ];
  expect(candidates.filter(value => receivedBytes.includes(value))).toEqual([
    pass.recordName,
  ]);
});

it('ends a pass when the first of its codes expires', async () => {
  const owner = await createOwnerPhone();
  editCode(owner, 'gate', { expiresAt: '2027-01-08T12:00:00.000Z' });

  const pass = await createPass(owner, { codeIds: ['door', 'gate'] });

  expect(pass.expiresAt).toBe('2027-01-08T12:00:00.000Z');
});

it('refuses an expired code', async () => {
  const owner = await createOwnerPhone();
  editCode(owner, 'door', { expiresAt: '2027-01-08T09:00:00.000Z' });

  await expect(createPass(owner)).rejects.toMatchObject({ reason: 'noCodes' });
});

it('refuses an expiry in the past', async () => {
  await expect(createOwnerWithPass({ expiryTime: 0 })).rejects.toMatchObject({
    reason: 'pastExpiry',
  });
});

it('refuses a pass over 64 kB', async () => {
  const codeIds = Array.from({ length: 800 }, (_, index) => `code${index}`);
  const codes = codeIds.map(id => ({ id, value: '1'.repeat(64) }));
  const owner = await createUnlockedPhone({
    places: [{ ...PASS_PLACE, codes }],
  });

  await expect(createPass(owner, { codeIds })).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

it('uploads nothing when the pass cannot be saved', async () => {
  const owner = await createOwnerPhone();
  owner.database.isDiskFull.setValue(true);

  await expect(createPass(owner)).rejects.toThrow('SQLITE_FULL');
  expect(listStoredRecords(owner.cloud)).toHaveLength(0);
});

it('deletes the record of an upload whose response was lost', async () => {
  const owner = await createOwnerPhone();
  interceptRequests(owner, async ({ method, sendRequest }) => {
    await sendRequest();
    if (method === 'put') {
      throw new RemoteStoreError('unreachable', 'timeoutMs=10000');
    }
  });

  await expect(createPass(owner)).rejects.toThrow('unreachable');
  await runPendingTasks();

  expect(listStoredRecords(owner.cloud)).toHaveLength(0);
  expect(listPasses(owner)).toEqual([]);
});

it('deletes the record of an upload that a crash interrupted', async () => {
  const owner = await createOwnerPhone();
  const stopIntercepting = interceptRequests(owner, ({ sendRequest }) =>
    sendRequest().then(() => new Promise(() => {})),
  );
  createPass(owner);
  await runPendingTasks();
  expect(listStoredRecords(owner.cloud)).toHaveLength(1);

  stopIntercepting();
  await relaunchAndUnlock(owner);
  await runPendingTasks();

  expect(listStoredRecords(owner.cloud)).toHaveLength(0);
});

it('completes an upload during which the app locked', async () => {
  const owner = await createOwnerPhone();
  const { vaultLock } = getRuntime(owner);
  const releaseUpload = delayRequests(owner, ({ method }) => method === 'put');
  const creation = createPass(owner);
  await runPendingTasks();

  vaultLock.lockVault();
  releaseUpload();
  await runPendingTasks();
  await vaultLock.unlockVault();
  await creation;
  await runPendingTasks();

  expect(listStoredRecords(owner.cloud)).toHaveLength(1);
  expect(listPasses(owner)).toMatchObject([{ status: 'active' }]);
});

it('keeps earlier passes revocable when a keychain read fails once', async () => {
  const { owner, passes } = await createOwnerWithPass();
  jest.spyOn(owner.keychain, 'readSecret').mockResolvedValueOnce(null);
  await createPass(owner);

  await passes.revokeAllPasses();
  await runPendingTasks();

  expect(listStoredRecords(owner.cloud)).toHaveLength(0);
});

it('counts the active passes of one place', async () => {
  const { owner, pass, passes } = await createOwnerWithPass();
  await createPass(owner);

  passes.revokePass(pass.id);

  expect(passes.countActivePasses('maple')).toBe(1);
  expect(passes.countActivePasses('other')).toBe(0);
});
