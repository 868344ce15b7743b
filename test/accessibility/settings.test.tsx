import { screen } from '@testing-library/react-native';

import {
  createUnlockedPhone,
  type TestPhone,
} from '../support/createTestPhone';
import { buildHome } from '../support/reminderActions';
import { renderApp, renderUnlockedApp } from '../support/renderApp';
import { createSyncedPhone } from '../support/syncPhones';
import { openPlace, pressButton, pressControl } from '../support/userActions';
import { listAccessibilityViolations } from './listAccessibilityViolations';

async function navigateFromSettings(
  phone: TestPhone,
  buttonNames: (string | RegExp)[],
) {
  await renderApp(phone);
  await pressControl('tab', 'Settings');
  for (const name of buttonNames) {
    await pressButton(name);
  }
}

it.each([
  ['Settings', [], 'Get Plus to sync'],
  ['Upgrade', ['Get Plus to sync'], 'Buy for $9.99'],
  ['the reminder check', [/^Location,/], '2 things to fix'],
  ['Icon and tint', ['Icon and tint'], 'App icon'],
  ['Privacy', [/^Privacy,/], 'Your codes are yours'],
  ['Delete all data', ['Delete all data'], 'Delete everything'],
])('%s is accessible', async (_, buttonNames, expectedText) => {
  const phone = await createUnlockedPhone({ places: [buildHome()] });

  await navigateFromSettings(phone, buttonNames);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it.each([
  ['Sync', ['Devices and sync key', 'Show sync key'], 'Hide sync key'],
  [
    'the key form',
    ['Devices and sync key', /^Enter a sync key/],
    'Link this phone',
  ],
  ['Delete all data', ['Delete all data'], 'Delete from where?'],
])('%s is accessible with sync on', async (_, buttonNames, expectedText) => {
  await navigateFromSettings(await createSyncedPhone(), buttonNames);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the sync setup sheet is accessible', async () => {
  await navigateFromSettings(await createUnlockedPhone({ isPlus: true }), []);

  await pressControl('switch', 'Sync, Off');

  expect(screen.getByText('Set up sync')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('Shortcuts, widget and watch is accessible', async () => {
  await navigateFromSettings(await createUnlockedPhone(), [/^Shortcuts/]);

  await pressControl('switch', /^Open places by voice/);
  await pressControl('switch', /^Show codes on watch/);

  expect(screen.getByText('Your watch is ready')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the reminder permission sheet is accessible', async () => {
  await renderUnlockedApp({ places: [buildHome({ reminderOn: false })] });
  await openPlace('Maple Court');

  await pressControl('switch', /^Arrival reminder/);

  expect(screen.getByText('Get the code on arrival')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});

it('the reminder and sync banners are accessible', async () => {
  const phone = await createSyncedPhone({ places: [buildHome()] });
  phone.storeConnection.behavior.setValue('refusal');

  await renderApp(phone);

  expect(screen.getByText('Check reminders')).toBeOnTheScreen();
  expect(screen.getByText('Sync failed')).toBeOnTheScreen();
  expect(listAccessibilityViolations()).toEqual([]);
});
