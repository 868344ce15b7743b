import { createSnapshot } from '../../../src/core/backup/createSnapshot';
import {
  planRestore,
  selectDefaultKeys,
} from '../../../src/core/backup/planRestore';
import { restoreBackup } from '../../../src/core/backup/restoreBackup';
import { enableSync } from '../../../src/core/sync/syncSetup';
import { buildPin, buildPlace } from '../../support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  type TestPhone,
} from '../../support/createTestPhone';
import { createGuestPass, syncPhones } from '../../support/syncPhones';
import { terminateProcess } from '../phoneState';
import { EMPTY_STATE, type PhoneState } from '../Scenario';

const MAPLE_SEED = buildPlace({
  ...buildPin(0),
  codes: [{ value: '4821#' }, { value: '0070' }],
  photos: [Uint8Array.of(1)],
});
const GYM_SEED = buildPlace({
  name: 'Gym',
  ...buildPin(1000),
  codes: [{ value: '1111' }],
});
export const OFFICE_SEED = buildPlace({
  name: 'Office',
  ...buildPin(2000),
  codes: [{ value: '2222' }, { value: '3333' }],
  photos: [Uint8Array.of(2), Uint8Array.of(3)],
});

export const MAPLE = {
  'Maple Court': { codes: ['4821#', '0070'], photos: [1] },
};
export const GYM = { Gym: { codes: ['1111'], photos: [] } };
export const OFFICE = { Office: { codes: ['2222', '3333'], photos: [2, 3] } };

export const SEEDED_STATE: PhoneState = {
  ...EMPTY_STATE,
  places: { ...MAPLE, ...GYM },
  storedPassCount: 1,
};
export const SYNCED_STATE: PhoneState = { ...SEEDED_STATE, syncOn: true };

/** Creates a phone in `SEEDED_STATE`, whose pass is for Maple Court. */
export async function createSeededPhone() {
  const phone = await createUnlockedPhone({
    places: [MAPLE_SEED, GYM_SEED],
    isPlus: true,
    hasReminderPermissions: true,
  });
  await createGuestPass(phone, 'Maple Court');
  return phone;
}

/** Creates a phone in `SYNCED_STATE`. */
export async function createSeededSyncPhone() {
  const phone = await createSeededPhone();
  await enableSync(phone, getRuntime(phone));
  await syncPhones(phone);
  return phone;
}

/** Restores another phone's backup, which holds `OFFICE`. */
export async function restoreOfficeBackup(phone: TestPhone) {
  const source = await createUnlockedPhone({ places: [OFFICE_SEED] });
  const backup = createSnapshot(
    getRuntime(source).vault,
    source.clock.getTime(),
  );
  terminateProcess(source);

  const runtime = getRuntime(phone);
  const selectedKeys = selectDefaultKeys(planRestore(runtime.vault, backup));
  restoreBackup(runtime, backup, selectedKeys);
}
