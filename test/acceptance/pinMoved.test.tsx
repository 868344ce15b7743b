import { screen } from '@testing-library/react-native';

import { buildPlace } from '../support/buildPlace';
import {
  dragPin,
  listStoredPlaces,
  openEditTab,
} from '../support/placeFormActions';
import { renderUnlockedApp } from '../support/renderApp';
import { openPlace, pressButton } from '../support/userActions';

it('Pin moved', async () => {
  const phone = await renderUnlockedApp({
    places: [buildPlace({ lat: 51.5, lng: -0.1 })],
  });

  await openEditTab('Pin');
  await dragPin(40);
  await pressButton('Save');
  await pressButton('Back');
  await openPlace('Maple Court');

  expect(screen.getByText('Pin moved')).toBeOnTheScreen();
  expect(
    screen.getByText('It’s 40 m from the spot you saved.'),
  ).toBeOnTheScreen();

  await pressButton('Move back');

  expect(screen.queryByText('Pin moved')).not.toBeOnTheScreen();
  expect(listStoredPlaces(phone)).toMatchObject([{ lat: 51.5, lng: -0.1 }]);
});
