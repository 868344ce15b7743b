import { openKeyLossConfirmation, saveBackupFile } from '../backupActions';
import { expect, test } from '../fixtures';

test('reminders fire again after a lost key and a restore', async ({
  preview,
}) => {
  const { panel, phone } = preview;
  await openKeyLossConfirmation(preview, await saveBackupFile(preview));
  await preview.pressButton('Restore');
  await expect(phone.getByText('Backup restored.')).toBeVisible();

  await preview.pressPanelButton('Close app');
  await preview.pressPanelButton('Arrive at Gym locker');

  await expect(panel.getByText(/Gym locker.*36-24-12/)).toBeVisible();
});
