import { Buffer } from 'node:buffer';

import { expect, test } from '../fixtures';

test('imports pasted notes after a review', async ({ preview }) => {
  await preview.startFreshInstall();
  await preview.pressButton(/^Import/);
  await preview.typeText('Your notes', 'Mum: 4821\nStorage 214 5580');
  await preview.pressButton('Find codes');

  await preview.pressButton('5580');
  await preview.pressButton(/^Edit Mum/);
  await preview.typeText('Place', 'Mum and Dad');
  await preview.pressButton('Done');
  await preview.pressButton('Save 2 codes');

  await expect(preview.getControl('button', /^Mum and Dad,/)).toBeVisible();
  await expect(preview.getControl('button', /^Storage 214,/)).toBeVisible();
});

test('renders only the visible rows of a 10,000-row file', async ({
  preview,
}) => {
  const rows = Array.from(
    { length: 10_000 },
    (_, index) => `Stop ${index},0070`,
  );
  await preview.openTab('Settings');
  await preview.pressButton(/^Import codes/);
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton(/^Choose a CSV file/);
  await (
    await fileChooser
  ).setFiles({
    name: 'codes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['name,code', ...rows].join('\n')),
  });

  await preview.getControl('checkbox', /^Stop 1,/).click();

  await expect(preview.getControl('button', 'Save 9,999 codes')).toBeVisible();
  expect(await preview.phone.getByRole('checkbox').count()).toBeLessThan(100);
});
