import type { FileChooser } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { Preview } from './Preview';

type BackupFile = Parameters<FileChooser['setFiles']>[0];

const PASSPHRASE = 'correct horse battery';

export async function openBackupScreen(preview: Preview) {
  await preview.openTab('Settings');
  await preview.pressButton(/^Backup,/);
}

export async function submitBackupForm(preview: Preview) {
  await preview.typeText('Passphrase', PASSPHRASE);
  await preview.typeText('Passphrase again', PASSPHRASE);
  await preview.pressButton('Save backup');
}

/** Saves a backup from Settings and resolves the downloaded file. */
export async function saveBackupFile(preview: Preview) {
  await openBackupScreen(preview);
  const downloadEvent = preview.page.waitForEvent('download');
  await submitBackupForm(preview);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}

export async function chooseBackupFile(preview: Preview, file: BackupFile) {
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton('Choose backup file');
  await (await fileChooser).setFiles(file);
}

export async function submitPassphrase(
  preview: Preview,
  passphrase = PASSPHRASE,
) {
  await preview.typeText('Passphrase', passphrase);
  await preview.pressButton('Open backup');
}

/** Loses the keys, then restores the sample places up to the confirmation. */
export async function openKeyLossConfirmation(
  preview: Preview,
  file: BackupFile,
) {
  await preview.pressPanelButton('Lose the keys');
  await preview.pressButton('Restore a backup');
  await chooseBackupFile(preview, file);
  await submitPassphrase(preview);
  await preview.pressButton('Restore 5 places');
}
