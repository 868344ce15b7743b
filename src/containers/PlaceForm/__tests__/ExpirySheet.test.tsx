import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import {
  listStoredCodes,
  openEditTab,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/userActions';

async function renderExpirySheet(expiresAt: string | null) {
  const phone = await renderUnlockedApp({
    places: [buildPlace({ codes: [{ value: '4821', expiresAt }] })],
  });
  await openEditTab('Codes');
  await pressButton(/^Expire[sd],/);
  return phone;
}

it('refuses a time that has passed', async () => {
  await renderExpirySheet('2027-01-08T10:00:00.000Z');

  await pressButton('Previous half hour');
  await pressButton('Done');

  expect(
    screen.getByText('That time has passed. Choose a later one.'),
  ).toBeOnTheScreen();
});

it('accepts today without a time', async () => {
  const phone = await renderExpirySheet(null);

  await pressButton('8 January 2027');
  await pressButton('Done');
  await pressButton('Save');

  expect(listStoredCodes(phone)[0].expiresAt).toBe('2027-01-09T00:00:00.000Z');
});

it('proposes tomorrow for an expired code', async () => {
  await renderExpirySheet('2026-12-01T10:00:00.000Z');

  expect(
    screen.getByText('Works until the end of Sat 9 Jan.'),
  ).toBeOnTheScreen();
});

it('removes an expiry', async () => {
  const phone = await renderExpirySheet('2027-02-01T10:00:00.000Z');

  await pressButton('Never expires');
  await pressButton('Save');

  expect(listStoredCodes(phone)[0].expiresAt).toBeNull();
});
