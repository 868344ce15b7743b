import { test } from '../fixtures';
import { captureMainScreen, captureState } from './captureState';

test('with a location', async ({ preview }) => {
  await preview.pressButton('Quick add');
  await preview.typeText('Name', 'Storage unit');
  await preview.typeText('Code', '36-24-12');
  await captureMainScreen(preview, 'quick-add');

  await preview.setPanelCheckbox('Storage full', true);
  await preview.pressButton('Save');
  await captureState(preview, 'quick-add-save-failed');
});

test('on a fresh install', async ({ preview }) => {
  await preview.startFreshInstall();
  await preview.pressButton('Quick add');
  await captureState(preview, 'quick-add-no-location');

  await preview.pressButton('Save');
  await captureState(preview, 'quick-add-errors');

  await preview.typeText('Name', 'Bike lock');
  await preview.typeText('Code', '0042');
  await preview.pressButton('Save');
  await captureState(preview, 'quick-add-saved');

  await preview.pressButton('Filter by tag');
  await captureState(preview, 'places-tag-sheet-empty');
});
