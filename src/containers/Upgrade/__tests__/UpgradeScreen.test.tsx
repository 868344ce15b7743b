import { screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
} from '../../../../test/support/userActions';

async function renderUpgrade({
  availability = 'available',
  purchaseResult = 'purchased',
} = {}) {
  const phone = await renderUnlockedApp();
  phone.billing.availability.setValue(availability);
  phone.billing.purchaseResult.setValue(purchaseResult);
  await pressButton(/Get Plus$/);
  return phone;
}

it('waits for the price', async () => {
  await renderUpgrade({ availability: 'unresponsive' });

  expect(screen.getByRole('button', { name: 'Getting the price' })).toBeBusy();
});

it('loads the price on retry after the store was unavailable', async () => {
  const phone = await renderUpgrade({ availability: 'failing' });
  phone.billing.availability.setValue('available');

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Buy for $9.99' })).toBeEnabled();
});

it('shows that a purchase is in progress', async () => {
  const phone = await renderUpgrade();
  phone.billing.availability.setValue('unresponsive');

  await pressButton('Buy for $9.99');

  expect(
    screen.getByRole('button', { name: 'Waiting for the store' }),
  ).toBeBusy();
});

it.each([
  ['purchased', 'You have Plus'],
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through'],
])('reports the purchase result %s', async (purchaseResult, expectedTitle) => {
  await renderUpgrade({ purchaseResult });

  await pressButton('Buy for $9.99');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('turns Plus on when a pending purchase is approved', async () => {
  const phone = await renderUpgrade({ purchaseResult: 'pending' });
  await pressButton('Buy for $9.99');

  await changePhoneState(() => phone.billing.isOwned.setValue(true));

  expect(screen.getByText('You have Plus')).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const phone = await renderUpgrade();
  jest.spyOn(phone.billing, 'restore').mockResolvedValue(true);

  await pressButton('Restore purchase');

  expect(screen.getByText('You have Plus')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderUpgrade();

  await pressButton('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});
