import {
  getRuntime,
  relaunchAndUnlock,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import {
  createOwnerPhone,
  createOwnerWithPass,
  createPass,
  editCode,
  listPasses,
} from '../../../../test/support/guestPasses';
import { countRequests } from '../../../../test/support/interceptRequests';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import {
  findStoredRecord,
  listStoredRecords,
} from '../../../../test/support/storedRecords';
import { deletePlace } from '../../places/deletePlace';
import { decryptPassPayload } from '../passPayload';

it.each([
  { type: 'code', id: 'door', source: 'user', status: 'revoked' },
  { type: 'code', id: 'door', source: 'sync', status: 'revoked' },
  { type: 'place', id: 'maple', source: 'sync', status: 'revoked' },
  { type: 'code', id: 'gate', source: 'user', status: 'active' },
] as const)(
  'leaves a pass of the door $status after a $source delete of $type $id',
  async ({ type, id, source, status }) => {
    const { owner, vault } = await createOwnerWithPass();

    vault.commitChanges({ deleted: [{ type, id }] }, source);
    await runPendingTasks();

    expect(listPasses(owner)).toMatchObject([{ status }]);
  },
);

it('revokes at unlock when the process ended right after a delete', async () => {
  const { owner, vault } = await createOwnerWithPass();

  deletePlace(vault, 'maple');
  await relaunchAndUnlock(owner);
  await runPendingTasks();

  expect(listPasses(owner)).toMatchObject([{ status: 'revoked' }]);
});

it('keeps a pass that was created from recovered codes', async () => {
  const owner = await createOwnerPhone();
  getRuntime(owner).vault.commitChanges({
    deleted: [{ type: 'place', id: 'maple' }],
  });

  await createPass(owner);
  await runPendingTasks();

  expect(listPasses(owner)).toMatchObject([{ status: 'active' }]);
});

it.each([
  { changes: { value: '9999' }, hasOldCode: true },
  { changes: { label: 'Front door', sortIndex: 5 }, hasOldCode: false },
])(
  'reports hasOldCode=$hasOldCode after $changes',
  async ({ changes, hasOldCode }) => {
    const { owner } = await createOwnerWithPass({ codeIds: ['door', 'gate'] });

    editCode(owner, 'door', changes);

    expect(listPasses(owner)).toMatchObject([{ hasOldCode }]);
  },
);

it('shortens a pass to an earlier code expiry and keeps its code value', async () => {
  const { owner, pass } = await createOwnerWithPass();
  const expiresAt = '2027-01-08T12:00:00.000Z';

  editCode(owner, 'door', { value: '9999', expiresAt });
  await runPendingTasks();

  const { bytes } = findStoredRecord(owner.cloud, pass.recordName);
  expect(decryptPassPayload(owner.cryptography, pass, bytes)).toMatchObject({
    codes: [{ value: '4821#' }],
    expiresAt,
  });
  expect(listPasses(owner)).toMatchObject([{ expiresAt }]);
});

it('deletes the record of a pass when its code is set to have expired', async () => {
  const { owner } = await createOwnerWithPass();

  editCode(owner, 'door', { expiresAt: '2027-01-08T09:00:00.000Z' });
  await runPendingTasks();

  expect(listStoredRecords(owner.cloud)).toHaveLength(0);
  expect(listPasses(owner)).toMatchObject([{ status: 'expired' }]);
});

it('makes no request at unlock when every pass is current', async () => {
  const { owner } = await createOwnerWithPass();
  const requestCounts = countRequests(owner);

  await relaunchAndUnlock(owner);
  await runPendingTasks();

  expect(requestCounts).toEqual({ list: 0, get: 0, put: 0, delete: 0 });
});

describe('a record that fails authentication', () => {
  async function damageRecord(phone: TestPhone, id: string) {
    phone.database.execute("UPDATE records SET blob = x'00' WHERE id = ?", [
      id,
    ]);
    await relaunchAndUnlock(phone);
    await runPendingTasks();
  }

  it('is not an edit or a delete when it is the code of a pass', async () => {
    const { owner } = await createOwnerWithPass();

    await damageRecord(owner, 'door');

    expect(listPasses(owner)).toMatchObject([
      { status: 'active', hasOldCode: false },
    ]);
  });

  it('is revoked alone when it is a pass', async () => {
    const { owner, pass } = await createOwnerWithPass();
    const intactPass = await createPass(owner);

    await damageRecord(owner, pass.id);

    expect(listStoredRecords(owner.cloud).map(([key]) => key)).toEqual([
      `records/${intactPass.recordName}`,
    ]);
  });

  it('is reported until the revocation of its pass is confirmed', async () => {
    const { owner, pass } = await createOwnerWithPass();
    owner.network.isOnline.setValue(false);
    await damageRecord(owner, pass.id);
    expect(getRuntime(owner).vault.listDamagedKeys()).toHaveLength(1);

    owner.network.isOnline.setValue(true);
    await runPendingTasks();

    expect(getRuntime(owner).vault.listDamagedKeys()).toHaveLength(0);
  });
});
