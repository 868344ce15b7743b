/**
 * @jest-environment ./test/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/Paris"}
 */
import { buildPlace } from '../../../../test/support/buildPlace';
import {
  listStoredCodes,
  openEditTab,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  pressButton,
  pressControl,
} from '../../../../test/support/userActions';

async function selectDaylightSavingDay() {
  await openEditTab('Codes');
  await pressButton('Expires, Never');
  await pressButton('Next month');
  await pressButton('Next month');
  await pressButton('28 March 2027');
}

async function saveExpiry() {
  await pressButton('Done');
  await pressButton('Save');
}

async function resaveExpiry() {
  await pressButton('Edit');
  await pressControl('tab', 'Codes');
  await pressButton('Expires, Sun 28 Mar, 11:00');
  await saveExpiry();
}

it('keeps 28 March 2027 at 11:00 through three saves', async () => {
  const phone = await renderUnlockedApp({ places: [buildPlace()] });
  await selectDaylightSavingDay();
  await pressControl('switch', 'Set a time');
  await pressButton('Previous half hour');
  await pressButton('Previous half hour');

  await saveExpiry();
  await resaveExpiry();
  await resaveExpiry();

  expect(listStoredCodes(phone)[0].expiresAt).toBe('2027-03-28T09:00:00.000Z');
});

it('ends a 23-hour day at local midnight', async () => {
  const phone = await renderUnlockedApp({ places: [buildPlace()] });
  await selectDaylightSavingDay();

  await saveExpiry();

  expect(listStoredCodes(phone)[0].expiresAt).toBe('2027-03-28T22:00:00.000Z');
});
