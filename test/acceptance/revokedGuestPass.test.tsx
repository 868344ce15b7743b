import { screen } from '@testing-library/react-native';

import { PASS_PLACE } from '../support/guestPasses';
import {
  getSharedUrl,
  openShareScreen,
  openUrl,
  switchToGuestPhone,
} from '../support/passActions';
import { renderUnlockedApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

async function sharePass() {
  const owner = await renderUnlockedApp({ places: [PASS_PLACE] });
  await openShareScreen();
  await typeText('Label', 'Plumber');
  await pressButton('Create and share');
  return owner;
}

describe('Revoked guest pass', () => {
  it('is no longer available', async () => {
    const owner = await sharePass();
    await pressButton('Revoke Plumber');
    await pressButton('Revoke pass');

    await openUrl(await switchToGuestPhone(owner), getSharedUrl(owner));

    expect(
      screen.getByText('This pass is no longer available'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Street door')).not.toBeOnTheScreen();
  });

  it('still opens when the revocation is cancelled', async () => {
    const owner = await sharePass();
    await pressButton('Revoke Plumber');
    await pressButton('Keep it');

    await openUrl(await switchToGuestPhone(owner), getSharedUrl(owner));

    expect(screen.getByText('Street door')).toBeOnTheScreen();
  });
});
