import {
  createCompanionPhone,
  relaunchInBackground,
} from '../../../../test/support/companions';
import {
  getRuntime,
  relaunchAndUnlock,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { deletePlace } from '../../places/deletePlace';
import { updatePlace } from '../../places/updatePlace';

function listNames(phone: TestPhone) {
  return phone.shortcuts.payload.getValue()?.places.map(({ name }) => name);
}

it('publishes no place until shortcuts are enabled', async () => {
  const phone = await createCompanionPhone();

  expect(listNames(phone)).toEqual([]);
});

describe('with shortcuts enabled', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createCompanionPhone({ areShortcutsEnabled: true });
  });

  it('publishes every place with no code and no coordinate', () => {
    expect(phone.shortcuts.payload.getValue()).toStrictEqual({
      places: [
        { id: 'maple', name: 'Maple Court', url: 'doorpin://place/maple' },
        { id: 'gym', name: 'Gym', url: 'doorpin://place/gym' },
      ],
    });
  });

  it('lists the most recently saved place first', async () => {
    updatePlace(getRuntime(phone).vault, 'gym', { name: 'Pool' });
    await runPendingTasks();

    expect(listNames(phone)).toEqual(['Pool', 'Maple Court']);
  });

  it('keeps the places through a locked launch', async () => {
    await relaunchInBackground(phone);

    expect(listNames(phone)).toEqual(['Maple Court', 'Gym']);
  });

  it('removes a deleted place', async () => {
    deletePlace(getRuntime(phone).vault, 'maple');
    await runPendingTasks();

    expect(listNames(phone)).toEqual(['Gym']);
  });

  it('removes a place deleted just before a crash at the next unlock', async () => {
    deletePlace(getRuntime(phone).vault, 'maple');
    await relaunchAndUnlock(phone);
    await runPendingTasks();

    expect(listNames(phone)).toEqual(['Gym']);
  });

  it('removes every place when shortcuts are disabled', async () => {
    const { settings } = getRuntime(phone);

    await settings.updateSettings({ areShortcutsEnabled: false });
    await runPendingTasks();

    expect(listNames(phone)).toEqual([]);
  });

  it('removes every place when the vault is archived', async () => {
    await getRuntime(phone).vaultLock.archiveVault();
    await runPendingTasks();

    expect(listNames(phone)).toEqual([]);
  });
});
