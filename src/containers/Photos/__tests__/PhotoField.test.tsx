import { screen } from '@testing-library/react-native';

import {
  GREEN_DOOR_JPEG,
  RED_DOOR_JPEG,
} from '../../../../dev/sampleData/samplePhotos';
import { getRuntime } from '../../../../test/support/createTestPhone';
import { openDetailsStep } from '../../../../test/support/placeFormActions';
import { renderUnlockedApp } from '../../../../test/support/renderApp';
import {
  changePhoneState,
  pressButton,
  suspendApp,
} from '../../../../test/support/userActions';

async function renderPhotoField(filesToPick: Uint8Array[] = []) {
  const phone = await renderUnlockedApp();
  phone.images.filesToPick = filesToPick;
  await openDetailsStep();
  return phone;
}

function listStoredImages(phone) {
  const { vault } = getRuntime(phone);
  return vault
    .listRecords('photo')
    .map(({ id }) => vault.readPhotoBytes(id, 'image'));
}

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

it('saves photos from the library with the place', async () => {
  const phone = await renderPhotoField([GREEN_DOOR_JPEG, RED_DOOR_JPEG]);

  await pressButton('Library');
  await pressButton('Save');

  expect(listStoredImages(phone)).toHaveLength(2);
});

it('stores a large photo in at most 2 MB', async () => {
  const largeJpeg = new Uint8Array(9_000_000);
  largeJpeg.set(GREEN_DOOR_JPEG);
  const phone = await renderPhotoField([largeJpeg]);

  await pressButton('Library');
  await pressButton('Save');

  expect(listStoredImages(phone)[0].length).toBeLessThanOrEqual(2_000_000);
});

it('explains an unreadable file and keeps the readable one', async () => {
  await renderPhotoField([Uint8Array.of(1, 2, 3), GREEN_DOOR_JPEG]);

  await pressButton('Library');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /isn’t a photo Doorpin can read/,
  );
  expect(queryButton('Photo 1 of 1')).toBeOnTheScreen();
});

it('stops offering photos at 10', async () => {
  await renderPhotoField(Array(6).fill(GREEN_DOOR_JPEG));
  await pressButton('Library');
  expect(queryButton('Library')).toBeOnTheScreen();

  await pressButton('Library');

  expect(queryButton('Photo 10 of 10')).toBeOnTheScreen();
  expect(queryButton('Library')).not.toBeOnTheScreen();
});

it('adds the photo to the same draft after 2 minutes in the picker', async () => {
  const phone = await renderPhotoField();
  let closePicker;
  phone.images.pickImages = () =>
    new Promise(resolve => (closePicker = resolve));
  await pressButton('Library');
  phone.keychain.nextPromptResult.setValue('cancelled');

  await suspendApp(phone, 120_000);
  await changePhoneState(() => closePicker([GREEN_DOOR_JPEG]));
  await pressButton('Unlock');

  expect(queryButton('Photo 1 of 1')).toBeOnTheScreen();
});

it('takes a photo after the camera permission is explained', async () => {
  await renderPhotoField();

  await pressButton('Camera');
  await pressButton('Continue');
  await pressButton('Take photo');

  expect(queryButton('Photo 1 of 1')).toBeOnTheScreen();
});

it('points to Settings when the camera is blocked', async () => {
  const phone = await renderUnlockedApp();
  phone.permissions.setStatus('camera', 'blocked');
  await openDetailsStep();

  await pressButton('Camera');

  expect(queryButton('Open Settings')).toBeOnTheScreen();
});
