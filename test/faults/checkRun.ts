import { isDeepStrictEqual } from 'node:util';

import { getRuntime, type TestPhone } from '../support/createTestPhone';
import { createSyncedPhone, listCodesByPlace } from '../support/syncPhones';
import {
  buildExpectedBackgroundState,
  launchAndReadState,
  readBackgroundState,
  readPlaces,
  terminateProcess,
} from './phoneState';
import {
  runOperation,
  runWithFault,
  type FaultRun,
  type Outcome,
} from './runScenario';
import type { Scenario } from './Scenario';

function listValidStates(scenario: Scenario, outcome: Outcome) {
  const { oldState, intermediateStates, newState } = scenario;
  if (outcome === 'success') {
    return [newState];
  }
  return outcome === 'error' && intermediateStates === undefined
    ? [oldState]
    : [oldState, ...(intermediateStates ?? []), newState];
}

async function relaunchAndCheckState(
  scenario: Scenario,
  phone: TestPhone,
  outcome: Outcome,
) {
  terminateProcess(phone);
  if (outcome === 'success' && scenario.syncedCodes) {
    const otherPhone = await createSyncedPhone({ cloud: phone.cloud });
    expect(listCodesByPlace(otherPhone)).toEqual(scenario.syncedCodes);
    terminateProcess(otherPhone);
  }
  const state = await launchAndReadState(phone);
  expect(listValidStates(scenario, outcome)).toContainEqual(state);
  return state;
}

/** Runs the operation without a fault. */
export async function checkSuccess(scenario: Scenario, phone: TestPhone) {
  expect(await runOperation(scenario, phone)).toBe('success');
  await relaunchAndCheckState(scenario, phone, 'success');
}

/** The outcome, the memory and the storage agree, and a retry succeeds. */
export async function checkFailedCall({
  scenario,
  fault,
  phone,
  outcome,
}: FaultRun) {
  expect(outcome).not.toBe('pending');
  const wasUnlocked = getRuntime(phone).vault.isUnlocked();
  const placesInMemory = readPlaces(phone);
  if (wasUnlocked) {
    expect(await readBackgroundState(phone)).toEqual(
      buildExpectedBackgroundState(phone),
    );
  }

  const { places } = await relaunchAndCheckState(scenario, phone, outcome);
  expect(placesInMemory).toEqual(wasUnlocked ? places : {});

  if (outcome === 'error') {
    // The retry must run in the process that had the fault.
    await checkSuccess(scenario, (await runWithFault(scenario, fault)).phone);
  }
}

/** The next process finds a valid state, and can complete the operation. */
export async function checkProcessDeath({ scenario, phone }: FaultRun) {
  const state = await relaunchAndCheckState(scenario, phone, 'pending');
  if (!isDeepStrictEqual(state, scenario.newState)) {
    await checkSuccess(scenario, phone);
  }
}
