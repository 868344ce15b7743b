import { screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  flushUpdates,
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';

async function openAppearance() {
  await pressControl('tab', 'Settings');
  await pressButton('Icon and tint');
}

async function renderAppearance(platform = 'ios') {
  const phone = await renderUnlockedApp();
  phone.config.platform = platform;
  await openAppearance();
  return phone;
}

it('applies the theme to system views', async () => {
  const phone = await renderAppearance();

  await pressControl('radio', 'Dark');

  expect(phone.display.theme).toBe('dark');
});

it('keeps the tint across a relaunch', async () => {
  const phone = await renderAppearance();
  await pressControl('radio', 'Lilac tint');

  await changePhoneState(() => phone.appLifecycle.relaunchApp());
  await flushUpdates();
  await openAppearance();

  expect(screen.getByRole('radio', { name: 'Lilac tint' })).toBeChecked();
});

it('switches the app icon', async () => {
  const phone = await renderAppearance();

  await pressControl('radio', 'Keypad icon');

  expect(phone.appIcon.iconId.getValue()).toBe(12);
});

it('switches the icon on Android only after a warning', async () => {
  const phone = await renderAppearance('android');
  await pressControl('radio', 'Keypad icon');
  expect(phone.appIcon.iconId.getValue()).toBe(1);

  await pressButton('Change and close');

  expect(phone.appIcon.iconId.getValue()).toBe(12);
});

it('keeps the previous icon selected when the switch fails', async () => {
  const phone = await renderAppearance();
  jest
    .spyOn(phone.appIcon, 'setIcon')
    .mockRejectedValue(new Error('setIcon failed'));

  await pressControl('radio', 'Keypad icon');

  expect(screen.getByRole('radio', { name: 'Amber icon' })).toBeChecked();
});
