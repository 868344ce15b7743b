import { screen } from '@testing-library/react-native';

import {
  listStoredCodes,
  listStoredPlaces,
  openCodesStep,
  openDetailsStep,
  openPinStep,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  advanceTime,
  changePhoneState,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/support/userActions';

it('saves the values of all four steps', async () => {
  const phone = await renderUnlockedApp({ hasReminderPermissions: true });

  await pressButton('Add a place');
  await typeText('Name', 'Elm Court');
  await pressControl('radio', 'Rental');
  await pressButton('Next');
  await advanceTime(1000);
  await pressButton('Next');
  await typeText('Label', 'Gate');
  await typeText('Code', '0070');
  await pressButton('Add another code');
  await typeText('Code', '07B15', 1);
  await pressButton('Next');
  await typeText('Notes', 'Third floor');
  await pressButton('Save');

  expect(listStoredPlaces(phone)).toMatchObject([
    {
      name: 'Elm Court',
      category: 'rental',
      lat: 51.5462,
      reminderOn: true,
      notes: 'Third floor',
    },
  ]);
  expect(listStoredCodes(phone)).toMatchObject([
    { label: 'Gate', value: '0070' },
    { label: '', value: '07B15' },
  ]);
});

it('opens the saved place', async () => {
  await renderUnlockedApp();
  await openDetailsStep();

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Elm Court' })).toBeOnTheScreen();
});

it('stays on step 1 without a name', async () => {
  await renderUnlockedApp();
  await pressButton('Add a place');

  await typeText('Name', '   ');
  await pressButton('Next');

  expect(screen.getByText('Give this place a name.')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});

it('stays on step 3 without a code', async () => {
  await renderUnlockedApp();
  await openCodesStep();

  await pressButton('Next');

  expect(screen.getByText('Enter the code.')).toBeOnTheScreen();
  expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
});

it.each([
  ['Name', 60, () => pressButton('Add a place')],
  ['Label', 30, openCodesStep],
  ['Code', 64, openCodesStep],
  ['Notes', 500, openDetailsStep],
])('refuses a %s over %i characters', async (label, maxLength, openStep) => {
  await renderUnlockedApp();
  await openStep();

  await typeText(label, '1'.repeat(maxLength + 1));
  await pressButton(/^(Next|Save)$/);

  expect(
    screen.getByText(`Use ${maxLength} characters or fewer.`),
  ).toBeOnTheScreen();
});

it('keeps the other code when one is removed', async () => {
  await renderUnlockedApp();
  await openCodesStep();
  await typeText('Code', '1111');
  await pressButton('Add another code');
  await typeText('Code', '2222', 1);

  await pressButton('Remove Code 1');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('2222');
});

it('returns to the previous step on Android back', async () => {
  const phone = await renderUnlockedApp();
  await openPinStep();

  await changePhoneState(() => phone.backButton.pressButton());

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elm Court');
});

it('closes an untouched form without a confirmation', async () => {
  await renderUnlockedApp();
  await pressButton('Add a place');

  await pressButton('Close');

  expect(screen.getByText('Add your first code')).toBeOnTheScreen();
});

it('keeps the form when the user declines to discard it', async () => {
  await renderUnlockedApp();
  await pressButton('Add a place');
  await typeText('Name', 'Elm Court');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elm Court');
});

it('closes the form when the user confirms discarding it', async () => {
  await renderUnlockedApp();
  await pressButton('Add a place');
  await typeText('Name', 'Elm Court');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('Add your first code')).toBeOnTheScreen();
});
