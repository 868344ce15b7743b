import { deleteEntry } from '../../dev/fakes/storeEntries';
import { MINUTE_MS } from '../../src/constants/durations';
import type { TestPhone } from '../support/createTestPhone';
import { injectFault, type Fault, type FaultMode } from './injectFault';
import type { Scenario } from './Scenario';

/** `pending`: the operation never settled. */
export type Outcome = 'success' | 'error' | 'pending';

export interface FaultRun {
  scenario: Scenario;
  fault: Fault;
  phone: TestPhone;
  outcome: Outcome;
  failedCall: string | null;
}

/** Returns the undo, which keeps any key that was written in the meantime. */
function removeVaultKeys({ keychain: { items } }: TestPhone) {
  const originalItems = items.getValue();
  deleteEntry(items, 'masterKey.1');
  deleteEntry(items, 'backgroundKey');
  return () => items.setValue({ ...originalItems, ...items.getValue() });
}

/** Runs the operation and the background tasks that it causes, with retries. */
export async function runOperation(scenario: Scenario, phone: TestPhone) {
  const restoreKeys = scenario.isKeyLost ? removeVaultKeys(phone) : null;
  let outcome: Outcome = 'pending';
  Promise.resolve(phone)
    .then(scenario.runOperation)
    .then(
      () => (outcome = 'success'),
      () => (outcome = 'error'),
    );
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  restoreKeys?.();
  return outcome;
}

export async function runWithFault(
  scenario: Scenario,
  fault: Fault,
): Promise<FaultRun> {
  // Stops the phones of earlier runs.
  jest.clearAllTimers();
  const phone = await scenario.createPhone();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  const { getFailedCall, removeFault } = injectFault(phone, fault);
  const outcome = await runOperation(scenario, phone);
  removeFault();
  return { scenario, fault, phone, outcome, failedCall: getFailedCall() };
}

/**
 * Runs the scenario once for each of its storage calls, with a fault at that
 * call. Resolves the number of faults and the messages of the failed checks.
 */
export async function injectEachFault(
  scenario: Scenario,
  mode: FaultMode,
  checkRun: (run: FaultRun) => Promise<void>,
) {
  const violations: string[] = [];
  for (let callIndex = 0; ; callIndex++) {
    const run = await runWithFault(scenario, { mode, callIndex });
    if (run.failedCall === null) {
      return { faultCount: callIndex, violations };
    }
    await checkRun(run).catch(error =>
      violations.push(`Call ${callIndex}, ${run.failedCall}: ${error.message}`),
    );
    // sql.js frees a database only when it is closed.
    run.phone.database.replaceFile(null);
  }
}
