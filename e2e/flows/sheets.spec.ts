import { expect, test } from '../fixtures';

test('a sheet that is reopened while it closes stays open', async ({
  preview,
}) => {
  const { x, y } = (await preview
    .getControl('button', 'Quick add')
    .boundingBox())!;
  await preview.pressButton('Quick add');
  await preview.typeText('Name', 'Elm Court');

  // The first click hits the backdrop, and the second one the button.
  await preview.page.mouse.dblclick(x + 20, y + 20, { delay: 40 });
  await preview.page.waitForTimeout(1000);

  await expect(preview.getControl('button', 'Save')).toBeInViewport({
    ratio: 1,
  });
});

test('an error toast appears above an open sheet', async ({ preview }) => {
  await preview.openPlace('Bike lock');
  await preview.setPanelCheckbox('Storage full', true);
  await preview.pressButton('Delete');
  const heading = preview.getControl('heading', 'Delete Bike lock?');
  await heading.waitFor();

  await preview.pressButton('Delete');

  const toast = preview.phone.getByText('That wasn’t saved');
  await expect
    .poll(async () => (await toast.boundingBox())!.y)
    .toBeLessThan((await heading.boundingBox())!.y);
});
