import { dragHorizontally } from '../dragHorizontally';
import { expect, test } from '../fixtures';
import type { Preview } from '../Preview';

async function deleteBySwipe(preview: Preview, name: string) {
  await preview.phone.getByText(/^You’re here/).waitFor();
  const row = preview.getControl('button', new RegExp(`^${name},`));
  await dragHorizontally(row, 0.5, 0.05);
  await preview.pressButton(`Delete ${name}`);
  await preview.pressButton('Delete');
  await preview.phone.getByText('Place deleted.').waitFor();
}

test('a place deleted by a swipe stays deleted after a reload', async ({
  preview,
}) => {
  await deleteBySwipe(preview, 'Studio 4B');

  await preview.loadPage();

  await expect(preview.getControl('button', /^Gym locker,/)).toBeVisible();
  await expect(preview.getControl('button', /^Studio 4B,/)).toBeHidden();
});

test('the nearby code is one tap from unlock and masks after a minute', async ({
  preview,
}) => {
  await preview.pressButton('Reveal');
  await expect(preview.phone.getByLabel('4 8 2 1 #')).toBeVisible();

  await preview.pressPanelButton('+1 minute');

  await expect(preview.phone.getByLabel('4 8 2 1 #')).toBeHidden();
});

test('a long code is fully visible at 200% text on a 320 pt screen', async ({
  preview,
}) => {
  await preview.startFreshInstall();
  await preview.pressButton('Quick add');
  await preview.typeText('Name', 'Elm Court');
  await preview.typeText('Code', '#0101*482190#');
  await preview.pressButton('Save');
  await preview.openPlace('Elm Court');
  await preview.selectPanelOption('Text size', 'Largest');
  await preview.page.setViewportSize({ width: 320, height: 568 });

  await preview.pressButton('Reveal');

  const code = preview.phone.getByText('#0101*482190#');
  await code.scrollIntoViewIfNeeded();
  await expect(code).toBeInViewport({ ratio: 1 });
  expect(
    await code.evaluate(element => element.scrollWidth - element.clientWidth),
  ).toBe(0);
});

test.describe('a scrolled list of 300 places', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.pressPanelButton('Add 300 places');
    await preview.getControl('button', /^1 Alder Road,/).hover();
    await preview.page.mouse.wheel(0, 3000);
    await expect(preview.phone.getByText('All places')).not.toBeInViewport();
  });

  test('returns to the top on a search', async ({ preview }) => {
    await preview.getControl('searchbox', 'Search name or tag').fill('Road');

    await expect(preview.phone.getByText('100 places')).toBeInViewport();
  });

  test('returns to the top on a tap on its tab', async ({ preview }) => {
    await preview.openTab('Places');

    await expect(preview.phone.getByText('All places')).toBeInViewport();
  });
});
