import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createTestPhone,
  getRuntime,
  relaunchAndUnlock,
} from '../../../../test/support/createTestPhone';

/** Never regenerate this file: every later release must open it. */
const DATABASE_PATH = join(__dirname, 'fixtures/database-v1.sqlite');

async function createVersion1Phone() {
  const phone = await createTestPhone();
  phone.database.replaceFile(readFileSync(DATABASE_PATH));
  phone.keychain.items.setValue({
    'masterKey.1': {
      secret: new Uint8Array(32).fill(1),
      protection: 'userPresence',
    },
    backgroundKey: {
      secret: new Uint8Array(32).fill(2),
      protection: 'afterFirstUnlock',
    },
  });
  return phone;
}

async function openVersion1Vault() {
  return (await relaunchAndUnlock(await createVersion1Phone())).vault;
}

it('reads the place', async () => {
  expect((await openVersion1Vault()).listRecords('place')).toMatchObject([
    {
      name: 'École Maple',
      category: 'home',
      lat: 51.5462,
      lng: -0.1031,
      savedLat: 51.5462,
      savedLng: -0.1031,
      radiusM: 150,
      reminderOn: true,
      isCodeShownOnArrival: true,
      tags: ['family'],
      notes: 'Third floor',
      contactId: 'contact-1',
      createdAt: '2027-01-08T09:41:00.000Z',
    },
  ]);
});

it('reads the codes', async () => {
  expect(
    (await openVersion1Vault()).listCodes('goldenPlace0000000001'),
  ).toMatchObject([
    { label: 'Street door', value: '0070', expiresAt: null },
    { label: 'Gate', value: '07B15#', expiresAt: '2027-03-28T09:00:00.000Z' },
  ]);
});

it('reads the photo', async () => {
  const vault = await openVersion1Vault();
  const [photo] = vault.listPhotos('goldenPlace0000000001');

  expect([...vault.readPhotoBytes(photo.id, 'image')]).toEqual([
    0xff, 0xd8, 0xff, 0xd9,
  ]);
});

it('reads the tombstone', async () => {
  const vault = await openVersion1Vault();

  expect(
    vault.getRevision({ type: 'place', id: 'goldenPlace0000000002' }),
  ).toMatchObject({ isDeleted: true });
});

it('reads the background index before any unlock', async () => {
  const phone = await createVersion1Phone();
  phone.appLifecycle.startProcess();

  const entry = await getRuntime(phone).backgroundIndex.readEntry(
    'goldenPlace0000000001',
  );

  expect(entry.codes[0].content).toEqual({
    label: 'Street door',
    value: '0070',
  });
});
