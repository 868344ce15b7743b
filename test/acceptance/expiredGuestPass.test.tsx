import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../src/constants/durations';
import { PASS_PLACE } from '../support/guestPasses';
import {
  getSharedUrl,
  openShareScreen,
  openUrl,
  switchToGuestPhone,
} from '../support/passActions';
import { renderUnlockedApp } from '../support/renderApp';
import { listStoredRecords } from '../support/storedRecords';
import {
  changePhoneState,
  pressButton,
  pressControl,
} from '../support/userActions';

async function openOneHourPassAfter(elapsedMs: number) {
  const owner = await renderUnlockedApp({ places: [PASS_PLACE] });
  await openShareScreen();
  await pressControl('radio', '1 h');
  await pressButton('Create and share');

  const guest = await switchToGuestPhone(owner);
  await changePhoneState(() => guest.clock.skipTime(elapsedMs));
  await openUrl(guest, getSharedUrl(owner));
  return guest;
}

describe('Expired guest pass', () => {
  it('is no longer available after 2 hours, although its record exists', async () => {
    const guest = await openOneHourPassAfter(2 * HOUR_MS);

    expect(
      screen.getByText('This pass is no longer available'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Street door')).not.toBeOnTheScreen();
    expect(listStoredRecords(guest.cloud)).toHaveLength(1);
  });

  it('still opens after 59 minutes', async () => {
    await openOneHourPassAfter(59 * MINUTE_MS);

    expect(screen.getByText('Street door')).toBeOnTheScreen();
  });
});
