import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
} from '../../../../test/support/createTestPhone';
import {
  createSyncedPair,
  deletePlaceByName,
  listCodesByPlace,
  replaceCode,
  syncPhones,
} from '../../../../test/support/syncPhones';
import { createSnapshot } from '../../backup/createSnapshot';
import { restoreBackup } from '../../backup/restoreBackup';
import { deleteAllData } from '../../deleteAllData';
import { enableSync } from '../syncSetup';

const GYM_ID = 'g'.repeat(21);
const GYM = buildPlace({
  id: GYM_ID,
  name: 'Gym',
  codes: [{ value: '1111' }],
  photos: [Uint8Array.of(7)],
});

/** `joinWithBackup` restores the pair's initial state on a new phone, then syncs it. */
async function createBackedUpPair() {
  const [phoneA, phoneB] = await createSyncedPair([GYM]);
  const backup = createSnapshot(getRuntime(phoneA).vault, Date.now());

  async function joinWithBackup() {
    const phone = await createUnlockedPhone({
      cloud: phoneA.cloud,
      isPlus: true,
    });
    phone.clock.skipTime(60_000);
    restoreBackup(getRuntime(phone), backup, new Set([GYM_ID]));
    await enableSync(phone, getRuntime(phone));
    await jest.advanceTimersByTimeAsync(1000);
    return phone;
  }
  return { phoneA, phoneB, joinWithBackup };
}

describe('a restored phone that turns sync on', () => {
  it('receives an edit that followed the backup', async () => {
    const { phoneA, joinWithBackup } = await createBackedUpPair();
    replaceCode(phoneA, '1111', '2222');
    await syncPhones(phoneA);

    const phone = await joinWithBackup();

    expect(listCodesByPlace(phone)).toEqual({ Gym: ['2222'] });
  });

  it('receives a delete that followed the backup', async () => {
    const { phoneA, joinWithBackup } = await createBackedUpPair();
    deletePlaceByName(phoneA, 'Gym');
    await syncPhones(phoneA);

    const phone = await joinWithBackup();

    expect(listCodesByPlace(phone)).toEqual({});
  });

  it('keeps its places after an earlier Delete all data on every device', async () => {
    const { phoneA, joinWithBackup } = await createBackedUpPair();
    await deleteAllData(getRuntime(phoneA), 'everyDevice');

    const phone = await joinWithBackup();

    expect(listCodesByPlace(phone)).toEqual({ Gym: ['1111'] });
  });

  it('uploads them, with their photos, to a device that was erased', async () => {
    const { phoneA, phoneB, joinWithBackup } = await createBackedUpPair();
    await deleteAllData(getRuntime(phoneA), 'everyDevice');
    await syncPhones(phoneB);

    await joinWithBackup();
    await syncPhones(phoneB);

    const { vault } = getRuntime(phoneB);
    const [photo] = vault.listPhotos(GYM_ID);
    expect(listCodesByPlace(phoneB)).toEqual({ Gym: ['1111'] });
    expect(vault.readPhotoBytes(photo.id, 'image')).toEqual(Uint8Array.of(7));
  });
});
