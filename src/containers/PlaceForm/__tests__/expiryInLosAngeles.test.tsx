/**
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { screen } from '@testing-library/react-native';

import { buildPlace } from '../../../../test/support/buildPlace';
import {
  listStoredCodes,
  openEditTab,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/userActions';

it('shows 15 January and expires at the following local midnight', async () => {
  const phone = await renderUnlockedApp({ places: [buildPlace()] });
  await openEditTab('Codes');

  await pressButton('Expires, Never');
  await pressButton('15 January 2027');
  await pressButton('Done');

  expect(screen.getByText('Fri 15 Jan')).toBeOnTheScreen();
  await pressButton('Save');
  expect(listStoredCodes(phone)[0].expiresAt).toBe('2027-01-16T08:00:00.000Z');
});
