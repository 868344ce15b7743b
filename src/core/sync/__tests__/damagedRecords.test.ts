import { buildPlace } from '../../../../test/support/buildPlace';
import {
  getRuntime,
  relaunchAndUnlock,
} from '../../../../test/support/createTestPhone';
import { countRequests } from '../../../../test/support/interceptRequests';
import {
  findStoredRecord,
  listStoredRecords,
} from '../../../../test/support/storedRecords';
import {
  addPlaces,
  createSyncedPair,
  createSyncedPhone,
  findPlaceId,
  listCodesByPlace,
  syncPhones,
} from '../../../../test/support/syncPhones';

const GYM = buildPlace({ name: 'Gym', codes: [{ value: '1111' }] });
const OFFICE = buildPlace({ name: 'Office', codes: [{ value: '2222' }] });

/** Uploads two places from A. B has not pulled them yet. */
async function uploadPlaces() {
  const [phoneA, phoneB] = await createSyncedPair();
  addPlaces(phoneA, [GYM, OFFICE]);
  await syncPhones(phoneA);
  const [gymCode, officeCode] = getRuntime(phoneA)
    .vault.listRecords('code')
    .map(code => findStoredRecord(phoneA.cloud, code.id));
  return { phoneA, phoneB, gymCode, officeCode };
}

it('reports a damaged remote record and syncs the rest', async () => {
  const { phoneB, gymCode } = await uploadPlaces();
  gymCode.bytes[20] += 1;

  const result = await syncPhones(phoneB);

  expect(listCodesByPlace(phoneB)).toEqual({ Gym: [], Office: ['2222'] });
  expect(result).toMatchObject({
    report: { unreadableRevisions: [{ type: 'code' }] },
  });
});

it('repairs a damaged remote record from the phone that holds it', async () => {
  const { phoneA, phoneB, gymCode } = await uploadPlaces();
  gymCode.bytes = new Uint8Array(0);

  await syncPhones(phoneB, phoneA, phoneB);

  expect(listCodesByPlace(phoneB)).toEqual({ Gym: ['1111'], Office: ['2222'] });
  expect(listStoredRecords(phoneA.cloud)).toHaveLength(4);
});

it('refuses a record that the store serves under another name', async () => {
  const { phoneB, gymCode, officeCode } = await uploadPlaces();
  [gymCode.bytes, officeCode.bytes] = [officeCode.bytes, gymCode.bytes];

  await syncPhones(phoneB);

  expect(listCodesByPlace(phoneB)).toEqual({ Gym: [], Office: [] });
});

it('skips a record that fails validation and leaves it in the store', async () => {
  const [phoneA, phoneB] = await createSyncedPair([
    { ...GYM, radiusM: -1, codes: [] },
    OFFICE,
  ]);

  const gymId = findPlaceId(phoneA, 'Gym');
  expect(listCodesByPlace(phoneB)).toEqual({ Office: ['2222'] });
  expect(findStoredRecord(phoneA.cloud, `.place-${gymId}`).bytes).toHaveLength(
    542,
  );
});

it('replaces a damaged local record with the remote one', async () => {
  const phone = await createSyncedPhone({ places: [GYM] });
  phone.database.execute("UPDATE records SET blob = x'00' WHERE type = 'code'");
  await relaunchAndUnlock(phone);

  await syncPhones(phone);

  expect(listCodesByPlace(phone)).toEqual({ Gym: ['1111'] });
});

it('reports a photo whose local bytes are damaged and uploads the rest', async () => {
  const [phoneA, phoneB] = await createSyncedPair();
  addPlaces(phoneA, [{ ...GYM, photos: [Uint8Array.of(1), Uint8Array.of(2)] }]);
  const [damagedPhoto, intactPhoto] =
    getRuntime(phoneA).vault.listRecords('photo');
  phoneA.database.execute(
    "UPDATE photo_data SET blob = x'00' WHERE photo_id = ?",
    [damagedPhoto.id],
  );

  const result = await syncPhones(phoneA);
  await syncPhones(phoneB);

  expect(result).toMatchObject({ report: { damagedPhotoCount: 1 } });
  expect(getRuntime(phoneB).vault.listRecords('photo')).toEqual([intactPhoto]);
});

describe('a synced photo whose local bytes fail to read', () => {
  const JPEG = Uint8Array.of(255, 216, 255, 217);

  async function readDamagedPhoto() {
    const phone = await createSyncedPhone({
      places: [{ ...GYM, photos: [JPEG] }],
    });
    const { vault } = getRuntime(phone);
    const [photo] = vault.listRecords('photo');
    phone.database.execute("UPDATE photo_data SET blob = x'00'");
    expect(() => vault.readPhotoBytes(photo.id, 'image')).toThrow(
      'Invalid blob',
    );
    return { phone, vault, photo };
  }

  it('is repaired from the store without a new revision', async () => {
    const { vault, photo } = await readDamagedPhoto();

    await jest.advanceTimersByTimeAsync(1000);

    expect(vault.readPhotoBytes(photo.id, 'image')).toEqual(JPEG);
    expect(vault.listRecords('photo')).toEqual([photo]);
  });

  it('is downloaded only once', async () => {
    const { phone } = await readDamagedPhoto();
    const requestCounts = countRequests(phone);

    await syncPhones(phone, phone);

    expect(requestCounts).toEqual({ list: 2, get: 1, put: 0, delete: 0 });
  });

  it('causes one run when the store has lost its copy', async () => {
    const { phone } = await readDamagedPhoto();
    listStoredRecords(phone.cloud).forEach(([key]) =>
      phone.cloud.values.delete(key),
    );
    const requestCounts = countRequests(phone);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(requestCounts.list).toBe(1);
  });
});
