import { expect, test } from '../fixtures';

test('an arrival after a reboot shows the code and opens its place', async ({
  preview,
}) => {
  await expect(preview.panel.getByText('3 of 20 regions')).toBeVisible();
  await preview.pressPanelButton('Reboot');

  await preview.pressPanelButton('Arrive at Studio 4B');
  await preview.phone.getByText('Studio 4B: 9035').click();

  await expect(preview.getControl('button', 'Directions')).toBeVisible();
  await expect(preview.getControl('heading', 'Studio 4B')).toBeVisible();
});

test('the warning on Places leads to a working reminder', async ({
  preview,
}) => {
  await preview.selectPanelOption('Location always', 'Denied');

  await preview.pressButton('Check reminders');
  await preview.pressButton('Allow “Always”');

  await expect(preview.phone.getByText('Watching 3 of 5 places')).toBeVisible();
});
