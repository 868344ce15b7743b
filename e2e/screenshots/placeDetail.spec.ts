import { dragHorizontally } from '../dragHorizontally';
import { test } from '../fixtures';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';

test('reveal and copy', async ({ preview }) => {
  await preview.openPlace('Maple Court');
  await captureMainScreen(preview, 'detail');

  await preview.selectPanelOption('Next biometric result', 'Not recognized');
  await preview.pressButton('Reveal');
  await captureState(preview, 'detail-not-recognized');

  await preview.pressButton('Reveal');
  await preview.pressButton('Copy');
  await captureAllSizes(preview, 'detail-revealed');
});

test('Large code', async ({ preview }) => {
  await preview.pressButton('Reveal');
  await preview.pressButton('Large code');
  await captureMainScreen(preview, 'large-code');
});

test('moved pin and expired code', async ({ preview }) => {
  await preview.openPlace('Studio 4B');
  await preview.pressButton('Map. Edit the pin');
  await preview.waitForText('Remind me within');
  await dragHorizontally(preview.phone.getByTestId('map').last(), 0.5, 0.6);
  await preview.pressButton('Save');
  await preview.waitForText('Pin moved');
  await captureAllSizes(preview, 'detail-pin-moved');

  await preview.pressButton('Options for Loading bay');
  await captureState(preview, 'detail-expired-code-sheet');
});

test('missing pin, codes and place', async ({ preview }) => {
  await preview.openPlace('Bike lock');
  await captureState(preview, 'detail-no-pin');
  await preview.pressButton('Back');

  await preview.openPlace('Lisbon flat');
  await captureState(preview, 'detail-all-expired');

  await preview.pressButton('Options for Lockbox');
  await preview.pressButton('Delete code');
  await captureState(preview, 'detail-no-codes');

  await preview.panel
    .getByLabel('Link to open')
    .fill('doorpin://place/AAAAAAAAAAAAAAAAAAAAA');
  await preview.pressPanelButton('Open link');
  await preview.waitForText('This place was deleted');
  await captureState(preview, 'detail-deleted');
});

test('longest text', async ({ preview }) => {
  await preview.pressPanelButton('Add edge cases');
  await preview.openPlace('The Old Biscuit Factory');
  await preview.pressButton('Reveal');
  await captureAllSizes(preview, 'detail-long-text');

  await preview.pressButton('Large code');
  await captureAllSizes(preview, 'large-code-long-text');
  await preview.pressButton('Close');

  await preview.phone.getByText('keyholder').scrollIntoViewIfNeeded();
  await captureState(preview, 'detail-long-text-end');
});

test('right-to-left text', async ({ preview }) => {
  await preview.pressPanelButton('Add edge cases');
  await preview.openPlace('הבית של סבתא');
  await preview.pressButton('Reveal');
  await captureState(preview, 'detail-right-to-left');

  await preview.pressButton('Large code');
  await captureState(preview, 'large-code-right-to-left');
});
