import { randomBytes } from 'node:crypto';

import { enableSync } from '../../src/core/sync/syncSetup';
import { buildPlace } from '../support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  type PhoneSetup,
  type TestPhone,
} from '../support/createTestPhone';
import { countRequests } from '../support/interceptRequests';
import {
  buildNumberedPlaces,
  deletePlaceByName,
  listCodesByPlace,
  replaceCode,
  syncPhones,
} from '../support/syncPhones';
import { startNginx, type NginxServer } from './startNginx';

let server: NginxServer;
const phones: TestPhone[] = [];

beforeAll(async () => {
  server = await startNginx();
});

afterAll(async () => {
  phones.forEach(phone => phone.appLifecycle.terminateProcess());
  await server.stopServer();
});

/** Creates a phone that has finished its first sync through nginx. */
async function createConnectedPhone(setup: PhoneSetup) {
  const phone = await createUnlockedPhone({ ...setup, isPlus: true });
  phones.push(phone);
  phone.createRemoteStore = server.createRemoteStore;
  await enableSync(phone, getRuntime(phone));
  expect(await syncPhones(phone)).toMatchObject({ outcome: 'finished' });
  return phone;
}

it('syncs places, an edit and a delete between two phones', async () => {
  const phoneA = await createConnectedPhone({
    places: [buildPlace({ name: 'Gym', codes: [{ value: '1111' }] })],
  });
  const phoneB = await createConnectedPhone({
    cloud: phoneA.cloud,
    places: [buildPlace({ name: '東京ビル', codes: [{ value: '2222' }] })],
  });
  await syncPhones(phoneA);

  replaceCode(phoneA, '2222', '0070');
  deletePlaceByName(phoneB, 'Gym');
  await syncPhones(phoneA, phoneB, phoneA);

  expect(listCodesByPlace(phoneA)).toEqual({ 東京ビル: ['0070'] });
  expect(listCodesByPlace(phoneB)).toEqual({ 東京ビル: ['0070'] });
});

it('syncs 2.2 MB of photo data', async () => {
  const jpeg = randomBytes(1_100_000);
  const { cloud } = await createConnectedPhone({
    places: [buildPlace({ photos: [jpeg] })],
  });

  const { vault } = getRuntime(await createConnectedPhone({ cloud }));

  const [photo] = vault.listRecords('photo');
  expect(jpeg.equals(vault.readPhotoBytes(photo.id, 'image'))).toBe(true);
});

describe('with 3,000 places', () => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await createConnectedPhone({ places: buildNumberedPlaces(3000) });
  });

  it('gives a second phone every code in one run', async () => {
    const secondPhone = await createConnectedPhone({ cloud: phone.cloud });

    expect(getRuntime(secondPhone).vault.listRecords('code')).toHaveLength(
      3000,
    );
  });

  it('uploads one record for one edit', async () => {
    const requestCounts = countRequests(phone);

    replaceCode(phone, '1500', '7305');
    await syncPhones(phone);

    expect(requestCounts).toEqual({ list: 1, get: 0, put: 1, delete: 1 });
  });

  it('uploads no record in an idle sync', async () => {
    const requestCounts = countRequests(phone);

    await syncPhones(phone);

    expect(requestCounts).toEqual({ list: 1, get: 0, put: 0, delete: 0 });
  });
});
