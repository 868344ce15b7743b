import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import { getRuntime } from '../../../../test/support/createTestPhone';
import {
  addPlaces,
  createGuestPass,
  createSyncedPair,
  createSyncedPhone,
  deletePlaceByName,
  findPlaceId,
  listCodesByPlace,
  replaceCode,
  syncPhones,
} from '../../../../test/support/syncPhones';
import { HOUR_MS } from '../../../constants/durations';
import { buildCodeDraft } from '../../places/recordDrafts';

const GYM = buildPlace({ name: 'Gym', codes: [{ value: '1111' }] });
const OFFICE = buildPlace({ name: 'Office', codes: [{ value: '0070' }] });

it('copies a place with its code and photo to a second phone', async () => {
  const [, phoneB] = await createSyncedPair([
    { ...OFFICE, photos: [Uint8Array.of(255, 216, 7)] },
  ]);

  const { vault } = getRuntime(phoneB);
  const [photo] = vault.listPhotos(findPlaceId(phoneB, 'Office'));
  expect(listCodesByPlace(phoneB)).toEqual({ Office: ['0070'] });
  expect([...vault.readPhotoBytes(photo.id, 'image')]).toEqual([255, 216, 7]);
});

it('keeps a delete on A and a place added on offline B', async () => {
  const [phoneA, phoneB] = await createSyncedPair([GYM]);
  deletePlaceByName(phoneA, 'Gym');
  addPlaces(phoneB, [OFFICE]);

  await syncPhones(phoneA, phoneB, phoneA);

  expect(listCodesByPlace(phoneA)).toEqual({ Office: ['0070'] });
  expect(listCodesByPlace(phoneB)).toEqual({ Office: ['0070'] });
});

it('keeps an edit from a phone whose clock is an hour slow', async () => {
  const [phoneA, phoneB] = await createSyncedPair([GYM]);
  phoneB.clock.offsetMs.setValue(-HOUR_MS);
  replaceCode(phoneB, '1111', '2222');

  await syncPhones(phoneB, phoneA);

  expect(listCodesByPlace(phoneA)).toEqual({ Gym: ['2222'] });
  expect(listCodesByPlace(phoneB)).toEqual({ Gym: ['2222'] });
});

it('receives an edit that was made before the last sync and uploaded after it', async () => {
  const [phoneA, phoneB] = await createSyncedPair([GYM]);
  jest.setSystemTime(new Date('2027-01-08T10:00Z'));
  replaceCode(phoneB, '1111', '2222');
  jest.setSystemTime(new Date('2027-01-08T10:05Z'));
  await syncPhones(phoneA);
  jest.setSystemTime(new Date('2027-01-08T10:10Z'));
  await syncPhones(phoneB);

  await syncPhones(phoneA);

  expect(listCodesByPlace(phoneA)).toEqual({ Gym: ['2222'] });
});

it('keeps concurrent edits to two codes of one place', async () => {
  const codes = [
    { label: 'Gate', value: '1111' },
    { label: 'Lobby', value: '2222' },
  ];
  const [phoneA, phoneB] = await createSyncedPair([{ ...GYM, codes }]);
  replaceCode(phoneA, '1111', '3333');
  replaceCode(phoneB, '2222', '4444');

  await syncPhones(phoneA, phoneB, phoneA);

  expect(listCodesByPlace(phoneA)).toEqual({ Gym: ['3333', '4444'] });
  expect(listCodesByPlace(phoneB)).toEqual({ Gym: ['3333', '4444'] });
});

it('keeps the later edit of one code when the earlier one syncs last', async () => {
  const [phoneA, phoneB] = await createSyncedPair([GYM]);
  replaceCode(phoneA, '1111', '2222');
  jest.setSystemTime(new Date('2027-01-08T10:00Z'));
  replaceCode(phoneB, '1111', '3333');

  await syncPhones(phoneB, phoneA, phoneB);

  expect(listCodesByPlace(phoneA)).toEqual({ Gym: ['3333'] });
  expect(listCodesByPlace(phoneB)).toEqual({ Gym: ['3333'] });
});

it('lists a code added to a deleted place under "Recovered codes"', async () => {
  const [phoneA, phoneB] = await createSyncedPair([GYM]);
  const placeId = findPlaceId(phoneB, 'Gym');
  deletePlaceByName(phoneA, 'Gym');
  getRuntime(phoneB).vault.commitChanges({
    saved: [buildCodeDraft({ placeId, value: '2222' }, Date.now())],
  });

  await syncPhones(phoneA, phoneB, phoneA);

  expect(listCodesByPlace(phoneA)).toEqual({ 'Recovered codes': ['2222'] });
  expect(listCodesByPlace(phoneB)).toEqual({ 'Recovered codes': ['2222'] });
});

it('registers the region of an incoming place', async () => {
  const phoneB = await createSyncedPhone({ hasReminderPermissions: true });
  const places = [{ ...GYM, ...buildPin(900) }];
  await createSyncedPhone({ cloud: phoneB.cloud, places });

  await syncPhones(phoneB);
  await jest.advanceTimersByTimeAsync(5000);

  expect(phoneB.geofencing.regions.getValue()).toMatchObject([buildPin(900)]);
});

describe('a guest pass', () => {
  it('stays on the phone that created it', async () => {
    const [phoneA, phoneB] = await createSyncedPair([GYM]);
    const isPassStored = await createGuestPass(phoneB, 'Gym');

    await syncPhones(phoneB, phoneA);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getRuntime(phoneA).vault.listRecords('guestPass')).toEqual([]);
    expect(isPassStored()).toBe(true);
  });

  it('is revoked by an incoming delete of its place', async () => {
    const [phoneA, phoneB] = await createSyncedPair([GYM]);
    const isPassStored = await createGuestPass(phoneB, 'Gym');
    deletePlaceByName(phoneA, 'Gym');

    await syncPhones(phoneA, phoneB);
    await jest.advanceTimersByTimeAsync(5000);

    expect(isPassStored()).toBe(false);
  });
});
