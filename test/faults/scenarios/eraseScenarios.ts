import {
  deleteAllData,
  type DeletionScope,
} from '../../../src/core/deleteAllData';
import { startOver } from '../../../src/core/startOver';
import { getRuntime, type TestPhone } from '../../support/createTestPhone';
import { runPendingTasks } from '../../support/runPendingTasks';
import { terminateProcess } from '../phoneState';
import { EMPTY_STATE, type Scenario } from '../Scenario';
import {
  createSeededPhone,
  createSeededSyncPhone,
  OFFICE,
  restoreOfficeBackup,
  SEEDED_STATE,
  SYNCED_STATE,
} from './fixtures';

/** Passes are revoked first, so that none outlives the vault that lists it. */
const REVOKED_STATE = { ...SEEDED_STATE, storedPassCount: 0 };
const ARCHIVED_STATE = { ...EMPTY_STATE, archivedFileCount: 1 };

async function createTerminatedPhone() {
  const phone = await createSeededPhone();
  await runPendingTasks();
  terminateProcess(phone);
  return phone;
}

async function startOverAndUnlock(phone: TestPhone) {
  phone.appLifecycle.moveToForeground();
  await startOver(getRuntime(phone));
  await getRuntime(phone).vaultLock.unlockVault();
}

async function unlockAndDeleteAll(phone: TestPhone, scope: DeletionScope) {
  const runtime = getRuntime(phone);
  if (!runtime.vault.isUnlocked()) {
    await runtime.vaultLock.unlockVault();
  }
  await deleteAllData(runtime, scope);
}

export const ERASE_SCENARIOS: Scenario[] = [
  {
    name: 'Start over',
    createPhone: createTerminatedPhone,
    isKeyLost: true,
    runOperation: startOverAndUnlock,
    oldState: SEEDED_STATE,
    intermediateStates: [REVOKED_STATE],
    newState: ARCHIVED_STATE,
  },
  {
    name: 'restore after key loss',
    createPhone: createTerminatedPhone,
    isKeyLost: true,
    async runOperation(phone) {
      await startOverAndUnlock(phone);
      await restoreOfficeBackup(phone);
    },
    oldState: SEEDED_STATE,
    intermediateStates: [REVOKED_STATE, ARCHIVED_STATE],
    newState: { ...ARCHIVED_STATE, places: OFFICE },
  },
  {
    name: 'Delete all data on this phone',
    createPhone: createSeededSyncPhone,
    runOperation: phone => unlockAndDeleteAll(phone, 'thisPhone'),
    oldState: SYNCED_STATE,
    intermediateStates: [{ ...REVOKED_STATE, syncOn: true }, REVOKED_STATE],
    newState: EMPTY_STATE,
    syncedCodes: { 'Maple Court': ['4821#', '0070'], Gym: ['1111'] },
  },
  {
    name: 'Delete all data on every device',
    createPhone: createSeededSyncPhone,
    runOperation: phone => unlockAndDeleteAll(phone, 'everyDevice'),
    oldState: SYNCED_STATE,
    intermediateStates: [{ ...EMPTY_STATE, syncOn: true }],
    newState: EMPTY_STATE,
    syncedCodes: {},
  },
];
