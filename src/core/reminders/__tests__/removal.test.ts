import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import { getRuntime } from '../../../../test/support/createTestPhone';
import {
  buildHome,
  createMonitoringPhone,
  dropExitEvents,
  listNotificationBodies,
  listRegionIds,
  movePhone,
} from '../../../../test/support/reminderActions';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { MINUTE_MS } from '../../../constants/durations';
import { deletePlace } from '../../places/deletePlace';
import { updatePlace } from '../../places/updatePlace';

const GYM = buildPlace({ id: 'gym', name: 'Gym', ...buildPin(5000) });

async function createArrivedPhone({ isTimeoutSupported = true } = {}) {
  const phone = await createMonitoringPhone([buildHome(), GYM]);
  phone.notifications.isTimeoutSupported = isTimeoutSupported;
  await movePhone(phone, 1000);
  return phone;
}

function listHistoryRows(phone) {
  return phone.database.execute('SELECT place_id FROM reminder_history');
}

it('removes the notification on exit', async () => {
  const phone = await createArrivedPhone();

  await movePhone(phone, 800);

  expect(listNotificationBodies(phone)).toEqual([]);
});

it.each([
  [1550, ['Maple Court: 4821']],
  [1700, []],
])(
  'after a lost exit and a fix at %d m displays %j',
  async (northM, expectedBodies) => {
    const phone = await createArrivedPhone();
    dropExitEvents(phone);

    await movePhone(phone, northM);

    expect(listNotificationBodies(phone)).toEqual(expectedBodies);
  },
);

it('removes the notification when its code changes', async () => {
  const phone = await createArrivedPhone();
  const { vault } = getRuntime(phone);
  const [code] = vault.listCodes('home');

  vault.commitChanges({ saved: [{ ...code, value: '9999' }] });
  await runPendingTasks();

  expect(listNotificationBodies(phone)).toEqual([]);
});

it.each([
  ['home', []],
  ['gym', ['Maple Court: 4821']],
])('after a change to %s displays %j', async (placeId, expectedBodies) => {
  const phone = await createArrivedPhone();

  updatePlace(getRuntime(phone).vault, placeId, { name: 'Renamed' });
  await runPendingTasks();

  expect(listNotificationBodies(phone)).toEqual(expectedBodies);
});

describe('timeout', () => {
  it('keeps the notification for 14 minutes', async () => {
    const phone = await createArrivedPhone();

    await jest.advanceTimersByTimeAsync(14 * MINUTE_MS);

    expect(listNotificationBodies(phone)).toEqual(['Maple Court: 4821']);
  });

  it('lets Android remove it after 15 minutes with the app closed', async () => {
    const phone = await createArrivedPhone();
    phone.appLifecycle.terminateProcess();

    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

    expect(listNotificationBodies(phone)).toEqual([]);
  });

  it('removes it on iOS after 15 minutes with the app open', async () => {
    const phone = await createArrivedPhone({ isTimeoutSupported: false });

    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

    expect(listNotificationBodies(phone)).toEqual([]);
  });

  it('removes it on iOS at the next launch, even with location off', async () => {
    const phone = await createArrivedPhone({ isTimeoutSupported: false });
    phone.appLifecycle.terminateProcess();
    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

    phone.location.isSwitchedOn.setValue(false);
    await runPendingTasks();

    expect(listNotificationBodies(phone)).toEqual([]);
  });
});

describe('history', () => {
  it('stores the times of an entry as ciphertext', async () => {
    const phone = await createArrivedPhone();

    const entry = await getRuntime(phone).reminders.history.readEntry('home');
    const file = Buffer.from(phone.database.flushFile());

    expect(listHistoryRows(phone)).toEqual([{ place_id: 'home' }]);
    expect(entry.lastReminderAt).toBe(1_799_401_260_001);
    expect(file.includes('1799401260001')).toBe(false);
  });

  it('is deleted with its place', async () => {
    const phone = await createArrivedPhone();

    deletePlace(getRuntime(phone).vault, 'home');
    await runPendingTasks();

    expect(listHistoryRows(phone)).toEqual([]);
  });

  it('gets no row from a delayed exit of a deleted place', async () => {
    const phone = await createArrivedPhone();
    deletePlace(getRuntime(phone).vault, 'home');
    await runPendingTasks();

    phone.geofencing.delivery.sendEvent({ type: 'exit', regionId: 'home' });
    await runPendingTasks();

    expect(listHistoryRows(phone)).toEqual([]);
  });
});

describe('an empty vault', () => {
  function getMonitoringState(phone) {
    return {
      isMonitoring: phone.geofencing.isMonitoring.getValue(),
      regionIds: listRegionIds(phone),
      bodies: listNotificationBodies(phone),
    };
  }

  const STOPPED_STATE = { isMonitoring: false, regionIds: [], bodies: [] };

  it.each(['deleteVault', 'archiveVault'])(
    'stops monitoring and removes every notification after %s',
    async methodName => {
      const phone = await createArrivedPhone();

      await getRuntime(phone).vaultLock[methodName]();
      await runPendingTasks();

      expect(getMonitoringState(phone)).toEqual(STOPPED_STATE);
    },
  );

  it('reaches the same state at a launch after an interrupted deletion', async () => {
    const phone = await createArrivedPhone();
    phone.appLifecycle.terminateProcess();
    await phone.database.deleteFiles();

    phone.appLifecycle.moveToForeground();
    await runPendingTasks();

    expect(getMonitoringState(phone)).toEqual(STOPPED_STATE);
  });
});
