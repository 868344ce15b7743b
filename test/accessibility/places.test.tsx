import { buildSamplePlaces } from '../../dev/sampleData/samplePlaces';
import { openQuickAdd } from '../support/placeFormActions';
import { renderUnlockedApp } from '../support/renderApp';
import { openPlace, pressButton, typeText } from '../support/userActions';
import { listAccessibilityViolations } from './listAccessibilityViolations';

async function pressButtonsInPlace(placeName: string, buttonNames: string[]) {
  await openPlace(placeName);
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
}

it('the empty list is accessible', async () => {
  await renderUnlockedApp();

  expect(listAccessibilityViolations()).toEqual([]);
});

it.each<[string, () => Promise<void>]>([
  ['the list with a revealed nearby card', () => pressButton('Reveal')],
  ['a search without results', () => typeText('Search name or tag', 'cabin')],
  ['the tag filter', () => pressButton('Filter by tag')],
  ['Quick add', openQuickAdd],
  ['a place with a pin and photos', () => openPlace('Maple Court')],
  ['a place without a pin', () => openPlace('Bike lock')],
  ['a place whose codes have expired', () => openPlace('Lisbon flat')],
  [
    'the sheet of an expired code',
    () => pressButtonsInPlace('Lisbon flat', ['Options for Lockbox']),
  ],
  [
    'the delete confirmation',
    () => pressButtonsInPlace('Bike lock', ['Delete']),
  ],
  [
    'Large code',
    () => pressButtonsInPlace('Maple Court', ['Reveal', 'Large code']),
  ],
  [
    'the photo viewer',
    () => pressButtonsInPlace('Maple Court', ['Photo 1 of 2']),
  ],
])('%s is accessible', async (_, openState) => {
  await renderUnlockedApp({
    places: buildSamplePlaces(Date.now()),
    hasReminderPermissions: true,
  });

  await openState();

  expect(listAccessibilityViolations()).toEqual([]);
});
