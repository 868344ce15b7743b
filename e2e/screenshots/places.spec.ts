import { dragHorizontally } from '../dragHorizontally';
import { test } from '../fixtures';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';

test('empty list', async ({ preview }) => {
  await preview.startFreshInstall();
  await preview.waitForText('Add your first code');
  await captureMainScreen(preview, 'places-empty');
});

test('list', async ({ preview }) => {
  await preview.waitForText(/^You’re here/);
  await captureMainScreen(preview, 'places-nearby');

  await preview.pressButton('Reveal');
  await captureState(preview, 'places-nearby-revealed');
  await preview.pressButton('Hide');

  await preview.pressPanelButton('Leave');
  await preview.getControl('button', 'Reveal').waitFor({ state: 'hidden' });
  await dragHorizontally(
    preview.getControl('button', /^Maple Court,/),
    0.5,
    0.05,
  );
  await captureState(preview, 'places-swiped');

  await preview.pressButton('Delete Maple Court');
  await captureAllSizes(preview, 'places-delete-confirmation');

  await preview.pressButton('Delete');
  await captureState(preview, 'places-deleted');
});

test('search and filters', async ({ preview }) => {
  const searchField = preview.getControl('searchbox', 'Search name or tag');
  await searchField.fill('cabin');
  await captureState(preview, 'places-no-results');
  await searchField.clear();

  await preview.pressButton('Filter by tag');
  await captureState(preview, 'places-tag-sheet');

  await preview.getControl('radio', 'work').click();
  await captureState(preview, 'places-tag-filter');

  await preview.getControl('radio', 'Home').click();
  await captureState(preview, 'places-no-filter-results');
});

test('300 places', async ({ preview }) => {
  await preview.pressPanelButton('Add 300 places');
  await preview.pressPanelButton('Arrive at 11 Cedar Road');
  await preview.waitForText('11 Cedar Road');
  await captureState(preview, 'places-300');

  await preview.getControl('searchbox', 'Search name or tag').fill('7 hazel');
  await captureState(preview, 'places-300-search');
});

test('longest and right-to-left text', async ({ preview }) => {
  await preview.pressPanelButton('Add edge cases');
  await preview.waitForText(/^The Old Biscuit/);
  await captureAllSizes(preview, 'places-long-text');
});

test('damaged record', async ({ preview }) => {
  await preview.pressPanelButton('Leave');
  await preview.page.evaluate(() =>
    window.fakePhone.database.execute(
      `UPDATE records SET id = 'damaged' WHERE id =
        (SELECT id FROM records WHERE type = 'photo' LIMIT 1)`,
    ),
  );
  await preview.pressPanelButton('Relaunch');
  await preview.waitForText('1 item can’t be read');
  await captureState(preview, 'places-damaged-record');
});
