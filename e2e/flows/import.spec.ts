import { expect, test } from '../fixtures';
import { chooseCsvFile, openImport, submitNotes } from '../importActions';

test('imports pasted notes after a review', async ({ preview }) => {
  await preview.startFreshInstall();
  await preview.pressButton(/^Import/);
  await submitNotes(preview, 'Mum: 4821\nStorage 214 5580');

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
  await openImport(preview);
  await chooseCsvFile(preview, ['name,code', ...rows].join('\n'));

  await preview.getControl('checkbox', /^Stop 1,/).click();

  await expect(preview.getControl('button', 'Save 9,999 codes')).toBeVisible();
  expect(await preview.phone.getByRole('checkbox').count()).toBeLessThan(100);
});
