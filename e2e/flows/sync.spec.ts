import { expect, test } from '../fixtures';
import type { Preview } from '../Preview';
import { submitQuickAdd } from '../submitQuickAdd';
import { setUpFirstPhone, waitUntilSynced } from '../syncActions';

// Each test loads and drives two previews.
test.slow();

function getPlaceRow(preview: Preview, name: string) {
  return preview.getControl('button', new RegExp(`^${name},`));
}

async function addPlace(preview: Preview, name: string, code: string) {
  await submitQuickAdd(preview, name, code);
  await expect(getPlaceRow(preview, name)).toBeVisible();
}

/** Gives a fresh install Plus and the place "Beach hut". */
async function prepareSecondPhone(preview: Preview) {
  await preview.pressButton('Get started');
  await preview.setPanelCheckbox('Account owns Plus', true);
  await addPlace(preview, 'Beach hut', '0070');
  await preview.openTab('Settings');
}

test('two phones of one cloud account merge places and exchange an offline change', async ({
  preview: first,
  openPhone,
}) => {
  await setUpFirstPhone(first);
  const second = await openPhone();
  await prepareSecondPhone(second);

  await second.getControl('switch', 'Sync, Off').click();
  await waitUntilSynced(second);
  await second.openTab('Places');
  await expect(getPlaceRow(second, 'Maple Court')).toBeVisible();

  const pendingBanner = second.getControl('button', /^Sync/);
  await second.setPanelCheckbox('Online', false);
  await addPlace(second, 'Boat shed', '7305');
  await expect(pendingBanner).toHaveText('Sync pending · 1 change');
  await second.setPanelCheckbox('Online', true);
  await expect(pendingBanner).toBeHidden();

  await first.openTab('Places');
  await first.pressPanelButton('Send a push message');
  await expect(getPlaceRow(first, 'Boat shed')).toBeVisible();
  await first.openPlace('Beach hut');
  await first.pressButton('Reveal');
  await expect(first.phone.getByLabel('0 0 7 0')).toBeVisible();
});

test('a phone joins with the typed key, then deletes the data on every device', async ({
  preview: first,
  openPhone,
}) => {
  await setUpFirstPhone(first);
  await first.pressButton('Devices and sync key');
  await first.pressButton('Show sync key');
  const keyGroups = first.phone.getByText(/^[0-9A-Z]{4}$/);
  await expect(keyGroups).toHaveCount(9);
  const syncKey = (await keyGroups.allTextContents()).join(' ');
  await first.pressButton('Back');
  await first.openTab('Places');

  const second = await openPhone();
  await prepareSecondPhone(second);
  await second.selectPanelOption('Cloud account', 'Account B');
  await second.getControl('switch', 'Sync, Off').click();
  await second.pressButton('Enter a sync key');
  await second.typeText('Sync key', syncKey);
  await second.pressButton('Link this phone');
  await waitUntilSynced(second);
  await first.pressPanelButton('Send a push message');
  await expect(getPlaceRow(first, 'Beach hut')).toBeVisible();

  await second.pressButton('Delete all data');
  await second.pressButton(/^Every device/);
  await second.pressButton('Delete from every device');
  await expect(second.getControl('button', 'Get started')).toBeVisible();
  await first.pressPanelButton('Send a push message');
  await expect(first.phone.getByText('Add your first code')).toBeVisible();
});
