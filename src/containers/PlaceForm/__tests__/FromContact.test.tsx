import { screen } from '@testing-library/react-native';

import { SAMPLE_CONTACTS } from '../../../../dev/sampleData/sampleContacts';
import { type TestPhone } from '../../../../test/support/createTestPhone';
import {
  listStoredPlaces,
  saveFromPinStep,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  advanceTime,
  changePhoneState,
  pressButton,
  typeText,
} from '../../../../test/support/userActions';

async function renderNameStep() {
  const phone = await renderUnlockedApp({ hasReminderPermissions: true });
  phone.contacts.entries.setValue(SAMPLE_CONTACTS);
  phone.geocoder.coordinatesByAddress.setValue({
    '14 Alder Row, London N1 2QT': { lat: 51.55, lng: -0.09 },
    '3 Canal Wharf, London N1 7RU': { lat: 51.53, lng: -0.1 },
  });
  await pressButton('Add a place');
  return phone;
}

async function renderContactPicker() {
  const phone = await renderNameStep();
  await pressButton('From contact');
  await pressButton('Continue');
  return phone;
}

/** Stays on the pin step long enough for a precise fix to arrive. */
async function savePlace(phone: TestPhone) {
  await pressButton('Next');
  await advanceTime(2000);
  await saveFromPinStep();
  return listStoredPlaces(phone)[0];
}

it('mentions the map service before it requests the permission', async () => {
  const phone = await renderNameStep();

  await pressButton('From contact');

  expect(screen.getByText(/your phone’s map service/)).toBeOnTheScreen();
  expect(phone.permissions.requestedNames).toEqual([]);
});

it.each(['denied', 'blocked'] as const)(
  'hides the button once the permission is %s',
  async answer => {
    const phone = await renderNameStep();
    phone.permissions.promptAnswer.setValue(answer);

    await pressButton('From contact');
    await pressButton('Continue');

    expect(phone.permissions.requestedNames).toEqual(['contacts']);
    expect(
      screen.queryByRole('button', { name: 'From contact' }),
    ).not.toBeOnTheScreen();
  },
);

it('saves the name, the contact id and a pin at the address', async () => {
  const phone = await renderContactPicker();

  await pressButton(/^Amara Okafor/);

  expect(await savePlace(phone)).toMatchObject({
    name: 'Amara Okafor',
    contactId: 'contact-1',
    lat: 51.55,
    lng: -0.09,
  });
});

it('uses the chosen one of several addresses', async () => {
  const phone = await renderContactPicker();

  await pressButton(/^Léa Moreau/);
  await pressButton(/^3 Canal Wharf/);

  expect(await savePlace(phone)).toMatchObject({ lat: 51.53 });
});

it.each([
  ['Tom Lindqvist', 'This contact has no address'],
  ['Grandad', 'Couldn’t find that address'],
])('fills only the name of %s and says "%s"', async (name, notice) => {
  const phone = await renderContactPicker();

  await pressButton(new RegExp(`^${name}`));

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(await savePlace(phone)).toMatchObject({ name, lat: null });
});

it('drops the pin of a previously selected contact', async () => {
  const phone = await renderContactPicker();
  await pressButton(/^Amara Okafor/);

  await pressButton('From contact');
  await pressButton(/^Tom Lindqvist/);

  expect(await savePlace(phone)).toMatchObject({ lat: null });
});

it.each(['LEA', 'canal'])('lists only Léa for the query %s', async query => {
  await renderContactPicker();
  expect(screen.getByText('Grandad')).toBeOnTheScreen();

  await typeText('Search contacts', query);

  expect(screen.getByText('Léa Moreau')).toBeOnTheScreen();
  expect(screen.queryByText('Grandad')).not.toBeOnTheScreen();
});

it('loads the contacts on a retry after a failure', async () => {
  const phone = await renderNameStep();
  jest
    .spyOn(phone.contacts, 'listContacts')
    .mockRejectedValueOnce(new Error('Contacts query failed'));
  await pressButton('From contact');
  await pressButton('Continue');

  await pressButton('Try again');

  expect(screen.getByText('Grandad')).toBeOnTheScreen();
});

it('returns to the form on Android back', async () => {
  const phone = await renderContactPicker();

  await changePhoneState(() => phone.backButton.pressButton());

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});
