import { expect, test } from '../fixtures';

test('the widget opens the nearest place with its codes masked', async ({
  preview,
}) => {
  await preview.pressPanelButton('Nearest Maple Court');

  await expect(preview.getControl('heading', 'Maple Court')).toBeVisible();
  await expect(preview.getControl('button', 'Reveal')).toBeVisible();
});

test('a voice shortcut opens its place', async ({ preview }) => {
  await preview.openTab('Settings');
  await preview.pressButton('Shortcuts, widget and watch');
  await preview.getControl('switch', /^Open places by voice/).click();

  await preview.pressPanelButton('“Open Maple Court in Doorpin”');

  await expect(preview.getControl('heading', 'Maple Court')).toBeVisible();
});
