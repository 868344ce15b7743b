import { checkFailedCall, checkProcessDeath, checkSuccess } from './checkRun';
import { injectEachFault } from './runScenario';
import { ERASE_SCENARIOS } from './scenarios/eraseScenarios';
import { SYNC_SCENARIOS } from './scenarios/syncScenarios';
import { VAULT_SCENARIOS } from './scenarios/vaultScenarios';

const SCENARIOS = [...VAULT_SCENARIOS, ...SYNC_SCENARIOS, ...ERASE_SCENARIOS];

let totalFaultCount = 0;

afterAll(() => {
  process.stdout.write(`injected_faults=${totalFaultCount}\n`);
});

describe.each(SCENARIOS)('$name', scenario => {
  it('reaches the new state without a fault', async () => {
    await checkSuccess(scenario, await scenario.createPhone());
  });

  // Jest also fails a test in which a promise rejects unhandled.
  it.each([
    ['failure', checkFailedCall],
    ['failureAfterEffect', checkFailedCall],
    ['processDeath', checkProcessDeath],
  ] as const)('recovers from a %s at any call', async (mode, checkRun) => {
    const { faultCount, violations } = await injectEachFault(
      scenario,
      mode,
      checkRun,
    );
    totalFaultCount += faultCount;

    expect(faultCount).toBeGreaterThan(0);
    expect(violations).toEqual([]);
  });
});
