import { test } from '../fixtures';
import type { Preview } from '../Preview';
import { captureMainScreen, captureState } from './captureState';
import { simulateAndroid } from './simulateAndroid';

async function openCompanions(preview: Preview) {
  await preview.openTab('Settings');
  await preview.pressButton('Shortcuts, widget and watch');
}

test('shortcuts, widget and watch', async ({ preview }) => {
  await openCompanions(preview);
  await captureState(preview, 'companions-off');

  await preview.getControl('switch', /^Open places by voice/).click();
  await captureMainScreen(preview, 'companions');

  await preview.getControl('switch', /^Show codes on watch/).click();
  await preview.waitForText('Your watch is ready');
  await preview.phone.getByText(/^A code shows only/).scrollIntoViewIfNeeded();
  await captureState(preview, 'companions-watch-ready');
  await preview.selectPanelOption('Watch status', 'App not opened');
  await captureState(preview, 'companions-watch-not-opened');
  await preview.selectPanelOption('Watch status', 'Not paired');
  await captureState(preview, 'companions-watch-not-paired');

  await preview.page.evaluate(() => {
    window.fakePhone.watch.getStatus = () =>
      Promise.reject(new Error('Session inactive'));
  });
  await preview.selectPanelOption('Watch status', 'Ready');
  await captureState(preview, 'companions-watch-failed');
});

test('shortcuts on Android', async ({ preview }) => {
  await simulateAndroid(preview);
  await openCompanions(preview);
  await preview.getControl('switch', /^Open places by voice/).click();
  await captureState(preview, 'companions-android');
});
