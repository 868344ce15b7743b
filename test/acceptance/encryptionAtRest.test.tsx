import { screen } from '@testing-library/react-native';

import { GREEN_DOOR_JPEG } from '../../dev/sampleData/samplePhotos';
import { listStoredPlaces, openCodesStep } from '../support/placeFormActions';
import { renderUnlockedApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

/** SQLite stores a REAL as a big-endian double. */
function encodeSqliteReal(value: number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

it('Encryption at rest', async () => {
  const phone = await renderUnlockedApp({ hasReminderPermissions: true });
  phone.images.filesToPick = [GREEN_DOOR_JPEG];
  await openCodesStep();
  await typeText('Label', 'Street door');
  await typeText('Code', 'HERON42#');
  await pressButton('Next');
  await typeText('Notes', 'Third floor');
  await pressButton('New tag');
  await typeText('Tag', 'deliveries');
  await pressButton('Add tag');
  await pressButton('Library');
  await pressButton('Save');
  await pressButton('Reveal');
  expect(screen.getByLabelText('H E R O N 4 2 #')).toBeOnTheScreen();
  const [place] = listStoredPlaces(phone);
  expect(place).toMatchObject({
    name: 'Elm Court',
    notes: 'Third floor',
    tags: ['deliveries'],
    lat: 51.5462,
    lng: -0.1031,
  });

  const storedBytes = Buffer.concat([
    phone.database.flushFile(),
    Buffer.from(JSON.stringify(phone.keyValueStorage.items.getValue())),
  ]);

  const plaintexts = [
    place.id,
    'HERON42#',
    'Street door',
    'Elm Court',
    'Third floor',
    'deliveries',
    '51.5462',
    '0.1031',
    encodeSqliteReal(51.5462),
    encodeSqliteReal(-0.1031),
    GREEN_DOOR_JPEG.slice(0, 16),
  ];
  expect(plaintexts.filter(text => storedBytes.includes(text))).toEqual([
    place.id,
  ]);
});
