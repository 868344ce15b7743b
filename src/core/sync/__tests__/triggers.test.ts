import { buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  relaunchAndUnlock,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import { countRequests } from '../../../../test/support/interceptRequests';
import {
  createSyncedPair,
  createSyncedPhone,
  listCodesByPlace,
  replaceCode,
  syncPhones,
} from '../../../../test/support/syncPhones';
import { enableSync } from '../syncSetup';

const OLD_CODES = { 'Maple Court': ['4821'] };
const NEW_CODES = { 'Maple Court': ['7305'] };

/** Creates a phone with no run scheduled, and a newer code in its store. */
async function createOutdatedPhone() {
  const [phoneA, phoneB] = await createSyncedPair([buildPlace()]);
  replaceCode(phoneA, '4821', '7305');
  await syncPhones(phoneA);
  return phoneB;
}

it('does not sync without a trigger', async () => {
  const phone = await createOutdatedPhone();

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(listCodesByPlace(phone)).toEqual(OLD_CODES);
});

it('syncs on unlock', async () => {
  const phone = await createOutdatedPhone();

  await relaunchAndUnlock(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(listCodesByPlace(phone)).toEqual(NEW_CODES);
});

it('syncs on return to the foreground', async () => {
  const phone = await createOutdatedPhone();
  phone.appLifecycle.moveToBackground();

  phone.appLifecycle.moveToForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(listCodesByPlace(phone)).toEqual(NEW_CODES);
});

it('syncs on reconnect', async () => {
  const phone = await createOutdatedPhone();
  phone.network.isOnline.setValue(false);

  phone.network.isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listCodesByPlace(phone)).toEqual(NEW_CODES);
});

it('syncs on a push message', async () => {
  const phone = await createOutdatedPhone();

  phone.pushGateway.emitMessage();
  await jest.advanceTimersByTimeAsync(0);

  expect(listCodesByPlace(phone)).toEqual(NEW_CODES);
});

it('syncs when push registration fails', async () => {
  const { cloud } = await createSyncedPhone({ places: [buildPlace()] });
  const phone = await createUnlockedPhone({ cloud, isPlus: true });
  phone.pushGateway.isRegistrationFailing = true;

  await enableSync(phone, getRuntime(phone));
  await jest.advanceTimersByTimeAsync(0);

  expect(listCodesByPlace(phone)).toEqual(OLD_CODES);
});

it('syncs without a push gateway', async () => {
  const phone = await createOutdatedPhone();
  Object.assign(phone, { pushGateway: undefined });

  await relaunchAndUnlock(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(listCodesByPlace(phone)).toEqual(NEW_CODES);
});

it('uploads consecutive edits of a code as one record', async () => {
  const phone = await createSyncedPhone({ places: [buildPlace()] });
  const requestCounts = countRequests(phone);

  replaceCode(phone, '4821', '1111');
  replaceCode(phone, '1111', '7305');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requestCounts).toEqual({ list: 1, get: 0, put: 1, delete: 1 });
});

it('retries an unreachable store after 5, 10 and 20 seconds', async () => {
  const phone = await createOutdatedPhone();
  phone.storeConnection.behavior.setValue('serverError');
  await syncPhones(phone);
  const requestCounts = countRequests(phone);

  await jest.advanceTimersByTimeAsync(35_000);

  expect(requestCounts.list).toBe(3);
});

describe('a reconnect with a push message', () => {
  async function countTriggeredListings(phone: TestPhone) {
    const requestCounts = countRequests(phone);
    phone.network.isOnline.setValue(true);
    phone.pushGateway.emitMessage();
    await jest.advanceTimersByTimeAsync(10_000);
    return requestCounts.list;
  }

  it('starts one run while unlocked in the foreground', async () => {
    const phone = await createOutdatedPhone();

    expect(await countTriggeredListings(phone)).toBe(1);
  });

  it('starts no run while locked', async () => {
    const phone = await createOutdatedPhone();
    getRuntime(phone).vaultLock.lockVault();

    expect(await countTriggeredListings(phone)).toBe(0);
  });

  it('starts no run in the background', async () => {
    const phone = await createOutdatedPhone();
    phone.appLifecycle.moveToBackground();

    expect(await countTriggeredListings(phone)).toBe(0);
  });

  it('starts no run after a background launch', async () => {
    const phone = await createOutdatedPhone();
    phone.appLifecycle.terminateProcess();
    phone.appLifecycle.startProcess();

    expect(await countTriggeredListings(phone)).toBe(0);
  });

  it('starts no run after a refund', async () => {
    const phone = await createOutdatedPhone();
    phone.billing.isOwned.setValue(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(await countTriggeredListings(phone)).toBe(0);
  });
});
