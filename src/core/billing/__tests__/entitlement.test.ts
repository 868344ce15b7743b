import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import {
  createUnlockedPhone,
  getRuntime,
  relaunchAndUnlock,
} from '../../../../test/support/createTestPhone';
import { enforceFreeLimit, FreeLimitError } from '../freeLimit';

async function createRefundedPhone() {
  const places = [1, 2, 3, 4, 5].map(number =>
    buildPlace({ name: `Gate ${number}`, ...buildPin(number * 1000) }),
  );
  const phone = await createUnlockedPhone({
    places,
    isPlus: true,
    hasReminderPermissions: true,
  });
  await getRuntime(phone).settings.updateSettings({ syncOn: true });
  phone.billing.isOwned.setValue(false);
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

describe('a refund', () => {
  it('turns Plus and sync off', async () => {
    const { settings } = getRuntime(await createRefundedPhone());

    expect(settings.getValue()).toMatchObject({ isPlus: false, syncOn: false });
  });

  it('leaves every code readable', async () => {
    const { vault } = await relaunchAndUnlock(await createRefundedPhone());

    expect(vault.listRecords('code')).toHaveLength(5);
  });

  it('leaves existing codes editable', async () => {
    const runtime = getRuntime(await createRefundedPhone());

    expect(() => enforceFreeLimit(runtime, 0)).not.toThrow();
  });

  it('refuses a further code', async () => {
    const runtime = getRuntime(await createRefundedPhone());

    expect(() => enforceFreeLimit(runtime, 1)).toThrow(FreeLimitError);
  });

  it('leaves the reminders of codes above the limit working', async () => {
    const phone = await createRefundedPhone();

    phone.location.position.setValue(buildPin(5000));
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.notifications.displayed.getValue()).toMatchObject([
      { body: 'Gate 5: 4821' },
    ]);
  });
});

it('keeps Plus when the entitlement query fails', async () => {
  const phone = await createUnlockedPhone({ isPlus: true });
  phone.billing.availability.setValue('failing');
  phone.billing.isOwned.setValue(false);

  const { settings } = await relaunchAndUnlock(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(settings.getValue().isPlus).toBe(true);
});
