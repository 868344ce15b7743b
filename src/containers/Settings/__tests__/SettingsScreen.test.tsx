import { screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';

async function renderSettings() {
  const phone = await renderUnlockedApp();
  await pressControl('tab', 'Settings');
  return phone;
}

describe('Restore purchase', () => {
  it('turns Plus on when the store account owns it', async () => {
    const { billing } = await renderSettings();
    jest.spyOn(billing, 'restore').mockResolvedValue(true);

    await pressButton('Restore purchase');

    expect(screen.getByText('Owned')).toBeOnTheScreen();
  });

  it.each([
    ['This store account hasn’t bought Plus.', 'available'],
    ['Can’t reach the store. Try again later.', 'failing'],
  ] as const)(
    'shows "%s" when the store is %s',
    async (expectedText, availability) => {
      const { billing } = await renderSettings();
      billing.availability.setValue(availability);

      await pressButton('Restore purchase');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('ignores a second press while the store has not answered', async () => {
    const { billing } = await renderSettings();
    billing.availability.setValue('unresponsive');
    const restore = jest.spyOn(billing, 'restore');

    await pressButton(/^Restore purchase/);
    await pressButton(/^Restore purchase/);

    expect(restore).toHaveBeenCalledTimes(1);
  });
});
