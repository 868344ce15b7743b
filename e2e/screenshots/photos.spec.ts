import { test } from '../fixtures';
import { captureAllSizes, captureState } from './captureState';

test('viewer', async ({ preview }) => {
  await preview.openPlace('Maple Court');
  await preview.pressButton('Photo 1 of 2');
  await captureAllSizes(preview, 'photo-viewer');

  await preview.pressButton('Remove photo');
  await captureState(preview, 'photo-remove');
  await preview.pressButton('Keep it');

  await preview.page.evaluate(() =>
    window.fakePhone.database.execute('DELETE FROM photo_data'),
  );
  await preview.pressButton('Next photo');
  await preview.waitForText('This photo can’t be shown.');
  await captureState(preview, 'photo-damaged');
});

test('camera', async ({ preview }) => {
  await preview.openPlace('Gym locker');
  await preview.pressButton('Add tags, notes or photos');
  await preview.pressButton('Camera');
  await captureState(preview, 'photo-camera-permission');

  await preview.selectPanelOption('Answer to prompts', 'Blocked');
  await preview.pressButton('Continue');
  await preview.pressButton('Camera');
  await captureState(preview, 'photo-camera-blocked');

  await preview.pressButton('Open Settings');
  await preview.selectPanelOption('Camera', 'Granted');
  await preview.pressPanelButton('Open app');
  await captureState(preview, 'photo-camera');

  await preview.pressButton('Take photo');
  await preview.getControl('button', 'Photo 1 of 1').scrollIntoViewIfNeeded();
  await captureState(preview, 'photo-added');
});

test('library', async ({ preview }) => {
  await preview.openPlace('Bike lock');
  await preview.pressButton('Add tags, notes or photos');
  const fileChooserEvent = preview.page.waitForEvent('filechooser');
  await preview.pressButton('Library');
  const fileChooser = await fileChooserEvent;
  await captureState(preview, 'photo-adding');

  await fileChooser.setFiles({
    name: 'door.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('plain text'),
  });
  await preview.waitForText(/^That file isn’t a photo/);
  await captureState(preview, 'photo-unreadable');
});

test('photo limit', async ({ preview }) => {
  await preview.pressPanelButton('Add edge cases');
  await preview.openPlace('The Old Biscuit Factory');
  await preview.pressButton('Edit');
  await preview.openTab('Details');
  await preview.phone.getByText('up to 10 photos').scrollIntoViewIfNeeded();
  await captureState(preview, 'photo-limit');
});
