import { screen } from '@testing-library/react-native';

import { createUnlockedPhone } from '../../../../test/support/createTestPhone';
import {
  buildHome,
  listRegionIds,
} from '../../../../test/support/reminderActions';
import { renderApp } from '../../../../test/support/renderApp';
import {
  openPlace,
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';

async function enableReminder(statuses = {}) {
  const phone = await createUnlockedPhone({
    places: [buildHome({ reminderOn: false })],
  });
  for (const [name, status] of Object.entries(statuses)) {
    phone.permissions.setStatus(name, status);
  }
  await renderApp(phone);
  await openPlace('Maple Court');
  await pressControl('switch', /^Arrival reminder/);
  return phone;
}

function queryContinueButton() {
  return screen.queryByRole('button', { name: 'Continue' });
}

it.each([
  ['Get the code on arrival', {}],
  ['Know when you arrive', { notifications: 'blocked' }],
  [
    'Allow location “Always”',
    { notifications: 'granted', location: 'granted' },
  ],
])('explains "%s" before any prompt', async (expectedTitle, statuses) => {
  const phone = await enableReminder(statuses);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(queryContinueButton()).toBeOnTheScreen();
  expect(phone.permissions.requestedNames).toEqual([]);
});

it('requests each permission in order and then registers the region', async () => {
  const phone = await enableReminder();

  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');

  expect(phone.permissions.requestedNames).toEqual([
    'notifications',
    'location',
    'backgroundLocation',
  ]);
  expect(listRegionIds(phone)).toEqual(['home']);
});

it('closes after location is refused, without asking for Always', async () => {
  const phone = await enableReminder({ notifications: 'granted' });
  phone.permissions.promptAnswer.setValue('denied');

  await pressButton('Continue');

  expect(queryContinueButton()).not.toBeOnTheScreen();
});

it('closes without a prompt on "Not now"', async () => {
  const phone = await enableReminder();

  await pressButton('Not now');

  expect(queryContinueButton()).not.toBeOnTheScreen();
  expect(phone.permissions.requestedNames).toEqual([]);
});

it.each(['granted', 'blocked'])(
  'stays closed when every permission is %s',
  async status => {
    await enableReminder({
      notifications: status,
      location: status,
      backgroundLocation: status,
    });

    expect(queryContinueButton()).not.toBeOnTheScreen();
  },
);
