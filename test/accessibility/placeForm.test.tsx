import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS } from '../../dev/sampleData/sampleContacts';
import { buildPin, buildPlace } from '../support/buildPlace';
import {
  openCodesStep,
  openDetailsStep,
  openEditTab,
  openPinStep,
} from '../support/placeFormActions';
import { renderUnlockedApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { listAccessibilityViolations } from './listAccessibilityViolations';

function openNameStep() {
  return pressButton('Add a place');
}

async function focusCodeField() {
  await openCodesStep();
  fireEvent(screen.getByLabelText('Code'), 'focus');
}

it.each<[string, () => Promise<void>, (string | RegExp)[]]>([
  ['step 1', openNameStep, []],
  ['the contact list', openNameStep, ['From contact', 'Continue']],
  [
    'the address sheet',
    openNameStep,
    ['From contact', 'Continue', /^Léa Moreau/],
  ],
  ['step 2 without the location permission', openPinStep, []],
  ['step 2 with a pin', openPinStep, ['Allow location']],
  ['step 3 with the keypad keys', focusCodeField, ['Type #']],
  ['the expiry sheet', openCodesStep, ['Expires, Never']],
  ['step 4', () => openDetailsStep(), []],
  ['the new tag sheet', () => openDetailsStep(), ['New tag']],
  ['the camera', () => openDetailsStep(), ['Camera', 'Continue']],
  ['the discard confirmation', openPinStep, ['Back', 'Close']],
  ['Edit with masked codes', () => openEditTab('Codes'), []],
  ['Edit with an active reminder', () => openEditTab('Details'), []],
])('%s is accessible', async (_, openSection, buttonNames) => {
  const phone = await renderUnlockedApp({
    places: [buildPlace({ ...buildPin(900), tags: ['family'] })],
  });
  phone.contacts.entries.setValue(SAMPLE_CONTACTS);

  await openSection();
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  expect(listAccessibilityViolations()).toEqual([]);
});
