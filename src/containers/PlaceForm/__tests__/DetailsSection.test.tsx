import { screen } from '@testing-library/react-native';

import { GREEN_DOOR_JPEG } from '../../../../dev/sampleData/samplePhotos';
import { buildPin, buildPlace } from '../../../../test/support/buildPlace';
import {
  getRuntime,
  type TestPhone,
} from '../../../../test/support/createTestPhone';
import {
  listStoredPlaces,
  openDetailsStep,
  openEditTab,
} from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  pressControl,
  suspendApp,
  typeText,
} from '../../../../test/support/userActions';

async function renderDetailsTab(fields = {}) {
  const phone = await renderUnlockedApp({
    hasReminderPermissions: true,
    places: [
      buildPlace({ ...buildPin(900), ...fields }),
      buildPlace({ name: 'Studio 4B', tags: ['work'] }),
    ],
  });
  await openEditTab('Details');
  return phone;
}

async function addTag(text: string) {
  await pressButton('New tag');
  await typeText('Tag', text);
  await pressButton('Add tag');
}

async function savePlace(phone: TestPhone) {
  await pressButton('Save');
  return listStoredPlaces(phone).find(place => place.name === 'Maple Court');
}

it('saves a suggested tag and a new tag', async () => {
  const phone = await renderDetailsTab();

  await pressControl('checkbox', 'work');
  await addTag('family');

  expect(await savePlace(phone)).toMatchObject({ tags: ['work', 'family'] });
});

it('reuses a known tag that differs only in case', async () => {
  const phone = await renderDetailsTab();

  await addTag('Work ');

  expect(await savePlace(phone)).toMatchObject({ tags: ['work'] });
});

it('removes a deselected tag', async () => {
  const phone = await renderDetailsTab({ tags: ['family', 'gate'] });

  await pressControl('checkbox', 'family');

  expect(await savePlace(phone)).toMatchObject({ tags: ['gate'] });
});

it('refuses a tag over 30 characters', async () => {
  await renderDetailsTab();

  await addTag('a'.repeat(31));

  expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
});

it('refuses a 21st tag', async () => {
  await renderDetailsTab({ tags: Array.from('abcdefghijklmnopqrst') });

  await addTag('family');
  await pressButton('Save');

  expect(screen.getByText('A place can have up to 20 tags.')).toBeOnTheScreen();
});

it('previews the reminder with a masked code', async () => {
  await renderDetailsTab();

  expect(screen.getByText('Maple Court: ••••')).toBeOnTheScreen();
});

it('previews and saves a reminder without the code', async () => {
  const phone = await renderDetailsTab();

  await pressControl('switch', 'Show code in the reminder');

  expect(screen.getByText('Unlock to view the code')).toBeOnTheScreen();
  expect(await savePlace(phone)).toMatchObject({ isCodeShownOnArrival: false });
});

it('turns the reminder off', async () => {
  const phone = await renderDetailsTab();

  await pressControl('switch', /^Arrival reminder/);

  expect(await savePlace(phone)).toMatchObject({ reminderOn: false });
});

it('disables the reminder switch without a pin', async () => {
  await renderDetailsTab({ lat: null, lng: null });

  expect(
    screen.getByRole('switch', { name: /^Arrival reminder/ }),
  ).toBeDisabled();
});

it('keeps a photo picked during a lock in the same draft', async () => {
  const phone = await renderUnlockedApp();
  await openDetailsStep();
  let resolvePicker = (_files: Uint8Array[]) => {};
  phone.images.pickImages = () =>
    new Promise(resolve => {
      resolvePicker = resolve;
    });
  await pressButton('Library');
  phone.keychain.nextPromptResult.setValue('cancelled');

  await suspendApp(phone, 120_000);
  await changePhoneState(() => resolvePicker([GREEN_DOOR_JPEG]));
  await pressButton(/^Unlock/);
  await pressButton('Save');

  const [place] = listStoredPlaces(phone);
  expect(getRuntime(phone).vault.listPhotos(place.id)).toHaveLength(1);
});

it('disables Save while photos are being imported', async () => {
  const phone = await renderDetailsTab();
  phone.images.pickImages = () => new Promise(() => {});

  await pressButton('Library');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
