import { GREEN_DOOR_JPEG } from '../../../../dev/sampleData/samplePhotos';
import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  relaunchAndUnlock,
} from '../../../../test/support/createTestPhone';
import { deletePlace } from '../../places/deletePlace';
import { listPlaceSummaries } from '../../places/placeSummaries';
import { updatePlace } from '../../places/updatePlace';
import { VaultLockedError } from '../Vault';

const HOME = buildPlace({
  id: 'home',
  ...buildPin(0),
  codes: [
    { id: 'door', value: '4821' },
    { id: 'gate', value: '0070' },
  ],
  photos: [GREEN_DOOR_JPEG],
});

async function createHomeVault() {
  const phone = await createUnlockedPhone({ places: [HOME] });
  return { phone, ...getRuntime(phone) };
}

function listCodeValues(vault) {
  return vault.listCodes('home').map(code => code.value);
}

it('keeps codes as strings, in order, across a relaunch', async () => {
  const { phone } = await createHomeVault();

  const { vault } = await relaunchAndUnlock(phone);

  expect(listCodeValues(vault)).toEqual(['4821', '0070']);
});

it('holds no record while locked', async () => {
  const { vault, vaultLock } = await createHomeVault();

  vaultLock.lockVault();

  expect(listCodeValues(vault)).toEqual([]);
});

it('refuses a write while locked', async () => {
  const { vault, vaultLock } = await createHomeVault();

  vaultLock.lockVault();

  expect(() => deletePlace(vault, 'home')).toThrow(VaultLockedError);
});

it('advances updatedAt when the clock is behind the last edit', async () => {
  const { phone, vault } = await createHomeVault();
  phone.clock.setTime(Date.parse('2027-01-08T08:41:00Z'));

  updatePlace(vault, 'home', { name: 'Elm Court' });

  expect(vault.getRecord('place', 'home').updatedAt).toBe(
    '2027-01-08T09:41:00.001Z',
  );
});

it('ignores a merged revision that is older', async () => {
  const { vault } = await createHomeVault();
  const olderRevision = vault.getRecord('place', 'home');
  updatePlace(vault, 'home', { name: 'Elm Court' });

  vault.commitChanges({ merged: [olderRevision] });

  expect(vault.getRecord('place', 'home').name).toBe('Elm Court');
});

describe('deleting a place', () => {
  it('leaves tombstones without user data', async () => {
    const { vault } = await createHomeVault();

    deletePlace(vault, 'home');

    expect(vault.getRevision({ type: 'code', id: 'door' })).toEqual({
      type: 'code',
      id: 'door',
      isDeleted: true,
      updatedAt: '2027-01-08T09:41:00.001Z',
      revisionId: expect.stringMatching(/^[\w-]{21}$/),
    });
  });

  it('erases its photo ciphertext from the database file', async () => {
    const { phone, vault } = await createHomeVault();
    const [{ blob }] = phone.database.execute('SELECT blob FROM photo_data');
    function containsPhoto() {
      return Buffer.from(phone.database.flushFile()).includes(
        blob.slice(0, 32),
      );
    }
    expect(containsPhoto()).toBe(true);

    deletePlace(vault, 'home');

    expect(containsPhoto()).toBe(false);
  });
});

describe('a record whose blob was swapped', () => {
  async function createDamagedVault() {
    const { phone, vault } = await createHomeVault();
    const originalCode = vault.getRecord('code', 'door');
    phone.database.execute(
      "UPDATE records SET blob = (SELECT blob FROM records WHERE id = 'gate') WHERE id = 'door'",
    );
    return { phone, originalCode, ...(await relaunchAndUnlock(phone)) };
  }

  it('does not stop the other records from opening', async () => {
    const { vault } = await createDamagedVault();

    expect(listCodeValues(vault)).toEqual(['0070']);
  });

  it('is reported', async () => {
    const { vault } = await createDamagedVault();

    expect(vault.countDamagedRecords()).toBe(1);
  });

  it('stays in the database', async () => {
    const { phone } = await createDamagedVault();

    expect(
      phone.database.execute("SELECT id FROM records WHERE id = 'door'"),
    ).toEqual([{ id: 'door' }]);
  });

  it('is replaced by a merged copy', async () => {
    const { vault, originalCode } = await createDamagedVault();

    vault.commitChanges({ merged: [originalCode] });

    expect(vault.countDamagedRecords()).toBe(0);
  });
});

it('lists the codes of a missing place under "Recovered codes"', async () => {
  const { vault } = await createHomeVault();

  vault.commitChanges({ deleted: [{ type: 'place', id: 'home' }] });

  expect(listPlaceSummaries(vault)).toMatchObject([
    { name: 'Recovered codes', codes: [{ id: 'door' }, { id: 'gate' }] },
  ]);
});
