import type { Settings } from '../../src/models/settings';
import { buildPin, buildPlace } from './buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  type TestPhone,
} from './createTestPhone';
import { runPendingTasks } from './runPendingTasks';

/** Reports a fix `northM` meters north of the initial position. */
export async function reportFix(phone: TestPhone, northM: number) {
  getRuntime(phone).position.setValue({
    ...buildPin(northM),
    accuracyM: 8,
    timestamp: phone.clock.getTime(),
  });
  await runPendingTasks();
}

/** Creates an unlocked phone at Maple Court, 2 km south of Gym. */
export async function createCompanionPhone(settings: Partial<Settings> = {}) {
  const phone = await createUnlockedPhone({
    places: [
      buildPlace({ id: 'maple', category: 'home', ...buildPin(0) }),
      buildPlace({
        id: 'gym',
        name: 'Gym',
        category: 'gym',
        codes: [{ label: 'Locker', value: '0070' }],
        ...buildPin(2000),
      }),
    ],
  });
  await getRuntime(phone).settings.updateSettings(settings);
  await reportFix(phone, 0);
  return phone;
}

/** Kills the process and starts a locked one, which has no fix. */
export async function relaunchInBackground(phone: TestPhone) {
  phone.appLifecycle.terminateProcess();
  phone.appLifecycle.startProcess();
  await runPendingTasks();
}
