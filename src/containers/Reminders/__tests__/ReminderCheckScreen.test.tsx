import { screen } from '@testing-library/react-native';

import { buildPin } from '../../../../test/support/buildPlace';
import {
  buildHome,
  buildPlaceSeries,
  listNotificationBodies,
} from '../../../../test/support/reminderActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  pressControl,
  suspendApp,
} from '../../../../test/support/userActions';

async function renderReminderCheck(places = [buildHome()]) {
  const phone = await renderUnlockedApp({
    places,
    hasReminderPermissions: true,
  });
  await pressControl('tab', 'Settings');
  await pressButton('Location, Always');
  return phone;
}

function getRow(name) {
  return screen.getByRole('button', { name });
}

describe('preconditions', () => {
  it('reports nothing to fix when all are met, also after a lock', async () => {
    const phone = await renderReminderCheck();

    await suspendApp(phone, 60_000);

    expect(screen.getByText('Nothing to fix')).toBeOnTheScreen();
  });

  it('requests a permission for which the system still prompts', async () => {
    const phone = await renderReminderCheck();
    await changePhoneState(() =>
      phone.permissions.setStatus('backgroundLocation', 'denied'),
    );

    await pressButton('Allow “Always”');

    expect(screen.getByText('Watching 1 of 1 place')).toBeOnTheScreen();
  });

  it('refreshes on return from the system settings', async () => {
    const phone = await renderReminderCheck();
    phone.permissions.setStatus('notifications', 'blocked');
    await suspendApp(phone, 1000);

    await pressButton('Open Settings');
    phone.permissions.setStatus('notifications', 'granted');
    await changePhoneState(() => phone.appLifecycle.moveToForeground());

    expect(screen.getByText('Nothing to fix')).toBeOnTheScreen();
  });

  it('reports approximate location', async () => {
    const phone = await renderReminderCheck();

    await changePhoneState(() => phone.permissions.isPrecise.setValue(false));

    expect(screen.getByText('One thing to fix')).toBeOnTheScreen();
    expect(getRow('Precise location, Off')).toBeOnTheScreen();
  });

  it('omits precise location while location is not allowed', async () => {
    const phone = await renderReminderCheck();
    const title = screen.getByText('Precise location');

    await changePhoneState(() =>
      phone.permissions.setStatus('location', 'blocked'),
    );

    expect(title).not.toBeOnTheScreen();
  });

  it('opens the location switch when it is off', async () => {
    const phone = await renderReminderCheck();
    const openSettings = jest.spyOn(phone.location, 'openLocationSettings');
    await changePhoneState(() => phone.location.isSwitchedOn.setValue(false));

    await pressButton('Location, Switched off');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('retries a registration that the system refused', async () => {
    const phone = await renderReminderCheck();
    const addRegions = jest.spyOn(phone.geofencing, 'addRegions');
    addRegions.mockRejectedValue(new Error('Registration failed'));
    await changePhoneState(() => phone.geofencing.restartService());
    addRegions.mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('Watching 1 of 1 place')).toBeOnTheScreen();
  });
});

describe('places', () => {
  it.each([
    ['Maple Court, No reminder yet, Watching', {}],
    ['Maple Court, No pin', { lat: null, lng: null }],
    ['Maple Court, Reminder off', { reminderOn: false }],
    ['Maple Court, No code', { codes: [] }],
    [
      'Maple Court, Expired',
      { codes: [{ value: '1', expiresAt: '2027-01-01T00:00:00Z' }] },
    ],
  ])('lists "%s"', async (expectedLabel, fields) => {
    await renderReminderCheck([buildHome(fields)]);

    expect(getRow(expectedLabel)).toBeOnTheScreen();
  });

  it('marks a listed region as not watched while location is off', async () => {
    const phone = await renderReminderCheck();
    const regions = phone.geofencing.regions.getValue();
    jest.spyOn(phone.geofencing, 'listRegions').mockResolvedValue(regions);

    await changePhoneState(() => phone.location.isSwitchedOn.setValue(false));

    expect(getRow('Maple Court, Not watching')).toBeOnTheScreen();
  });

  it('says why no place is watched while location is off', async () => {
    const phone = await renderReminderCheck();

    await changePhoneState(() => phone.location.isSwitchedOn.setValue(false));

    expect(screen.getByText(/^No place is watched until/)).toBeOnTheScreen();
  });

  it('shows the time of the last reminder', async () => {
    const phone = await renderReminderCheck();

    await changePhoneState(() =>
      phone.location.position.setValue(buildPin(1000)),
    );

    expect(screen.getByText('Last reminder today at 9:41')).toBeOnTheScreen();
  });

  it('explains that only the nearest of 300 places are watched', async () => {
    await renderReminderCheck(buildPlaceSeries(300, 1000));

    expect(screen.getByText('Watching 20 of 300 places')).toBeOnTheScreen();
    expect(screen.getByText(/watches the nearest places/)).toBeOnTheScreen();
  });

  it.each([
    [100, 1],
    [200, 0],
  ])(
    'at a radius of %d m shows %d radius hints',
    async (radiusM, hintCount) => {
      await renderReminderCheck([buildHome({ radiusM })]);

      expect(screen.queryAllByText(/radius to 200 m/)).toHaveLength(hintCount);
    },
  );

  it('offers to add a place when there is none', async () => {
    await renderReminderCheck([]);

    expect(getRow(/^Add a place,/)).toBeOnTheScreen();
  });

  it('shows an error when the regions cannot be listed', async () => {
    const phone = await renderReminderCheck();
    jest
      .spyOn(phone.geofencing, 'listRegions')
      .mockRejectedValue(new Error('Service unavailable'));

    await suspendApp(phone, 1000);

    expect(screen.getByText('Couldn’t check reminders')).toBeOnTheScreen();
  });
});

describe('test reminder', () => {
  it('holds no real code', async () => {
    const phone = await renderReminderCheck();

    await pressButton('Send a test reminder');

    expect(listNotificationBodies(phone)).toEqual([
      'Example place: your code shows here',
    ]);
    expect(screen.getByText('Test reminder sent.')).toBeOnTheScreen();
  });

  it('is not reported as sent while notifications are blocked', async () => {
    const phone = await renderReminderCheck();
    phone.permissions.setStatus('notifications', 'blocked');

    await pressButton('Send a test reminder');

    expect(screen.queryByText('Test reminder sent.')).not.toBeOnTheScreen();
  });
});
