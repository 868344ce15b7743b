import { test } from '../fixtures';
import {
  captureAllSizes,
  captureMainScreen,
  captureState,
} from './captureState';
import {
  createPass,
  LONGEST_PASS_LABEL,
  openLink,
  openShareScreen,
  revokePass,
} from './passActions';

test('pass viewer', async ({ preview: host, openPhone }) => {
  const guest = await openPhone();
  await openShareScreen(host, 'Maple Court');
  await openLink(guest, await createPass(host, 'Weekend visit', '1 day'));
  await guest.pressButton('Get started');
  await guest.waitForText('Street door');
  await captureMainScreen(guest, 'viewer');

  await host.getControl('checkbox', 'Inner gate').click();
  await openLink(guest, await createPass(host, 'Dog walker', '30 days'));
  await guest.waitForText('Inner gate');
  await guest.pressButton('Reveal');
  await captureState(guest, 'viewer-revealed');

  await guest.pressButton('Remove from Passes');
  await captureState(guest, 'viewer-remove');
});

test('pass with the longest texts', async ({ preview }) => {
  await preview.pressPanelButton('Add edge cases');
  await openShareScreen(preview, 'The Old Biscuit Factory');
  await preview.getControl('checkbox', /^Lift lobby/).click();
  const link = await createPass(preview, LONGEST_PASS_LABEL, '7 days');
  await captureState(preview, 'share-pass-longest');

  await openLink(preview, link);
  await preview.pressButton('Reveal');
  await captureAllSizes(preview, 'viewer-longest');
});

test('pass viewer failures', async ({ preview: host, openPhone }) => {
  const guest = await openPhone();
  await guest.pressButton('Get started');
  await openShareScreen(host, 'Maple Court');
  const link = await createPass(host, 'Weekend visit', '1 day');

  await guest.selectPanelOption('Record store', 'Times out');
  await openLink(guest, link);
  await captureState(guest, 'viewer-loading');
  await guest.waitForText('Couldn’t load the pass');
  await captureState(guest, 'viewer-timeout');

  await guest.selectPanelOption('Record store', 'Available');
  await guest.setPanelCheckbox('Online', false);
  await captureAllSizes(guest, 'viewer-offline');
  await guest.setPanelCheckbox('Online', true);

  await openLink(guest, link.slice(0, -10));
  await captureState(guest, 'viewer-incomplete');

  await openLink(guest, `${link.slice(0, -10)}AAAAAAAAAA`);
  await guest.waitForText('This pass can’t be opened');
  await captureState(guest, 'viewer-wrong-key');

  await revokePass(host, 'Weekend visit');
  await host.phone.getByText('Active passes').waitFor({ state: 'detached' });
  await openLink(guest, link);
  await guest.waitForText('This pass is no longer available');
  await captureState(guest, 'viewer-unavailable');
});
