import { screen } from '@testing-library/react-native';

import {
  GREEN_DOOR_JPEG,
  RED_DOOR_JPEG,
} from '../../../../dev/sampleData/samplePhotos';
import { renderPlaceDetail } from '../../../../test/support/renderPlaceDetail';
import { pressButton } from '../../../../test/support/userActions';

function renderPhotos() {
  return renderPlaceDetail({ photos: [GREEN_DOOR_JPEG, RED_DOOR_JPEG] });
}

it('steps through the photos in the viewer', async () => {
  await renderPhotos();
  await pressButton('Photo 1 of 2');

  await pressButton('Next photo');

  expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('removes a photo after confirmation', async () => {
  await renderPhotos();
  await pressButton('Photo 1 of 2');

  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(
    screen.getByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeOnTheScreen();
});

it('says that a damaged photo cannot be shown', async () => {
  const phone = await renderPhotos();
  phone.database.execute("UPDATE photo_data SET blob = x'00'");

  await pressButton('Photo 1 of 2');

  expect(screen.getByText('This photo can’t be shown.')).toBeOnTheScreen();
});
