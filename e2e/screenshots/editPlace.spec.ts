import { test } from '../fixtures';
import { captureAllSizes, captureState } from './captureState';

test.beforeEach(async ({ preview }) => {
  await preview.openPlace('Studio 4B');
  await preview.pressButton('Edit');
});

test('sections', async ({ preview }) => {
  await captureState(preview, 'edit-1-name');

  await preview.openTab('Pin');
  await captureState(preview, 'edit-2-pin');

  await preview.openTab('Codes');
  await captureAllSizes(preview, 'edit-3-codes-masked');

  await preview.pressButton('Reveal');
  await captureState(preview, 'edit-3-codes-revealed');

  await preview.pressButton('Remove Loading bay');
  await captureState(preview, 'edit-3-remove-code');
  await preview.pressButton('Remove');

  await preview.openTab('Details');
  await captureState(preview, 'edit-4-details');

  await preview.pressButton('Close');
  await captureState(preview, 'edit-discard');
});

test('expiry', async ({ preview }) => {
  await preview.openTab('Codes');
  await preview.pressButton(/^Expires,/);
  await captureState(preview, 'expiry-time');

  await preview.getControl('switch', 'Set a time').click();
  await captureAllSizes(preview, 'expiry-date');

  await preview.panel.getByText('+1 day').click({ clickCount: 4 });
  await preview.pressButton('Done');
  await preview.waitForText(/^That time has passed/);
  await captureState(preview, 'expiry-in-past');
});
