import { screen } from '@testing-library/react-native';

import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import {
  openEditTab,
  openPinStep,
  saveFromPinStep,
  tapMap,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/support/userActions';

const PERMISSION_TITLE = 'Get the code on arrival';

async function renderEditTab(tabName: string, reminderOn: boolean) {
  await renderUnlockedApp({
    places: [buildPlace({ ...buildPin(900), reminderOn })],
  });
  await openEditTab(tabName);
}

it('asks after adding a place with a reminder', async () => {
  await renderUnlockedApp();
  await openPinStep();
  await tapMap(0);

  await saveFromPinStep();

  expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
});

it('does not ask after adding a place without a pin', async () => {
  await renderUnlockedApp();
  await openPinStep();

  await saveFromPinStep();

  expect(screen.queryByText(PERMISSION_TITLE)).not.toBeOnTheScreen();
});

it('asks after an edit that turns the reminder on', async () => {
  await renderEditTab('Details', false);
  await pressControl('switch', /^Arrival reminder/);

  await pressButton('Save');

  expect(screen.getByText(PERMISSION_TITLE)).toBeOnTheScreen();
});

it('does not ask after an edit that leaves the reminder on', async () => {
  await renderEditTab('Place', true);
  await typeText('Name', 'Maple House');

  await pressButton('Save');

  expect(screen.queryByText(PERMISSION_TITLE)).not.toBeOnTheScreen();
});
