import { test } from '../fixtures';
import { setUpFirstPhone } from '../syncActions';
import { captureAllSizes, captureState } from './captureState';

test('delete all data', async ({ preview }) => {
  await preview.openTab('Settings');
  await preview.pressButton('Delete all data');
  await captureAllSizes(preview, 'delete-all');
});

test('delete all data with sync on', async ({ preview }) => {
  await setUpFirstPhone(preview);
  await preview.pressButton('Delete all data');
  await captureAllSizes(preview, 'delete-all-scope');

  await preview.pressButton(/^This phone only/);
  await captureState(preview, 'delete-all-this-phone');
  await preview.pressButton('Keep my data');

  await preview.pressButton('Delete all data');
  await preview.pressButton(/^Every device/);
  await captureState(preview, 'delete-all-every-device');

  await preview.selectPanelOption('Record store', 'Times out');
  await preview.pressButton('Delete from every device');
  await captureState(preview, 'delete-all-deleting');
  await preview.waitForText('Deletion didn’t start');
  await captureState(preview, 'delete-all-failed');
});
