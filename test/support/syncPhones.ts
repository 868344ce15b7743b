import { seedPlaces, type PlaceSeed } from '../../dev/sampleData/seedPlaces';
import { deletePlace } from '../../src/core/places/deletePlace';
import { listPlaceSummaries } from '../../src/core/places/placeSummaries';
import { enableSync } from '../../src/core/sync/syncSetup';
import {
  createUnlockedPhone,
  getRuntime,
  type PhoneSetup,
  type TestPhone,
} from './createTestPhone';
import { createPass, editCode } from './guestPasses';

/** Runs one sync on each phone in turn. Resolves the last result. */
export async function syncPhones(...phones: TestPhone[]) {
  let result;
  for (const phone of phones) {
    result = await getRuntime(phone).sync.runSync();
  }
  return result;
}

/** Creates an unlocked phone with Plus that has finished its first sync. */
export async function createSyncedPhone(setup: PhoneSetup = {}) {
  const phone = await createUnlockedPhone({ ...setup, isPlus: true });
  await enableSync(phone, getRuntime(phone));
  await syncPhones(phone);
  return phone;
}

/** Creates two phones of one cloud account that both hold `places`. */
export async function createSyncedPair(places: PlaceSeed[] = []) {
  const phoneA = await createSyncedPhone({ places });
  const phoneB = await createSyncedPhone({ cloud: phoneA.cloud });
  return [phoneA, phoneB];
}

/** Returns the code values of each listed place, by place name. */
export function listCodesByPlace(phone: TestPhone) {
  const { vault } = getRuntime(phone);
  return Object.fromEntries(
    listPlaceSummaries(vault).map(({ id, name }) => [
      name,
      vault.listCodes(id).map(code => code.value),
    ]),
  );
}

export function findPlaceId(phone: TestPhone, name: string) {
  const places = getRuntime(phone).vault.listRecords('place');
  return places.find(place => place.name === name)!.id;
}

export function addPlaces(phone: TestPhone, places: PlaceSeed[]) {
  seedPlaces(getRuntime(phone).vault, places, phone.clock.getTime());
}

export function deletePlaceByName(phone: TestPhone, name: string) {
  deletePlace(getRuntime(phone).vault, findPlaceId(phone, name));
}

export function replaceCode(phone: TestPhone, oldValue: string, value: string) {
  const { vault } = getRuntime(phone);
  const code = vault.listRecords('code').find(item => item.value === oldValue)!;
  editCode(phone, code.id, { value });
}

/** Builds "Place 0" with the code 0, "Place 1" with the code 1, and so on. */
export function buildNumberedPlaces(placeCount: number): PlaceSeed[] {
  return Array.from({ length: placeCount }, (_, index) => ({
    name: `Place ${index}`,
    codes: [{ value: String(index) }],
  }));
}

/** Shares a place. Returns a function that tells whether the pass is stored. */
export async function createGuestPass(phone: TestPhone, name: string) {
  const placeId = findPlaceId(phone, name);
  const codes = getRuntime(phone).vault.listCodes(placeId);
  const codeIds = codes.map(code => code.id);
  const { recordName } = await createPass(phone, { placeId, codeIds });
  return () => phone.cloud.values.has(`records/${recordName}`);
}
