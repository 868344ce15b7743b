import { expect, test } from '../fixtures';
import type { Preview } from '../Preview';

async function addPlace(preview: Preview) {
  await preview.pressButton('Add');
  await preview.typeText('Name', 'Elm Court');
  await preview.pressButton('Next');

  await preview.pressButton('Allow location');
  await preview.getControl('button', 'Remove pin').waitFor();
  await preview.pressButton('Next');

  await preview.typeText('Label', 'Street door');
  await preview.typeText('Code', '4821#');
  await preview.pressButton('Add another code');
  await preview.typeText('Label', 'Inner gate', 1);
  await preview.typeText('Code', '07B15', 1);
  await preview.pressButton('Next');

  await preview.pressButton('Save');
}

async function grantPermission(preview: Preview, title: string) {
  const heading = preview.getControl('heading', title);
  await heading.waitFor();
  await preview.pressButton('Continue');
  await heading.waitFor({ state: 'hidden' });
}

test('a new place shows its codes on arrival with the app closed', async ({
  preview,
}) => {
  await preview.startFreshInstall();
  await addPlace(preview);
  await grantPermission(preview, 'Get the code on arrival');
  await grantPermission(preview, 'Allow location “Always”');

  await preview.pressPanelButton('Leave');
  await preview.pressPanelButton('Close app');
  await preview.pressPanelButton('Arrive at Elm Court');

  const notification = preview.getControl('button', /You’ve arrived/);
  await expect(notification).toContainText(
    'Elm Court: Street door 4821# · Inner gate 07B15',
  );

  await notification.click();

  await expect(preview.getControl('heading', 'Elm Court')).toBeVisible();
  await expect(preview.getControl('button', 'Edit')).toBeVisible();
  await preview.pressButton('Reveal');
  await expect(preview.phone.getByLabel('4 8 2 1 #')).toBeVisible();
});
