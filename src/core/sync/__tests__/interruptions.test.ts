import { buildPlace } from '../../../../test/support/buildPlace';
import {
  getRuntime,
  relaunchAndUnlock,
} from '../../../../test/support/createTestPhone';
import {
  countRequests,
  delayRequests,
} from '../../../../test/support/interceptRequests';
import {
  addPlaces,
  buildNumberedPlaces,
  createSyncedPair,
  createSyncedPhone,
  listCodesByPlace,
  replaceCode,
  syncPhones,
} from '../../../../test/support/syncPhones';
import { deleteAllData } from '../../deleteAllData';

/** Starts a run that has 10 places to pull, and pauses its first downloads. */
async function startPausedDownload() {
  const [phoneA, phone] = await createSyncedPair();
  addPlaces(phoneA, buildNumberedPlaces(10));
  await syncPhones(phoneA);
  const releaseRequests = delayRequests(
    phone,
    ({ method }) => method === 'get',
  );
  const requestCounts = countRequests(phone);
  const result = syncPhones(phone);
  await jest.advanceTimersByTimeAsync(0);

  function resumeRun() {
    releaseRequests();
    return result;
  }
  return { phone, runtime: getRuntime(phone), requestCounts, resumeRun };
}

describe('a paused run', () => {
  it('finishes when nothing interrupts it', async () => {
    const { runtime, resumeRun } = await startPausedDownload();

    expect(await resumeRun()).toMatchObject({ outcome: 'finished' });
    expect(runtime.vault.listRecords('place')).toHaveLength(10);
  });

  it('sends no further request after a lock', async () => {
    const { runtime, requestCounts, resumeRun } = await startPausedDownload();

    runtime.vaultLock.lockVault();

    expect(await resumeRun()).toEqual({ outcome: 'cancelled' });
    expect(requestCounts).toEqual({ list: 1, get: 6, put: 0, delete: 0 });
  });

  it('finishes during the first 30 seconds in the background', async () => {
    const { phone, resumeRun } = await startPausedDownload();

    phone.appLifecycle.moveToBackground();
    phone.clock.skipTime(29_000);

    expect(await resumeRun()).toMatchObject({ outcome: 'finished' });
  });

  it('sends no request when an arrival wakes the app later, until it is opened', async () => {
    const { phone, runtime, requestCounts, resumeRun } =
      await startPausedDownload();
    phone.appLifecycle.moveToBackground();
    phone.clock.skipTime(30_000);

    resumeRun();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(requestCounts).toEqual({ list: 1, get: 6, put: 0, delete: 0 });

    phone.appLifecycle.moveToForeground();
    await runtime.vaultLock.unlockVault();
    await jest.advanceTimersByTimeAsync(0);
    expect(runtime.vault.listRecords('place')).toHaveLength(10);
  });

  it('writes nothing after sync is turned off', async () => {
    const { runtime, resumeRun } = await startPausedDownload();

    await runtime.settings.updateSettings({ syncOn: false });
    await resumeRun();

    expect(runtime.vault.listRecords('place')).toHaveLength(0);
  });

  it('writes nothing to the vault that follows Delete all data', async () => {
    const { runtime, resumeRun } = await startPausedDownload();

    await deleteAllData(runtime, 'thisPhone');
    await runtime.vaultLock.unlockVault();
    await resumeRun();

    expect(runtime.vault.listRecords('place')).toHaveLength(0);
    expect(runtime.settings.getValue().lastSyncAt).toBeNull();
  });
});

it('receives the successor of a revision that is replaced during the run', async () => {
  const [phoneA, phoneB] = await createSyncedPair([buildPlace()]);
  replaceCode(phoneA, '4821', '1111');
  await syncPhones(phoneA);
  const releaseRequests = delayRequests(
    phoneB,
    ({ method }) => method === 'get',
  );
  const result = syncPhones(phoneB);
  await jest.advanceTimersByTimeAsync(0);

  replaceCode(phoneA, '1111', '2222');
  await syncPhones(phoneA);
  releaseRequests();
  await result;

  expect(listCodesByPlace(phoneB)).toEqual({ 'Maple Court': ['2222'] });
});

describe('the queue', () => {
  it('is empty after a run', async () => {
    const phone = await createSyncedPhone({ places: [buildPlace()] });
    replaceCode(phone, '4821', '1111');

    await syncPhones(phone);

    expect(getRuntime(phone).sync.queue.changeCount.getValue()).toBe(0);
  });

  it('keeps an edit that was made during the run', async () => {
    const phone = await createSyncedPhone({ places: [buildPlace()] });
    replaceCode(phone, '4821', '1111');
    const releaseRequests = delayRequests(
      phone,
      ({ method }) => method === 'put',
    );
    const result = syncPhones(phone);
    await jest.advanceTimersByTimeAsync(0);

    replaceCode(phone, '1111', '2222');
    releaseRequests();
    await result;

    expect(getRuntime(phone).sync.queue.changeCount.getValue()).toBe(1);
  });

  it('survives a relaunch', async () => {
    const phone = await createSyncedPhone();
    phone.network.isOnline.setValue(false);
    addPlaces(phone, buildNumberedPlaces(2));
    await jest.advanceTimersByTimeAsync(0);

    const { sync } = await relaunchAndUnlock(phone);

    expect(sync.queue.changeCount.getValue()).toBe(2);
  });

  it('is not needed to upload an edit', async () => {
    const [phoneA, phoneB] = await createSyncedPair([buildPlace()]);
    replaceCode(phoneA, '4821', '1111');
    await jest.advanceTimersByTimeAsync(0);
    await phoneA.keyValueStorage.setItem('syncQueue', '{');

    await relaunchAndUnlock(phoneA);
    await syncPhones(phoneA, phoneB);

    expect(listCodesByPlace(phoneB)).toEqual({ 'Maple Court': ['1111'] });
  });
});
