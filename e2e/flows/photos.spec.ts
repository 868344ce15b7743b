import sharp from 'sharp';

import { expect, test } from '../fixtures';

/** 60 by 40 pixels as stored, and 40 by 60 once orientation 6 is applied. */
function createRotatedJpegWithGps() {
  return sharp({
    create: { width: 60, height: 40, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 32/1 46/1' },
    })
    .jpeg()
    .toBuffer();
}

test('a photo is stored upright and without its GPS tags', async ({
  preview,
}) => {
  const buffer = await createRotatedJpegWithGps();
  expect((await sharp(buffer).metadata()).exif).toBeDefined();
  await preview.openPlace('Gym locker');
  await preview.pressButton('Add tags, notes or photos');

  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton('Library');
  await (
    await fileChooser
  ).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer });
  await preview.getControl('button', 'Photo 1 of 1').waitFor();
  await preview.pressButton('Save');
  await preview.getControl('button', 'Directions').waitFor();
  await preview.pressButton('Photo 1 of 1');

  const uri = await preview
    .getControl('img', 'Photo 1 of 1')
    .locator('img')
    .getAttribute('src');
  const metadata = await sharp(
    Buffer.from(uri!.split(',')[1], 'base64'),
  ).metadata();
  expect(metadata).toMatchObject({ width: 40, height: 60 });
  expect(metadata.exif).toBeUndefined();
});

test('a double tap zooms a photo', async ({ preview }) => {
  await preview.openPlace('Maple Court');
  await preview.pressButton('Photo 1 of 2');
  const photo = preview.getControl('img', 'Photo 1 of 2');

  await photo.dblclick({ delay: 20 });

  await expect
    .poll(async () => (await photo.locator('img').boundingBox())?.width)
    .toBe(975);
});
