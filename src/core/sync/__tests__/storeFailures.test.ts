import { buildPlace } from '../../../../test/support/buildPlace';
import {
  getRuntime,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import {
  countRequests,
  failRequests,
} from '../../../../test/support/interceptRequests';
import { listStoredRecords } from '../../../../test/support/storedRecords';
import {
  addPlaces,
  buildNumberedPlaces,
  createSyncedPair,
  createSyncedPhone,
  listCodesByPlace,
  replaceCode,
  syncPhones,
} from '../../../../test/support/syncPhones';

/** Answers like a 429 once `maxCount` requests have been sent in a second. */
function limitRequestRate(phone: TestPhone, maxCount: number) {
  const countsBySecond = new Map<number, number>();
  failRequests(phone, 'unreachable', () => {
    const second = Math.floor(Date.now() / 1000);
    const count = (countsBySecond.get(second) ?? 0) + 1;
    countsBySecond.set(second, count);
    return count > maxCount;
  });
}

it.each([
  ['timeout', 'unreachable'],
  ['serverError', 'unreachable'],
  ['refusal', 'refused'],
] as const)(
  'reports the store behavior %s as %s',
  async (behavior, failure) => {
    const phone = await createSyncedPhone();
    phone.storeConnection.behavior.setValue(behavior);

    const result = syncPhones(phone);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ outcome: 'failed', failure });
  },
);

it('uploads 300 places in one run under a limit of 50 requests a second', async () => {
  const phone = await createSyncedPhone();
  addPlaces(phone, buildNumberedPlaces(300));
  limitRequestRate(phone, 50);

  const result = syncPhones(phone);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toMatchObject({ outcome: 'finished' });
  expect(listStoredRecords(phone.cloud)).toHaveLength(600);
});

it('does not repeat the downloads of a failed run', async () => {
  const [phoneA, phoneB] = await createSyncedPair();
  addPlaces(phoneA, buildNumberedPlaces(20));
  await syncPhones(phoneA);
  const restoreRequests = failRequests(phoneB, 'refused', ({ recordName }) =>
    recordName.includes('.code-'),
  );
  await syncPhones(phoneB);
  restoreRequests();
  const requestCounts = countRequests(phoneB);

  await syncPhones(phoneB);

  expect(requestCounts.get).toBe(20);
  expect(getRuntime(phoneB).vault.listRecords('code')).toHaveLength(20);
});

it('uploads the other records when the store refuses one', async () => {
  const phone = await createSyncedPhone();
  addPlaces(phone, buildNumberedPlaces(20));
  const [{ id }] = getRuntime(phone).vault.listRecords('place');
  failRequests(phone, 'refused', ({ recordName }) => recordName.includes(id));

  const result = await syncPhones(phone);

  expect(result).toEqual({ outcome: 'failed', failure: 'refused' });
  expect(listStoredRecords(phone.cloud)).toHaveLength(39);
});

it('stops a run when the store refuses every upload', async () => {
  const phone = await createSyncedPhone();
  addPlaces(phone, buildNumberedPlaces(100));
  failRequests(phone, 'refused', ({ method }) => method === 'put');
  const requestCounts = countRequests(phone);

  await syncPhones(phone);

  expect(requestCounts.put).toBeLessThan(12);
});

it('keeps a revision in the store until its successor is uploaded', async () => {
  const phoneA = await createSyncedPhone({ places: [buildPlace()] });
  replaceCode(phoneA, '4821', '1111');
  failRequests(phoneA, 'refused', ({ method }) => method === 'put');
  await syncPhones(phoneA);

  const phoneB = await createSyncedPhone({ cloud: phoneA.cloud });

  expect(listCodesByPlace(phoneB)).toEqual({ 'Maple Court': ['4821'] });
});

it('pulls a change again after a full disk prevented saving it', async () => {
  const [phoneA, phoneB] = await createSyncedPair([buildPlace()]);
  replaceCode(phoneA, '4821', '1111');
  phoneB.database.isDiskFull.setValue(true);
  const failedResult = await syncPhones(phoneA, phoneB);

  phoneB.database.isDiskFull.setValue(false);
  await syncPhones(phoneB);

  expect(failedResult).toEqual({ outcome: 'failed', failure: 'storage' });
  expect(listCodesByPlace(phoneB)).toEqual({ 'Maple Court': ['1111'] });
});
