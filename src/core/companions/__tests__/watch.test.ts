import { seedPlaces } from '../../../../dev/sampleData/seedPlaces';
import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import {
  createCompanionPhone,
  relaunchInBackground,
  reportFix,
} from '../../../../test/support/companions';
import {
  getRuntime,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import { runPendingTasks } from '../../../../test/support/runPendingTasks';
import { deletePlace } from '../../places/deletePlace';

let phone: TestPhone;

function listNames() {
  return phone.watch.payload.getValue()?.places.map(({ name }) => name);
}

async function addPlaces(...places: ReturnType<typeof buildPlace>[]) {
  seedPlaces(getRuntime(phone).vault, places, phone.clock.getTime());
  await runPendingTasks();
}

it('sends nothing until the watch is enabled', async () => {
  phone = await createCompanionPhone();

  expect(phone.watch.payload.getValue()).toBeNull();
});

describe('with the watch enabled', () => {
  beforeEach(async () => {
    phone = await createCompanionPhone({ isWatchEnabled: true });
  });

  it('sends names, categories and codes with no coordinate', () => {
    expect(phone.watch.payload.getValue()).toStrictEqual({
      tintColor: '#F7C645',
      revealTimeoutMs: 60_000,
      places: [
        {
          id: 'maple',
          name: 'Maple Court',
          category: 'home',
          codes: [{ label: '', value: '4821', expiresAtMs: null }],
        },
        {
          id: 'gym',
          name: 'Gym',
          category: 'gym',
          codes: [{ label: 'Locker', value: '0070', expiresAtMs: null }],
        },
      ],
    });
  });

  it('reorders the places after movement', async () => {
    await reportFix(phone, 1900);

    expect(listNames()).toEqual(['Gym', 'Maple Court']);
  });

  it('lists places without a pin last, by name', async () => {
    await addPlaces(buildPlace({ name: 'Shed' }), buildPlace({ name: 'Bike' }));

    expect(listNames()).toEqual(['Maple Court', 'Gym', 'Bike', 'Shed']);
  });

  it('sends only unexpired codes, with their expiry', async () => {
    const codes = [
      { value: '1111', expiresAt: '2027-01-01T00:00:00.000Z' },
      { value: '2222', expiresAt: '2027-02-01T00:00:00.000Z' },
    ];

    await addPlaces(buildPlace({ name: 'Rental', codes }));

    expect(phone.watch.payload.getValue()?.places[2].codes).toEqual([
      { label: '', value: '2222', expiresAtMs: 1_801_440_000_000 },
    ]);
  });

  it('omits a place whose codes have all expired', async () => {
    const codes = [{ value: '1111', expiresAt: '2027-01-01T00:00:00.000Z' }];

    await addPlaces(buildPlace({ name: 'Rental', codes }));

    expect(listNames()).toEqual(['Maple Court', 'Gym']);
  });

  it('fills 60,000 bytes with the nearest of 1,000 places', async () => {
    const places = Array.from({ length: 1000 }, (_, index) =>
      buildPlace({ name: `東京ビル ${index}`, ...buildPin(3000 + index * 10) }),
    );

    await addPlaces(...places.reverse());

    const json = JSON.stringify(phone.watch.payload.getValue());
    expect(Buffer.byteLength(json)).toBeGreaterThan(59_800);
    expect(Buffer.byteLength(json)).toBeLessThanOrEqual(60_000);
    expect(listNames()?.[2]).toBe('東京ビル 0');
  });

  it('keeps the payload through a locked launch', async () => {
    await relaunchInBackground(phone);
    await reportFix(phone, 1900);

    expect(listNames()).toEqual(['Maple Court', 'Gym']);
  });

  it('resends an unchanged payload to a reinstalled watch app', async () => {
    phone.watch.payload.setValue(null);

    phone.watch.status.setValue('ready');
    await runPendingTasks();

    expect(listNames()).toEqual(['Maple Court', 'Gym']);
  });

  it('removes a deleted place', async () => {
    deletePlace(getRuntime(phone).vault, 'maple');
    await runPendingTasks();

    expect(listNames()).toEqual(['Gym']);
  });

  describe.each([
    ['at once', runPendingTasks],
    ['after a crash', relaunchInBackground],
  ])('clears the payload %s', (_title, continueProcess) => {
    it('when the watch is disabled', async () => {
      const { settings } = getRuntime(phone);

      await settings.updateSettings({ isWatchEnabled: false });
      await continueProcess(phone);

      expect(phone.watch.payload.getValue()).toBeNull();
    });

    it('when the vault is deleted', async () => {
      await getRuntime(phone).vaultLock.deleteVault();
      await continueProcess(phone);

      expect(phone.watch.payload.getValue()).toBeNull();
    });
  });
});
