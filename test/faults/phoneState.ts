import { SECOND_MS } from '../../src/constants/durations';
import { listPlaceSummaries } from '../../src/core/places/placeSummaries';
import { getRuntime, type TestPhone } from '../support/createTestPhone';
import { runPendingTasks } from '../support/runPendingTasks';
import { listStoredRecords } from '../support/storedRecords';
import type { PhoneState } from './Scenario';

const SYNC_RECORD_PATTERN = /\.(place|code|photo)-/;

export function readPlaces(phone: TestPhone): PhoneState['places'] {
  const { vault } = getRuntime(phone);
  return Object.fromEntries(
    listPlaceSummaries(vault).map(({ id, name, photoIds }) => [
      name,
      {
        codes: vault.listCodes(id).map(code => code.value),
        photos: photoIds.map(
          photoId => vault.readPhotoBytes(photoId, 'image')[0],
        ),
      },
    ]),
  );
}

/** Reads what an arrival uses while the vault is locked. */
export async function readBackgroundState(phone: TestPhone) {
  const { backgroundIndex } = getRuntime(phone);
  const entries = new Set();
  for (const { placeId } of await backgroundIndex.listEntries()) {
    const { name, codes } = (await backgroundIndex.readEntry(placeId))!;
    entries.add({ name, codes: codes.map(code => code.content?.value) });
  }
  return { entries, regions: new Set(phone.geofencing.regions.getValue()) };
}

/** Every place of a scenario has a pin and a reminder. */
export function buildExpectedBackgroundState(phone: TestPhone) {
  const { vault } = getRuntime(phone);
  const entries = new Set();
  const regions = new Set();
  for (const { id, name, lat, lng, radiusM } of vault.listRecords('place')) {
    entries.add({ name, codes: vault.listCodes(id).map(code => code.value) });
    regions.add({ id, lat, lng, radiusM });
  }
  return { entries, regions };
}

/** Also discards an open transaction, as SQLite does at the next launch. */
export function terminateProcess({ appLifecycle, database }: TestPhone) {
  appLifecycle.terminateProcess();
  try {
    database.execute('ROLLBACK');
  } catch {
    // No transaction was open.
  }
}

function expectIntactRecords(phone: TestPhone) {
  const { vault } = getRuntime(phone);
  expect(vault.countDamagedRecords()).toBe(0);
  expect(phone.database.execute('SELECT 1 FROM photo_data')).toHaveLength(
    2 * vault.listRecords('photo').length,
  );
}

/**
 * Launches and unlocks, and asserts that the index and regions match the vault.
 * It reads them before the unlock, and the places before a sync, since those
 * steps could repair an inconsistency.
 */
export async function launchAndReadState(
  phone: TestPhone,
): Promise<PhoneState> {
  phone.appLifecycle.moveToForeground();
  await runPendingTasks();
  const backgroundState = await readBackgroundState(phone);

  const { settings, vaultLock } = getRuntime(phone);
  await vaultLock.unlockVault();
  expectIntactRecords(phone);
  expect(backgroundState).toEqual(buildExpectedBackgroundState(phone));
  const places = readPlaces(phone);

  await jest.advanceTimersByTimeAsync(SECOND_MS);
  const storedPasses = listStoredRecords(phone.cloud).filter(
    ([key]) => !SYNC_RECORD_PATTERN.test(key),
  );
  return {
    places,
    storedPassCount: storedPasses.length,
    archivedFileCount: await phone.database.countArchivedFiles(),
    syncOn: settings.getValue().syncOn,
  };
}
