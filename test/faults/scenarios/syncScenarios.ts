import { enableSync } from '../../../src/core/sync/syncSetup';
import { getRuntime, type TestPhone } from '../../support/createTestPhone';
import {
  addPlaces,
  createSyncedPhone,
  deletePlaceByName,
  replaceCode,
  syncPhones,
} from '../../support/syncPhones';
import { terminateProcess } from '../phoneState';
import type { Scenario } from '../Scenario';
import {
  createSeededPhone,
  createSeededSyncPhone,
  MAPLE,
  OFFICE,
  OFFICE_SEED,
  SEEDED_STATE,
  SYNCED_STATE,
} from './fixtures';

const EDITED_GYM = { Gym: { codes: ['7777'], photos: [] } };
const MERGED_STATE = {
  ...SYNCED_STATE,
  places: { ...EDITED_GYM, ...OFFICE },
  storedPassCount: 0,
};

async function runCompleteSync(phone: TestPhone) {
  expect(await syncPhones(phone)).toMatchObject({
    outcome: 'finished',
    report: { damagedPhotoCount: 0 },
  });
}

/** It has edited Gym offline. Another phone replaced Maple Court with Office. */
async function createDivergedPhone() {
  const phone = await createSeededSyncPhone();
  phone.network.isOnline.setValue(false);
  replaceCode(phone, '1111', '7777');

  const otherPhone = await createSyncedPhone({ cloud: phone.cloud });
  deletePlaceByName(otherPhone, 'Maple Court');
  addPlaces(otherPhone, [OFFICE_SEED]);
  await syncPhones(otherPhone);
  terminateProcess(otherPhone);
  return phone;
}

export const SYNC_SCENARIOS: Scenario[] = [
  {
    name: 'first sync',
    createPhone: createSeededPhone,
    async runOperation(phone) {
      await enableSync(phone, getRuntime(phone));
      await runCompleteSync(phone);
    },
    oldState: SEEDED_STATE,
    // Sync stays on when its first run fails.
    intermediateStates: [SYNCED_STATE],
    newState: SYNCED_STATE,
    syncedCodes: { 'Maple Court': ['4821#', '0070'], Gym: ['1111'] },
  },
  {
    name: 'two-way sync',
    createPhone: createDivergedPhone,
    async runOperation(phone) {
      phone.network.isOnline.setValue(true);
      await runCompleteSync(phone);
    },
    // Passes are counted after the relaunch has synced.
    oldState: { ...MERGED_STATE, places: { ...MAPLE, ...EDITED_GYM } },
    // Photos are committed after places and codes.
    intermediateStates: [
      {
        ...MERGED_STATE,
        places: { ...EDITED_GYM, Office: { ...OFFICE.Office, photos: [] } },
      },
    ],
    newState: MERGED_STATE,
    syncedCodes: { Gym: ['7777'], Office: ['2222', '3333'] },
  },
];
