import { test } from '../fixtures';
import type { Preview } from '../Preview';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';

async function relaunchWithPromptResult(preview: Preview, result: string) {
  await preview.selectPanelOption('Next biometric result', result);
  await preview.pressPanelButton('Relaunch');
}

test('lock screen', async ({ preview }) => {
  await preview.waitForText('All places');
  await relaunchWithPromptResult(preview, 'Cancelled');
  await preview.waitForText('Unlock');
  await captureMainScreen(preview, 'lock');

  await relaunchWithPromptResult(preview, 'Not recognized');
  await preview.waitForText('That didn’t match');
  await captureState(preview, 'lock-not-recognized');

  await preview.selectPanelOption('Screen lock', 'Fingerprint');
  await relaunchWithPromptResult(preview, 'Locked out');
  await preview.waitForText('Too many tries');
  await captureState(preview, 'lock-locked-out');

  await preview.selectPanelOption('Screen lock', 'Passcode only');
  await relaunchWithPromptResult(preview, 'Cancelled');
  await preview.waitForText('Using your passcode');
  await captureState(preview, 'lock-passcode-only');

  await preview.selectPanelOption('Screen lock', 'None');
  await preview.pressPanelButton('Relaunch');
  await preview.waitForText('Set a screen lock first');
  await captureState(preview, 'lock-no-screen-lock');
});

test('first run', async ({ preview }) => {
  await preview.pressPanelButton('Fresh install');
  await preview.waitForText('Get started');
  await captureAllSizes(preview, 'lock-first-run');
});

test('unreadable database', async ({ preview }) => {
  await preview.waitForText('All places');
  await preview.page.evaluate(() =>
    window.fakePhone.database.execute('PRAGMA user_version = 99'),
  );
  await preview.pressPanelButton('Relaunch');
  await preview.waitForText('Update Doorpin');
  await captureState(preview, 'lock-newer-database');

  await preview.page.evaluate(() =>
    window.fakePhone.database.replaceFile(new Uint8Array(4096).fill(1)),
  );
  await preview.pressPanelButton('Relaunch');
  await preview.waitForText(/on this phone is damaged/);
  await captureState(preview, 'lock-corrupt-database');

  await preview.page.evaluate(() =>
    window.fakePhone.database.replaceFile(null),
  );
  await preview.setPanelCheckbox('Storage full', true);
  await preview.pressPanelButton('Relaunch');
  await preview.waitForText('Couldn’t open your codes');
  await captureState(preview, 'lock-storage-error');
});

test('key unavailable', async ({ preview }) => {
  await preview.waitForText('All places');
  await preview.pressPanelButton('Lose the keys');
  await preview.waitForText('Can’t open your codes');
  await captureAllSizes(preview, 'lock-key-unavailable');

  await preview.pressButton('Start over');
  await captureState(preview, 'lock-start-over');
});
