import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import {
  fillQuickAdd,
  listStoredCodes,
  listStoredPlaces,
  openQuickAdd,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  advanceTime,
  changePhoneState,
  pressButton,
  typeText,
} from '../../../../test/support/userActions';

const PLACE_AT_FREE_LIMIT = buildPlace({
  codes: [{ value: '1111' }, { value: '2222' }, { value: '3333' }],
});

it('saves a known position as the pin, with the reminder on', async () => {
  const phone = await renderUnlockedApp({ hasReminderPermissions: true });
  await fillQuickAdd('Gym locker', '0070');
  expect(screen.getByText('Saves a pin where you are now.')).toBeOnTheScreen();

  await pressButton('Save');

  expect(listStoredPlaces(phone)).toMatchObject([
    { lat: 51.5462, savedLat: 51.5462, reminderOn: true },
  ]);
});

it('shows an error beside each empty field', async () => {
  await renderUnlockedApp();
  await openQuickAdd();

  await pressButton('Save');

  expect(screen.getByText('Give this place a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the code.')).toBeOnTheScreen();
});

it('keeps the typed text when it is dismissed', async () => {
  await renderUnlockedApp();
  await fillQuickAdd('Gym locker', '0070');

  await pressButton('Dismiss');
  await advanceTime(1000);
  await openQuickAdd();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym locker');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('0070');
});

it('lists the new place despite an earlier search', async () => {
  await renderUnlockedApp({ places: [buildPlace()] });
  await typeText('Search name or tag', 'Maple');
  await fillQuickAdd('Gym', '0042');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Gym,/ })).toBeOnTheScreen();
});

it('is empty after a save', async () => {
  await renderUnlockedApp();
  await fillQuickAdd('Gym locker', '0070');

  await pressButton('Save');
  await openQuickAdd();

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

it('saves one code on a double tap', async () => {
  const phone = await renderUnlockedApp();
  await fillQuickAdd('Gym locker', '0070');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await changePhoneState(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listStoredCodes(phone)).toMatchObject([{ value: '0070' }]);
});

it('keeps the typed text and says so when the write fails', async () => {
  const phone = await renderUnlockedApp();
  await fillQuickAdd('Gym locker', '0070');
  phone.database.isDiskFull.setValue(true);

  await pressButton('Save');

  expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('0070');
});

it('reopens with the typed text when Upgrade is closed', async () => {
  await renderUnlockedApp({ places: [PLACE_AT_FREE_LIMIT] });
  await fillQuickAdd('Gym locker', '0070');
  await pressButton('Save');
  await advanceTime(1000);

  await pressButton('Close');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('0070');
});

it('lists the place after a purchase', async () => {
  await renderUnlockedApp({ places: [PLACE_AT_FREE_LIMIT] });
  await fillQuickAdd('Gym locker', '0070');
  await pressButton('Save');

  await pressButton('Buy for $9.99');

  expect(
    screen.getByRole('button', { name: /^Gym locker,/ }),
  ).toBeOnTheScreen();
});
