import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
} from '../../../../test/support/createTestPhone';
import {
  createSyncedPair,
  createSyncedPhone,
  listCodesByPlace,
  replaceCode,
  syncPhones,
} from '../../../../test/support/syncPhones';
import {
  enableSync,
  enableSyncWithSecret,
  enableSyncWithStoredSecret,
} from '../syncSetup';

const GYM = buildPlace({ name: 'Gym', codes: [{ value: '1111' }] });
const OFFICE = buildPlace({ name: 'Office', codes: [{ value: '2222' }] });
const MERGED_CODES = { Gym: ['1111'], Office: ['2222'] };

/** Creates two phones that use one store, each with a secret of its own. */
async function createUnlinkedPair() {
  const phoneA = await createSyncedPhone({ places: [GYM] });
  const phoneB = await createUnlockedPhone({
    cloud: phoneA.cloud,
    isPlus: true,
    places: [OFFICE],
  });
  phoneB.syncedKeychain.accountName.setValue('Account B');
  await enableSync(phoneB, getRuntime(phoneB));
  await syncPhones(phoneB, phoneA);
  return [phoneA, phoneB];
}

it('keeps the places of both phones when one joins through the keychain', async () => {
  const phoneA = await createSyncedPhone({ places: [GYM] });

  const phoneB = await createSyncedPhone({
    cloud: phoneA.cloud,
    places: [OFFICE],
  });
  await syncPhones(phoneA);

  expect(listCodesByPlace(phoneA)).toEqual(MERGED_CODES);
  expect(listCodesByPlace(phoneB)).toEqual(MERGED_CODES);
});

it('shares nothing between phones with different secrets', async () => {
  const [phoneA, phoneB] = await createUnlinkedPair();

  expect(listCodesByPlace(phoneA)).toEqual({ Gym: ['1111'] });
  expect(listCodesByPlace(phoneB)).toEqual({ Office: ['2222'] });
});

it('shares nothing after a sign-in to another cloud account', async () => {
  const [phoneA, phoneB] = await createUnlinkedPair();

  phoneB.syncedKeychain.accountName.setValue('Account A');
  await syncPhones(phoneB, phoneA);

  expect(listCodesByPlace(phoneA)).toEqual({ Gym: ['1111'] });
  expect(listCodesByPlace(phoneB)).toEqual({ Office: ['2222'] });
});

it('merges two phones once a changed secret is accepted', async () => {
  const [phoneA, phoneB] = await createUnlinkedPair();
  phoneB.syncedKeychain.accountName.setValue('Account A');

  await enableSyncWithStoredSecret(phoneB, getRuntime(phoneB));
  await syncPhones(phoneB, phoneA);

  expect(listCodesByPlace(phoneA)).toEqual(MERGED_CODES);
  expect(listCodesByPlace(phoneB)).toEqual(MERGED_CODES);
});

it('merges two phones when a typed key replaces the secret of one', async () => {
  const [phoneA, phoneB] = await createUnlinkedPair();
  const secret = await phoneA.syncedKeychain.readSyncSecret();

  await enableSyncWithSecret(phoneB, getRuntime(phoneB), secret!);
  await jest.advanceTimersByTimeAsync(0);
  await syncPhones(phoneA);

  expect(listCodesByPlace(phoneA)).toEqual(MERGED_CODES);
  expect(listCodesByPlace(phoneB)).toEqual(MERGED_CODES);
});

it('fails instead of creating a secret when the keychain has lost it', async () => {
  const phone = await createSyncedPhone();
  phone.syncedKeychain.accountName.setValue('Account B');

  const result = await syncPhones(phone);

  expect(result).toEqual({ outcome: 'failed', failure: 'missingKey' });
  expect(await phone.syncedKeychain.readSyncSecret()).toBeNull();
});

it('fails after the phone signs out of the cloud', async () => {
  const phone = await createSyncedPhone();
  phone.syncedKeychain.accountName.setValue(null);

  const result = await syncPhones(phone);

  expect(result).toEqual({ outcome: 'failed', failure: 'signedOut' });
});

it('uploads an edit that was made while sync was off', async () => {
  const [phoneA, phoneB] = await createSyncedPair([GYM]);
  await getRuntime(phoneA).settings.updateSettings({ syncOn: false });
  replaceCode(phoneA, '1111', '3333');

  await enableSync(phoneA, getRuntime(phoneA));
  await syncPhones(phoneA, phoneB);

  expect(listCodesByPlace(phoneB)).toEqual({ Gym: ['3333'] });
});
