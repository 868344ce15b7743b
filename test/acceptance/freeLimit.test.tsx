import { screen } from '@testing-library/react-native';

import {
  fillQuickAdd,
  listStoredCodes,
  openDetailsStep,
} from '../support/placeFormActions';
import { renderUnlockedApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('Free limit', async () => {
  const phone = await renderUnlockedApp();
  for (const codeValue of ['1111', '2222', '3333']) {
    await fillQuickAdd('Locker', codeValue);
    await pressButton('Save');
  }

  await openDetailsStep('4444');
  await pressButton('Save');

  expect(screen.getByText('Room for every door')).toBeOnTheScreen();
  expect(listStoredCodes(phone).map(code => code.value)).toEqual([
    '1111',
    '2222',
    '3333',
  ]);
});
