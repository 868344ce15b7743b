import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  relaunchAndUnlock,
  type PhoneSetup,
} from '../../../../test/support/createTestPhone';
import type { Backup } from '../../../models/backup';
import { FreeLimitError } from '../../billing/freeLimit';
import { deletePlace } from '../../places/deletePlace';
import type { Runtime } from '../../Runtime';
import { createSnapshot } from '../createSnapshot';
import { planRestore, selectDefaultKeys } from '../planRestore';
import { restoreBackup } from '../restoreBackup';

const JPEG = Uint8Array.of(255, 216, 255, 217);
const FOUR_CODES = ['1111', '2222', '3333', '4444'].map(value => ({ value }));

async function createBackedUpPhone(seed = buildPlace({ photos: [JPEG] })) {
  const phone = await createUnlockedPhone({ places: [seed] });
  const runtime = getRuntime(phone);
  const { vault } = runtime;
  const backup = createSnapshot(vault, phone.clock.getTime());
  phone.clock.skipTime(60_000);
  return { phone, runtime, vault, backup, code: vault.listRecords('code')[0] };
}

async function createRuntime(setup?: PhoneSetup) {
  return getRuntime(await createUnlockedPhone(setup));
}

function restoreDefaultItems(runtime: Runtime, backup: Backup) {
  restoreBackup(
    runtime,
    backup,
    selectDefaultKeys(planRestore(runtime.vault, backup)),
  );
}

function restoreAllItems(runtime: Runtime, backup: Backup) {
  const keys = planRestore(runtime.vault, backup).map(item => item.key);
  restoreBackup(runtime, backup, new Set(keys));
}

function listValues({ vault }: Runtime) {
  return vault.listRecords('code').map(code => code.value);
}

describe('restoreBackup', () => {
  it('has nothing to add the second time', async () => {
    const { backup } = await createBackedUpPhone();
    const target = await createRuntime();

    restoreDefaultItems(target, backup);

    expect(listValues(target)).toEqual(['4821']);
    expect(planRestore(target.vault, backup)).toEqual([]);
  });

  it('keeps a code that was edited after the backup', async () => {
    const { runtime, vault, backup, code } = await createBackedUpPhone();
    vault.commitChanges({ saved: [{ ...code, value: '9999' }] });

    restoreAllItems(runtime, backup);

    expect(listValues(runtime)).toEqual(['9999']);
  });

  it('updates a code that is newer in the backup', async () => {
    const { vault, backup, code } = await createBackedUpPhone();
    const target = await createRuntime();
    restoreDefaultItems(target, backup);
    vault.commitChanges({ saved: [{ ...code, value: '9999' }] });

    restoreDefaultItems(target, createSnapshot(vault, Date.now()));

    expect(listValues(target)).toEqual(['9999']);
  });

  it('leaves a deleted place deleted by default', async () => {
    const { runtime, vault, backup, code } = await createBackedUpPhone();
    deletePlace(vault, code.placeId);

    restoreDefaultItems(runtime, backup);

    expect(listValues(runtime)).toEqual([]);
    expect(planRestore(vault, backup)).toMatchObject([
      { name: 'Maple Court', status: 'deleted' },
    ]);
  });

  it('restores a selected deleted place as a new edit', async () => {
    const { runtime, vault, backup, code } = await createBackedUpPhone();
    deletePlace(vault, code.placeId);

    restoreAllItems(runtime, backup);

    const [photo] = vault.listPhotos(code.placeId);
    expect(vault.listRecords('place')).toMatchObject([
      { name: 'Maple Court', updatedAt: '2027-01-08T09:42:00.001Z' },
    ]);
    expect(listValues(runtime)).toEqual(['4821']);
    expect(vault.readPhotoBytes(photo.id, 'image')).toEqual(JPEG);
  });

  it('offers a deleted code of a place that still exists', async () => {
    const { vault, backup, code } = await createBackedUpPhone();
    vault.commitChanges({ deleted: [code] });

    expect(planRestore(vault, backup)).toMatchObject([
      { status: 'deleted', records: [{ value: '4821' }] },
    ]);
  });

  it('replaces a record that fails authentication', async () => {
    const { phone, backup } = await createBackedUpPhone();
    phone.database.execute(
      "UPDATE records SET blob = x'00' WHERE type = 'code'",
    );
    const runtime = await relaunchAndUnlock(phone);

    restoreDefaultItems(runtime, backup);

    expect(listValues(runtime)).toEqual(['4821']);
    expect(runtime.vault.countDamagedRecords()).toBe(0);
  });

  it('repairs the bytes of a damaged photo without a new revision', async () => {
    const { phone, runtime, vault, backup } = await createBackedUpPhone();
    const [photo] = vault.listRecords('photo');
    phone.database.execute(
      "UPDATE photo_data SET blob = x'00' WHERE variant = 'image'",
    );

    restoreDefaultItems(runtime, backup);

    expect(vault.readPhotoBytes(photo.id, 'image')).toEqual(JPEG);
    expect(vault.listRecords('photo')).toEqual([photo]);
  });

  it('throws when the commit of a photo repair fails', async () => {
    const { phone, runtime, backup } = await createBackedUpPhone();
    const execute = phone.database.execute.bind(phone.database);
    execute('DELETE FROM photo_data');
    jest.spyOn(phone.database, 'execute').mockImplementation((sql, values) => {
      if (sql === 'COMMIT') {
        throw new Error('SQLITE_IOERR');
      }
      return execute(sql, values);
    });

    expect(() => restoreDefaultItems(runtime, backup)).toThrow('SQLITE_IOERR');
  });

  it('exceeds the free limit in an empty vault', async () => {
    const { backup } = await createBackedUpPhone(
      buildPlace({ codes: FOUR_CODES }),
    );
    const target = await createRuntime();

    restoreDefaultItems(target, backup);

    expect(listValues(target)).toEqual(['1111', '2222', '3333', '4444']);
  });

  it('applies the free limit to a vault that has a place', async () => {
    const { backup } = await createBackedUpPhone(
      buildPlace({ codes: FOUR_CODES }),
    );
    const target = await createRuntime({ places: [buildPlace()] });

    expect(() => restoreDefaultItems(target, backup)).toThrow(FreeLimitError);
    expect(listValues(target)).toEqual(['4821']);
  });

  it('writes nothing when the last write fails', async () => {
    const { backup } = await createBackedUpPhone();
    const phone = await createUnlockedPhone();
    phone.database.execute('DROP TABLE photo_data');

    expect(() => restoreDefaultItems(getRuntime(phone), backup)).toThrow(
      'photo_data',
    );
    expect(listValues(await relaunchAndUnlock(phone))).toEqual([]);
  });
});
