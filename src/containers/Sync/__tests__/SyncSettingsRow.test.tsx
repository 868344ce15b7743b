import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import { createUnlockedPhone } from '../../../../test/support/createTestPhone';
import {
  renderApp,
  renderUnlockedApp,
} from '../../../../test/support/renderApp';
import {
  createSyncedPhone,
  listCodesByPlace,
} from '../../../../test/support/syncPhones';
import {
  pressButton,
  pressControl,
  suspendApp,
} from '../../../../test/support/userActions';

function getSyncSwitch() {
  return screen.getByRole('switch', { name: /^Sync,/ });
}

async function renderSignedOutSettings() {
  const phone = await createUnlockedPhone({ isPlus: true });
  phone.syncedKeychain.accountName.setValue(null);
  await renderApp(phone);
  await pressControl('tab', 'Settings');
  return phone;
}

it('disables the switch without Plus', async () => {
  await renderUnlockedApp();

  await pressControl('tab', 'Settings');

  expect(getSyncSwitch()).toBeDisabled();
  expect(screen.getByText('Included in Doorpin Plus')).toBeOnTheScreen();
});

it('leads to Upgrade without Plus', async () => {
  await renderUnlockedApp();
  await pressControl('tab', 'Settings');

  await pressButton('Get Plus to sync');

  expect(
    screen.getByRole('button', { name: 'Buy for $9.99' }),
  ).toBeOnTheScreen();
});

it('disables the switch without cloud sign-in', async () => {
  await renderSignedOutSettings();

  expect(getSyncSwitch()).toBeDisabled();
  expect(screen.getByText(/^Sign in to iCloud/)).toBeOnTheScreen();
});

it('enables the switch when the user returns after signing in', async () => {
  const phone = await renderSignedOutSettings();

  phone.syncedKeychain.accountName.setValue('Account A');
  await suspendApp(phone, 10_000);

  expect(getSyncSwitch()).toBeEnabled();
});

it('creates a secret only after the user confirms a first device', async () => {
  const phone = await renderUnlockedApp({ isPlus: true });
  await pressControl('tab', 'Settings');
  await pressControl('switch', 'Sync, Off');
  expect(await phone.syncedKeychain.readSyncSecret()).toBeNull();

  await pressButton('This is my first device');

  expect(await phone.syncedKeychain.readSyncSecret()).toHaveLength(20);
  expect(screen.getByText('Last synced today at 9:41')).toBeOnTheScreen();
});

it('joins with one press when the synced keychain has a secret', async () => {
  const { cloud } = await createSyncedPhone({ places: [buildPlace()] });
  const phone = await renderUnlockedApp({ cloud, isPlus: true });
  await pressControl('tab', 'Settings');

  await pressControl('switch', 'Sync, Off');

  expect(getSyncSwitch()).toBeChecked();
  expect(listCodesByPlace(phone)).toEqual({ 'Maple Court': ['4821'] });
});

it('stays off and explains when the synced keychain fails', async () => {
  const phone = await renderUnlockedApp({ isPlus: true });
  await pressControl('tab', 'Settings');
  jest
    .spyOn(phone.syncedKeychain, 'readSyncSecret')
    .mockRejectedValue(new Error('Keychain read failed'));

  await pressControl('switch', 'Sync, Off');

  expect(getSyncSwitch()).not.toBeChecked();
  expect(
    screen.getByText('Couldn’t turn on sync. Try again.'),
  ).toBeOnTheScreen();
});

it('keeps local data when sync is turned off', async () => {
  const phone = await createSyncedPhone({ places: [buildPlace()] });
  await renderApp(phone);
  await pressControl('tab', 'Settings');

  await pressControl('switch', /^Sync,/);

  expect(getSyncSwitch()).not.toBeChecked();
  expect(listCodesByPlace(phone)).toEqual({ 'Maple Court': ['4821'] });
});
