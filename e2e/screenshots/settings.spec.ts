import { test } from '../fixtures';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';
import { simulateAndroid } from './simulateAndroid';

test.beforeEach(async ({ preview }) => {
  await preview.openTab('Settings');
});

test('settings', async ({ preview }) => {
  await captureMainScreen(preview, 'settings');

  await preview.setPanelCheckbox('Account owns Plus', false);
  await preview.selectPanelOption('Notifications', 'Blocked');
  await preview.selectPanelOption('Location while using', 'Blocked');
  await captureAllSizes(preview, 'settings-free-denied');

  await preview.phone.getByText(/^Doorpin \d/).scrollIntoViewIfNeeded();
  await captureState(preview, 'settings-about');
  await preview.pressButton('Restore purchase');
  await captureState(preview, 'settings-nothing-to-restore');
});

test('icon and tint', async ({ preview }) => {
  await simulateAndroid(preview);
  await preview.pressButton('Icon and tint');
  await captureMainScreen(preview, 'appearance');

  await preview.getControl('radio', 'Night icon').click();
  await captureState(preview, 'appearance-android-icon');
});

test('privacy', async ({ preview }) => {
  await preview.pressButton(/^Privacy/);
  await captureAllSizes(preview, 'privacy');

  await preview.phone.getByText('Buying Plus').scrollIntoViewIfNeeded();
  await captureState(preview, 'privacy-end');
});
