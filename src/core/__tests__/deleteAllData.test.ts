import { buildPin, buildPlace } from '../../../test/support/buildPlace';
import {
  getRuntime,
  relaunchAndUnlock,
  type TestPhone,
} from '../../../test/support/createTestPhone';
import {
  delayRequests,
  failRequests,
} from '../../../test/support/interceptRequests';
import { movePhone } from '../../../test/support/reminderActions';
import { findStoredRecord } from '../../../test/support/storedRecords';
import {
  addPlaces,
  createGuestPass,
  createSyncedPair,
  createSyncedPhone,
  listCodesByPlace,
  replaceCode,
  syncPhones,
} from '../../../test/support/syncPhones';
import { HOUR_MS } from '../../constants/durations';
import { DEFAULT_SETTINGS } from '../../models/settings';
import { deleteAllData } from '../deleteAllData';

const GYM = buildPlace({ name: 'Gym', codes: [{ value: '1111' }] });
const OFFICE = buildPlace({ name: 'Office', codes: [{ value: '2222' }] });

function listKeyNames(phone: TestPhone) {
  return Object.keys(phone.keychain.items.getValue());
}

describe('on this phone', () => {
  async function deleteOnThisPhone(phone: TestPhone) {
    await jest.advanceTimersByTimeAsync(5000);
    await deleteAllData(getRuntime(phone), 'thisPhone');
    await jest.advanceTimersByTimeAsync(5000);
  }

  it('deletes the records and the keys', async () => {
    const phone = await createSyncedPhone({ places: [GYM] });

    await deleteOnThisPhone(phone);

    expect(listKeyNames(phone)).toEqual([]);
    await relaunchAndUnlock(phone);
    expect(listCodesByPlace(phone)).toEqual({});
  });

  it('removes the regions and the notifications', async () => {
    const places = [{ ...GYM, ...buildPin(300) }];
    const phone = await createSyncedPhone({
      places,
      hasReminderPermissions: true,
    });
    await jest.advanceTimersByTimeAsync(5000);
    await movePhone(phone, 300);
    expect(phone.notifications.displayed.getValue()).toHaveLength(1);

    await deleteOnThisPhone(phone);

    expect(phone.geofencing.regions.getValue()).toEqual([]);
    expect(phone.notifications.displayed.getValue()).toEqual([]);
  });

  it('clears the widget', async () => {
    const places = [{ ...GYM, ...buildPin(300) }];
    const phone = await createSyncedPhone({
      places,
      hasReminderPermissions: true,
    });
    await jest.advanceTimersByTimeAsync(5000);
    expect(phone.widget.payload.getValue()?.place).toMatchObject({
      name: 'Gym',
    });

    await deleteOnThisPhone(phone);

    expect(phone.widget.payload.getValue()?.place).toBeNull();
  });

  it('resets the settings except Plus and the icon', async () => {
    const phone = await createSyncedPhone();
    const { settings } = getRuntime(phone);
    await settings.updateSettings({ iconId: 4, tintId: 6, theme: 'dark' });

    await deleteOnThisPhone(phone);

    expect(settings.getValue()).toEqual({
      ...DEFAULT_SETTINGS,
      iconId: 4,
      isPlus: true,
    });
  });

  it('clears the sync queue', async () => {
    const phone = await createSyncedPhone({ places: [GYM] });
    phone.network.isOnline.setValue(false);
    replaceCode(phone, '1111', '3333');

    await deleteOnThisPhone(phone);

    expect(await phone.keyValueStorage.getItem('syncQueue')).toBeNull();
  });

  it('revokes the guest passes once the phone is online', async () => {
    const phone = await createSyncedPhone({ places: [GYM] });
    const isPassStored = await createGuestPass(phone, 'Gym');
    phone.network.isOnline.setValue(false);
    await deleteOnThisPhone(phone);
    expect(isPassStored()).toBe(true);

    phone.network.isOnline.setValue(true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(isPassStored()).toBe(false);
  });

  it('leaves the synced copy and its secret', async () => {
    const phoneA = await createSyncedPhone({ places: [GYM] });

    await deleteOnThisPhone(phoneA);

    const phoneB = await createSyncedPhone({ cloud: phoneA.cloud });
    expect(listCodesByPlace(phoneB)).toEqual({ Gym: ['1111'] });
  });
});

describe('on every device', () => {
  function deleteOnEveryDevice(phone: TestPhone) {
    return deleteAllData(getRuntime(phone), 'everyDevice');
  }

  it('erases this phone, and the other at its next sync', async () => {
    const [phoneA, phoneB] = await createSyncedPair([
      { ...GYM, photos: [Uint8Array.of(1)] },
    ]);

    await deleteOnEveryDevice(phoneA);
    await syncPhones(phoneB);

    expect(listKeyNames(phoneA)).toEqual([]);
    expect(listCodesByPlace(phoneB)).toEqual({});
    expect(phoneB.database.execute('SELECT 1 FROM photo_data')).toEqual([]);
  });

  it('covers changes from a fast clock that this phone had not pulled', async () => {
    const [phoneA, phoneB] = await createSyncedPair([GYM]);
    phoneB.clock.offsetMs.setValue(HOUR_MS);
    replaceCode(phoneB, '1111', '3333');
    addPlaces(phoneB, [OFFICE]);
    await syncPhones(phoneB);

    await deleteOnEveryDevice(phoneA);
    await syncPhones(phoneB);

    expect(listCodesByPlace(phoneB)).toEqual({});
  });

  it('covers a remote record that this phone cannot read', async () => {
    const [phoneA, phoneB] = await createSyncedPair();
    addPlaces(phoneB, [OFFICE]);
    await jest.advanceTimersByTimeAsync(1000);
    findStoredRecord(phoneB.cloud, '.code-').bytes[20] += 1;

    await deleteOnEveryDevice(phoneA);
    await syncPhones(phoneB);

    expect(listCodesByPlace(phoneB)).toEqual({});
  });

  it('deletes nothing while offline', async () => {
    const phone = await createSyncedPhone({ places: [GYM] });
    phone.network.isOnline.setValue(false);

    await expect(deleteOnEveryDevice(phone)).rejects.toMatchObject({
      hasDeletedRecords: false,
    });

    expect(listCodesByPlace(phone)).toEqual({ Gym: ['1111'] });
  });

  it('keeps the tombstones for a later sync when their upload fails', async () => {
    const [phoneA, phoneB] = await createSyncedPair([GYM]);
    const restoreRequests = failRequests(
      phoneA,
      'refused',
      ({ method }) => method === 'put',
    );
    await expect(deleteOnEveryDevice(phoneA)).rejects.toMatchObject({
      hasDeletedRecords: true,
    });

    restoreRequests();
    await syncPhones(phoneA, phoneB);

    expect(listCodesByPlace(phoneB)).toEqual({});
  });

  it('does not erase a phone that locks during the sync', async () => {
    const phone = await createSyncedPhone({ places: [GYM] });
    const releaseRequests = delayRequests(phone, () => true);
    const deletion = deleteOnEveryDevice(phone);
    await jest.advanceTimersByTimeAsync(0);

    getRuntime(phone).vaultLock.lockVault();
    releaseRequests();

    await expect(deletion).rejects.toThrow('Sync did not finish');
    expect(listKeyNames(phone)).toEqual(['masterKey.1', 'backgroundKey']);
  });
});
