import { screen } from '@testing-library/react-native';

import { createUnlockedPhone } from '../support/createTestPhone';
import { fillQuickAdd, listStoredPlaces } from '../support/placeFormActions';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('Quick add without location', async () => {
  const phone = await createUnlockedPhone();
  phone.permissions.setStatus('location', 'denied');
  await renderApp(phone);

  await fillQuickAdd('Gym locker', '36-24-12');
  await pressButton('Save');

  expect(listStoredPlaces(phone)).toMatchObject([
    { name: 'Gym locker', lat: null, lng: null },
  ]);
  expect(screen.getByText('No pin')).toBeOnTheScreen();
  expect(phone.permissions.requestedNames).toEqual([]);
});
