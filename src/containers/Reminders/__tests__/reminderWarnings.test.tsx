import { screen } from '@testing-library/react-native';

import {
  buildHome,
  createMonitoringPhone,
} from '../../../../test/support/reminderActions';
import { renderApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';

const WARNING_TITLE = 'Reminders aren’t working';

async function renderWithPermission(name, status, place = buildHome()) {
  const phone = await createMonitoringPhone([place]);
  phone.permissions.setStatus(name, status);
  await renderApp(phone);
  return phone;
}

describe('Places', () => {
  it.each([
    ['notifications', 'blocked'],
    ['backgroundLocation', 'denied'],
    ['location', 'undetermined'],
  ])('warns when a reminder is on and %s is %s', async (name, status) => {
    await renderWithPermission(name, status);

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  it('does not warn when reminders can fire', async () => {
    await renderWithPermission('notifications', 'granted');

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
  });

  it('does not warn when no reminder is on', async () => {
    const place = buildHome({ reminderOn: false });

    await renderWithPermission('notifications', 'blocked', place);

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen();
  });

  it('warns when location is switched off while the app is open', async () => {
    const phone = await renderWithPermission('location', 'granted');

    await changePhoneState(() => phone.location.isSwitchedOn.setValue(false));

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  it('leads from the warning to the reminder check', async () => {
    await renderWithPermission('notifications', 'blocked');

    await pressButton('Check reminders');

    expect(screen.getByText('One thing to fix')).toBeOnTheScreen();
  });

  it('links to the system settings when location is denied', async () => {
    const phone = await renderWithPermission('location', 'blocked');
    const openAppSettings = jest.spyOn(phone.permissions, 'openAppSettings');

    await pressButton('Open Settings');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Settings', () => {
  it.each([
    ['Notifications, On', 'notifications', 'granted'],
    [
      'Notifications, Codes can’t show on arrival, Off',
      'notifications',
      'blocked',
    ],
    ['Location, While using', 'backgroundLocation', 'blocked'],
    ['Location, Off', 'location', 'blocked'],
  ])('shows "%s" when %s is %s', async (expectedLabel, name, status) => {
    await renderWithPermission(name, status);

    await pressControl('tab', 'Settings');

    expect(
      screen.getByRole('button', { name: expectedLabel }),
    ).toBeOnTheScreen();
  });
});
