import {
  chooseBackupFile,
  openBackupScreen,
  openKeyLossConfirmation,
  saveBackupFile,
  submitBackupForm,
  submitPassphrase,
} from '../backupActions';
import { test } from '../fixtures';
import type { Preview } from '../Preview';
import { submitQuickAdd } from '../submitQuickAdd';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';

async function stallKeyDerivation({ page }: Preview) {
  await page.evaluate(() => {
    window.fakePhone.cryptography.deriveScryptKey = () =>
      new Promise(() => undefined);
  });
}

async function openRestoreScreen(preview: Preview) {
  await openBackupScreen(preview);
  await preview.pressButton('Restore a backup');
}

test('backup form', async ({ preview }) => {
  await submitQuickAdd(preview, 'Boat shed', '7305');
  await preview.getControl('button', 'Back up').scrollIntoViewIfNeeded();
  await captureState(preview, 'backup-suggestion');

  await preview.pressButton('Back up');
  await captureMainScreen(preview, 'backup');

  await preview.typeText('Passphrase', 'horse');
  await preview.typeText('Passphrase again', 'house');
  await preview.pressButton('Save backup');
  await captureState(preview, 'backup-invalid');

  await preview.page.evaluate(() => {
    window.fakePhone.files.saveFile = () => Promise.reject(new Error('ENOSPC'));
  });
  await submitBackupForm(preview);
  await preview.waitForText('The backup wasn’t saved');
  await captureState(preview, 'backup-failed');

  await preview.page.evaluate(() => {
    const { vault } = window.fakePhone.runtime.getValue()!;
    vault.readPhotoBytes = () => new Uint8Array(50_000_001);
  });
  await preview.pressButton('Save backup');
  await preview.waitForText('Too many photos for one backup');
  await captureState(preview, 'backup-too-large');

  await stallKeyDerivation(preview);
  await preview.pressButton('Save without photos');
  await captureState(preview, 'backup-encrypting');
});

test('restore on a new phone', async ({ preview }) => {
  const file = await saveBackupFile(preview);
  await captureAllSizes(preview, 'backup-saved');

  await preview.startFreshInstall();
  await openBackupScreen(preview);
  await captureState(preview, 'backup-empty');

  await preview.pressButton('Restore a backup');
  await captureState(preview, 'restore');
  await chooseBackupFile(preview, file);
  await captureAllSizes(preview, 'restore-passphrase');

  await submitPassphrase(preview);
  await preview.waitForText('Choose what to restore');
  await captureMainScreen(preview, 'restore-preview');
  await preview.pressButton('Restore 5 places');
  await captureState(preview, 'restore-done');

  await openRestoreScreen(preview);
  await chooseBackupFile(preview, file);
  await submitPassphrase(preview);
  await preview.waitForText('Nothing to restore');
  await captureState(preview, 'restore-up-to-date');
});

test('restore of a deleted place', async ({ preview }) => {
  const file = await saveBackupFile(preview);
  await preview.pressButton('Done');
  await preview.openTab('Places');
  await preview.openPlace('Gym locker');
  await preview.pressButton('Delete');
  await preview.waitForText('Delete Gym locker?');
  await preview.pressButton('Delete');

  await openRestoreScreen(preview);
  await chooseBackupFile(preview, file);
  await submitPassphrase(preview);
  await preview.waitForText('Deleted since this backup');
  await captureState(preview, 'restore-deleted-place');
});

test('restore after key loss', async ({ preview }) => {
  await openKeyLossConfirmation(preview, await saveBackupFile(preview));
  await captureAllSizes(preview, 'restore-key-loss');
});

test('restore errors', async ({ preview }) => {
  const file = await saveBackupFile(preview);
  await preview.pressButton('Done');
  await openRestoreScreen(preview);

  await chooseBackupFile(preview, { ...file, buffer: Buffer.from('Gym 1234') });
  await captureState(preview, 'restore-foreign-file');
  await chooseBackupFile(preview, {
    ...file,
    buffer: file.buffer.subarray(0, 500),
  });
  await captureState(preview, 'restore-truncated');

  await chooseBackupFile(preview, file);
  await submitPassphrase(preview, 'wrong horse battery');
  await preview.waitForText(/^That passphrase doesn’t open/);
  await captureState(preview, 'restore-wrong-passphrase');

  await stallKeyDerivation(preview);
  await submitPassphrase(preview);
  await captureState(preview, 'restore-decrypting');
});
