import { expect, test } from '../fixtures';

const PASSPHRASE = 'correct horse battery';

test('reminders fire again after a lost key and a restore', async ({
  preview,
}) => {
  const { page, panel, phone } = preview;
  await preview.openTab('Settings');
  await preview.pressButton(/^Backup,/);
  await preview.typeText('Passphrase', PASSPHRASE);
  await preview.typeText('Passphrase again', PASSPHRASE);
  const download = page.waitForEvent('download');
  await preview.pressButton('Save backup');
  const backupPath = await (await download).path();

  await preview.pressPanelButton('Lose the keys');
  await preview.pressButton('Restore a backup');
  const fileChooser = page.waitForEvent('filechooser');
  await preview.pressButton('Choose backup file');
  await (await fileChooser).setFiles(backupPath);
  await preview.typeText('Passphrase', PASSPHRASE);
  await preview.pressButton('Open backup');
  await preview.pressButton('Restore 5 places');
  await preview.pressButton('Restore');
  await expect(phone.getByText('Backup restored.')).toBeVisible();

  await preview.pressPanelButton('Close app');
  await preview.pressPanelButton('Arrive at Gym locker');

  await expect(panel.getByText(/Gym locker.*36-24-12/)).toBeVisible();
});
