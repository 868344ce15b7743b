import { test } from '../fixtures';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';

test('the four steps', async ({ preview }) => {
  await preview.pressButton('Add a place');
  await preview.typeText('Name', 'Elm Court');
  await captureMainScreen(preview, 'add-1-name');

  await preview.pressButton('Next');
  await preview.waitForText('Remove pin');
  await captureMainScreen(preview, 'add-2-pin');

  await preview.pressButton('Next');
  await preview.typeText('Label', 'Street door');
  await preview.typeText('Code', '4821#');
  await preview.pressButton('Add another code');
  await preview.typeText('Label', 'Inner gate', 1);
  await preview.typeText('Code', '07B15', 1);
  await captureAllSizes(preview, 'add-3-codes');

  await preview.pressButton('Next');
  await preview.getControl('checkbox', 'family').click();
  await captureMainScreen(preview, 'add-4-details');

  await preview.pressButton('New tag');
  await preview.typeText('Tag', 'neighbours');
  await captureState(preview, 'add-4-new-tag');
});

test('errors', async ({ preview }) => {
  await preview.pressButton('Add a place');
  await preview.pressButton('Next');
  await captureState(preview, 'add-1-name-missing');

  await preview.typeText('Name', 'Elm Court');
  await preview.pressButton('Close');
  await captureState(preview, 'add-1-discard');
  await preview.pressButton('Keep editing');

  await preview.pressButton('Next');
  await preview.pressButton('Remove pin');
  await preview.pressButton('Skip pin');
  await preview.typeText('Label', 'The side door behind the bike shed');
  await preview.pressButton('Next');
  await captureState(preview, 'add-3-errors');

  await preview.typeText('Label', 'Side door');
  await preview.typeText('Code', '#0101*482190#');
  await captureState(preview, 'add-3-long-code');

  await preview.pressButton('Next');
  await preview.setPanelCheckbox('Storage full', true);
  await preview.pressButton('Save');
  await captureState(preview, 'add-4-save-failed');
});
